import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { withTestDatabase } from '../../../../../dev/testing/database';
import { callRoute } from '../../../../../dev/testing/routes';
import { pool } from '../../../lib/db/pool';
import { LIMITS } from '../../../lib/http/limits';
import { GET, POST } from './route';

withTestDatabase();
beforeEach(async () => void (await pool().query('truncate requests, rate_limits')));

function send(fields, { device = randomUUID(), address = '203.0.113.1' } = {}) {
  return callRoute(POST, {
    headers: { 'X-Device-Id': device, 'X-Client-Address': address },
    body:
      typeof fields === 'string' ? fields : { localId: randomUUID(), title: 'Bananas', ...fields },
  });
}

const times = (count, work) => Promise.all(Array.from({ length: count }, work));
const stored = async () => (await pool().query('select * from requests')).rows;

test('sent fifty times at once, a request is stored once and always gets its reference', async () => {
  const [localId, device] = [randomUUID(), randomUUID()];
  const replies = await times(50, async () => (await send({ localId }, { device })).json());
  const [{ reference }, ...others] = await stored();
  expect(others).toEqual([]);
  expect(reference).toMatch(/^R-\d{4}-\d{4}$/);
  expect(replies).toEqual(Array(50).fill({ reference }));
});

test('a device sees its own requests only, without the e-mail address', async () => {
  const [localId, device] = [randomUUID(), randomUUID()];
  const title = `'); drop table requests; <b>=1+1`;
  const fields = { localId, title, email: 'ana@example.org' };
  const { reference } = await (await send(fields, { device })).json();
  expect(await stored()).toMatchObject([{ title, email: 'ana@example.org' }]);
  await send();
  expect(await (await callRoute(GET, { headers: { 'X-Device-Id': device } })).json()).toEqual({
    requests: [{ localId, reference, status: 'new', reply: '', updatedAt: expect.any(String) }],
  });
  expect((await callRoute(GET)).status).toBe(400);
});

test('a device over its limit can still replay, and takes nothing from its neighbours', async () => {
  const [localId, device] = [randomUUID(), randomUUID()];
  await send({ localId }, { device });
  await times(LIMITS.requestsByNetwork.calls, () => send({}, { device }));
  expect(await stored()).toHaveLength(LIMITS.requestsByDevice.calls);

  const refusal = await send({}, { device });
  expect(refusal.status).toBe(429);
  expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await send({ localId }, { device })).status).toBe(200);
  expect((await send()).status).toBe(200);
});

test('new device IDs do not get round the limit of an address', async () => {
  await times(LIMITS.requestsByNetwork.calls + 5, () => send());
  expect(await stored()).toHaveLength(LIMITS.requestsByNetwork.calls);
  expect((await send({}, { address: '203.0.113.2' })).status).toBe(200);
});

test('a flood gets 503s, and exactly the requests that were accepted are stored', async () => {
  const replies = await times(400, (_, n) => send({}, { address: `2001:db8:${n}::1` }));
  const statuses = replies.map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect(await stored()).toHaveLength(statuses.filter((status) => status === 200).length);
});

test.each([
  [{ title: '  a ' }, 400, 'title'],
  [{ title: 'a\0bc' }, 400, 'title'],
  [{ email: 'ana@' }, 400, 'email'],
  [{ description: 'x'.repeat(1001) }, 400, 'description'],
  ['{"title":', 400, 'not JSON'],
  [{ description: 'x'.repeat(100_000) }, 413, 'larger than'],
])('refuses wrong body %# and names the cause', async (fields, status, cause) => {
  expect(await (await send(fields)).json()).toMatchObject({
    status,
    detail: expect.stringContaining(cause),
  });
  expect(await stored()).toEqual([]);
});
