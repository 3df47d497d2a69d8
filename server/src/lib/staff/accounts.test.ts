import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DEV_AUTH_SECRET, DEV_LOGINS } from '../../../../dev/logins';
import { seedLogins } from '../../../../dev/seed-logins';
import { withTestDatabase } from '../../../../dev/testing/database';
import { pool } from '../db/pool';
import { addMember, listStaff, resetPassword, setDisabled, setRole } from './accounts';
import { authFor, sessionHolder } from './auth';

const actor = { kind: 'staff', name: 'Marta' };
const { publisher, editor } = DEV_LOGINS;

withTestDatabase();
beforeEach(async () => {
  vi.stubEnv('AUTH_SECRET', DEV_AUTH_SECRET);
  await pool().query('truncate staff, audit_log cascade');
  await seedLogins();
});

async function signIn(body, origin = 'http://localhost:3000') {
  const auth = authFor(new Headers({ origin }));
  return (await auth.signInEmail({ body, returnHeaders: true })).headers.get('set-cookie');
}

const holderOf = (setCookie) => sessionHolder(setCookie.split(';')[0]);

describe('the session cookie', () => {
  it('keeps to the desk, and to HTTPS when the desk was reached by it', async () => {
    const [plain, secure] = [await signIn(editor), await signIn(editor, 'https://desk.example')];
    expect(plain).toMatch(/Path=\/admin; HttpOnly; SameSite=Lax$/);
    expect(secure).toMatch(/Path=\/admin; HttpOnly; Secure; SameSite=Lax$/);
    expect(await holderOf(secure)).toMatchObject({ email: editor.email });
  });

  it('carries a change of role at once', async () => {
    const cookie = await signIn(editor);
    await setRole(editor.email, 'publisher', actor);
    expect(await holderOf(cookie)).toMatchObject({ role: 'publisher' });
  });
});

it('has no sign-up', async () => {
  const body = { ...editor, email: 'new@antilia.example' };
  await expect(authFor(new Headers()).signUpEmail({ body })).rejects.toThrow(/not enabled/);
});

it('ends a disabled person’s sessions for good, and refuses their sign-in until enabled', async () => {
  const cookie = await signIn(editor);
  await setDisabled(editor.email, true, actor);
  await expect(signIn(editor)).rejects.toMatchObject({ statusCode: 401 });
  await setDisabled(editor.email, false, actor);
  expect(await holderOf(cookie)).toBeUndefined();
  expect(await holderOf(await signIn(editor))).toMatchObject({ email: editor.email });
});

it('ends the sessions and the old password on a reset, and logs no password', async () => {
  const cookie = await signIn(editor);
  await resetPassword(editor.email, 'a brand new password', actor);
  expect(await holderOf(cookie)).toBeUndefined();
  await expect(signIn(editor)).rejects.toMatchObject({ statusCode: 401 });
  expect(await signIn({ ...editor, password: 'a brand new password' })).toContain('session_token');
  const { rows } = await pool().query(
    `select subject, detail from audit_log where action = 'staff.reset'`,
  );
  expect(rows).toEqual([{ subject: editor.email, detail: {} }]);
});

it('refuses a second person with one address', async () => {
  await expect(addMember({ ...editor, role: 'publisher' }, actor)).rejects.toMatchObject({
    problems: [{ field: 'email' }],
  });
});

describe('the last publisher', () => {
  const publishers = async () =>
    (await listStaff()).filter(({ role, disabled }) => role === 'publisher' && !disabled);

  it('cannot be disabled or made an editor, and stays signed in', async () => {
    const cookie = await signIn(publisher);
    await expect(setDisabled(publisher.email, true, actor)).rejects.toThrow(/only publisher/);
    await expect(setRole(publisher.email, 'editor', actor)).rejects.toThrow(/only publisher/);
    expect(await holderOf(cookie)).toMatchObject({ role: 'publisher', disabled: false });
  });

  it('remains when two publishers remove each other at once', async () => {
    await setRole(editor.email, 'publisher', actor);
    await Promise.allSettled([
      setDisabled(publisher.email, true, actor),
      setRole(editor.email, 'editor', actor),
    ]);
    expect(await publishers()).toHaveLength(1);
  });
});
