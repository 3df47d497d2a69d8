import { cellText, isFilled, type Cell } from '../grid/sheet';
import { namesWholeYear } from '../periods';
import { remember } from '../remember';
import { timeIn, type TimeHeading } from './cells';
import { alignCentredHeadings } from './centred';
import { applyYearSigns, carryYears } from './years';

/** What the headings of one row or column say. */
export interface Heading extends Pick<TimeHeading, 'year' | 'part' | 'period'> {
  labels: string[];
  signs: string[];
  yearSign?: string;
}

const MARK = /\s*(\((?:\d{1,2}|\*+|[a-ep]|P[oe]|Pr[oe]|R[vc])\)|[┴⊥]|\*+$)/g;
/** Numbered and lettered footnotes on a label explain the label, and not its figures. */
const MARK_OF_FIGURES = /^\((?:p|\w\D+)\)$|^\*/;
const SIGN_ALONE = /^(?:P[oe]|Pr[oe]|R[vc]|[┴⊥])$/;
const STATUS_ALONE =
  /^\(?(?:(?:dados?|valor(?:es)?) )?(?:definitiv|provis[oó]ri|provisional|preliminar)\p{L}{0,2}\)?$/iu;

/** Footnote marks and signs come and go between editions, so they are no part of a label. */
export const splitLabel = remember((text) => ({
  label: text
    .replace(MARK, '')
    .replace(/^[-–]$/, '')
    .replace(/\s+/g, ' ')
    .trim(),
  signs: Array.from(text.matchAll(MARK), ([, mark = '']) => mark).filter((mark) =>
    MARK_OF_FIGURES.test(mark),
  ),
}));

const isStatus = remember((text) => SIGN_ALONE.test(text) || STATUS_ALONE.test(text));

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
      if (time.year) heading.yearSign = time.sign;
      else if (time.sign) heading.signs.push(time.sign);
    } else if (hasTime(heading) && isStatus(cellText(cell))) {
      heading.signs.push(cellText(cell));
    } else if (isFilled(cell)) {
      const { label, signs } = splitLabel(cellText(cell));
      heading.signs.push(...signs);
      if (label && !heading.labels.includes(label) && !(isTimeLevel && namesWholeYear(label)))
        heading.labels.push(label);
    }
  });
  return heading;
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
  alignCentredHeadings(entries);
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
  if (!everyYearWritten && !carryYears(headings)) return null;
  applyYearSigns(headings);
  return headings;
}
