import { changeSchema } from '@miradouro/domain/api/alerts';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import { withTestDatabase } from '../../../../../dev/testing/database';
import { callRoute, publishHere } from '../../../../../dev/testing/routes';
import { figure, monthlyIndicator, SMALL_REGION } from '../../../../../dev/testing/small-region';
import { pool } from '../../../lib/db/pool';
import { GET } from './[id]/alerts/route';
import { PUT } from './[id]/route';

const TOKEN = 'the-secret-of-this-device';

withTestDatabase();
beforeAll(async () => void (await publishHere(SMALL_REGION)));

let id;
beforeEach(() => void (id = randomUUID()));

const bearer = (token) => (token ? { Authorization: `Bearer ${token}` } : {});

function save(fields, token) {
  const body = { pushToken: TOKEN, language: 'pt', themeIds: ['tourism'], ...fields };
  return callRoute(PUT, { params: { id }, headers: bearer(token), body });
}

const askAlerts = (token, query) =>
  callRoute(GET, { params: { id }, headers: bearer(token), query });

async function alerts(after = 0) {
  const change = changeSchema.parse(await (await askAlerts(TOKEN, `after=${after}`)).json());
  return { cursor: change.catalogVersion, keys: change.items.map(({ key }) => key) };
}

function publishIndicator(code, themeId) {
  return publishHere({
    indicators: [monthlyIndicator(code, themeId)],
    observations: [figure(code, '2024-01', 1)],
  });
}

async function record() {
  const { rows } = await pool().query(
    'select * from devices left join device_themes on device_id = id where id = $1',
    [id],
  );
  return rows;
}

test('alerts come once, for followed themes, and never from before the follow', async () => {
  await save();
  await publishIndicator('guests', 'tourism');
  await publishIndicator('deaths', 'population');
  await save({ themeIds: ['tourism', 'population', 'population'] });
  const { cursor, keys } = await alerts();
  expect(keys).toEqual(['indicator:guests']);

  await publishIndicator('marriages', 'population');
  expect((await alerts(cursor)).keys).toEqual(['indicator:marriages']);
});

test('new figures alert only those who asked for them', async () => {
  await save();
  await publishHere({ observations: [figure('nights', '2024-01', 145)] });
  const { cursor, keys } = await alerts();
  expect(keys).toEqual([]);

  await save({ kinds: ['figures'] });
  await publishHere({ observations: [figure('nights', '2024-02', 146)] });
  expect((await alerts(cursor)).keys).toEqual(['figures:nights:2024-02']);
});

test("knowing a device's ID lets nobody read its alerts, take it over or delete it", async () => {
  const unregistered = await (await askAlerts('guess')).text();
  await save();
  const before = await record();
  for (const fields of [{ pushToken: 'guess' }, { pushToken: null }]) {
    expect((await save(fields, 'guess')).status).toBe(403);
    expect((await save({ ...fields, themeIds: [] })).status).toBe(403);
  }
  expect((await askAlerts()).status).toBe(401);
  expect(await (await askAlerts('guess')).text()).toBe(unregistered);
  expect(await record()).toEqual(before);
  expect(before[0].push_token_hash.includes(TOKEN)).toBe(false);
});

test('a device can gain a token, and change it by showing the old one', async () => {
  await save({ pushToken: null });
  expect((await save()).status).toBe(200);
  expect((await save({ pushToken: 'another' }, TOKEN)).status).toBe(200);
  expect((await askAlerts(TOKEN)).status).toBe(401);
  expect((await askAlerts('another')).status).toBe(200);
});

test('unfollowing everything deletes the record, and can be repeated', async () => {
  await save();
  expect((await save({ themeIds: [] })).status).toBe(200);
  expect((await save({ themeIds: [] })).status).toBe(200);
  expect(await record()).toEqual([]);
});
