import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySource, sourceOf } from '../../testing/figures';
import { presentComparison, readComparedIds } from './compare';
import { speakRow } from './spoken';

const NIGHTS = { id: 'nights', nameEn: 'Nights', unit: 'dormidas', unitEn: 'nights' };
const compare = (...sources) => presentComparison(sources, '5y', 'en');
const valuesOf = ({ rows }) =>
  rows.map(({ key, cells }) => [key, ...cells.map(({ value }) => value)]);

it('shows values when the unit is the same, over the periods of either series', () => {
  const { presentation } = compare(
    sourceOf('2020', [-1, 2]),
    sourceOf('2021', [30, 40], { id: 'men', nameEn: 'Men' }),
  );
  expect(presentation.unit).toBe('persons');
  expect(valuesOf(presentation)).toEqual([
    ['2020', -1, null],
    ['2021', 2, 30],
    ['2022', null, 40],
  ]);
  expect(speakRow(presentation, presentation.rows[1])).toBe(
    '2021: Resident population, 2 persons; Men, 30 persons.',
  );
});

it('indexes different units to the first period in which all have a value', () => {
  const { presentation } = compare(
    sourceOf('2020', [100, 200, 300]),
    sourceOf('2020', ['c', 8, 6], NIGHTS),
  );
  expect(presentation.viewName).toBe('Index (2021 = 100)');
  expect(valuesOf(presentation)).toEqual([
    ['2020', 50, null],
    ['2021', 100, 100],
    ['2022', 150, 75],
  ]);
});

it.each([
  ['N.º', 'n.º', 'people', 'values'],
  ['N.º', 'N.º', 'tourism', 'index'],
  ['%', '%', 'tourism', 'values'],
  ['%', '‰', 'people', 'index'],
  ['m²', 'm³', 'people', 'index'],
  ['índice (2020 = 100)', 'Índice (2020 = 100)', 'tourism', 'values'],
  ['índice (2020 = 100)', 'índice (UE27 = 100)', 'people', 'index'],
  ['Índice', 'Índice', 'people', 'index'],
])('shows %s of people beside %s of %s as %s', (unit, otherUnit, themeId, view) => {
  const { presentation } = compare(
    sourceOf('2020', [1, 2], { unit }),
    sourceOf('2020', [3, 4], { id: 'other', unit: otherUnit, themeId }),
  );
  expect(presentation.selection.view).toBe(view);
  expect(presentation.notice).toEqual(
    view === 'index' ? expect.stringContaining('set to 100 in 2020') : null,
  );
});

it('widens a range that has no common period, and says so', () => {
  const { presentation } = compare(
    sourceOf('2015', [1, 2]),
    sourceOf('2015', Array(9).fill(4), NIGHTS),
  );
  expect(presentation.selection).toMatchObject({ range: '10y', base: '2015' });
  expect(presentation.notice).toMatch(/longer range/);
});

it.each([
  [sourceOf('2020-01', [1], NIGHTS), '“Resident population” is annual and “Nights” is monthly'],
  [sourceOf('2022', [1], NIGHTS), 'no period in which all'],
  [sourceOf('2020', [0, 1], NIGHTS), '“Nights” is zero or negative in 2020'],
  [sourceOf('2021', [-3, 1], NIGHTS), '“Nights” is zero or negative in 2021'],
])('says why it cannot compare (%#)', (other, reason) => {
  expect(compare(sourceOf('2020', [1, 2]), other).refusal).toContain(reason);
});

it('either refuses or starts every line at 100', () => {
  fc.assert(
    fc.property(anySource, anySource, (one, other) => {
      const { presentation, refusal } = compare(one, {
        ...other,
        indicator: { ...other.indicator, ...NIGHTS },
      });
      fc.pre(refusal === undefined);
      expect(valuesOf(presentation)).toContainEqual([presentation.selection.base, 100, 100]);
    }),
    { numRuns: 30 },
  );
});

it('reads at most four distinct ids from an address', () => {
  expect(readComparedIds('a,b,,a,c,d,e')).toEqual(['a', 'b', 'c', 'd']);
  expect(readComparedIds(undefined)).toEqual([]);
});
