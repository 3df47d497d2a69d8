import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyLanguage, anySelection, anySource, sourceOf } from '../../testing/figures';
import { changeBetween } from './change';
import { PERIODS_PER_YEAR, periodOrdinal, shiftPeriod } from './period';
import { presentIndicator } from './present-indicator';
import { DEFAULT_SELECTION } from './selection';
import { speakPoint, speakRow } from './spoken';

const present = (source, chosen = {}, language = 'en') =>
  presentIndicator(source, { ...DEFAULT_SELECTION, ...chosen }, language);
const tableOf = ({ rows }) =>
  rows.map(({ label, cells }) =>
    [label, ...cells.map(({ text, marker }) => `${text} ${marker}`.trim())].join(' | '),
  );

describe('ranges', () => {
  it('count back from the last period, and leave none out', () => {
    fc.assert(
      fc.property(
        anySource,
        fc.constantFrom(['5y', 5], ['10y', 10], ['all', Infinity]),
        (source, [range, years]) => {
          const given = source.series.observations.map(({ period }) => periodOrdinal(period));
          fc.pre(given.length > 0);
          const length = Math.min(
            years * PERIODS_PER_YEAR[source.indicator.periodicity],
            given.at(-1) - given[0] + 1,
          );
          expect(present(source, { range }).rows.map(({ key }) => periodOrdinal(key))).toEqual(
            Array.from({ length }, (_, index) => given.at(-1) - length + 1 + index),
          );
        },
      ),
    );
  });
});

describe('changes', () => {
  it('compare calendar periods, also from the first row of a range', () => {
    fc.assert(
      fc.property(anySource, fc.constantFrom('values', 'year-change'), (source, view) => {
        const values = new Map(
          source.series.observations.map(({ period, value }) => [period, value]),
        );
        const lag = view === 'values' ? 1 : PERIODS_PER_YEAR[source.indicator.periodicity];
        for (const { key, cells } of present(source, { view }).rows) {
          const value = values.get(key) ?? null;
          const { absolute, percent } = changeBetween(
            values.get(shiftPeriod(key, -lag)) ?? null,
            value,
          );
          expect(cells.map((cell) => cell.value)).toEqual([value, absolute, percent]);
        }
      }),
    );
  });

  it('show a dash after a zero, a gap or a confidential value', () => {
    const source = sourceOf('2020', [4, 0, 3, 'absent', 5, 'c', { value: 6, status: 'estimate' }]);
    expect(tableOf(present(source, { range: 'all' }))).toEqual([
      '2020 | 4 | – | –',
      '2021 | 0 | −4 | −100.0',
      '2022 | 3 | +3 | –',
      '2023 | – | – | –',
      '2024 | 5 | – | –',
      '2025 | c | – | –',
      '2026 | 6 e | – | –',
    ]);
  });

  it('come from the stored values, which stay unrounded', () => {
    const [, { cells }] = present(sourceOf('2020', [1.44, 1.56])).rows;
    expect(cells.map(({ value }) => value)).toEqual([1.56, 0.12, 8.3]);
  });

  it('are percentage points for a series in per cent', () => {
    const { unit, columns } = present(sourceOf('2020', [5, 6], { unit: '%', unitEn: '' }), {
      view: 'year-change',
    });
    expect(unit).toBe('percentage points');
    expect(columns.filter(({ plotted }) => plotted)).toMatchObject([{ heading: 'Change (pp)' }]);
  });

  it('on a year before are marked for a year after a break, and are no firmer than their parts', () => {
    const entries = [
      { value: 1, status: 'estimate' },
      1,
      1,
      1,
      1,
      { value: 2, break: true },
      2,
      2,
      2,
      2,
    ];
    const { rows } = present(sourceOf('2020-Q1', entries), { view: 'year-change' });
    expect(rows.slice(4).map(({ cells }) => cells[2].marker)).toEqual([
      'e',
      'b',
      'b',
      'b',
      'b',
      '',
    ]);
  });
});

describe('an index', () => {
  const source = sourceOf('2018', [400, 0, null, 200, 250, 'c', -50]);

  it('starts from the first value of the range that is above zero', () => {
    const index = present(source, { view: 'index' });
    expect(index.viewName).toBe('Index (2021 = 100)');
    expect(index.rows.map(({ cells }) => cells[1].text)).toEqual([
      '–',
      '100.0',
      '125.0',
      'c',
      '−25.0',
    ]);
  });

  it('starts from a chosen period, even one before the range', () => {
    expect(tableOf(present(source, { view: 'index', base: '2018' }))).toContain(
      '2022 | 250 | 62.5',
    );
  });

  it('says why it cannot start from a zero', () => {
    const { selection, notice } = present(source, { view: 'index', base: '2019' });
    expect(selection.base).toBe('2021');
    expect(notice).toMatch(/no value above zero in 2019/);
  });

  it('gives way to the values when none is above zero', () => {
    const { selection, notice } = present(sourceOf('2020', [-4, -2]), { view: 'index' });
    expect(selection.view).toBe('values');
    expect(notice).toMatch(/has none/);
  });
});

describe('years overlaid', () => {
  it('has a column for each of the last four years', () => {
    const overlay = present(
      sourceOf(
        '2021-Q3',
        Array.from({ length: 15 }, (_, index) => index),
      ),
      { view: 'years' },
    );
    expect(overlay.columns.map(({ heading }) => heading)).toEqual(['2025', '2024', '2023', '2022']);
    expect(tableOf(overlay).slice(0, 2)).toEqual(['Q1 | 14 | 10 | 6 | 2', 'Q2 | – | 11 | 7 | 3']);
  });

  it('gives way to the values of an annual series', () => {
    expect(present(sourceOf('2020', [1, 2]), { view: 'years' }).selection.view).toBe('values');
  });
});

describe('markers', () => {
  it('are in the legend exactly when a row shows them', () => {
    fc.assert(
      fc.property(anySource, anySelection, anyLanguage, (source, selection, language) => {
        const { rows, legend } = presentIndicator(source, selection, language);
        const shown = rows
          .flatMap(({ cells }) => cells.map(({ text, marker }) => text + marker))
          .join('');
        expect(new Set(legend.map(({ marker }) => marker))).toEqual(new Set(shown.match(/[a-z]/g)));
      }),
    );
  });

  it('are spoken in words', () => {
    const source = sourceOf('2020', [
      'c',
      null,
      254_300,
      { value: 255_800, status: 'provisional', break: true },
    ]);
    source.series.revisions.push({
      period: '2023',
      previousValue: 255_000,
      previousStatus: 'estimate',
    });
    const [english, portuguese] = [present(source), present(source, {}, 'pt')];
    expect(english.rows.map((row) => speakPoint(english, row))).toEqual([
      '2020: confidential',
      '2021: no value',
      '2022: 254,300 persons',
      '2023: 255,800 persons, provisional, revised, break in series',
    ]);
    expect(speakRow(portuguese, portuguese.rows[3]).replaceAll('\u00a0', ' ')).toBe(
      '2023: 255 800 pessoas, provisório, revisto, quebra de série. Variação face a 2022: +1 500 pessoas, +0,6%.',
    );
  });
});

it('draws the yearly change of a balance in its own unit', () => {
  const selection = { range: 'all', view: 'year-change', base: null, chart: 'line' };
  const { unit, columns, rows } = presentIndicator(sourceOf('2020', [-2, 300]), selection, 'en');
  expect(unit).toBe('persons');
  expect(columns.find(({ plotted }) => plotted).key).toBe('change');
  expect(rows[1].cells.map(({ text }) => text)).toEqual(['300', '+302', '+15,100.0']);
});
