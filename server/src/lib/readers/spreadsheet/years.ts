import { PERIODS_PER_YEAR } from '@miradouro/domain/figures/period';
import type { Cell } from '../grid/sheet';
import type { Heading } from './axis';
import { timeIn } from './cells';

const BREAK = /[┴⊥]/g;

/** Groups the entries that have a quarter or month, starting anew where the count turns back. */
function cyclesOf(entries: Cell[][], level: number): Cell[][][] {
  const counted = entries.filter((levels) => timeIn(levels[level])?.part);
  const parts = counted.map((levels) => timeIn(levels[level])?.part?.part ?? 0);
  const steps = parts.map((part, index) => Math.sign(part - (parts[index - 1] ?? part)));
  const direction = steps.reduce((sum, step) => sum + step, 0);
  const cycles: Cell[][][] = [];
  counted.forEach((levels, index) => {
    if (index === 0 || (steps[index] ?? 0) * direction < 0) cycles.push([]);
    cycles.at(-1)?.push(levels);
  });
  return direction === 0 ? [] : cycles;
}

/** Moves years that are centred on their quarters or months to the first, if each cycle has one. */
export function alignCentredYears(entries: Cell[][], timeLevels: number[]): void {
  const [outer, inner] = timeLevels.toSorted((a, b) => a - b);
  if (outer === undefined || inner === undefined) return;
  // A total before the first quarter would leave each later total under the year before its own.
  if (!timeLevels.some((level) => timeIn(entries[0]?.[level]))) return;
  const cycles = cyclesOf(entries, inner).map((cycle) => ({
    first: cycle[0] ?? [],
    dated: cycle.filter((levels) => timeIn(levels[outer])?.year),
  }));
  if (cycles.some(({ dated }) => dated.length !== 1)) return;
  for (const { first, dated } of cycles) {
    const [centre = []] = dated;
    [centre[outer], first[outer]] = ['', centre[outer] ?? ''];
  }
}

const yearIn = ({ year, period }: Heading): number | undefined =>
  year ?? (Number(/\d{4}/.exec(period ?? '')) || undefined);

/** In "2022, Q1 to Q4, 2023", the quarters may as well be those of the year after them. */
function yearMayFollowParts(headings: Heading[]): boolean {
  const last = headings.findLastIndex(({ part }) => part);
  const before = headings.slice(0, last).findLast(({ year }) => year);
  if (headings[last]?.year || !before?.year || before.part) return false;
  return headings[last + 1]?.year === before.year + 1;
}

/** Gives each quarter or month the last year before it. False when that cannot be right. */
export function carryYears(headings: Heading[]): boolean {
  if (!headings.some(({ part }) => part) || !headings.some(yearIn)) return true;
  if (yearMayFollowParts(headings)) return false;
  const runs = new Map<string, { part: number; step: number }>();
  let dated: Heading | undefined;
  return headings.every((heading) => {
    if (yearIn(heading)) dated = heading;
    if (!heading.part || heading.period) return true;
    if (!dated) return false;
    [heading.year, heading.yearSign] = [yearIn(dated), dated.yearSign];
    const { part, periodicity } = heading.part;
    const id = [heading.year, periodicity, ...heading.labels].join('\0');
    const run = runs.get(id);
    const step = run ? part - run.part : 0;
    runs.set(id, { part, step });
    // December then January under one year: the year was not written where it starts.
    return step * (run?.step ?? 0) >= 0 && Math.abs(step) < PERIODS_PER_YEAR[periodicity] - 1;
  });
}

/** A year's sign holds for all its quarters or months, but its break only for the earliest. */
export function applyYearSigns(headings: Heading[]): void {
  const signed = headings.filter(({ yearSign }) => yearSign);
  const earliest = new Map<Heading['year'], number>();
  for (const { year, part } of signed) {
    if (part) earliest.set(year, Math.min(part.part, earliest.get(year) ?? Infinity));
  }
  for (const { year, part, signs, yearSign = '' } of signed) {
    const isLater = part && part.part !== earliest.get(year);
    signs.push(isLater ? yearSign.replace(BREAK, '').trim() : yearSign);
  }
}
