import { UserRound, UserRoundPlus } from 'lucide-react';
import type { ReactNode } from 'react';
import { FieldRow, SelectField, TextField } from '../../../../components/form/fields';
import { FormDialog } from '../../../../components/form/form-dialog';
import { sectionWords } from '../../../../components/shell/sections';
import { shellWords } from '../../../../components/shell/words';
import { Card } from '../../../../components/ui/card';
import { Page } from '../../../../components/ui/page';
import { Pill } from '../../../../components/ui/pill';
import { IconTile, Row, Rows } from '../../../../components/ui/rows';
import { commonWords } from '../../../../components/words';
import { listStaff } from '../../../../lib/staff/accounts';
import { staffPage } from '../../../../lib/staff/guard';
import { ROLES, type Role, type StaffMember } from '../../../../lib/staff/member';
import type { Desk } from '../../../../lib/staff/visitor';
import { addPerson, changeRole, disablePerson, enablePerson, resetPersonPassword } from './actions';
import { staffWords } from './words';

function RoleField({ desk: { language }, role }: { desk: Desk; role: Role }): ReactNode {
  const options = ROLES.map((value) => ({ value, label: shellWords[language].roles[value] }));
  return (
    <SelectField
      name="role"
      label={staffWords[language].role}
      options={options}
      defaultValue={role}
    />
  );
}

/** Shown as it is typed, because the publisher has to pass it on. */
function PasswordField({ desk }: { desk: Desk }): ReactNode {
  const words = staffWords[desk.language];
  return (
    <TextField
      name="password"
      label={words.password}
      hint={words.passwordHint}
      spellCheck={false}
      autoCapitalize="none"
    />
  );
}

function MemberRow({ desk, member }: { desk: Desk; member: StaffMember }): ReactNode {
  const words = staffWords[desk.language];
  const about = (label: string) => ({
    label,
    title: `${label}: ${member.name}`,
    values: { email: member.email },
  });
  return (
    <Row
      leading={
        <IconTile>
          <UserRound />
        </IconTile>
      }
      title={member.id === desk.staff.id ? `${member.name} (${words.you})` : member.name}
      detail={`${shellWords[desk.language].roles[member.role]} · ${member.email}`}
    >
      {member.disabled && <Pill tone="bad">{words.disabledPill}</Pill>}
      <FormDialog {...about(words.changeRole)} description={words.intro} action={changeRole}>
        <RoleField desk={desk} role={member.role} />
      </FormDialog>
      <FormDialog
        {...about(words.reset)}
        description={words.resetHint}
        action={resetPersonPassword}
      >
        <PasswordField desk={desk} />
      </FormDialog>
      {member.disabled ? (
        <FormDialog {...about(words.enable)} description={words.enableHint} action={enablePerson} />
      ) : (
        <FormDialog
          {...about(words.disable)}
          description={words.disableHint}
          action={disablePerson}
          variant="danger"
        />
      )}
    </Row>
  );
}

export default staffPage('publisher', async (desk) => {
  const words = staffWords[desk.language];
  const add = (
    <FormDialog
      label={words.add}
      icon={<UserRoundPlus />}
      variant="primary"
      description={words.addHint}
      submit={commonWords[desk.language].add}
      action={addPerson}
    >
      <FieldRow>
        <TextField name="name" label={words.name} />
        <TextField name="email" type="email" label={words.email} />
        <RoleField desk={desk} role="editor" />
        <PasswordField desk={desk} />
      </FieldRow>
    </FormDialog>
  );
  return (
    <Page title={sectionWords[desk.language].staff} intro={words.intro} actions={add}>
      <Card>
        <Rows>
          {(await listStaff()).map((member) => (
            <MemberRow key={member.id} desk={desk} member={member} />
          ))}
        </Rows>
      </Card>
    </Page>
  );
});
