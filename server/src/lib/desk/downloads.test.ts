import { beforeEach, expect, it } from 'vitest';
import {
  indicator,
  publish,
  release,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { postponeRelease } from '../publishing/edit-releases';
import { previewContent } from '../publishing/preview';
import { auditCounts } from '../publishing/summary';
import { readImportFiles } from '../readers/import-tables';
import { TABLE_NAMES } from '../readers/tables/layouts';
import { currentTableCsv, emptyTableCsv, releaseTemplate } from './downloads';

const FORMULA = '=HYPERLINK("http://x.example"); <b>é</b>';

withSmallCatalog();
beforeEach(async () => {
  await publish({
    themes: [{ id: 'sea', namePt: '@Mar' }],
    indicators: [
      indicator('balance', {
        namePt: FORMULA,
        nameEn: "'-1",
        definitionPt: 'Uma, "duas"\n\nlinhas',
        unit: '+/-',
      }),
    ],
    observations: [
      ...values(
        'balance 2020-01 -1.234',
        'balance 2020-02 1.700',
        'balance 2020-03 - confidential',
        'balance 2020-04 -',
      ),
      ...values(
        'balance 2020-05 -0.00000001 estimate',
        'balance 2020-06 -0.12345678901234567890123',
      ),
      { ...values('balance 2020-07 5 provisional')[0], break: true },
    ],
    publications: [
      {
        id: 'book',
        titlePt: FORMULA,
        themeId: 'sea',
        publishedAt: '2020-10-25T01:30:00Z',
        url: 'https://x.example/a,b',
      },
    ],
    releases: [
      {
        ...release('march', 5, ['nights', 'balance']),
        titlePt: FORMULA,
        scheduledAt: '2099-07-01T11:00',
      },
    ],
  });
  await postponeRelease('march', '2099-07-02T11:00:30', STAFF);
});

it('reads every table back with nothing changed', async () => {
  const files = await Promise.all(
    TABLE_NAMES.map(async (name) => ({ name, bytes: Buffer.from(await currentTableCsv(name)) })),
  );
  const { content, problems } = readImportFiles(files);
  expect(problems).toEqual([]);
  expect(Object.values(content).map(({ length }) => length)).toEqual([2, 1, 3, 10, 1, 1]);
  expect(auditCounts((await previewContent(content)).summary)).toEqual({});
});

it('keeps a formula as text and a negative number as a number', async () => {
  for (const table of ['indicators', 'publications', 'releases']) {
    expect(await currentTableCsv(table)).toContain(`"'=HYPERLINK(`);
  }
  expect(await currentTableCsv('observations')).toContain('balance,2020-01,-1.234,final,\r\n');
});

it('keeps to the theme that was asked for', async () => {
  expect(await currentTableCsv('observations', 'sea')).toBe(emptyTableCsv('observations'));
});

it('gives a release a sheet with each next period, and no figure', async () => {
  const bytes = new Uint8Array(await releaseTemplate('march', 'pt'));
  const { content, problems } = readImportFiles([{ name: 'march.xlsx', bytes }]);
  expect(problems).toEqual([]);
  expect(content.observations).toMatchObject([
    { indicatorId: 'nights', period: '2020-03', value: null, status: 'final' },
    { indicatorId: 'balance', period: '2020-08', value: null, status: 'provisional' },
  ]);
});
