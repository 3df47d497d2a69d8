import { expect, it, vi } from 'vitest';
import { DEV_AUTH_SECRET } from '../../../dev/logins';
import { runScript } from '../../../dev/scripts';
import { withTestDatabase } from '../../../dev/testing/database';
import { authFor } from '../lib/staff/auth';

withTestDatabase();

const email = 'ana@antilia.example';

function staff(args, input = '') {
  return runScript('server/src/cli/staff.ts', args, {
    env: { AUTH_SECRET: '' },
    input,
    reject: false,
  });
}

async function signIn(password) {
  vi.stubEnv('AUTH_SECRET', DEV_AUTH_SECRET);
  return (await authFor(new Headers()).signInEmail({ body: { email, password } })).user;
}

it('makes the first person a publisher, and recovers their lost password', async () => {
  const person = ['--name', 'Ana Câmara', '--email', 'Ana@Antilia.example'];
  await staff(['add', ...person, '--password-stdin'], 'four unrelated words here\n');
  expect(await signIn('four unrelated words here')).toMatchObject({
    name: 'Ana Câmara',
    role: 'publisher',
  });

  const { stdout } = await staff(['reset', '--email', email]);
  expect(await signIn(/^Password: (.+)$/m.exec(stdout)[1])).toMatchObject({ email });
});

it.each([
  [['add', '--name', 'Rui'], 'Give --email.'],
  [
    ['reset', '--email', email, '--password-stdin'],
    'The password was refused. Use at least 12 characters.',
  ],
  [
    ['enable', '--email', 'rui@antilia.example'],
    'Nobody on the staff has the address rui@antilia.example.',
  ],
])('refuses %j in one line', async (args, message) => {
  expect(await staff(args, 'short')).toMatchObject({ exitCode: 1, all: message });
});
