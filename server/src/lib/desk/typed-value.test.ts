import { expect, it } from 'vitest';
import { readTypedValue } from './typed-value';

const read = (fields, decimals = 1, language = 'pt') =>
  readTypedValue(
    { indicatorId: 'nights', period: '2026', value: '1', status: 'final', break: false, ...fields },
    decimals,
    language,
  );

it.each(['1234,5', '1234.5', '1 234,5', '1.234,5', '1,234.5'])(
  'reads %s in either language',
  (value) => {
    for (const language of ['pt', 'en'])
      expect(read({ value }, 1, language).observation.value).toBe('1234.5');
  },
);

it.each([
  ['novembro de 2026', '2026-11'],
  ['Nov 2026', '2026-11'],
  ['4T2026', '2026-Q4'],
])('reads the period %s', (period, expected) => {
  expect(read({ period }).observation.period).toBe(expected);
});

it('asks about 812,440 unless the series has three decimals and the comma is decimal', () => {
  expect(read({ value: '812,440' }, 3).observation.value).toBe('812.440');
  for (const asked of [read({ value: '812,440' }, 0), read({ value: '812,440' }, 3, 'en')]) {
    expect(asked.observation.value).toBeNull();
    expect(asked.valueFault.en).toContain('812440 for thousands, or 812,4400 for decimals');
  }
});

it('refuses a blank or a word, and drops the number of a confidential or withdrawn value', () => {
  for (const value of ['', 'n/d']) expect(read({ value }).valueFault).toBeDefined();
  for (const status of ['confidential', 'withdrawn']) {
    expect(read({ value: '77', status })).toEqual({
      observation: expect.objectContaining({ value: null, status }),
    });
  }
});
