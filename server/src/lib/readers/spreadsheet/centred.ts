import { isFilled, type Cell } from '../grid/sheet';
import { timeIn } from './cells';

/** The headings of one row or column, outermost first. */
type Entry = Cell[];

function splitAt(
  entries: Entry[],
  startsCycle: (entry: Entry, index: number) => boolean,
): Entry[][] {
  const cycles: Entry[][] = [];
  entries.forEach((entry, index) => {
    if (index === 0 || startsCycle(entry, index)) cycles.push([]);
    cycles.at(-1)?.push(entry);
  });
  return cycles;
}

/** A year, or the number of a quarter or month. Zero for any other heading. */
function countIn(cell: Cell | undefined): number {
  const time = timeIn(cell);
  return time?.year ?? time?.part?.part ?? 0;
}

function splitWhereCountTurns(entries: Entry[], level: number): Entry[][] {
  const counted = entries.filter((entry) => countIn(entry[level]));
  const counts = counted.map((entry) => countIn(entry[level]));
  const steps = counts.map((count, index) => Math.sign(count - (counts[index - 1] ?? count)));
  const direction = steps.reduce((sum, step) => sum + step, 0);
  return direction === 0 ? [] : splitAt(counted, (_, index) => (steps[index] ?? 0) * direction < 0);
}

/** The runs of subheadings on which a heading may be centred. */
function cyclesOf(entries: Entry[], outer: number, inner: number): Entry[][] {
  if (entries.every((entry) => isFilled(entry[outer]))) return [];
  const [first = []] = entries;
  const opensBlank = isFilled(first[inner]) && !isFilled(first[outer]);
  const isUnderYears = entries.some((entry) => timeIn(entry[outer])?.year);
  if (!opensBlank) return isUnderYears ? splitWhereCountTurns(entries, inner) : [];
  const turns = countIn(first[inner]) ? splitWhereCountTurns(entries, inner) : [];
  if (turns.length > 0 && isUnderYears) return turns;
  const cycles =
    turns.length > 0 ? turns : splitAt(entries, (entry) => entry[inner] === first[inner]);
  // Over a single run, "Forecast" heads only the years from where it is written.
  return cycles.length > 1 ? cycles : [];
}

/** Moves headings that are centred on their subheadings to the first, if each cycle has just one. */
export function alignCentredHeadings(entries: Entry[]): void {
  for (let inner = (entries[0]?.length ?? 0) - 1; inner > 0; inner--) {
    const outer = inner - 1;
    const cycles = cyclesOf(entries, outer, inner).map((cycle) => ({
      first: cycle[0] ?? [],
      headed: cycle.filter((entry) => isFilled(entry[outer])),
    }));
    if (cycles.some(({ headed }) => headed.length !== 1)) continue;
    for (const { first, headed } of cycles) {
      const [centre = []] = headed;
      [centre[outer], first[outer]] = ['', centre[outer] ?? ''];
    }
  }
}
