import { PERIODS_PER_YEAR } from '@miradouro/domain/figures/period';
import { cellText, isFilled, type Cell } from '../grid/sheet';
import { remember } from '../remember';
import { timeIn, type TimeHeading } from './cells';

/** What the headings of one row or column say. */
export interface Heading extends Pick<TimeHeading, 'year' | 'part' | 'period'> {
  labels: string[];
  signs: string[];
}

const MARK = /\s*(\((?:\d{1,2}|\*+|[a-ep]|P[oe]|Pr[oe]|R[vc])\)|[┴⊥]|\*+$)/g;
const WHOLE_YEAR = /^(?:total|anual|annual|ano|year)$/i;

/** Footnote marks and signs come and go between editions, so they are no part of a label. */
export const splitLabel = remember((text) => ({
  label: text
    .replace(MARK, '')
    .replace(/^[-–]$/, '')
    .replace(/\s+/g, ' ')
    .trim(),
  marks: Array.from(text.matchAll(MARK), ([, mark = '']) => mark),
}));

/** A heading written once covers the entries after it, for as long as they have subheadings. */
function spreadHeadings(entries: Cell[][], timeLevels: number[]): void {
  entries.forEach((levels, index) => {
    const before = entries[index - 1] ?? [];
    const deepest = levels.findLastIndex(isFilled);
    let isLeading = true;
    for (let level = 0; level < deepest; level++) {
      if (isFilled(levels[level])) {
        if (levels[level] !== before[level]) return;
        isLeading = false;
      } else if (isLeading || timeLevels.includes(level)) levels[level] = before[level] ?? '';
    }
  });
}

function readHeading(levels: Cell[], timeLevels: number[]): Heading {
  const heading: Heading = { labels: [], signs: [] };
  levels.forEach((cell, level) => {
    const isTimeLevel = timeLevels.includes(level);
    const time = isTimeLevel ? timeIn(cell) : null;
    if (time) {
      heading.year = time.year ?? heading.year;
      heading.period = time.period ?? heading.period;
      if (heading.part?.periodicity !== 'monthly') heading.part = time.part ?? heading.part;
      if (time.sign) heading.signs.push(time.sign);
    } else if (isFilled(cell)) {
      const { label, marks } = splitLabel(cellText(cell));
      heading.signs.push(...marks.filter((mark) => /^\((?:p|\w\D+)\)$/.test(mark)));
      if (label && !heading.labels.includes(label) && !(isTimeLevel && WHOLE_YEAR.test(label)))
        heading.labels.push(label);
    }
  });
  return heading;
}

/** Gives each quarter or month the last year before it. False when that cannot be right. */
function carryYears(headings: Heading[]): boolean {
  const yearIn = ({ year, period }: Heading): number | undefined =>
    year ?? (Number(/\d{4}/.exec(period ?? '')) || undefined);
  if (!headings.some(({ part }) => part) || !headings.some(yearIn)) return true;
  const runs = new Map<string, { part: number; step: number }>();
  let year: number | undefined;
  return headings.every((heading) => {
    year = yearIn(heading) ?? year;
    if (!heading.part || heading.period) return true;
    heading.year = year;
    const { part, periodicity } = heading.part;
    const id = [year, periodicity, ...heading.labels].join('\0');
    const run = runs.get(id);
    const step = run ? part - run.part : 0;
    runs.set(id, { part, step });
    // December then January under one year: the year was not written where it starts.
    const wraps =
      step * (run?.step ?? 0) < 0 || Math.abs(step) === PERIODS_PER_YEAR[periodicity] - 1;
    return year !== undefined && !wraps;
  });
}

/** Tells "Hotels" under Funchal from "Hotels" under Machico, by the last heading that is unique. */
function distinguish(headings: Heading[]): void {
  const counts = new Map<string, number>();
  const count = (id: string): number => counts.set(id, (counts.get(id) ?? 0) + 1).get(id) ?? 0;
  for (const { labels } of headings) count(labels.join('\0'));
  let parent: string[] = [];
  for (const heading of headings) {
    if (counts.get(heading.labels.join('\0')) === 1) parent = heading.labels;
    else heading.labels = [...new Set([...parent, ...heading.labels])];
  }
  counts.clear();
  for (const { labels } of headings) {
    const repeat = count(labels.join('\0'));
    if (repeat > 1) labels.push(`#${repeat}`);
  }
}

export function hasTime({ year, part, period }: Heading): boolean {
  return Boolean(year ?? part ?? period);
}

/**
 * Reads the headings of every row, or of every column. Null when their years are unclear.
 * `covering` gives the heading that is known to span a cell that stays blank.
 */
export function readAxis(
  entries: Cell[][],
  timeLevels: number[],
  covering?: (entry: number, level: number) => Cell,
): Heading[] | null {
  const everyYearWritten =
    timeLevels.length > 1 &&
    entries.every((levels) => timeLevels.every((level) => isFilled(levels[level])));
  spreadHeadings(entries, timeLevels);
  const headings = entries.map((levels, entry) =>
    readHeading(
      covering
        ? levels.map((cell, level) => (cell === '' ? covering(entry, level) : cell))
        : levels,
      timeLevels,
    ),
  );
  if (!headings.some(hasTime)) distinguish(headings);
  return everyYearWritten || carryYears(headings) ? headings : null;
}
