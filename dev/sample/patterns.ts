/** A value at a time in years: 2020.5 is the start of July 2020. */
export type Curve = (time: number) => number;

/** Joins the points with straight lines, and stays level outside them. */
function through(times: number[], values: number[]): Curve {
  return (time) => {
    const next = times.findIndex((point) => point > time);
    if (next <= 0) return values.at(next) ?? NaN;
    const [start = NaN, end = NaN] = times.slice(next - 1);
    const [from = NaN, to = NaN] = values.slice(next - 1);
    return from + ((to - from) * (time - start)) / (end - start);
  };
}

function byMonth(...factors: number[]): Curve {
  return (time) => factors[Math.floor((time % 1) * 12)] ?? NaN;
}

const PANDEMIC = [2020.1, 2020.3, 2020.65, 2021.1, 2021.6, 2022.3];

/** Seasons and events, as factors on a trend. */
export const PATTERNS: Record<string, Curve> = {
  summer: byMonth(0.7, 0.74, 0.9, 1.02, 1.1, 1.12, 1.22, 1.3, 1.17, 1.08, 0.88, 0.77),
  winter: byMonth(1.3, 1.1, 1.4, 1.7, 0.7, 0.2, 0.15, 0.2, 0.45, 1.2, 2, 1.6),
  warmth: byMonth(0.86, 0.85, 0.87, 0.9, 0.96, 1.05, 1.13, 1.18, 1.17, 1.11, 1, 0.92),
  rain: byMonth(1.7, 1.6, 1.3, 0.8, 0.5, 0.2, 0.05, 0.1, 0.6, 1.5, 1.75, 1.9),
  tuna: byMonth(0.05, 0.15, 0.7, 1.8, 2.7, 2.3, 1.5, 1.2, 0.9, 0.45, 0.2, 0.05),
  christmas: byMonth(0.9, 0.86, 0.94, 0.96, 0.99, 0.99, 1.06, 1.07, 0.98, 0.98, 1.02, 1.25),
  lockdown: through(PANDEMIC, [1, 0.02, 0.3, 0.14, 0.75, 1]),
  closures: through(PANDEMIC, [1, 0.4, 0.72, 0.65, 0.88, 1]),
  recession: through(PANDEMIC, [1, 0.78, 0.88, 0.87, 0.95, 1]),
  surge: through(PANDEMIC, [1, 1.12, 1.35, 1.4, 1.22, 1]),
  inflation: through([2019.5, 2021.4, 2022.9, 2024, 2025.5], [1, 0.945, 0.995, 1, 1]),
};

/** Six years' growth, continued for `years` at a fading pace, so that no share ever passes 100%. */
function fadingGrowth(ratio: number, years: number): number {
  return ratio ** ((1 - Math.exp(-years / 3)) / 2);
}

/** One constant level, or the levels in the middle of 2005, 2013, 2019 and 2025. */
export function trend(levels: number[]): Curve {
  const [first = NaN, second = NaN, third = NaN, last = NaN] = levels;
  if (levels.length === 1) return () => first;
  const [start, end] = [2005.5, 2025.5];
  const known = through([start, 2013.5, 2019.5, end], levels);
  return (time) => {
    if (time < start) return first * fadingGrowth(first / second, start - time);
    return time > end ? last * fadingGrowth(last / third, time - end) : known(time);
  };
}
