import { cellText, isFilled, type Cell } from '../grid/sheet';
import { parseNumber } from '../numbers';
import { isWrittenAsDate, parsePeriod, parseYearPart, type YearPart } from '../periods';
import { remember } from '../remember';
import { splitFigure } from '../series/figure';

/** What a heading says of time: a year, a part of one, or a whole period as it is written. */
export interface TimeHeading {
  year?: number;
  part?: YearPart;
  period?: string;
  /** As in "2024 Po". */
  sign: string;
  /** Only digits, so it could as well be a figure. */
  isNumeric: boolean;
}

const BARE_NUMBER = /^-?\d{1,15}(?:[.,]\d+)?$/;
const SIGNED_HEADING =
  /^([┴⊥*]*)\s*(.+?)\s*((?:\([^()]+\)|\[\w+\]|(?<=[\s\d])\p{L}{1,3}|[*&§┴⊥\p{No}]+|\/\/)?)$/u;

function unsignedTime(text: string, sign: string): TimeHeading | null {
  const isNumeric = parseNumber(text) !== null;
  // M1 to M3 are measures of money, and 2012.5 is a figure.
  if (/^M\d$|\p{No}/u.test(text) || (isNumeric && !/^\d+(?:\.0)?$/.test(text))) return null;
  const period = parsePeriod(text);
  if (period?.length === 4) return { year: Number(period), sign, isNumeric };
  if (period || isWrittenAsDate(text)) return { period: text, sign, isNumeric };
  const part = parseYearPart(text);
  return part && { part, sign, isNumeric };
}

const timeInText = remember((text) => {
  const [, before = '', core = '', after = ''] =
    SIGNED_HEADING.exec(text.replace(/\s+/g, ' ')) ?? [];
  return (
    unsignedTime(text, '') ??
    (core === text ? null : unsignedTime(core, `${before} ${after}`.trim()))
  );
});

export function timeIn(cell: Cell | undefined): TimeHeading | null {
  const text = cellText(cell);
  const isPlainFigure = BARE_NUMBER.test(text) && !/^[12]\d{3}(?:\d\d|\.0)?$/.test(text);
  return text === '' || text.length > 50 || isPlainFigure ? null : timeInText(text);
}

const holdsNumber = remember((text) => splitFigure(text).number !== '');

export function isFigure(cell: Cell = ''): boolean {
  return typeof cell !== 'string' || BARE_NUMBER.test(cell) || holdsNumber(cell);
}

/** A figure that cannot be a period. */
export function isPlainFigure(cell: Cell | undefined): boolean {
  return isFigure(cell) && !timeIn(cell);
}

/** A figure, or one of the signs that usually stand in for one. */
export function isDatum(cell: Cell | undefined): boolean {
  return (
    isFigure(cell) || /^(?:[x:…ə–-]|\.+|\/\/|n\.?[ad]\.?|n\/a)(?: \S{1,3})?$/i.test(cellText(cell))
  );
}

export function distinctTexts(cells: Cell[]): string[] {
  return [...new Set(cells.filter(isFilled).map(cellText))];
}
