import { betterAuth, type Auth, type BetterAuthOptions } from 'better-auth';
import { nextCookies } from 'better-auth/next-js';
import { pool } from '../db/pool';
import { log } from '../log';
import { settings } from '../settings';
import { PASSWORD_LENGTH, type StaffMember } from './member';

const WORKING_DAY_IN_SECONDS = 12 * 60 * 60;

function table(
  modelName: string,
  ...fields: string[]
): { modelName: string; fields: Record<string, string> } {
  const columns = [...fields, 'createdAt', 'updatedAt'].map((field) => [
    field,
    field.replace(/[A-Z]/g, '_$&').toLowerCase(),
  ]);
  return { modelName, fields: Object.fromEntries(columns) };
}

async function isEnabled({ userId }: { userId: string }): Promise<boolean> {
  const enabled = await pool().query('select from staff where id = $1 and not disabled', [userId]);
  return enabled.rowCount === 1;
}

/** The protocol that an instance sets cookies for. */
type Cookies = 'http' | 'https' | 'none';

function createAuth(cookies: Cookies): Auth {
  return betterAuth<BetterAuthOptions>({
    database: pool(),
    secret: settings().AUTH_SECRET,
    telemetry: { enabled: false },
    logger: { level: 'error', log: (_level, message) => log.warn(message) },
    emailAndPassword: {
      enabled: true,
      disableSignUp: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
    },
    user: {
      ...table('staff', 'emailVerified'),
      additionalFields: {
        role: { type: 'string', input: false },
        disabled: { type: 'boolean', input: false },
      },
    },
    session: {
      ...table('staff_sessions', 'userId', 'expiresAt', 'ipAddress', 'userAgent'),
      expiresIn: WORKING_DAY_IN_SECONDS,
      disableSessionRefresh: true,
    },
    account: table(
      'staff_credentials',
      'userId',
      'accountId',
      'providerId',
      'accessToken',
      'refreshToken',
      'idToken',
      'accessTokenExpiresAt',
      'refreshTokenExpiresAt',
    ),
    verification: table('staff_verifications', 'expiresAt'),
    databaseHooks: { session: { create: { before: isEnabled } } },
    advanced: {
      cookiePrefix: 'miradouro',
      // The cookie has one name on either protocol, and never travels to a public, cached address.
      useSecureCookies: false,
      defaultCookieAttributes: { secure: cookies === 'https', path: '/admin' },
    },
    plugins: cookies === 'none' ? [] : [nextCookies()],
  });
}

const instances: Partial<Record<Cookies, Auth>> = {};

/**
 * better-auth, for the desk's pages and actions to call. Its own HTTP routes are not mounted, so
 * there is no second way in. The browser's origin says whether the cookie must keep to HTTPS, which
 * holds behind any proxy and needs no setting.
 */
export function authFor(request: Headers): Auth['api'] {
  const protocol = request.get('origin')?.startsWith('https:') ? 'https' : 'http';
  return (instances[protocol] ??= createAuth(protocol)).api;
}

/** Leaves an expired cookie alone: clearing it would make Next.js redraw, and lose a typed form. */
export async function sessionHolder(cookie: string): Promise<StaffMember | undefined> {
  if (!isDeskOpen()) return undefined;
  const { api } = (instances.none ??= createAuth('none'));
  const session = await api.getSession({ headers: new Headers({ cookie }) });
  return session?.user as StaffMember | undefined;
}

export function isDeskOpen(): boolean {
  return Boolean(settings().AUTH_SECRET);
}
