import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyLanguage } from '../../testing/figures';
import { formatChange, formatNumber, formatValue } from './format';
import { isPerCent, withUnit } from './unit';

const anyNumber = fc.double({ min: -1e14, max: 1e14, noNaN: true });
const anyDecimals = fc.integer({ min: 0, max: 4 });

describe('numbers', () => {
  it.each([
    [1234.5, 1, '1,234.5', '1\u00a0234,5'],
    [1.005, 2, '1.01', '1,01'],
    [-2.5, 0, '−3', '−3'],
    [-0.04, 1, '0.0', '0,0'],
    [999_999.96, 1, '1,000,000.0', '1\u00a0000\u00a0000,0'],
    [null, 1, '–', '–'],
  ])('%s to %s decimals is %s and %s', (value, decimals, english, portuguese) => {
    expect(formatNumber(value, decimals, 'en')).toBe(english);
    expect(formatNumber(value, decimals, 'pt')).toBe(portuguese);
  });

  it('are written in full, in groups of three, with the decimals asked for', () => {
    fc.assert(
      fc.property(anyNumber, anyDecimals, (value, decimals) => {
        const text = formatNumber(value, decimals, 'pt');
        expect(text).toMatch(
          new RegExp(`^−?\\d{1,3}(\u00a0\\d{3})*${decimals ? `,\\d{${decimals}}` : ''}$`),
        );
        const read = Number(text.replaceAll('\u00a0', '').replace(',', '.').replace('−', '-'));
        expect(Math.abs(read - value)).toBeLessThanOrEqual(
          0.5 / 10 ** decimals + Math.abs(value) * 1e-15,
        );
      }),
    );
  });

  it('have a sign exactly when they do not show as zero', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -999, max: 999 }),
        anyDecimals,
        anyLanguage,
        (amount, decimals, language) => {
          const text = formatChange(amount / 1000, decimals, language);
          expect(/^[+−]/.test(text)).toBe(/[1-9]/.test(text));
        },
      ),
    );
  });

  it.each([
    [5, 'provisional', '5', 'p'],
    [5, 'estimate', '5', 'e'],
    [5, 'confidential', 'c', ''],
    [null, 'provisional', '–', ''],
  ])('%s, %s, shows as "%s" with the marker "%s"', (value, status, text, marker) => {
    expect(formatValue({ value, status }, 0, 'en')).toEqual({ text, marker });
  });
});

describe('units', () => {
  it.each([
    ['persons', '12 persons'],
    ['% of GDP', '12% of GDP'],
    ['N.º', '12'],
    ['index (2020 = 100)', '12 (2020 = 100)'],
  ])('"%s" reads "%s"', (unit, text) => {
    expect(withUnit('12', unit)).toBe(text);
  });

  it('are in per cent when they say so', () => {
    const units = ['%', '% do PIB', 'Percentagem', 'por mil habitantes', 'pessoas'];
    expect(units.map((unit) => isPerCent({ unit }))).toEqual([true, true, true, false, false]);
  });
});
