import { redirect } from 'next/navigation';
import type { ReactNode } from 'react';
import { TextField } from '../../../components/form/fields';
import { Form } from '../../../components/form/form';
import { Brand } from '../../../components/shell/brand';
import { Preferences } from '../../../components/shell/preferences';
import { Page } from '../../../components/ui/page';
import { commonWords } from '../../../components/words';
import { listStaff } from '../../../lib/staff/accounts';
import { isDeskOpen } from '../../../lib/staff/auth';
import { currentDesk, visitorLanguage } from '../../../lib/staff/visitor';
import { signIn } from './actions';
import { Horizon } from './horizon';
import { signInWords } from './words';

function OperatorStep({
  title,
  why,
  command,
}: Record<'title' | 'why' | 'command', string>): ReactNode {
  return (
    <Page title={title} intro={why}>
      <code className="rounded-card bg-raised p-4 text-sm">{command}</code>
    </Page>
  );
}

async function Entrance({ words }: { words: typeof signInWords.en }): Promise<ReactNode> {
  if (!isDeskOpen()) {
    return (
      <OperatorStep title={words.closed} why={words.closedWhy} command="openssl rand -base64 32" />
    );
  }
  if ((await listStaff()).length === 0) {
    return (
      <OperatorStep title={words.nobody} why={words.nobodyWhy} command="npm run staff -- add" />
    );
  }
  return (
    <Page title={words.signIn} intro={words.intro}>
      <Form action={signIn} submit={words.signIn} secret>
        <TextField name="email" type="email" label={words.email} autoComplete="username" />
        <TextField
          name="password"
          type="password"
          label={words.password}
          autoComplete="current-password"
        />
      </Form>
      <p className="text-xs text-muted">{words.forgot}</p>
    </Page>
  );
}

export default async function SignInPage(): Promise<ReactNode> {
  if (await currentDesk()) redirect('/admin');
  const language = await visitorLanguage();
  return (
    <div className="mx-auto flex min-h-dvh max-w-md flex-col justify-center gap-4 p-4">
      <header className="flex flex-wrap items-center gap-2 *:first:mr-auto">
        <Brand caption={commonWords[language].desk} />
        <Preferences />
      </header>
      <main className="overflow-hidden rounded-sheet border border-hairline bg-card">
        <Horizon />
        <div className="p-4 sm:p-6">
          <Entrance words={signInWords[language]} />
        </div>
      </main>
    </div>
  );
}
