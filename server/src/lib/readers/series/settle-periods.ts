import {
  makePeriod,
  partOf,
  PERIOD_PATTERN,
  PERIODS_PER_YEAR,
  yearOf,
  type Periodicity,
} from '@miradouro/domain/figures/period';
import type { Translated } from '@miradouro/domain/language';
import { isWrittenAsDate, parsePeriod } from '../periods';
import type { ReadObservation } from '../reading';
import { remember } from '../remember';
import { say } from '../words';

/** A year and a bare number, which may count quarters or months. */
const NUMBERED = /^(?:\d{4}[-/. ]+\d|\d[-/. ]+\d{4})$/;

const describe = remember((written) => ({
  period: parsePeriod(written) ?? '',
  isDate: isWrittenAsDate(written),
  isNumbered: NUMBERED.test(written),
}));

/** Banks date a year or a quarter by its first or last day. */
function periodicityOfDates(dates: string[]): Periodicity {
  const monthsElapsed = dates.map(
    (date) => partOf(describe(date).period) - (/\b(?:2[89]|3[01])(?!\d)/.test(date) ? 0 : 1),
  );
  if (dates.length > 1 && monthsElapsed.every((months) => months % 12 === 0)) return 'annual';
  return dates.length > 2 && monthsElapsed.every((months) => months % 3 === 0)
    ? 'quarterly'
    : 'monthly';
}

function periodicityOfNumbers(written: string[]): Periodicity | undefined {
  const periods = written.map((text) => describe(text).period);
  if (periods.some((period) => partOf(period) > 4)) return 'monthly';
  const wrapsAfterFour =
    new Set(periods.map(yearOf)).size > 1 && periods.some((period) => partOf(period) === 4);
  return wrapsAfterFour || periods.every((period) => period.includes('Q'))
    ? 'quarterly'
    : undefined;
}

/** 2009/10 then 2010/11 are school years or seasons, and not October and November. */
function spansTwoYears({ period }: ReadObservation): boolean {
  const [, from, to] = /^\d\d(\d\d) ?[-–/] ?(\d\d)$/.exec(period) ?? [];
  return (Number(from) + 1) % 100 === Number(to);
}

/**
 * Replaces the periods of one series, as they were written, with ours, and drops what is no period.
 * Dates and bare numbers are decided by the whole series, unless the file states its periodicity.
 */
export function settlePeriods(
  observations: ReadObservation[],
  stated: Periodicity | null | undefined,
  notify: (message: Translated) => void,
): ReadObservation[] {
  const first = observations[0]?.period ?? '';
  if (observations.every(spansTwoYears) && observations.some(({ period }) => period !== first)) {
    notify(say((w) => w.skippedPeriod(first)));
    return [];
  }
  if (observations.every(({ period }) => PERIOD_PATTERN.test(period))) return observations;
  const written = [...new Set(observations.map(({ period }) => period))];
  const unreadable = written.filter((text) => !describe(text).period);
  const numbered = written.filter((text) => describe(text).isNumbered);
  // The first day of a month in a daily series does not stand for that month.
  const isDaily = unreadable.some((text) => describe(text).isDate);
  const ofDates = stated ?? periodicityOfDates(written.filter((text) => describe(text).isDate));
  const ofNumbers = stated ?? periodicityOfNumbers(numbered);
  if (unreadable.length > 0) notify(say((w) => w.skippedPeriod(unreadable[0] ?? '')));
  if (!ofNumbers) notify(say((w) => w.numberedPeriod(numbered[0] ?? '')));

  function settle(text: string): string {
    const { period, isDate, isNumbered } = describe(text);
    if (!period || (isDate && isDaily)) return '';
    const [year, part] = [yearOf(period), partOf(period)];
    if (isDate)
      return makePeriod(ofDates, year, Math.ceil((part * PERIODS_PER_YEAR[ofDates]) / 12));
    if (isNumbered) return ofNumbers ? makePeriod(ofNumbers, year, part) : '';
    return period;
  }

  for (const observation of observations) observation.period = settle(observation.period);
  return observations.filter(({ period }) => period !== '');
}
