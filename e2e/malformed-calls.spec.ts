import { problemSchema } from '@miradouro/domain/api/problem';
import { OPERATIONS } from '@miradouro/server/lib/http/operations';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { call } from '../dev/testing/http';
import { openSite } from '../dev/testing/site';
import { publishFromOutside, SMALL_REGION } from '../dev/testing/small-region';
import { awkwardHeaders, awkwardInAddress, awkwardValue, mostly } from './support/awkward';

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
        fc.record({ headers: awkwardHeaders, body: bodies(body) }),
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
