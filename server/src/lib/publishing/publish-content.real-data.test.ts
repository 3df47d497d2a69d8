import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { beforeAll, expect, it } from 'vitest';
import { runScript } from '../../../../dev/scripts';
import { withTestDatabase } from '../../../../dev/testing/database';
import { publicState, select } from '../../../../dev/testing/publishing';
import { realDataPath } from '../../../../dev/testing/real-data';
import { findSlips } from './slips';

withTestDatabase();

const importMadeira = () =>
  runScript('server/src/cli/data.ts', ['import', realDataPath('madeira')], {});
const rowsOf = (file) =>
  Papa.parse(readFileSync(realDataPath('madeira', file), 'utf8'), {
    skipEmptyLines: true,
  }).data.slice(1);

beforeAll(async () => {
  await importMadeira();
});

it('stores exactly what the files hold, in their order', async () => {
  const stored = await select(
    `indicator_id, period, coalesce(value::text, ''), status from observations`,
  );
  expect(stored.map(String).sort()).toEqual(rowsOf('observations.csv').map(String).sort());
  expect(
    await select(`id, theme_id, subtheme_code, name_pt, name_en, definition_pt, definition_en,
      unit_pt, unit_en, periodicity, decimals::text, source from indicators order by position`),
  ).toEqual(rowsOf('indicators.csv'));
  expect(
    await select(`t.id, t.name_pt, t.name_en, s.code, s.name_pt, s.name_en
      from themes t join subthemes s on s.theme_id = t.id order by t.position, s.position`),
  ).toEqual(rowsOf('themes.csv'));
});

it('gives each theme an icon of its own', async () => {
  expect(await select(`count(distinct icon)::int from themes where icon <> 'chart-box'`)).toEqual([
    [23],
  ]);
});

it('changes nothing the second time', async () => {
  const before = await publicState();
  expect((await importMadeira()).stdout).toContain('Nothing public changed.');
  expect(await publicState()).toEqual(before);
  expect(await select('count(*)::int from audit_log')).toEqual([[1]]);
});

/** The share of figures that would be questioned if each arrived in turn, multiplied by a factor. */
function questionedShare(factor) {
  const histories = new Map();
  const verdicts = [];
  for (const [code, period, text, status] of rowsOf('observations.csv')) {
    if (text === '') continue;
    const history = histories.get(code) ?? [];
    const value = Number(text);
    if (history.length > 0 && value !== 0) {
      verdicts.push(findSlips(history, [{ period, value: value * factor, status }]).length);
    }
    histories.set(code, [...history, { period, value, status }]);
  }
  return verdicts.filter(Boolean).length / verdicts.length;
}

it('questions few real figures, and nearly all that are out by a thousand', () => {
  expect(questionedShare(1)).toBeLessThan(0.01);
  expect(questionedShare(1000)).toBeGreaterThan(0.97);
  expect(questionedShare(0.001)).toBeGreaterThan(0.9);
});
