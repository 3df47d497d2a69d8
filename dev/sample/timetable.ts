import { TZDate } from '@date-fns/tz';
import {
  makePeriod,
  partOf,
  periodicityOf,
  PERIODS_PER_YEAR,
  shiftPeriod,
  yearOf,
} from '@miradouro/domain/figures/period';
import type { Survey } from './definitions';
import { SAMPLE_AUTHORITY } from './region';

const HOLIDAYS = '01-01 04-25 05-01 06-10 08-15 10-05 11-01 12-01 12-08 12-24 12-25'.split(' ');

/** 11:00 in the region on the given UTC day, or on the last working day before it. */
function workingMorning(year: number, month: number, day: number): Date {
  const date = new Date(Date.UTC(year, month, day));
  const isDayOff =
    [0, 6].includes(date.getUTCDay()) || HOLIDAYS.includes(date.toISOString().slice(5, 10));
  if (isDayOff) return workingMorning(year, month, day - 1);
  return new Date(new TZDate(year, month, day, 11, SAMPLE_AUTHORITY.timeZone).getTime());
}

/** The usual release time, about `days` after a date. */
export function morningAfter(date: Date, days: number): Date {
  return workingMorning(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate() + days);
}

export function releaseTime({ lagMonths, day }: Survey, period: string): Date {
  const lastMonth = (partOf(period) * 12) / PERIODS_PER_YEAR[periodicityOf(period)] - 1;
  return workingMorning(yearOf(period), lastMonth + lagMonths, day);
}

/** The last period that the survey has released by then. */
export function latestPeriod(survey: Survey, time: Date): string {
  let period = makePeriod(periodicityOf(survey.first), time.getUTCFullYear() + 1, 1);
  while (releaseTime(survey, period) > time) period = shiftPeriod(period, -1);
  return period;
}
