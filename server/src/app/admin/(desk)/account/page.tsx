import { KeyRound } from 'lucide-react';
import { FieldRow, TextField } from '../../../../components/form/fields';
import { Form } from '../../../../components/form/form';
import { shellWords } from '../../../../components/shell/words';
import { Card } from '../../../../components/ui/card';
import { Notice } from '../../../../components/ui/notice';
import { Page } from '../../../../components/ui/page';
import { staffPage } from '../../../../lib/staff/guard';
import { staffWords } from '../staff/words';
import { changePassword } from './actions';
import { accountWords } from './words';

export default staffPage('editor', ({ staff, language }, { query }) => {
  const [words, shell] = [accountWords[language], shellWords[language]];
  return (
    <Page
      title={shell.account}
      intro={`${staff.name} · ${staff.email} · ${shell.roles[staff.role]}`}
    >
      {query.refused && <Notice problem>{words.refused}</Notice>}
      <Card title={words.changePassword} icon={KeyRound} padded>
        <Form action={changePassword} submit={words.changePassword} secret>
          <input hidden readOnly autoComplete="username" value={staff.email} />
          <FieldRow>
            <TextField
              name="currentPassword"
              type="password"
              label={words.currentPassword}
              autoComplete="current-password"
            />
            <TextField
              name="newPassword"
              type="password"
              label={words.newPassword}
              hint={staffWords[language].passwordHint}
              autoComplete="new-password"
            />
            <TextField
              name="repeated"
              type="password"
              label={words.repeatPassword}
              autoComplete="new-password"
            />
          </FieldRow>
        </Form>
      </Card>
    </Page>
  );
});
