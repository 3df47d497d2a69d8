import type { Indicator } from '../api/catalog';
import type { Observation } from '../api/observations';
import { changeBetween } from './change';
import { periodicityOf, yearBefore, type Periodicity } from './period';
import { untilLatest } from './series';

export type Headline = Pick<
  Indicator,
  'latestValue' | 'latestPeriod' | 'latestStatus' | 'yearChange' | 'sparkline'
>;

const SPARKLINE_POINTS: Record<Periodicity, number> = { annual: 12, quarterly: 12, monthly: 24 };

function changeOnYearBefore(series: Observation[], latest: Observation): Headline['yearChange'] {
  const period = yearBefore(latest.period);
  const earlier = series.find((observation) => observation.period === period);
  const { absolute, percent } = changeBetween(earlier?.value ?? null, latest.value);
  const crossesBreak = series.some(
    (observation) => observation.break && observation.period > period,
  );
  return absolute === null || crossesBreak ? null : { period, absolute, percent };
}

/** All that a list or Home draws of a series. */
export function headlineOf(observations: readonly Observation[]): Headline {
  const series = untilLatest(observations);
  const latest = series.at(-1);
  if (!latest) {
    return {
      latestValue: null,
      latestPeriod: '',
      latestStatus: 'final',
      yearChange: null,
      sparkline: [],
    };
  }
  return {
    latestValue: latest.value,
    latestPeriod: latest.period,
    latestStatus: latest.status,
    yearChange: changeOnYearBefore(series, latest),
    sparkline: series
      .slice(-SPARKLINE_POINTS[periodicityOf(latest.period)])
      .map(({ value }) => value),
  };
}
