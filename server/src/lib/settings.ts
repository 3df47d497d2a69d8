import { DEFAULT_APP_IDENTIFIER } from '@miradouro/domain/phone-app';
import proxyaddr from 'proxy-addr';
import { z } from 'zod';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

const commaList = z
  .string()
  .default('')
  .transform((text) => text.split(/[\s,]+/).filter(Boolean));

function areAddressRanges(ranges: string[]): boolean {
  try {
    proxyaddr.compile(ranges);
    return true;
  } catch {
    return false;
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  PORT: z.coerce.number().int().min(1).max(65_535).default(3000),
  HOST: z.union([z.hostname(), z.ipv6()]).optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(/^\w+:\/\/[^/?#@]+\/?$/)
    .transform((address) => new URL(address).origin)
    .optional(),
  AUTH_SECRET: z.string().min(32).optional(),
  TRUSTED_PROXIES: commaList.refine(areAddressRanges),
  SOURCE_ALLOWED_HOSTS: commaList,
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
  APP_IDENTIFIER: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i)
    .default(DEFAULT_APP_IDENTIFIER),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/)
    .optional(),
  ANDROID_FINGERPRINTS: commaList.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/),
    ),
  ),
});
export type Settings = z.infer<typeof environmentSchema>;

const EXPECTED: Record<keyof Settings, string> = {
  DATABASE_URL: 'a PostgreSQL address, such as postgres://user:password@localhost:5432/miradouro',
  PORT: 'a number from 1 to 65535',
  HOST: 'the address to listen on, such as 127.0.0.1',
  PUBLIC_URL: 'the address of the site with no path, such as https://statistics.example',
  AUTH_SECRET: 'at least 32 characters, such as the output of `openssl rand -base64 32`',
  TRUSTED_PROXIES: 'a list of addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
  SOURCE_ALLOWED_HOSTS: 'a list of host names',
  LOG_LEVEL: `one of ${LOG_LEVELS.join(', ')}`,
  APP_IDENTIFIER: `the phone app's identifier, such as ${DEFAULT_APP_IDENTIFIER}`,
  APPLE_TEAM_ID: 'the ten capital letters and digits of your Apple team ID',
  ANDROID_FINGERPRINTS:
    'a list of SHA-256 fingerprints, each 32 pairs of digits with colons between',
};

/** The environment's settings. An empty one counts as not set. Errors never quote a value. */
export function settings(): Settings {
  const names = Object.keys(EXPECTED) as (keyof Settings)[];
  const given = Object.fromEntries(names.map((name) => [name, process.env[name] || undefined]));
  const { data, error } = environmentSchema.safeParse(given);
  if (data) return data;
  const wrong = names.filter((name) => error.issues.some(({ path }) => path[0] === name));
  throw new Error(wrong.map((name) => `Set ${name} to ${EXPECTED[name]}.`).join('\n'));
}
