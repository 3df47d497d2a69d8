import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyLanguage, anySelection, anySource, sourceOf } from '../../testing/figures';
import { reportOf, reportOn } from '../../testing/reports';
import { presentComparison } from '../figures/compare';
import { reportCsv } from './csv';
import { reportJson } from './json';
import { reportName } from './report';

const readCsv = (report) => parse(reportCsv(report), { bom: true, columns: true });
const readJson = (report) => JSON.parse(reportJson(report));

const series = sourceOf('2019', [
  9,
  4000,
  4046.125,
  'absent',
  'c',
  { value: 0, break: true },
  { value: -2.5, status: 'provisional' },
]);

test('a file is named by code, range and day', () => {
  expect(reportName(reportOf(series, { range: '10y' }))).toBe('population_10y_20270107');
});

describe('CSV', () => {
  test('holds the range unrounded, with the first change taken from before it', () => {
    const rows = readCsv(reportOf(series));
    expect(
      rows.map((row) => [
        row.Period,
        row.Value,
        row.Status,
        row.Break,
        row.Change,
        row['% change'],
      ]),
    ).toEqual([
      ['2021', '4046.125', 'final', '', '46.125', '1.2'],
      ['2022', '', '', '', '', ''],
      ['2023', '', 'confidential', '', '', ''],
      ['2024', '0', 'final', 'yes', '', ''],
      ['2025', '-2.5', 'provisional', '', '-2.5', ''],
    ]);
  });

  test('in Portuguese keeps the decimal point, and has a byte order mark and the metadata', () => {
    const report = reportOf(series, {}, 'pt');
    expect(reportCsv(report)).toMatch(/^\ufeffPeríodo,/);
    expect(readCsv(report)[0]).toMatchObject({
      Valor: '4046.125',
      Indicador: 'População residente',
      Unidade: 'pessoas',
      Código: 'population',
      Fonte: 'Census',
      'Última atualização': '2026-06-15',
      Vista: 'Valores',
      Licença: 'CC BY 4.0',
    });
  });

  test("dates the last update in the authority's zone", () => {
    const late = sourceOf('2025', [1], { lastUpdated: '2026-06-15T23:30:00.000Z' });
    expect(readCsv(reportOf(late))[0]['Last update']).toBe('2026-06-16');
  });

  test.each(['=1+1', '+1', '-1+A1', '@SUM(A1)', '=A1\n"two", lines'])(
    'keeps %j as text',
    (nameEn) => {
      expect(readCsv(reportOf(sourceOf('2025', [-1], { nameEn })))).toMatchObject([
        { Indicator: `'${nameEn}`, Value: '-1' },
      ]);
    },
  );

  test('has a row for each row of the table, with its numbers, in any view', () => {
    fc.assert(
      fc.property(anySource, anySelection, anyLanguage, (source, selection, language) => {
        const report = reportOf(source, selection, language);
        const { rows, columns, viewName } = report.presentation;
        const read = readCsv(report);
        expect(read).toHaveLength(rows.length);
        for (const [index, { heading }] of columns.entries()) {
          const name = heading === '%' ? { en: '% change', pt: 'Variação %' }[language] : heading;
          expect(read.map((row) => (row[name] === '' ? null : Number(row[name])))).toEqual(
            rows.map(({ cells }) => cells[index].value),
          );
        }
        expect(read.every((row) => (row.View ?? row.Vista) === viewName)).toBe(true);
      }),
    );
  });
});

describe('JSON', () => {
  test('is the indicator and its observations', () => {
    const file = readJson(reportOf(series));
    expect(Object.keys(file)).toEqual(['indicator', 'observations']);
    expect(file.indicator).toMatchObject({
      code: 'population',
      name: 'Resident population',
      unit: 'persons',
      range: '5y',
    });
    expect(file.observations).toHaveLength(5);
    expect(file.observations[0]).toEqual({
      period: '2021',
      value: 4046.125,
      status: 'final',
      change: 46.125,
      percentChange: 1.2,
    });
    expect(file.observations[3]).toMatchObject({ value: 0, break: true });
  });

  test('follows the view and names it', () => {
    const file = readJson(reportOf(sourceOf('2024', [200, 250]), { view: 'index' }));
    expect(file.indicator.viewName).toBe('Index (2024 = 100)');
    expect(file.observations[1]).toEqual({
      period: '2025',
      value: 250,
      status: 'final',
      index: 125,
    });
  });

  test('lists overlaid years in order, with no period yet to come', () => {
    const { observations } = readJson(
      reportOf(sourceOf('2024-Q1', [1, 2, 3, 4, 5]), { view: 'years' }),
    );
    expect(observations.map(({ value }) => value)).toEqual([1, 2, 3, 4, 5]);
  });
});

test('a comparison exports each indicator, and does not call an index a value', () => {
  const sales = sourceOf('2024', [50, 75], {
    id: 'sales',
    nameEn: 'Sales',
    unit: 'euros',
    source: 'Shops',
  });
  const report = reportOn(
    presentComparison([sourceOf('2024', [200, 250]), sales], '5y', 'en').presentation,
  );
  expect(reportName(report)).toBe('population+sales_5y_20270107');
  expect(readCsv(report)[1]).toMatchObject({
    'Resident population': '125',
    Sales: '150',
    View: 'Index (2024 = 100)',
    'Source (sales)': 'Shops',
  });
  expect(readJson(report).observations.at(-1)).toEqual({
    indicatorId: 'sales',
    period: '2025',
    index: 150,
    status: 'final',
  });
});
