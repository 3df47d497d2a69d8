import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseNumber } from './numbers';

test.each([
  ['1 234,50', '1234.50'],
  ['1\u00a0234\u202f567', '1234567'],
  ['1.234.567,8', '1234567.8'],
  ['1,234,567', '1234567'],
  ['1’234.5', '1234.5'],
  ['−0,125', '-0.125'],
  ['+ 2,2 %', '2.2'],
  [',5', '0.5'],
  ['1,25E+03', '1250'],
  ['1e-7', '0.0000001'],
  ['12345678901234567890.123456789', '12345678901234567890.123456789'],
])('%s is %s', (text, value) => {
  expect(parseNumber(text)).toMatchObject({ value });
  expect(parseNumber(text)?.ambiguous).toBeUndefined();
});

test.each([
  '',
  '-',
  '.',
  '12 34',
  '1,2,3',
  '1.234.5',
  '0x10',
  'NaN',
  'Infinity',
  '1e999',
  '25¹',
  '(12)',
  '12-',
])('"%s" is no number', (text) => {
  expect(parseNumber(text)).toBeNull();
});

test('a number reads back from the way each locale writes it', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.constantFrom('pt-PT', 'en-GB', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE'),
      (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
        expect(parseNumber(text)?.value).toBe((cents / 100).toFixed(2));
      },
    ),
  );
});

test('exponents become plain decimals of the same value', () => {
  fc.assert(
    fc.property(fc.double({ min: 1e-20, max: 1e25, noNaN: true }), (number) => {
      const value = parseNumber(number.toExponential())?.value;
      expect(value).toMatch(/^\d+(\.\d+)?$/);
      expect(Number(value)).toBe(number);
    }),
  );
});
