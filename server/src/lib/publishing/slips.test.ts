import { shiftPeriod } from '@miradouro/domain/figures/period';
import { expect, it } from 'vitest';
import { findSlips } from './slips';

const series = (first, figures) =>
  figures.map((value, step) => ({ period: shiftPeriod(first, step), value, status: 'final' }));

const population = series('2015', [254300, 254900, 253900, 254200, 255100]);
const season = [10, 12, 20, 40, 70, 150, 420, 480, 160, 50, 15, 11];
const campers = series(
  '2017-01',
  [1, 1.04, 1.07].flatMap((growth) => season.map((value) => value * growth)),
);
const growth = series('2015', [2.1, -1.4, 3.8, 0.9, 0.004]);

it.each([
  ['an ordinary year', population, '2020', 257000, undefined],
  ['an ordinary revision', population, '2017', 254000, undefined],
  ['thousands for units', population, '2020', 255.4, 'thousandfold'],
  ['units for thousands, after one figure', series('2019', [255]), '2020', 255400, 'thousandfold'],
  ['a revision by a thousand', population, '2017', 253900000, 'thousandfold'],
  ['swapped digits', population, '2020', 525400, 'jump'],
  ['a zero for a missing figure', population, '2020', 0, 'jump'],
  ['the usual summer', campers, '2020-07', 470, undefined],
  ["a summer's figure in winter", campers, '2020-01', 470, 'jump'],
  ['a rate that leaves zero', growth, '2020', 2.5, undefined],
])('judges %s', (_, published, period, value, kind) => {
  expect(findSlips(published, [{ period, value, status: 'final' }])[0]?.kind).toBe(kind);
});

it('accepts a jump at a declared break, and has nothing to say of a new series', () => {
  expect(
    findSlips(population, [{ period: '2020', value: 525400, status: 'final', break: true }]),
  ).toEqual([]);
  expect(findSlips([], population)).toEqual([]);
});
