import { pool } from '@miradouro/server/lib/db/pool';
import { getAuthority } from '@miradouro/server/lib/publishing/authority';
import { beforeAll, describe, expect, it } from 'vitest';
import { DEV_AUTH_SECRET } from '../logins';
import { runScript } from '../scripts';
import { withTestDatabase } from '../testing/database';
import { SAMPLE_CASES } from './cases';
import { sampleContent } from './content';
import { loadSample } from './load';
import { SAMPLE_AUTHORITY } from './region';

const select = async (sql) => (await pool().query(sql)).rows;
const seed = (...args) =>
  runScript('dev/seed.ts', args, { env: { AUTH_SECRET: DEV_AUTH_SECRET }, reject: false });

withTestDatabase();

describe('the loaded sample', () => {
  const today = new Date();
  beforeAll(() => loadSample(today, 1));

  it('holds exactly the generated figures', async () => {
    const lines = (rows) =>
      rows.map((row) => [row.indicatorId, row.period, row.value, row.status].join()).sort();
    const stored = await select('select indicator_id as "indicatorId", * from observations');
    expect(lines(stored)).toEqual(lines(sampleContent(today).observations));
    expect(await getAuthority()).toEqual(SAMPLE_AUTHORITY);
  });

  it('has revisions with their reasons', async () => {
    const revised = await select(
      `select indicator_id as id from revisions where reason_pt <> '' and reason_en <> '' order by 1`,
    );
    expect(revised.map(({ id }) => id)).toEqual([
      SAMPLE_CASES.revised,
      SAMPLE_CASES.revised,
      SAMPLE_CASES.longMonthly,
    ]);
  });

  it('was updated on many days', async () => {
    const days = await select('select distinct last_updated::date from indicators');
    expect(days.length).toBeGreaterThan(20);
  });

  it('has a postponed release with its earlier date, and a hidden publication', async () => {
    const moved = await select(
      'select state from releases where previous_scheduled_at < scheduled_at',
    );
    expect(moved).toEqual([{ state: 'postponed' }]);
    expect(await select('select from publications where not visible')).toHaveLength(1);
  });

  it('is left alone by a second seeding', async () => {
    const before = await select('select version from catalog_state');
    expect(await seed('--copies', '2')).toMatchObject({ exitCode: 0 });
    expect(await select('select version from catalog_state')).toEqual(before);
  });
});

it('refuses more copies than there are places', async () => {
  expect(await seed('--copies', '11')).toMatchObject({
    exitCode: 1,
    all: expect.stringContaining('from 0 to 10'),
  });
});
