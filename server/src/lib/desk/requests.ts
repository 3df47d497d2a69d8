import type { RequestStatus } from '@miradouro/domain/api/requests';
import { recordAudit, type Actor, type AuditEntry } from '../db/audit';
import { pool, transaction } from '../db/pool';
import { refuse } from '../problems';
import { readListing, searchPatterns, type Listing, type Query } from './listing';

export const DAYS_ADDRESSES_ARE_KEPT = 90;

export interface ReceivedRequest {
  reference: string;
  title: string;
  description: string;
  theme: { namePt: string; nameEn: string } | null;
  email: string | null;
  status: RequestStatus;
  reply: string;
  createdAt: Date;
}

const COLUMNS = `reference, title, description, email, status, reply, created_at as "createdAt",
  (select json_build_object('namePt', name_pt, 'nameEn', name_en) from themes
   where themes.id = theme_id) as theme`;

export function listRequests({ q, status, page }: Query): Promise<Listing<ReceivedRequest>> {
  return readListing(
    {
      columns: COLUMNS,
      from: `requests where ($1::text is null or status = $1) and ($2::text[] = '{}'
        or concat_ws(' ', reference, title, description, email) ~* all($2))`,
      order: 'id desc',
      values: [status, searchPatterns(q)],
    },
    page,
  );
}

export async function countRequests(): Promise<Partial<Record<RequestStatus, number>>> {
  const { rows } = await pool().query<{ status: RequestStatus; count: number }>(
    'select status, count(*)::int from requests group by status',
  );
  return Object.fromEntries(rows.map(({ status, count }) => [status, count]));
}

export async function findRequest(reference: string): Promise<ReceivedRequest | undefined> {
  const { rows } = await pool().query<ReceivedRequest>(
    `select ${COLUMNS} from requests where reference = $1`,
    [reference],
  );
  return rows[0];
}

/** `changes` is SQL whose own values start at $2. */
function changeRequest(entry: AuditEntry, changes: string, values: string[] = []): Promise<void> {
  return transaction(async (db) => {
    const changed = await db.query(`update requests set ${changes} where reference = $1`, [
      entry.subject,
      ...values,
    ]);
    if (changed.rowCount === 0)
      refuse({ en: 'There is no such request.', pt: 'Este pedido não existe.' });
    await recordAudit(db, entry);
  });
}

export function answerRequest(
  { reference, status, reply }: Pick<ReceivedRequest, 'reference' | 'status' | 'reply'>,
  actor: Actor,
): Promise<void> {
  return changeRequest(
    { actor, action: 'request.answered', subject: reference, detail: { status } },
    `status = $2, reply = $3, updated_at = now(),
     closed_at = case when $2 in ('published', 'declined') then coalesce(closed_at, now()) end`,
    [status, reply],
  );
}

export function eraseAddress(reference: string, actor: Actor): Promise<void> {
  return changeRequest({ actor, action: 'request.erased', subject: reference }, 'email = null');
}
