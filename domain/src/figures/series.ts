import type { Observation } from '../api/observations';
import { PERIODS_PER_YEAR, periodicityOf, periodOrdinal, shiftPeriod } from './period';

export const RANGES = ['5y', '10y', 'all'] as const;
export type Range = (typeof RANGES)[number];

const RANGE_YEARS: Record<Range, number> = { '5y': 5, '10y': 10, all: Infinity };

/** Gives a null to each period that is absent inside a series. Input and output are oldest first. */
export function fillGaps(observations: readonly Observation[]): Observation[] {
  const filled: Observation[] = [];
  for (const observation of observations) {
    const previous = filled.at(-1)?.period ?? observation.period;
    const distance = periodOrdinal(observation.period) - periodOrdinal(previous);
    for (let step = 1; step < distance; step++) {
      filled.push({ period: shiftPeriod(previous, step), value: null, status: 'final' });
    }
    filled.push(observation);
  }
  return filled;
}

/** Counts back from the series' last period: 5y is 60 months, 20 quarters or 5 years. */
export function cutRange<Row extends { period: string }>(
  rows: readonly Row[],
  range: Range,
): Row[] {
  const last = rows.at(-1)?.period;
  if (last === undefined) return [];
  const before = periodOrdinal(last) - RANGE_YEARS[range] * PERIODS_PER_YEAR[periodicityOf(last)];
  return rows.filter((row) => periodOrdinal(row.period) > before);
}

/** The series up to its latest period: the last that has a value or is confidential. */
export function untilLatest(observations: readonly Observation[]): Observation[] {
  const counts = observations.map(
    ({ value, status }) => value !== null || status === 'confidential',
  );
  return fillGaps(observations.slice(0, counts.lastIndexOf(true) + 1));
}
