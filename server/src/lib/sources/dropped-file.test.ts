import { beforeEach, expect, test, vi } from 'vitest';
import { linesFile, textFile } from '../../../../dev/testing/files';
import { draft, select, withSmallCatalog } from '../../../../dev/testing/publishing';
import { drafted, tourismTable as table } from '../../../../dev/testing/sources';
import { pool } from '../db/pool';
import { readImportFiles } from '../readers/import-tables';
import { NO_CHOICES } from './choices';
import { draftSeries, previewFile } from './dropped-file';

vi.mock('../readers/background/read', () => import('../../../../dev/testing/read-in-process'));
withSmallCatalog();
beforeEach(() => pool().query('delete from file_memories; delete from sheet_layouts'));

async function take(file, indicatorIds, { power = 0, ...given } = {}) {
  const choices = { ...NO_CHOICES, ...given };
  const { series } = await previewFile(file, choices);
  const matches = indicatorIds.map((indicatorId, index) => ({
    key: series[index].key,
    indicatorId,
    power,
  }));
  return draftSeries(file, { choices, matches, newIndicators: [] }, draft);
}

test.each([
  [table(), true],
  ['Ano;Valor\n2020;1\n', true],
  ['{"class":"dataset","label":"a, b"}', true],
  ['BEGIN:VCALENDAR\n', true],
  ['code,period,value\nnights,2020-13,x\n', false],
  ['code,period,valeu\nnights,2020-03,1\n', false],
])('%j is foreign: %s', (text, foreign) => {
  expect(readImportFiles([textFile(text)]).foreign).toBe(foreign);
});

test('matches, conversions and answers are remembered for the next edition', async () => {
  await take(textFile(table('2020-03;120 w;'), 'Turismo março.csv'), ['nights'], {
    signs: { w: 'estimate' },
    power: 3,
  });
  expect(await drafted()).toContain('open nights 2020-03 120000');
  const next = await previewFile(
    textFile(table('2020-03;120;', '2020-04;130 w;'), 'turismo_abril (1).csv'),
  );
  expect(next.matches).toMatchObject([
    { key: next.series[0].key, power: 3, target: { id: 'nights' } },
  ]);
  expect(next.series[0].recent.at(-1)).toMatchObject({ value: '130', status: 'estimate' });
  expect(next.rememberedFrom).toMatchObject({ fileName: 'Turismo março.csv', sameName: true });
});

test('an unknown sign is asked about only in chosen series, and its figure is not shown', async () => {
  const file = textFile(table('2020-03;120;987 w'));
  const preview = await previewFile(file);
  expect(preview.series.map(({ unknownSigns }) => unknownSigns)).toEqual([[], ['w']]);
  expect(JSON.stringify(preview)).not.toContain('"987');
  await expect(take(file, ['nights', 'guests'])).rejects.toThrow(
    'unknown signs mean in "Hóspedes"',
  );
  expect(await drafted()).toEqual([]);
  await take(file, ['nights']);
  await take(file, ['nights', 'guests'], { signs: { w: 'confidential' } });
  expect(await select('* from draft_observations where value = 987')).toEqual([]);
  await expect(take(file, ['nights', 'nights'])).rejects.toThrow('Two series');
});

test('untitled files with the same headings keep their own matches', async () => {
  const named = (name) => textFile('Mês;Total\n2020-02;1\n2020-03;2\n', name);
  await take(named('dormidas-03.csv'), ['nights']);
  await take(named('hospedes-03.csv'), ['guests']);
  expect((await previewFile(named('dormidas-04.csv'))).matches).toMatchObject([
    { indicatorId: 'nights' },
  ]);
  expect((await previewFile(named('camas.csv'))).rememberedFrom.sameName).toBe(false);
});

test('a remembered series that a file lacks is pointed out', async () => {
  await take(textFile(table()), ['nights', 'guests']);
  const { matches, notices } = await previewFile(textFile(table().replace('Hóspedes', 'Clientes')));
  expect(matches).toHaveLength(1);
  expect(notices[0].message.en).toContain('"guests" is not here');
});

test('header rows are remembered', async () => {
  const edition = (month, nights) =>
    linesFile(
      `Turismo, ${month} de 2020;;`,
      'Ilha;Dormidas;Hóspedes',
      `Norte;${nights};22`,
      'Sul;50;9',
    );
  const { series, sheets } = await previewFile(edition('março', 120));
  expect(series).toEqual([]);
  const [{ sheet, layout }] = sheets;
  await take(edition('março', 120), ['nights'], {
    headerRows: [{ sheet, layout, first: 2, last: 2 }],
  });
  const next = await previewFile(edition('abril', 130));
  expect(next.matches).toMatchObject([{ key: next.series[0].key }]);
  expect(next.series[0].recent).toMatchObject([{ period: '2020-04', value: '130' }]);
});

test('series are named by what sets them apart', async () => {
  const file = linesFile('freq,geo\\TIME_PERIOD\t2020', 'A,PT20\t1', 'A,PT30\t2');
  expect((await previewFile(file)).series).toMatchObject([
    { title: 'A', name: 'PT20' },
    { title: 'A', name: 'PT30' },
  ]);
});
