'use server';

import { z } from 'zod';
import { runForm, type FormResult } from '../../../lib/desk/form-action';
import { emailField, typedPasswordField } from '../../../lib/staff/member';
import { startSession } from '../../../lib/staff/sessions';
import { visitorLanguage } from '../../../lib/staff/visitor';

const loginSchema = z.object({ email: emailField, password: typedPasswordField });

/** The one action that is open to a stranger. Once it sets the cookie, its page leads to the desk. */
export async function signIn(form: FormData): Promise<FormResult> {
  return runForm(form, loginSchema, await visitorLanguage(), async (login) => {
    await startSession(login);
    return {};
  });
}
