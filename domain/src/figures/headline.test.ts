import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anySource, sourceOf } from '../../testing/figures';
import { formatHeadlineChange } from './headline-change';
import { headlineFacts } from './headline-facts';

const changeOf = (start, entries, facts = {}, language = 'en') =>
  formatHeadlineChange(sourceOf(start, entries, facts).indicator, language);

describe('the latest value', () => {
  it('is the last that has a value or is confidential', () => {
    fc.assert(
      fc.property(anySource, ({ indicator, series }) => {
        const last = series.observations.findLast(
          (each) => each.value !== null || each.status === 'confidential',
        );
        expect(indicator).toMatchObject({
          latestPeriod: last?.period ?? '',
          latestValue: last?.value ?? null,
          latestStatus: last?.status ?? 'final',
        });
      }),
    );
  });
});

it.each([
  [{ value: 1.5, status: 'provisional' }, '%', ['%', 'p', '2024']],
  [{ value: 15, status: 'estimate' }, 'pessoas', ['e', 'pessoas', '2024']],
  ['c', 'euros', ['confidencial', 'euros', '2024']],
])('sets the facts of %j in %s beside it', (entry, unit, facts) => {
  expect(headlineFacts(sourceOf('2024', [entry], { unit }).indicator, 'pt')).toEqual(facts);
});

describe('the headline change', () => {
  it('compares with the same period a year before', () => {
    expect(changeOf('2025-11', [1000, ...Array(11).fill(5), 1042])).toEqual({
      amount: '▲ 4.2%',
      reference: 'on Nov 2025',
      spoken: 'up 4.2% on November 2025',
    });
  });

  it('is in percentage points for a series in per cent', () => {
    expect(changeOf('2025-Q3', [5.7, 6, 6, 6, 5.4], { unit: '%', decimals: 1 }, 'pt')).toEqual({
      amount: '▼ 0,3 p.p.',
      reference: 'face ao 3.º T 2025',
      spoken: 'menos 0,3 pontos percentuais face ao 3.º trimestre de 2025',
    });
  });

  it('is in the unit after a zero', () => {
    expect(changeOf('2021', [0, 12]).amount).toBe('▲ 12 persons');
  });

  it.each([
    [[-1040, -781], '▲ 259 persons'],
    [[-130, 31], '▲ 161 persons'],
    [[390, -102], '▼ 492 persons'],
    [[390, 0], '▼ 100.0%'],
  ])('is in the unit only when one of %j is negative', (entries, amount) => {
    expect(changeOf('2021', entries).amount).toBe(amount);
  });

  it('has no arrow when it rounds to nothing', () => {
    expect(changeOf('2021', [799, 799]).amount).toBe('Unchanged');
    expect(changeOf('2021', [254_300, 254_301]).amount).toBe('Virtually unchanged');
  });

  it.each([
    [[5, null, 7]],
    [[5, 'absent', 7]],
    [[5, 'c']],
    [[5, { value: 7, break: true }]],
    [[5]],
  ])('is left out for %j', (entries) => expect(changeOf('2020', entries)).toBeNull());
});
