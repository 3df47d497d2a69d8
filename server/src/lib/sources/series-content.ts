import Big from 'big.js';
import { refuse, refuseAny } from '../problems';
import type { ObservationInput } from '../publishing/content';
import type { ReadObservation, Reading, ReadSeries, SeriesReading } from '../readers/reading';
import type { Match } from './choices';
import { sayOfSeries } from './words';

export type Matched<Link extends Match = Match> = Link & { series: ReadSeries };

export function requireSeries(reading: Reading): SeriesReading {
  return 'series' in reading ? reading : refuse(sayOfSeries((w) => w.isCalendar));
}

export function joinLabels(labels: string[]): string {
  return [...new Set(labels)].filter(Boolean).join(' · ');
}

export function nameOf({ labels, title }: ReadSeries): string {
  return joinLabels(labels) || title;
}

/** False for a blank. A cell with an unknown sign counts, since it may be a confidential figure. */
export function hasFigure({ value, status }: ReadObservation): boolean {
  return value !== null || status === 'confidential' || status === null;
}

export function lastPeriodOf({ observations }: ReadSeries): string {
  return observations.findLast(hasFigure)?.period ?? '';
}

export function hasUnknownSign({ series }: Matched): boolean {
  return series.observations.some(({ status }) => status === null);
}

/** A series' figures in its indicator's unit, without blanks and without those of unknown sign. */
export function figuresOf({ series, indicatorId, power }: Matched): ObservationInput[] {
  return series.observations
    .filter(hasFigure)
    .flatMap(({ period, value, status, break: isBreak }) => {
      if (status === null) return [];
      const scaled =
        value === null || power === 0 ? value : new Big(value).times(`1e${power}`).toFixed();
      return [{ indicatorId, period, value: scaled, status, break: isBreak }];
    });
}

/** The matches whose series is in the reading. */
export function findMatched<Link extends Match>(
  { series }: SeriesReading,
  matches: Link[],
): Matched<Link>[] {
  const byKey = new Map(series.map((one) => [one.key, one]));
  return matches.flatMap((match) => {
    const found = byKey.get(match.key);
    return found ? [{ ...match, series: found }] : [];
  });
}

/** Refuses a choice of series that leaves a question open. */
export function requireMatched(reading: SeriesReading, matches: Match[]): Matched[] {
  const matched = findMatched(reading, matches);
  if (matches.length === 0) refuse(sayOfSeries((w) => w.nothingChosen));
  if (matched.length < matches.length) refuse(sayOfSeries((w) => w.previewIsOld));
  const ids = matches.map(({ indicatorId }) => indicatorId);
  const repeated = ids.find((id, index) => ids.indexOf(id) < index);
  if (repeated) refuse(sayOfSeries((w) => w.matchedTwice(repeated)));
  refuseAny(
    matched
      .filter(hasUnknownSign)
      .map(({ series }) => ({ message: sayOfSeries((w) => w.answerSigns(nameOf(series))) })),
  );
  return matched;
}
