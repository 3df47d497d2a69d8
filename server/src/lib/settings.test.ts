import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { settings } from './settings';

const DATABASE_URL = 'postgres://miradouro:s3cret@db.example/miradouro';

beforeEach(() => {
  for (const name of ['PORT', 'HOST', 'PUBLIC_URL', 'AUTH_SECRET']) vi.stubEnv(name, '');
  vi.stubEnv('DATABASE_URL', DATABASE_URL);
});
afterEach(() => vi.unstubAllEnvs());

test('needs only the database, and then trusts no proxy', () => {
  expect(settings()).toMatchObject({ DATABASE_URL, PORT: 3000, TRUSTED_PROXIES: [] });
  expect(settings().AUTH_SECRET).toBeUndefined();
});

test('reads lists and addresses as people type them', () => {
  vi.stubEnv('TRUSTED_PROXIES', '127.0.0.1, 10.0.0.0/8');
  vi.stubEnv('PUBLIC_URL', 'https://Statistics.example/');
  expect(settings()).toMatchObject({
    TRUSTED_PROXIES: ['127.0.0.1', '10.0.0.0/8'],
    PUBLIC_URL: 'https://statistics.example',
  });
});

test.each([
  ['DATABASE_URL', ''],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'http://localhost'],
  ['PUBLIC_URL', 'statistics.example'],
  ['PUBLIC_URL', 'https://statistics.example/app'],
  ['AUTH_SECRET', 'short'],
  ['TRUSTED_PROXIES', 'nginx'],
  ['LOG_LEVEL', 'loud'],
])('refuses %s=%s and says what to set', (name, value) => {
  vi.stubEnv(name, value);
  expect(settings).toThrow(new RegExp(`^Set ${name} to [^\\n]+$`));
});

test('lists every wrong setting without quoting any', () => {
  vi.stubEnv('DATABASE_URL', 'mysql://root:s3cret@localhost');
  vi.stubEnv('AUTH_SECRET', 's3cret');
  expect(settings).toThrow(/^Set DATABASE_URL .*\nSet AUTH_SECRET /);
  expect(settings).not.toThrow(/s3cret/);
});
