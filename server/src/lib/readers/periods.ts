import { makePeriod, monthNames, PERIOD_PATTERN } from '@miradouro/domain/figures/period';
import { foldText } from '@miradouro/domain/text';

/** A quarter or month whose year is written elsewhere. */
export interface YearPart {
  periodicity: 'quarterly' | 'monthly';
  part: number;
}

function monthsIn(language: string, month: 'long' | 'short'): string[] {
  const { format } = new Intl.DateTimeFormat(language, { month, timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, index) => format(Date.UTC(2000, index)));
}

const MONTH_LISTS = [
  ...[monthNames.pt, monthNames.en].flatMap((names) => [
    names,
    names.map((name) => name.slice(0, 3)),
  ]),
  ...['es', 'fr', 'de', 'it'].flatMap((language) => [
    monthsIn(language, 'long'),
    monthsIn(language, 'short'),
  ]),
];

/** Month numbers by folded name, whole or abbreviated. */
export const MONTHS: ReadonlyMap<string, number> = new Map(
  MONTH_LISTS.flatMap((names) =>
    names.map((name, index) => [foldText(name).replace('.', ''), index + 1] as const),
  ),
);

const ORDINALS = [
  '0?1(?: ?o|st|er)?|i|primeiro|first',
  '0?2(?: ?o|nd)?|ii|segundo|second',
  '0?3(?: ?o|rd|er)?|iii|terceiro|third',
  '0?4(?: ?o|th)?|iv|quarto|fourth',
];
const QUARTER_WORD = '(?:[qtk]|tri|trim|trimestre|qtr|quarter)';
const QUARTERS = ORDINALS.map(
  (ordinal) => new RegExp(`^(?:${QUARTER_WORD} ?(?:${ordinal})|(?:${ordinal}) ?${QUARTER_WORD})$`),
);
const ROMAN_QUARTERS = ['i', 'ii', 'iii', 'iv'];

const DATE =
  /^(\d{1,4})[-/. ](\d{1,2}|[a-z]{3,10})[-/. ](\d{1,4})(?:[t ]0?0:00(?::00(?:\.0+)?)?z?)?$/;

function fold(text: string): string {
  return foldText(text.normalize('NFKC')).replace(/ (?:de|of) /g, ' ');
}

function wordsOf(text: string): string {
  return fold(text)
    .replace(/(?<=\w)[-–—/.,_° ]+/g, ' ')
    .trim();
}

/** Two-digit years run from 1950 to 2049. */
export function fullYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year < 50 ? 2000 : 1900);
}

export function parseYearPart(text: string): YearPart | null {
  const words = wordsOf(text);
  const month = MONTHS.get(words) ?? Number(/^m ?(0?[1-9]|1[0-2])$/.exec(words)?.[1]);
  if (month) return { periodicity: 'monthly', part: month };
  const quarter = Math.max(
    QUARTERS.findIndex((pattern) => pattern.test(words)),
    ROMAN_QUARTERS.indexOf(words),
  );
  return quarter < 0 ? null : { periodicity: 'quarterly', part: quarter + 1 };
}

/** The heading of a year's own figure among its quarters or months. */
export function namesWholeYear(text: string): boolean {
  return /^(?:total|anual|annual|ano|(?:whole )?year)$/i.test(text);
}

function periodOf(year: string, part: YearPart | null): string | null {
  const period = part && makePeriod(part.periodicity, fullYear(year), part.part);
  return period && PERIOD_PATTERN.test(period) ? period : null;
}

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/** Only its first or last day stands for a month, which also tells 01/05 from 05/01. */
function monthOfDay(year: string, month: string, day: string): string | null {
  const part = MONTHS.get(month) ?? Number(month);
  const standsForMonth = [1, daysInMonth(fullYear(year), part)].includes(Number(day));
  return standsForMonth ? periodOf(year, { periodicity: 'monthly', part }) : null;
}

export function isWrittenAsDate(text: string): boolean {
  const month = DATE.exec(fold(text))?.[2];
  return month !== undefined && (MONTHS.has(month) || /^\d/.test(month));
}

function parseDate(text: string): string | null {
  const [, first = '', second = '', third = ''] = DATE.exec(fold(text)) ?? [];
  if (first.length === 4) return monthOfDay(first, second, third);
  return monthOfDay(third, second, first) ?? monthOfDay(third, first, second);
}

function parsePartBesideYear(words: string): YearPart | null {
  if (/^\d\d?$/.test(words)) return { periodicity: 'monthly', part: Number(words) };
  return parseYearPart(words);
}

/** Turns any usual spelling into `2023`, `2023-Q2` or `2023-05`. A date gives its month. */
export function parsePeriod(text: string): string | null {
  if (PERIOD_PATTERN.test(text)) return text;
  // Excel shows 2023.10 as 2023.1, so that could be January or October.
  if (text.length > 40 || /^\d{4}[.,]1$/.test(text)) return null;
  if (isWrittenAsDate(text)) return parseDate(text);
  const words = wordsOf(
    text.replace(/^(\d{4}) - ([1-4])$/, '$1 q$2').replace(/^(\d)[\s.,](\d{3})$/, '$1$2'),
  );
  const year = /^(?:ano |year )?(\d{4})(?: ?a1?| 0)?$/.exec(words)?.[1];
  if (year) return PERIOD_PATTERN.test(year) && !/[-/]0$/.test(text) ? year : null;
  const match =
    /^(?<year>\d{4})(?!\d$) ?(?<part>.+)$/.exec(words) ??
    /^(?<part>.+?) ?(?<!\d)(?<year>\d{4})$/.exec(words) ??
    /^(?<part>[a-z]{3,}|[qt][1-4] |[1-4][a-z ]+?) ?(?<year>\d\d)$/.exec(words);
  const { year: digits = '', part = '' } = match?.groups ?? {};
  return periodOf(digits, parsePartBesideYear(part));
}
