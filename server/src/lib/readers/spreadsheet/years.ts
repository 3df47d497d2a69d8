import { PERIODS_PER_YEAR } from '@miradouro/domain/figures/period';
import type { Heading } from './axis';

const BREAK = /[┴⊥]/g;

const yearIn = ({ year, period }: Heading): number | undefined =>
  year ?? (Number(/\d{4}/.exec(period ?? '')) || undefined);

/** In "2022, Q1 to Q4, 2023", the quarters may as well be those of the year after them. */
function yearMayFollowParts(headings: Heading[]): boolean {
  const last = headings.findLastIndex(({ part }) => part);
  const before = headings.slice(0, last).findLast(({ year }) => year);
  if (headings[last]?.year || !before?.year || before.part) return false;
  return headings[last + 1]?.year === before.year + 1;
}

/** November to February cannot all be in the year that a title or the other axis gives. */
function crossesNewYear(headings: Heading[]): boolean {
  return headings.some(({ part, labels }, index) => {
    const next = headings[index + 1];
    const endsYear = part && part.part === PERIODS_PER_YEAR[part.periodicity];
    return (
      endsYear &&
      next?.part?.part === 1 &&
      next.part.periodicity === part.periodicity &&
      next.labels.join() === labels.join()
    );
  });
}

/** Gives each quarter or month the last year before it. False when that cannot be right. */
export function carryYears(headings: Heading[]): boolean {
  if (!headings.some(({ part }) => part)) return true;
  if (!headings.some(yearIn)) return !crossesNewYear(headings);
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
