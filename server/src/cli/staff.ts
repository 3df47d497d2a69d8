import { input, password as askHidden } from '@inquirer/prompts';
import { Command, Option } from 'commander';
import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import type { Actor } from '../lib/db/audit';
import { describeIssue } from '../lib/desk/fields';
import { addMember, listStaff, resetPassword, setDisabled, setRole } from '../lib/staff/accounts';
import { newMemberSchema, PASSWORD_LENGTH, ROLES, type Role } from '../lib/staff/member';
import { withDatabase } from './database';

interface Options {
  name?: string;
  email?: string;
  role: Role;
  passwordStdin?: boolean;
}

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

const program = new Command('npm run staff --').description('Manages who may sign in to the desk.');

const roleOption = (): Option => new Option('--role <role>', 'what they may do').choices(ROLES);
const stdinOption = new Option(
  '--password-stdin',
  'read the password from standard input; otherwise it is asked for or, with no terminal, generated',
);

function personCommand(
  name: string,
  work: (email: string, actor: Actor, options: Options) => Promise<void>,
): Command {
  return program
    .command(name)
    .option('--email <address>', 'the address they sign in with')
    .action((options: Options) =>
      withDatabase(async (actor) => work(await givenOrAsked('email', options), actor, options)),
    );
}

personCommand('add', async (email, actor, options) => {
  const name = await givenOrAsked('name', options);
  await withPassword(options, async (password) => {
    const role = await addMember({ name, email, role: options.role, password }, actor);
    console.log(`${email} can now sign in at /admin as ${role}.`);
  });
})
  .description('add a person; the first is always a publisher')
  .option('--name <name>', 'the name shown in the audit log')
  .addOption(roleOption().default('editor'))
  .addOption(stdinOption);

personCommand('reset', (email, actor, options) =>
  withPassword(options, async (password) => {
    await resetPassword(email, password, actor);
    console.log(`${email} has a new password.`);
  }),
)
  .description('set a new password and end their sessions')
  .addOption(stdinOption);

personCommand('role', (email, actor, { role }) => setRole(email, role, actor))
  .description('change their role')
  .addOption(roleOption().makeOptionMandatory());

personCommand('disable', (email, actor) => setDisabled(email, true, actor)).description(
  'end their sessions and refuse their sign-in',
);

personCommand('enable', (email, actor) => setDisabled(email, false, actor)).description(
  'let them sign in again',
);

async function printStaff(): Promise<void> {
  console.table(await listStaff(), ['name', 'email', 'role', 'disabled']);
}

program
  .command('list')
  .description('show everyone')
  .action(() => withDatabase(printStaff));

await program.parseAsync().catch((error: Error) => program.error(error.message));
