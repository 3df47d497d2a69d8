import type { Periodicity } from '@miradouro/domain/figures/period';
import type { Status } from '@miradouro/domain/figures/status';
import type { Problem } from '../problems';
import type { SignMeaning, SignSource } from './signs/tables';

/** The header of a sheet, as staff point at it. Rows count from 1. A CSV file's sheet is ''. */
export interface HeaderRows {
  sheet: string;
  first: number;
  last: number;
}

export interface ReadOptions {
  /** The table of signs, for a file that does not show its source. */
  source?: SignSource;
  /** Staff's answers to `unknownSigns`. */
  signs?: Record<string, SignMeaning>;
  /** Staff's answers to `unclearSheets`. */
  headerRows?: HeaderRows[];
}

export interface ReadObservation {
  period: string;
  /** Decimal text with a point. Null when missing or confidential. */
  value: string | null;
  /** Null for an unknown sign. It may mean "confidential", so do not store the value. */
  status: Status | null;
  /** The sign as published. */
  flag: string | null;
  break?: true;
}

export interface ReadSeries {
  /** Stays the same in the next edition of the file, and differs in other tables. */
  key: string;
  /** The table's title, or empty. */
  title: string;
  /** The codes and headings that identify the series. */
  labels: string[];
  unit?: string;
  periodicity: Periodicity;
  /** Oldest first. */
  observations: ReadObservation[];
}

/** The top left corner of a sheet, with its figures masked. `rows[0]` is row 1. */
export interface SheetExcerpt {
  sheet: string;
  rows: string[][];
}

export interface IndicatorMetadata {
  periodicity: string;
  unit: string;
  powerOfTen: number;
  decimals: number;
  lastUpdated: string;
}

export interface SeriesReading {
  series: ReadSeries[];
  unknownSigns: string[];
  /** What was left out, and why. */
  notices: Problem[];
  /** Sheets with figures whose layout was not understood. */
  unclearSheets: SheetExcerpt[];
  /** Only from INE's metadata replies, whose one series has periods and no values. */
  metadata?: IndicatorMetadata;
}

export interface ReadRelease {
  /** Shared by an event's repetitions. Some calendars change it with each download. */
  uid: string;
  title: string;
  /** A UTC instant, a local time if the calendar gives no zone, or a day if it gives no time. */
  scheduledAt: string;
  /** The calendar's own themes for the event. */
  categories: string[];
  /** The event's STATUS, as published. */
  flag: string | null;
}

export interface CalendarReading {
  /** Earliest first, without cancelled events. */
  releases: ReadRelease[];
  notices: Problem[];
}

export type Reading = SeriesReading | CalendarReading;
