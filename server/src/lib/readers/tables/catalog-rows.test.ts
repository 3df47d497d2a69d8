import { writeCsv } from '@miradouro/domain/export/csv';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatted, linesFile, textFile, workbookFile } from '../../../../../dev/testing/files';
import { readImportFiles } from '../import-tables';
import { TABLE_COLUMNS } from './layouts';

test('each sheet of a workbook is known by its header', () => {
  const { content, problems } = readImportFiles([
    workbookFile({
      A: [
        [...TABLE_COLUMNS.releases],
        [
          'r1',
          'Turismo',
          null,
          'tourism',
          formatted(46461 + 11 / 24, 'dd/mm/yyyy hh:mm'),
          'Adiada',
          'nights guests',
        ],
      ],
      B: [
        [...TABLE_COLUMNS.themes],
        ['tourism', 'Turismo', 'Tourism', 'stays', 'Estadas', 'Stays', 'bed'],
        ['tourism', null, null, 'ports', 'Portos'],
      ],
      C: [
        [
          'Código',
          'Tema',
          'Subtema',
          'Nome (PT)',
          'Nome em inglês',
          'Unidade de medida',
          'Periodicidade',
          'Casas decimais',
          'Fonte',
        ],
        ['nights', 'tourism', 'stays', 'Dormidas', 'Nights', 'n.º', 'Mensal', 0, 'DRE'],
      ],
      D: [
        [...TABLE_COLUMNS.publications],
        ['p1', 'Anuário', 'Yearbook', 'tourism', '2027-01-05', 'https://example.org/a'],
      ],
    }),
  ]);
  expect(problems).toEqual([]);
  expect(content).toMatchObject({
    themes: [
      {
        id: 'tourism',
        namePt: 'Turismo',
        nameEn: 'Tourism',
        icon: 'bed',
        origin: { file: 'file.xlsx (B)', row: 2 },
      },
    ],
    subthemes: [{ code: 'stays' }, { themeId: 'tourism', code: 'ports', namePt: 'Portos' }],
    indicators: [
      {
        id: 'nights',
        nameEn: 'Nights',
        unit: 'n.º',
        periodicity: 'monthly',
        decimals: 0,
        source: 'DRE',
        definitionPt: undefined,
      },
    ],
    publications: [{ id: 'p1', publishedAt: '2027-01-05T00:00:00' }],
    releases: [
      {
        scheduledAt: '2027-03-15T11:00:00',
        state: 'postponed',
        indicatorIds: ['nights', 'guests'],
      },
    ],
  });
});

const releases = (...times) =>
  linesFile('id;title_pt;theme;scheduled_at', ...times.map((time) => `r;T;t;${time}`));

test.each([
  [['2027-03-04T11:00:00.000Z'], '2027-03-04T11:00:00Z'],
  [['46461.4583333333'], '2027-03-15T11:00:00'],
  [['2027-03-04 9:30+0100'], '2027-03-04T09:30:00+01:00'],
  [['4 de março de 2027 às 11h00'], '2027-03-04T11:00:00'],
  [['04/03/2027 11:00', '15/03/2027 11:00'], '2027-03-04T11:00:00'],
  [['3/4/27 12:00 PM', '3/15/27 1:00 PM'], '2027-03-04T12:00:00'],
])('the first of %j is %s', (times, instant) => {
  expect(readImportFiles([releases(...times)]).content.releases[0].scheduledAt).toBe(instant);
});

test.each([
  [releases('04/03/2027 11:00'), /day or the month/],
  [releases('2027-02-30 11:00'), /not a possible date/],
  [releases('2027-03-04 25:00'), /not a possible date/],
  [releases('2027-03-04'), /no time of day/],
  [linesFile('theme,theme_pt', 'a,Um', 'a,Outro'), /different name or icon in row 2/],
  [
    linesFile(TABLE_COLUMNS.publications.join(), 'p,T,,t,2027-01-01,javascript:alert(1)'),
    /not a web address/,
  ],
  [
    linesFile(TABLE_COLUMNS.indicators.join(), 'a,t,s,N,,,,u,,weekly,0,'),
    /annual, quarterly, monthly/,
  ],
  [
    linesFile(TABLE_COLUMNS.indicators.join(), 'a,t,s,N,,,,u,,annual,1.5,'),
    /decimals from 0 to 10/,
  ],
])('a faulty row is reported (%#)', (file, cause) => {
  expect(readImportFiles([file]).problems.map(({ message }) => message.en)).toEqual([
    expect.stringMatching(cause),
  ]);
});

test('text that a download guarded against formulas reads back unchanged', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^['=+@a-]{1,3}[ ,;"a()]{0,8}[aã"]$/), (name) => {
      const csv = writeCsv([
        ['theme', 'theme_pt'],
        ['a', name],
      ]);
      expect(readImportFiles([textFile(csv)]).content.themes[0].namePt).toBe(name);
    }),
  );
});
