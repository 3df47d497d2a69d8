import { isAPIError } from 'better-auth/api';
import { headers } from 'next/headers';
import { recordAudit } from '../db/audit';
import { pool } from '../db/pool';
import { countCall, forgetCalls, type RateLimit } from '../db/rate-limit';
import { refuseField } from '../desk/form-action';
import { clientNetwork } from '../http/client-address';
import { refuse } from '../problems';
import { authFor, isDeskOpen } from './auth';
import type { Desk } from './visitor';

// Nothing counts by account alone, or anyone could lock a publisher out on release day.
const GUESSES_AT_ONE_ACCOUNT: RateLimit = { name: 'sign-in-account', calls: 5, seconds: 300 };
const SIGN_INS_FROM_ONE_NETWORK: RateLimit = { name: 'sign-in', calls: 60, seconds: 300 };

/** Runs a call that checks a password, within the rate limits. False means that it was wrong. */
async function tryPassword(
  email: string,
  call: (request: Headers) => Promise<unknown>,
): Promise<boolean> {
  const request = await headers();
  const network = clientNetwork(request);
  const guesser = `${network} ${email}`;
  const waitSeconds =
    (await countCall(pool(), SIGN_INS_FROM_ONE_NETWORK, network)) ||
    (await countCall(pool(), GUESSES_AT_ONE_ACCOUNT, guesser));
  if (waitSeconds > 0) {
    const minutes = Math.ceil(waitSeconds / 60);
    refuse({
      en: `Too many attempts. Try again in ${minutes} min.`,
      pt: `Demasiadas tentativas. Tente de novo dentro de ${minutes} min.`,
    });
  }
  try {
    await call(request);
  } catch (error) {
    if (isAPIError(error) && error.statusCode < 500) return false;
    throw error;
  }
  await forgetCalls(pool(), GUESSES_AT_ONE_ACCOUNT, guesser);
  return true;
}

export async function startSession(login: { email: string; password: string }): Promise<void> {
  const signIn = (request: Headers): Promise<unknown> =>
    authFor(request).signInEmail({ body: login, headers: request });
  if (isDeskOpen() && (await tryPassword(login.email, signIn))) return;
  refuse({
    en: 'The e-mail or the password is wrong, or this account was disabled.',
    pt: 'O e-mail ou a palavra-passe estão errados, ou esta conta foi desativada.',
  });
}

export async function endSession(): Promise<void> {
  const request = await headers();
  await authFor(request).signOut({ headers: request });
}

export async function changeOwnPassword(
  { staff, actor }: Desk,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const body = { currentPassword, newPassword, revokeOtherSessions: true };
  const changed = await tryPassword(staff.email, (request) =>
    authFor(request).changePassword({ body, headers: request }),
  );
  if (!changed) {
    refuseField('currentPassword', {
      en: 'This is not your current password.',
      pt: 'Esta não é a sua palavra-passe atual.',
    });
  }
  await recordAudit(pool(), { actor, action: 'staff.reset', subject: staff.email });
}
