import Big from 'big.js';

export interface Change {
  absolute: number | null;
  /** Rounded to one decimal. Null after a zero, where a ratio has no meaning. */
  percent: number | null;
}

// A division rounds once, straight to one decimal and half away from zero.
const Tenths = Big();
Tenths.DP = 1;
Tenths.RM = Big.roundHalfUp;

/** `part` as a percentage of `whole`, to one decimal. `whole` is not zero. */
export function percentOf(part: Big.BigSource, whole: number): number {
  // Adding zero turns a negative zero into a plain one.
  return new Tenths(part).times(100).div(whole).toNumber() + 0;
}

/** Works in decimal, since binary floats round 4,000 to 4,046 down to 1.1%. */
export function changeBetween(earlier: number | null, later: number | null): Change {
  if (earlier === null || later === null) return { absolute: null, percent: null };
  const difference = new Big(later).minus(earlier);
  return {
    absolute: difference.toNumber() + 0,
    percent: earlier === 0 ? null : percentOf(difference, Math.abs(earlier)),
  };
}
