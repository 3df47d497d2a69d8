'use server';

import { z } from 'zod';
import { staffAction } from '../../../../lib/staff/guard';
import { passwordField, typedPasswordField } from '../../../../lib/staff/member';
import { changeOwnPassword, endSession } from '../../../../lib/staff/sessions';
import { accountWords } from './words';

const passwordChange = z
  .object({ currentPassword: typedPasswordField, newPassword: passwordField, repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ['repeated'],
    params: { en: accountWords.en.different, pt: accountWords.pt.different },
  });

export const changePassword = staffAction('editor', passwordChange, async (input, desk) => {
  await changeOwnPassword(desk, input.currentPassword, input.newPassword);
  return { message: accountWords[desk.language].changed };
});

export const signOut = staffAction('editor', z.object({}), async () => {
  await endSession();
  return {};
});
