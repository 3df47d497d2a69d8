import { input, password as askHidden } from '@inquirer/prompts';
import { Command, Option } from 'commander';
import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { text } from 'node:stream/consumers';
import type { Actor } from '../lib/db/audit';
import { migrate } from '../lib/db/migrate';
import { pool } from '../lib/db/pool';
import { describeIssue } from '../lib/desk/fields';
import { addMember, listStaff, resetPassword, setDisabled, setRole } from '../lib/staff/accounts';
import { newMemberSchema, PASSWORD_LENGTH, ROLES, type Role } from '../lib/staff/member';

interface Options {
  name?: string;
  email?: string;
  role: Role;
  passwordStdin?: boolean;
}

const actor: Actor = { kind: 'command-line', name: userInfo().username };

function checked(field: 'name' | 'email' | 'password', value: string): string {
  const result = newMemberSchema.shape[field].safeParse(value, {
    error: (issue) => describeIssue(issue, 'en'),
  });
  if (result.success) return result.data;
  throw new Error(`The ${field} was refused. ${result.error.issues[0]?.message}`);
}

async function givenOrAsked(field: 'name' | 'email', options: Options): Promise<string> {
  if (options[field] === undefined && !process.stdin.isTTY) throw new Error(`Give --${field}.`);
  return checked(field, options[field] ?? (await input({ message: `Their ${field}` })));
}

async function askPassword(): Promise<string> {
  const message = `Password, of at least ${PASSWORD_LENGTH.min} characters`;
  const password = checked('password', await askHidden({ message, mask: true }));
  if (password === (await askHidden({ message: 'Once more', mask: true }))) return password;
  throw new Error('The two passwords differ.');
}

/** No option takes the password itself, since other users and the shell's history would see it. */
async function withPassword(
  options: Options,
  store: (password: string) => Promise<void>,
): Promise<void> {
  if (options.passwordStdin) {
    return store(checked('password', (await text(process.stdin)).replace(/\r?\n$/, '')));
  }
  if (process.stdin.isTTY) return store(await askPassword());
  const generated = randomBytes(15).toString('base64url');
  await store(generated);
  console.log(`Password: ${generated}`);
}

const program = new Command('npm run staff --')
  .description('Manages who may sign in to the publishing desk.')
  .hook('preAction', migrate)
  .hook('postAction', () => pool().end());

const roleOption = (): Option => new Option('--role <role>', 'what they may do').choices(ROLES);
const stdinOption = new Option(
  '--password-stdin',
  'read the password from standard input; otherwise it is asked for or, with no terminal, generated',
);

function personCommand(name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .option('--email <address>', 'the address they sign in with');
}

personCommand('add', 'add a person; the first is always a publisher')
  .option('--name <name>', 'the name shown in the audit log')
  .addOption(roleOption().default('editor'))
  .addOption(stdinOption)
  .action(async (options: Options) => {
    const name = await givenOrAsked('name', options);
    const email = await givenOrAsked('email', options);
    await withPassword(options, async (password) => {
      const role = await addMember({ name, email, role: options.role, password }, actor);
      console.log(`${email} can now sign in at /admin as ${role}.`);
    });
  });

personCommand('reset', 'set a new password and end their sessions')
  .addOption(stdinOption)
  .action(async (options: Options) => {
    const email = await givenOrAsked('email', options);
    await withPassword(options, async (password) => {
      await resetPassword(email, password, actor);
      console.log(`${email} has a new password.`);
    });
  });

personCommand('role', 'change their role')
  .addOption(roleOption().makeOptionMandatory())
  .action(async (options: Options) =>
    setRole(await givenOrAsked('email', options), options.role, actor),
  );

personCommand('disable', 'end their sessions and refuse their sign-in').action(
  async (options: Options) => setDisabled(await givenOrAsked('email', options), true, actor),
);

personCommand('enable', 'let them sign in again').action(async (options: Options) =>
  setDisabled(await givenOrAsked('email', options), false, actor),
);

program
  .command('list')
  .description('show everyone')
  .action(async () => console.table(await listStaff(), ['name', 'email', 'role', 'disabled']));

await program
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) =>
    program.error(error.message || `The database did not answer (${error.code}).`),
  );
