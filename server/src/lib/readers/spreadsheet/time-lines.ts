import { cellText, isFilled, keywordOf, type Cell } from '../grid/sheet';
import { parseNumber } from '../numbers';
import { isDatum, isPlainFigure, timeIn, type TimeHeading } from './cells';

const SAMPLE_ROWS = 2000;
const HEADER_ROWS = 50;

export function timesIn(cells: Cell[]): TimeHeading[] {
  return cells.map(timeIn).filter((time) => time !== null);
}

function strayNumbers(cells: Cell[]): number {
  return cells.filter((cell) => !timeIn(cell) && (typeof cell !== 'string' || parseNumber(cell)))
    .length;
}

/** T1 beside T0 is a size of dwelling, IV beside V is a section, and I, II, I, II are half-years. */
function onlyLooksLikeQuarters(cells: Cell[]): boolean {
  return (
    cells.some((cell) => /^T[05]\b/.test(cellText(cell))) ||
    (cells.includes('IV') && cells.includes('V')) ||
    (cells.indexOf('II') < cells.lastIndexOf('II') && !cells.includes('III'))
  );
}

/** How much a row or column looks like a run of periods. Zero when it is not one. */
function runScore(cells: Cell[]): number {
  const times = timesIn(cells);
  if (times.length === 0 || onlyLooksLikeQuarters(cells)) return 0;
  if (times.length * 4 < cells.slice(cells.findIndex(timeIn)).filter(isFilled).length) return 0;
  let [score, lastStep] = [1, NaN];
  times.forEach(({ year, part, period, isNumeric }, index) => {
    const before = times[index - 1];
    const step = Number(year ?? period) - Number(before?.year ?? before?.period);
    if (
      before &&
      year === before.year &&
      period === before.period &&
      part?.part === before.part?.part
    )
      score += 0.5;
    else if (!isNumeric) score += 2;
    else if (Math.abs(step) === 1 || step === lastStep) score += 1;
    lastStep = step;
  });
  return score;
}

export function rowScore(cells: Cell[]): number {
  const first = cells.findIndex(timeIn);
  const reachesValues = cells.findLastIndex(timeIn) > 0;
  return reachesValues && strayNumbers(cells.slice(first)) === 0 ? runScore(cells) : 0;
}

const NUMBERED_PARTS = [
  {
    heading: /^(?:mes|month)$/,
    most: 12,
    spell: (part: number) => `M${String(part).padStart(2, '0')}`,
  },
  { heading: /^(?:trimestre|trim|quarter)$/, most: 4, spell: (part: number) => `Q${part}` },
];

/** Rewrites 1, 2, 3 under or beside the heading "Month" or "Quarter", so that they read as such. */
export function spellNumberedParts(rows: Cell[][]): void {
  rows.slice(0, HEADER_ROWS).forEach((cells, row) => {
    cells.forEach((cell, column) => {
      const kind =
        isFilled(cell) && NUMBERED_PARTS.find(({ heading }) => heading.test(keywordOf(cell)));
      if (!kind) return;
      const below = rows
        .slice(row + 1)
        .filter((line) => /^[\d .,]+$/.test(cellText(line[column])))
        .map((line) => ({ line, at: column }));
      const beside = cells.map((_, at) => ({ line: cells, at })).slice(column + 1);
      for (const places of [below, beside]) {
        const parts = places
          .filter(({ line, at }) => parseNumber(cellText(line[at])))
          .map((place) => ({ ...place, part: Number(place.line[place.at]) }));
        if (!parts.every(({ part }) => Number.isInteger(part) && part >= 1 && part <= kind.most))
          continue;
        for (const { line, at, part } of parts) line[at] = kind.spell(part);
      }
    });
  });
}

export interface Orientation {
  /** Whether periods head the columns. With `timeColumns` too, years and their parts cross. */
  across: boolean;
  timeColumns: number[];
}

interface Run {
  position: number;
  score: number;
  cells: Cell[];
}

const hasParts = ({ cells }: Run): boolean => timesIn(cells).some(({ part }) => part);
const hasOnlyYears = ({ cells }: Run): boolean => timesIn(cells).every(({ year }) => year);
const hasOnlyParts = ({ cells }: Run): boolean => timesIn(cells).every(({ part }) => part);
const bestFirst = (runs: Run[]): Run[] =>
  runs.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);

function columnRuns(rows: Cell[][]): Run[] {
  const width = Math.max(0, ...rows.map((cells) => cells.length));
  const dataCounts = rows.map((cells) => cells.filter(isDatum).length);
  return Array.from({ length: width }, (_, position) => {
    const cells = rows
      .filter(
        (line, row) =>
          (dataCounts[row] ?? 0) > Number(isDatum(line[position])) ||
          (line.length === 1 && timeIn(line[0])),
      )
      .map((line) => line[position] ?? '');
    return {
      position,
      cells,
      score: timesIn(cells).length > 2 * strayNumbers(cells) ? runScore(cells) : 0,
    };
  });
}

/** Whether one column holds whole periods within the years of another. */
function refinesYears(periods: Run, years: Run): boolean {
  const known = new Set(timesIn(years.cells).map(({ year }) => String(year)));
  return timesIn(periods.cells).every(({ period }) => known.has(period?.match(/\d{4}/)?.[0] ?? ''));
}

/** Where a further table starts, with periods of its own: after a gap, or under the same heading. */
export function sideBySideStarts(allRows: Cell[][]): number[] {
  const rows = allRows.slice(0, SAMPLE_ROWS);
  const [first, ...others] = columnRuns(rows).filter((run) => run.score > 1 && !hasOnlyParts(run));
  if (!first) return [];
  return others
    .map(({ position }) => position)
    .filter((position) => {
      const followsValues = rows.some((cells) =>
        cells.slice(first.position + 1, position).some(isPlainFigure),
      );
      const followsGap = rows.every((cells) => !isFilled(cells[position - 1]));
      const repeatsHeading = rows.some(
        (cells) =>
          /\p{L}/u.test(cellText(cells[position])) && cells[position] === cells[first.position],
      );
      const isUnheaded = rows.every(
        (cells) => !isFilled(cells[position]) || timeIn(cells[position]),
      );
      return followsValues && (repeatsHeading || (followsGap && isUnheaded));
    });
}

export function findOrientation(allRows: Cell[][]): Orientation | null {
  const rows = allRows.slice(0, SAMPLE_ROWS);
  const [row] = bestFirst(
    rows.map((cells, position) => ({ position, cells, score: rowScore(cells) })),
  );
  const isHeadedYear = ({ position }: Run): boolean =>
    rows
      .slice(0, HEADER_ROWS)
      .some((cells) => /\b(?:anos?|years?)$/.test(keywordOf(cells[position])));
  const runs = bestFirst(columnRuns(rows));
  // Counts near 2000 may run more evenly than the years to their left.
  const areCounts = (run: Run): boolean =>
    hasOnlyYears(run) &&
    !isHeadedYear(run) &&
    runs.some(
      (left) =>
        left.position < run.position &&
        isHeadedYear(left) &&
        new Set(left.cells).size === left.cells.length,
    );
  const [column, ...otherColumns] = runs.filter((run) => !areCounts(run));
  if (!column) return row ? { across: true, timeColumns: [] } : null;
  if (row) {
    const start = row.cells.findIndex(timeIn);
    const crosses =
      (hasParts(row) && hasOnlyYears(column)) || (hasOnlyYears(row) && hasOnlyParts(column));
    if (crosses && start > column.position) return { across: true, timeColumns: [column.position] };
    if (row.score > column.score || (row.score === column.score && start > 0))
      return { across: true, timeColumns: [] };
  }
  const companions = otherColumns.filter((other) =>
    hasOnlyYears(other)
      ? !hasOnlyYears(column) && (other.position < column.position || isHeadedYear(other))
      : hasParts(other) || refinesYears(other, column),
  );
  return { across: false, timeColumns: [column, ...companions].map(({ position }) => position) };
}
