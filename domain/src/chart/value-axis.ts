import Big from 'big.js';
import { extent, range } from 'd3-array';
import { formatNumber } from '../figures/format';
import { defineWords, type Language } from '../language';

export interface ValueTick {
  value: number;
  label: string;
}

interface AxisOptions {
  fromZero: boolean;
  /** Those of the series: an axis of whole persons has no tick at a half. */
  decimals: number;
  /** Two or more. */
  maxIntervals: number;
  language: Language;
}

/** For thousands, millions and so on. */
const SUFFIXES = defineWords({
  en: ['', 'K', 'M', 'bn', 'tn'],
  pt: ['', '\u00a0mil', '\u00a0M', '\u00a0mM', '\u00a0Bi'],
});
const SHORTEN_FROM = 10_000;
/** Each with its inverse, since multiplying is exact and dividing is not. */
const ROUND_STEPS = [
  [1, 1],
  [2, 0.5],
  [2.5, 0.4],
  [5, 0.2],
];

function decimalsOf(number: Big): number {
  return number.toFixed().split('.')[1]?.length ?? 0;
}

/** Labels are never rounded, so no two are alike. They are abbreviated when that makes them shorter. */
function labelsOf(ticks: Big[], language: Language): string[] {
  const decimals = Math.max(...ticks.map(decimalsOf));
  const full = ticks.map((tick) => formatNumber(tick.toNumber(), decimals, language));
  if (ticks.every((tick) => tick.abs().lt(SHORTEN_FROM))) return full;

  const suffixes = SUFFIXES[language];
  const scaled = ticks.map((tick) => {
    const power = Math.min(Math.floor(Math.max(tick.e, 0) / 3), suffixes.length - 1);
    return { number: tick.div(1000 ** power), suffix: suffixes[power] };
  });
  return scaled.some(({ number }) => decimalsOf(number) > 2)
    ? full
    : scaled.map(
        ({ number, suffix }) =>
          formatNumber(number.toNumber(), decimalsOf(number), language) + suffix,
      );
}

/** A line keeps zero in view unless that would flatten it. A flat one has no shape to lose. */
function boundsOf(values: readonly number[], fromZero: boolean): [number, number] {
  const [low = 0, high = 0] = extent(values);
  if (low === 0 && high === 0) return [0, 1];
  const isNearZero = Math.min(Math.abs(low), Math.abs(high)) <= high - low;
  return fromZero || isNearZero || low === high
    ? [Math.min(low, 0), Math.max(high, 0)]
    : [low, high];
}

/** Round ticks, lowest first. The first and the last enclose every value. */
export function valueTicks(values: readonly number[], options: AxisOptions): ValueTick[] {
  const [low, high] = boundsOf(values, options.fromZero);
  // A step finer than this would be lost in a float of the values' size.
  const finest = Math.max((high - low) / options.maxIntervals, Math.abs(high) * 1e-12);
  for (let power = Math.floor(Math.log10(finest)); ; power++) {
    for (const [multiple, inverse] of ROUND_STEPS) {
      const step = new Big(`${multiple}e${power}`);
      const stepsTo = (bound: number): Big => new Big(bound).times(`${inverse}e${-power}`);
      const first = stepsTo(low).round(0, low < 0 ? Big.roundUp : Big.roundDown);
      const last = stepsTo(high).round(0, high < 0 ? Big.roundDown : Big.roundUp);
      const intervals = last.minus(first).toNumber();
      if (intervals > options.maxIntervals || decimalsOf(step) > options.decimals) continue;
      const ticks = range(intervals + 1).map((index) => first.plus(index).times(step));
      const labels = labelsOf(ticks, options.language);
      return ticks.map((tick, index) => ({
        value: tick.toNumber() + 0,
        label: labels[index] ?? '',
      }));
    }
  }
}
