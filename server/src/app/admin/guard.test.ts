import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { DEV_AUTH_SECRET, DEV_LOGINS } from '../../../../dev/logins';
import { seedLogins } from '../../../../dev/seed-logins';
import { withTestDatabase } from '../../../../dev/testing/database';
import { authFor } from '../../lib/staff/auth';
import { staffRoute } from '../../lib/staff/guard';

// Every page, route and action is found in the file tree. Unless it is listed here, one that reads
// is for all staff and one that writes is for publishers.
const OPEN_TO_STRANGERS = ['sign-in/page', 'sign-in/actions signIn'];
const OPEN_TO_EDITORS = [
  'account/actions changePassword',
  'account/actions signOut',
  'drafts/[id]/actions describe',
  'drafts/[id]/actions discard',
  'drafts/[id]/actions override',
  'drafts/[id]/actions takeOut',
  'drafts/upload/route POST',
  'drafts/values/actions saveTypedValues',
  'files/actions takeReleases',
  'files/actions takeSeries',
  'files/preview/route POST',
  'matching/actions checkNewIndicator',
  'requests/actions eraseRequesterAddress',
  'requests/actions saveAnswer',
  'sources/actions checkNow',
  'sources/actions remove',
  'sources/actions save',
  'sources/actions setPaused',
  'sources/preview/route POST',
];
const CLOSED_TO_EDITORS = ['staff/page'];

const visitor = vi.hoisted(() => ({ cookie: '' }));
vi.mock('next/headers', () => ({
  headers: async () => new Headers(),
  cookies: async () => ({ get: () => undefined, toString: () => visitor.cookie }),
}));
vi.mock('next/cache');

const params = Promise.resolve({});
const OWN_PAGE = { host: 'desk.example', origin: 'https://desk.example' };

async function openPage(page) {
  try {
    await page({ params, searchParams: params });
  } catch (error) {
    if (error.digest?.includes(';/admin/sign-in;')) return 'stranger';
    if (error.digest?.includes('refused=role')) return 'role';
  }
  return 'admitted';
}

async function callRoute(handler, method, headers = OWN_PAGE) {
  const request = new Request(OWN_PAGE.origin, { method, headers });
  const response = await handler(request, { params }).catch(() => ({}));
  return { 401: 'stranger', 403: 'role' }[response.status] ?? 'admitted';
}

async function sendAction(action) {
  const { cause } = await action(new FormData());
  return ['stranger', 'role'].includes(cause) ? cause : 'admitted';
}

const SOURCE = join(import.meta.dirname, '../..');
const files = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
  .map((file) => join(SOURCE, file))
  .map((path) => ({
    path,
    source: readFileSync(path, 'utf8'),
    name: relative(import.meta.dirname, path)
      .replaceAll('\\', '/')
      .replace(/^\(desk\)\/|\.tsx?$/g, ''),
  }));

async function entrancesOf({ path, source, name }) {
  const exported = async () =>
    Object.entries(await import(path)).filter(([, value]) => typeof value === 'function');
  if (source.startsWith("'use server'")) {
    return (await exported()).map(([key, action]) => ({
      name: `${name} ${key}`,
      writes: true,
      enter: () => sendAction(action),
    }));
  }
  const kind = !name.startsWith('..') && name.split('/').at(-1);
  if (kind === 'route') {
    return (await exported()).map(([method, handler]) => ({
      name: `${name} ${method}`,
      writes: method !== 'GET',
      enter: () => callRoute(handler, method),
    }));
  }
  if (kind !== 'page') return [];
  return (await exported()).map(([, page]) => ({
    name,
    writes: false,
    enter: () => openPage(page),
  }));
}

const found = [];
for (const file of files) found.push(...(await entrancesOf(file)));
const entrances = found.filter(({ name }) => !OPEN_TO_STRANGERS.includes(name));
const cookies = { stranger: '', forger: 'miradouro.session_token=made.up' };

withTestDatabase();
beforeAll(async () => {
  vi.stubEnv('AUTH_SECRET', DEV_AUTH_SECRET);
  await seedLogins();
  for (const [role, body] of Object.entries(DEV_LOGINS)) {
    const { headers } = await authFor(new Headers()).signInEmail({ body, returnHeaders: true });
    [cookies[role]] = headers.get('set-cookie').split(';');
  }
});

function enterAs(who, enter) {
  visitor.cookie = cookies[who];
  return enter();
}

it('finds pages, routes and actions, and lists none that is gone', () => {
  expect(found.map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'page',
      'indicator-search/route GET',
      'calendar/actions postpone',
      ...OPEN_TO_STRANGERS,
      ...OPEN_TO_EDITORS,
      ...CLOSED_TO_EDITORS,
    ]),
  );
});

it('has no action declared inside a file, where this test could not reach it', () => {
  const hiding = files.filter(({ source }) => source.includes("'use server'", 1));
  expect(hiding.map(({ name }) => name)).toEqual([]);
});

describe.each(entrances)('$name', ({ name, writes, enter }) => {
  const forPublishers = writes ? !OPEN_TO_EDITORS.includes(name) : CLOSED_TO_EDITORS.includes(name);

  it(`refuses a stranger${forPublishers ? ' and an editor' : ''}`, async () => {
    expect(await enterAs('stranger', enter)).toBe('stranger');
    expect(await enterAs('forger', enter)).toBe('stranger');
    expect(await enterAs('editor', enter)).toBe(forPublishers ? 'role' : 'admitted');
    expect(await enterAs('publisher', enter)).toBe('admitted');
  });
});

it('refuses a change that another site sends with a publisher’s cookie', async () => {
  const route = staffRoute('publisher', async () => new Response());
  const from = (origin) =>
    enterAs('publisher', () => callRoute(route, 'POST', { ...OWN_PAGE, origin }));
  expect(await from(OWN_PAGE.origin)).toBe('admitted');
  expect(await from('https://other.desk.example')).toBe('stranger');
  expect(await from('null')).toBe('stranger');
});

it('admits nobody without a secret', async () => {
  vi.stubEnv('AUTH_SECRET', '');
  for (const { enter } of entrances) expect(await enterAs('publisher', enter)).toBe('stranger');
});
