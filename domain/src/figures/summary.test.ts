import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anySource, sourceOf } from '../../testing/figures';
import { summarise } from './summary';

const inWords = (entries) => summarise(sourceOf('2020', entries), 'en');

it.each([
  [
    [12, 7, 6, 8, 10],
    'The value was 10 persons in 2024, up 25.0% on 2023. This value is the highest since 2020.',
  ],
  [
    [4, 7, 6, 8, 4],
    'The value was 4 persons in 2024, down 50.0% on 2023. This value is the lowest since 2020.',
  ],
  [
    [1, 2, 4, 5],
    'The value was 5 persons in 2023, up 25.0% on 2022. This value is the highest in the series, which begins in 2020.',
  ],
  [[-1040, -781], 'The value was −781 persons in 2021, up 259 persons on 2020.'],
  [[2, 1], 'The value was 1 (persons) in 2021, down 50.0% on 2020.'],
  [[7, 7, 7, 7, 7], 'The value was 7 persons in 2024, unchanged on 2023.'],
  [[{ value: 3, status: 'estimate' }, null], 'The value was 3 persons (estimate) in 2020.'],
  [[2, 3, 'c'], 'The value in 2022 is confidential. The last one published was 3 persons in 2021.'],
  [[null, null], 'No value has been published yet.'],
])('words %j', (entries, sentences) => {
  expect(inWords(entries)).toBe(sentences);
});

it('keeps a base and a status in one pair of brackets', () => {
  const entries = [{ value: 137, status: 'provisional' }];
  expect(summarise(sourceOf('2024', entries, { unit: 'índice (2020 = 100)' }), 'pt')).toBe(
    'O valor foi de 137 (2020 = 100; provisório) em 2024.',
  );
});

it('words quarters in Portuguese', () => {
  const source = sourceOf('2025-Q1', [5, 6.1, 6, 6, 6, 5.4], { unit: '%', decimals: 1 });
  expect(summarise(source, 'pt')).toBe(
    'O valor foi de 5,4% no 2.º trimestre de 2026, menos 0,7 pontos percentuais face ao 2.º trimestre de 2025. É o valor mais baixo desde o 1.º trimestre de 2025.',
  );
});

it.each([[null], ['absent'], ['c'], [{ value: 1, break: true }]])(
  'claims no record across %j',
  (hole) => {
    expect(inWords([20, hole, 2, 3, 4, 5])).toBe(
      'The value was 5 persons in 2025, up 25.0% on 2024.',
    );
  },
);

it('claims no record that rounding would hide or invent', () => {
  expect(inWords([1, 2, 3, 9.6, 10.4])).not.toContain('highest');
  expect(inWords([9.6, 2, 3, 4, 10.4])).not.toContain('highest');
});

it('says the same whatever came before the last gap, confidential value or break', () => {
  fc.assert(
    fc.property(anySource, fc.constantFrom(-1e15, 1e15), (source, other) => {
      const { observations } = source.series;
      const latest = observations.findLastIndex(({ value }) => value !== null);
      const wall = observations
        .slice(0, latest + 1)
        .findLastIndex((each) => each.value === null || each.break);
      const rewritten = observations.map((each, index) =>
        index < wall && each.value !== null ? { ...each, value: other } : each,
      );
      expect(
        summarise({ ...source, series: { observations: rewritten, revisions: [] } }, 'en'),
      ).toBe(summarise(source, 'en'));
    }),
  );
});

it('names the last year that was as high, and only then', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 12 }), { minLength: 2, maxLength: 12 }),
      (values) => {
        const asHigh = values.slice(0, -1).findLastIndex((value) => value >= values.at(-1));
        const isNotable = asHigh >= 0 && values.length - asHigh - 2 >= 3;
        expect(inWords(values).match(/highest since (\d+)/)?.[1]).toBe(
          isNotable ? String(2020 + asHigh) : undefined,
        );
      },
    ),
    { numRuns: 1000 },
  );
});
