import { hashPassword } from 'better-auth/crypto';
import { randomUUID } from 'node:crypto';
import { recordAudit, type Actor, type AuditEntry } from '../db/audit';
import { pool, transaction, type Queryable } from '../db/pool';
import { refuseField } from '../desk/form-action';
import { refuse } from '../problems';
import type { NewMember, Role, StaffMember } from './member';

export async function listStaff(db: Queryable = pool()): Promise<StaffMember[]> {
  const { rows } = await db.query<StaffMember>(
    'select id, name, email, role, disabled from staff order by disabled, name',
  );
  return rows;
}

/** One change at a time, so that two publishers cannot each disable the other. */
function changeStaff<T>(change: (db: Queryable, staff: StaffMember[]) => Promise<T>): Promise<T> {
  return transaction(async (db) => {
    await db.query('lock table staff in share row exclusive mode');
    const result = await change(db, await listStaff(db));
    if (!(await listStaff(db)).some(({ role, disabled }) => role === 'publisher' && !disabled)) {
      refuse({
        en: 'This is the only publisher. Make someone else a publisher first.',
        pt: 'Este é o único publicador. Dê primeiro essa função a outra pessoa.',
      });
    }
    return result;
  });
}

function changeMember(
  email: string,
  audit: Omit<AuditEntry, 'subject'>,
  change: (db: Queryable, id: string) => Promise<unknown>,
): Promise<void> {
  return changeStaff(async (db, staff) => {
    const member =
      staff.find((candidate) => candidate.email === email) ??
      refuse({
        en: `Nobody on the staff has the address ${email}.`,
        pt: `Ninguém na equipa tem o endereço ${email}.`,
      });
    await change(db, member.id);
    await recordAudit(db, { ...audit, subject: email });
  });
}

function endSessions(db: Queryable, id: string): Promise<unknown> {
  return db.query('delete from staff_sessions where user_id = $1', [id]);
}

/** The first person is always a publisher, since only a publisher can add the others. */
export async function addMember(member: NewMember, actor: Actor): Promise<Role> {
  const { name, email } = member;
  const hash = await hashPassword(member.password);
  return changeStaff(async (db, staff) => {
    if (staff.some((other) => other.email === email)) {
      refuseField('email', {
        en: 'Someone on the staff already has this address.',
        pt: 'Já há alguém na equipa com este endereço.',
      });
    }
    const [id, role] = [randomUUID(), staff.length === 0 ? 'publisher' : member.role] as const;
    await db.query('insert into staff (id, name, email, role) values ($1, $2, $3, $4)', [
      id,
      name,
      email,
      role,
    ]);
    await db.query(
      `insert into staff_credentials (id, user_id, account_id, provider_id, password)
       values ($1, $1, $1, 'credential', $2)`,
      [id, hash],
    );
    await recordAudit(db, { actor, action: 'staff.added', subject: email, detail: { role } });
    return role;
  });
}

export async function resetPassword(email: string, password: string, actor: Actor): Promise<void> {
  const hash = await hashPassword(password);
  await changeMember(email, { actor, action: 'staff.reset' }, async (db, id) => {
    await db.query('update staff_credentials set password = $2 where user_id = $1', [id, hash]);
    await endSessions(db, id);
  });
}

export function setDisabled(email: string, disabled: boolean, actor: Actor): Promise<void> {
  const action = disabled ? 'staff.disabled' : 'staff.enabled';
  return changeMember(email, { actor, action }, async (db, id) => {
    await db.query('update staff set disabled = $2 where id = $1', [id, disabled]);
    await endSessions(db, id);
  });
}

export function setRole(email: string, role: Role, actor: Actor): Promise<void> {
  return changeMember(email, { actor, action: 'staff.edited', detail: { role } }, (db, id) =>
    db.query('update staff set role = $2 where id = $1', [id, role]),
  );
}
