'use server';

import { commonWords } from '../../../../components/words';
import { addMember, resetPassword, setDisabled, setRole } from '../../../../lib/staff/accounts';
import { staffAction } from '../../../../lib/staff/guard';
import { newMemberSchema } from '../../../../lib/staff/member';
import { staffWords } from './words';

const person = newMemberSchema.pick({ email: true });

export const addPerson = staffAction('publisher', newMemberSchema, async (member, desk) => {
  await addMember(member, desk.actor);
  return { message: staffWords[desk.language].added(member.name) };
});

export const changeRole = staffAction(
  'publisher',
  newMemberSchema.pick({ email: true, role: true }),
  async ({ email, role }, desk) => {
    await setRole(email, role, desk.actor);
    return { message: commonWords[desk.language].saved };
  },
);

export const resetPersonPassword = staffAction(
  'publisher',
  newMemberSchema.pick({ email: true, password: true }),
  async ({ email, password }, desk) => {
    await resetPassword(email, password, desk.actor);
    return { message: staffWords[desk.language].wasReset };
  },
);

export const disablePerson = staffAction('publisher', person, async ({ email }, desk) => {
  await setDisabled(email, true, desk.actor);
  return { message: staffWords[desk.language].disabled };
});

export const enablePerson = staffAction('publisher', person, async ({ email }, desk) => {
  await setDisabled(email, false, desk.actor);
  return { message: staffWords[desk.language].enabled };
});
