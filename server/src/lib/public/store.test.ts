import pg from 'pg';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { withTestDatabase } from '../../../../dev/testing/database';
import { callRoute, publishHere, withPublicReads } from '../../../../dev/testing/routes';
import { figure, SMALL_REGION } from '../../../../dev/testing/small-region';
import { GET as getHealth } from '../../app/api/health/route';
import { pool } from '../db/pool';
import { catalogReply } from './replies';
import { publicStore } from './store';

withTestDatabase();
const get = withPublicReads();
beforeAll(async () => void (await publishHere(SMALL_REGION)));

let changes;
beforeEach(async () => {
  await publicStore().current();
  changes = [];
  return publicStore().watch((change) => changes.push(change));
});

const eventually = (check) => vi.waitFor(check, { timeout: 30_000 });
const announced = () => changes.flatMap(({ items }) => items.map(({ period }) => period));

async function changeInSilence() {
  const { rows } = await pool().query('update catalog_state set version = version + 1 returning *');
  return rows[0].version;
}

async function listeners() {
  const { rowCount } = await pool().query(
    `select from pg_stat_activity where datname = current_database() and query like 'listen%'`,
  );
  return rowCount;
}

test('reports each announcement once and in order', async () => {
  const periods = ['2024-01', '2024-02', '2024-03', '2024-04'];
  for (const period of periods) await publishHere({ observations: [figure('nights', period, 1)] });
  await eventually(() => expect(announced()).toEqual(periods));
});

test('prepares a reply once for a version', async () => {
  const reply = async () => catalogReply(await publicStore().current());
  const [first, second] = await Promise.all([reply(), reply()]);
  expect(second).toBe(first);
  expect(await reply()).toBe(first);
});

test('finds a change whose notification never came', async () => {
  await eventually(async () => expect(await listeners()).toBe(1));
  const catalogVersion = await changeInSilence();
  await eventually(() => expect(changes).toEqual([{ catalogVersion, items: [] }]));
});

test('catches up at once for a caller who has heard of a later version', async () => {
  const catalogVersion = await changeInSilence();
  const reply = await get(`/catalog?v=${catalogVersion}`);
  expect(await reply.json()).toMatchObject({ catalogVersion });
});

test('serves what it holds while the database is away, and recovers by itself', async () => {
  const address = new URL(process.env.DATABASE_URL);
  const name = address.pathname.slice(1);
  const admin = new pg.Client(new URL('/postgres', address).href);
  await admin.connect();
  await admin.query(`alter database ${name} allow_connections false`);
  await admin.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    name,
  ]);
  await eventually(async () => expect((await callRoute(getHealth)).status).toBe(503));
  expect((await get('/catalog')).status).toBe(200);
  expect((await get('/catalog?v=99999999999999')).status).toBe(503);

  await admin.query(`alter database ${name} allow_connections true`);
  await admin.end();
  await eventually(async () => expect(await listeners()).toBe(1));
  await publishHere({ observations: [figure('nights', '2024-05', 1)] });
  await eventually(() => expect(announced()).toEqual(['2024-05']));
  expect((await callRoute(getHealth)).status).toBe(200);
});
