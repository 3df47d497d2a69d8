import { problemSchema } from '@miradouro/domain/api/problem';
import { OPERATIONS } from '@miradouro/server/lib/http/operations';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import '../dev/testing/seed-properties';
import { call } from '../dev/testing/http';
import { openSite } from '../dev/testing/site';
import { publishFromOutside, SMALL_REGION } from '../dev/testing/small-region';

const FOLLOWER = '3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f';
const DEVICE_IDS = {
  '/api/devices/{id}': '9c1d7a52-0b3e-4f68-a1d4-5e6f7a8b9c0d',
  '/api/devices/{id}/alerts': FOLLOWER,
};

// Each call is right but for a few parts, so that it gets past the first check.
const RIGHT = {
  v: '1',
  since: '1',
  after: '1',
  range: '5y',
  ids: 'nights,unknown',
  themes: 'tourism',
  lang: 'en',
  title: 'Bananas',
  description: '',
  themeId: 'tourism',
  email: 'ana@example.org',
  pushToken: 'token',
  language: 'pt',
  themeIds: ['tourism'],
  kinds: ['figures'],
};

const awkwardText = fc.oneof(
  fc.constantFrom('', '\0', 'a\0bc', '-1', '1e9', '9'.repeat(15), '9'.repeat(30), "'; --", '..'),
  fc.constantFrom('__proto__', 'constructor', 'a\r\nb: c', '{}', '\\', 'x'.repeat(2000)),
  fc.string({ unit: 'binary' }),
);
const awkwardValue = fc.oneof(
  awkwardText,
  fc.constantFrom('\ud800abc', 2 ** 53, 0.5, null, undefined),
  fc.array(awkwardText),
  fc.jsonValue(),
);
const awkwardInAddress = fc.oneof(
  awkwardText.map(encodeURIComponent),
  fc.constantFrom('%', '%E0%A4', '%C0%AF', '%ED%A0%80', '%2F', '%25E0', '\\', '[id]', '/', '&&='),
);
const awkwardInHeader = fc.string();

const mostly = (right, awkward) =>
  fc.oneof({ arbitrary: right, weight: 3 }, { arbitrary: awkward, weight: 1 });

function rightField(name) {
  if (name === 'localId') return fc.uuid();
  if (name !== 'counts') return fc.constant(RIGHT[name]);
  return fc.array(
    fc.record({
      indicatorId: mostly(fc.constant('nights'), awkwardValue),
      action: fc.constant('open'),
      count: mostly(fc.constant(1), awkwardValue),
    }),
    { maxLength: 3 },
  );
}

function bodies(schema) {
  if (!schema) return fc.constant(undefined);
  const fields = Object.keys(schema.shape).map((name) => [
    name,
    mostly(rightField(name), awkwardValue),
  ]);
  const asJson = (values) => values.map((value) => JSON.stringify(value));
  return mostly(
    asJson(fc.record(Object.fromEntries(fields))),
    fc.oneof(asJson(awkwardValue), fc.uint8Array(), fc.constant('['.repeat(30_000))),
  );
}

function addresses(template, parameterNames) {
  const id = fc.constant(DEVICE_IDS[template] ?? 'nights');
  const parameters = parameterNames.map((name) =>
    mostly(fc.constant(RIGHT[name]), awkwardInAddress).map((value) => `${name}=${value}`),
  );
  return fc
    .tuple(mostly(id, awkwardInAddress), ...parameters)
    .map(([value, ...query]) => `${template.replace('{id}', () => value)}?${query.join('&')}`);
}

const headers = fc.record({
  'X-Device-Id': mostly(fc.uuid(), awkwardInHeader),
  Authorization: mostly(fc.constant('Bearer token'), awkwardInHeader),
  'Content-Type': mostly(fc.constant('application/json'), awkwardInHeader),
  'Accept-Encoding': awkwardInHeader,
  'Accept-Language': awkwardInHeader,
  'If-None-Match': awkwardInHeader,
  'X-Forwarded-For': awkwardInHeader,
  Cookie: awkwardInHeader,
  Range: awkwardInHeader,
});

let site;
test.beforeAll(async () => {
  site = await openSite();
  await publishFromOutside(site.databaseUrl, SMALL_REGION);
  await call(site, `/api/devices/${FOLLOWER}`, { method: 'PUT', body: JSON.stringify(RIGHT) });
});
test.afterAll(() => site.close());

// The stream takes no input, and never ends.
for (const operation of OPERATIONS.filter(({ path }) => path !== '/changes')) {
  const { method, path, parameters, body, reply, replyType, otherStatuses } = operation;

  test(`${method} ${path} gives only the replies that it documents`, async () => {
    const success = reply ? 200 : 204;
    const statuses = new Set();
    await fc.assert(
      fc.asyncProperty(
        addresses(`/api${path}`, Object.keys(parameters?.query?.shape ?? {})),
        fc.record({ headers, body: bodies(body) }),
        async (address, options) => {
          const answer = await call(site, address, { method, ...options });
          statuses.add(answer.status);
          // An ID that holds a slash makes it another route.
          expect([success, 404, ...otherStatuses]).toContain(answer.status);
          expect(answer.status).toBeLessThan(500);
          const schema = answer.status >= 400 ? problemSchema : !replyType && reply;
          const isPlain = answer.status !== 304 && !answer.headers['content-encoding'];
          if (schema && isPlain) schema.parse(JSON.parse(answer.body.toString()));
        },
      ),
      { numRuns: parameters || body ? 200 : 20 },
    );
    expect(statuses).toContain(success);
  });
}

test('a client that offers an upgrade to HTTP/2 is answered in HTTP/1.1', async () => {
  await call(site, '/api/health');
  const offer = { headers: { Connection: 'Upgrade', Upgrade: 'h2c' } };
  expect((await call(site, '/api/catalog', offer)).status).toBe(200);
});

test('no page fails on a malformed address, method or body', async () => {
  const pages = [
    '/{id}',
    '/indicator/{id}',
    '/assets/{id}',
    '/_next/static/{id}',
    '/i/{id}',
  ].concat(['/sitemap.xml', '/admin/{id}', '/admin/sign-in', '/admin/drafts/{id}']);
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(...pages.map((page) => addresses(page, ['range', 'lang']))),
      fc.oneof(
        fc.record({ headers, method: fc.constantFrom('GET', 'HEAD', 'OPTIONS', 'TRACE') }),
        fc.record({ headers, method: fc.constantFrom('POST', 'PUT'), body: fc.uint8Array() }),
      ),
      async (address, options) => {
        expect((await call(site, address, options)).status).toBeLessThan(500);
      },
    ),
    { numRuns: 400 },
  );
});
