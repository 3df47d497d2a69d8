import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changeBetween } from './change';

const cents = fc.integer({ min: -1e9, max: 1e9 });
const abs = (number) => (number < 0n ? -number : number);

describe('changeBetween', () => {
  it.each([
    [4000, 4046, 46, 1.2],
    [4000, 3954, -46, -1.2],
    [0.1, 0.3, 0.2, 200],
    [-10, -5, 5, 50],
    [1_000_000, 999_999, -1, 0],
    [0, 1.54, 1.54, null],
    [null, 5, null, null],
    [5, null, null, null],
  ])('from %s to %s is %s, or %s per cent', (earlier, later, absolute, percent) => {
    expect(changeBetween(earlier, later)).toEqual({ absolute, percent });
  });

  it('equals whole-number arithmetic, rounded half away from zero', () => {
    fc.assert(
      fc.property(cents.filter(Boolean), cents, (earlier, later) => {
        const [difference, whole] = [BigInt(later - earlier), abs(BigInt(earlier))];
        const tenths = (abs(difference) * 2000n + whole) / (2n * whole);
        expect(changeBetween(earlier / 100, later / 100)).toEqual({
          absolute: (later - earlier) / 100,
          percent: Number(difference < 0n ? -tenths : tenths) / 10,
        });
      }),
      { numRuns: 2000 },
    );
  });
});
