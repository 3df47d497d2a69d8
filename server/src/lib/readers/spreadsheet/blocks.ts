import { isFilled, keywordOf, opensNote, type Cell } from '../grid/sheet';
import type { HeaderRows } from '../reading';
import { distinctTexts, isDatum, isPlainFigure, timeIn } from './cells';
import {
  findOrientation,
  rowScore,
  sideBySideStarts,
  timesIn,
  type Orientation,
} from './time-lines';

const LONGEST_GROUP = 100;

/** A row with its number, from 1. */
export interface Line {
  row: number;
  cells: Cell[];
}

/** Drops the empty cells at the end of a row. Null for an empty row. */
export function toLine(row: number, cells: Cell[]): Line | null {
  const width = cells.findLastIndex(isFilled) + 1;
  return width === 0 ? null : { row, cells: width < cells.length ? cells.slice(0, width) : cells };
}

/** One table of a sheet. */
export interface Block {
  title: Line[];
  header: Line[];
  /** Rows of data, and the section headings among them. */
  body: Line[];
  timeRows: Line[];
  timeColumns: number[];
}

/** The first column that a period heads, or the one after the periods when they run down. */
export function firstValueColumn({ header, timeRows, timeColumns }: Block): number {
  if (timeRows.length === 0) return Math.max(0, ...timeColumns) + 1;
  let start = Math.min(...timeRows.map(({ cells }) => cells.findIndex(timeIn)));
  const end = Math.max(...timeRows.map(({ cells }) => cells.findLastIndex(timeIn)));
  // A centred period has columns to its left, whose headings return under the next one.
  const returns = ({ cells }: Line): boolean =>
    start > 1 &&
    isFilled(cells[start - 1]) &&
    cells.slice(start + 1, end).includes(cells[start - 1] ?? '');
  while (header.slice(-1).some(returns)) start--;
  return start;
}

/** Figures such as 1987 and 2004 look like years, so a second row of years needs more evidence. */
function isTimeRow({ row, cells }: Line, block: Block): boolean {
  if (block.timeColumns.some((column) => timeIn(cells[column]))) return false;
  const score = rowScore(cells);
  const earlier = block.timeRows.find((line) => timesIn(line.cells).some(({ part }) => !part));
  if (score === 0 || !earlier) return score > 0;
  const [times, earlierTimes] = [timesIn(cells), timesIn(earlier.cells)];
  if (cells.findLastIndex(timeIn) < firstValueColumn(block)) return false;
  if (!times.every(({ isNumeric }) => isNumeric)) return true;
  const lastRow = block.body.at(-1)?.row;
  if (lastRow === undefined) return times.length > earlierTimes.length && score > 1;
  const repeatsHeader =
    times.length === earlierTimes.length &&
    times.every(({ year }, index) => year === earlierTimes[index]?.year);
  return repeatsHeader || (row > lastRow + 1 && times.length > 1 && score >= times.length);
}

function isDataAcross(line: Line, block: Block, following: Line[]): boolean {
  const start = firstValueColumn(block);
  const hasData = ({ cells }: Line): boolean => cells.slice(start).some(isDatum);
  if (block.timeRows.length === 0 || !hasData(line)) return false;
  if (block.body.length > 0) return true;
  // Ages or "1000 t" under the periods are headings: unlike the rows of data, they have no label.
  const corner = block.timeRows.flatMap(({ cells }) => cells.slice(0, start));
  const hasLabel = ({ cells }: Line): boolean =>
    cells.slice(0, start).some((cell) => isFilled(cell) && !corner.includes(cell));
  return hasLabel(line) || !following.some((next) => hasLabel(next) && hasData(next));
}

/** A row of data above the first period, which is centred: its label returns under the next one. */
function opensCentredPeriod({ row, cells }: Line, following: Line[]): boolean {
  const label = cells.findIndex(isPlainFigure) - 1;
  if (!isFilled(cells[label])) return false;
  const end = following.findIndex(
    (next, index) => next.row !== row + index + 1 || !next.cells.some(isDatum),
  );
  return following
    .slice(0, end < 0 ? undefined : end)
    .some((next) => next.cells[label] === cells[label]);
}

function isDataDown(line: Line, { timeColumns, body }: Block, following: Line[]): boolean {
  const { cells } = line;
  const isDated = timeColumns.some((column) => timeIn(cells[column]));
  if (body.length > 0) return isDated || cells.some(isDatum);
  if (isDated) return cells.filter(isFilled).length > 1;
  return (
    timeColumns.some((column) => !isFilled(cells[column])) && opensCentredPeriod(line, following)
  );
}

/** Tells the header of a further table from the heading of a section. */
function headsColumns({ cells }: Line, data: Line, block: Block): boolean {
  const start = firstValueColumn(block);
  return (
    distinctTexts(cells).length > 1 || (cells.length > start && data.cells.length === start + 1)
  );
}

/** Sorts the rows above the first row of data into title, header and section headings. */
function placeHeadings(block: Block, above: Line[], first: Line): void {
  const start = Math.min(firstValueColumn(block), first.cells.length - 1);
  const reachesValues = ({ cells }: Line): boolean => cells.length > start;
  const end = above.findLastIndex(reachesValues) + 1;
  const topTimeRow = block.timeRows[0]?.row ?? Infinity;
  const top =
    above.slice(0, end).findLastIndex((line, index) => {
      if (line.row >= topTimeRow || index === end - 1) return false;
      const [text, ...others] = distinctTexts(line.cells);
      const isAtRightEdge =
        line.cells.length >= first.cells.length &&
        first.cells.slice(start).filter(isDatum).length > 1;
      const isCaption =
        others.length === 0 && (isAtRightEdge || /^uni(?:dade|t)s?\b/.test(keywordOf(text)));
      return isCaption || !reachesValues(line) || above[index + 1]?.row !== line.row + 1;
    }) + 1;
  block.title = above.slice(0, top);
  block.header = above.slice(top, end);
  block.body = above.slice(end);
}

function splitBlocks(lines: Line[], { across, timeColumns }: Orientation): Block[] {
  const blocks: Block[] = [];
  const open = (): Block => {
    const opened = { title: [], header: [], body: [], timeRows: [], timeColumns };
    blocks.push(opened);
    return opened;
  };
  let block = open();
  let pending: Line[] = [];
  lines.forEach((line, index) => {
    if (opensNote(line.cells.find(isFilled)) && line.cells.filter(isFilled).length <= 2) {
      if (block.body.length > 0) [block, pending] = [open(), []];
    } else if (across && isTimeRow(line, block)) {
      if (block.body.length > 0) block = open();
      // A row of whole periods needs none above it: those were part of the title.
      const isWhole = timesIn(line.cells).every(({ part }) => !part);
      block.timeRows = [
        ...block.timeRows.filter(
          ({ cells, row }) => !isWhole || (row === line.row - 1 && timesIn(cells).length > 1),
        ),
        line,
      ];
      pending.push(line);
    } else if (
      across
        ? isDataAcross(line, block, lines.slice(index + 1, index + 5))
        : isDataDown(
            line,
            block,
            block.body.length > 0 ? [] : lines.slice(index + 1, index + LONGEST_GROUP),
          )
    ) {
      if (
        !across &&
        block.body.length > 0 &&
        pending.some((above) => headsColumns(above, line, block))
      )
        block = open();
      if (block.body.length === 0) placeHeadings(block, pending, line);
      else for (const heading of pending) block.body.push(heading);
      block.body.push(line);
      pending = [];
    } else pending.push(line);
  });
  return blocks.filter(({ body }) => body.length > 0);
}

function pointedBlock(lines: Line[], { first, last }: HeaderRows): Block {
  const header = lines.filter(({ row }) => row >= first && row <= last);
  const below = lines.filter(({ row }) => row > last);
  const notes = below.findIndex(({ cells }) => opensNote(cells.find(isFilled)));
  const body = notes < 0 ? below : below.slice(0, notes);
  const orientation = findOrientation([...header, ...body].map(({ cells }) => cells));
  return {
    title: lines.filter(({ row }) => row < first),
    header,
    body,
    timeRows:
      orientation?.across === false
        ? []
        : header.filter(({ cells }) => cells.slice(1).some(timeIn)),
    timeColumns: orientation?.timeColumns ?? [],
  };
}

/** Finds the tables among a sheet's rows. */
export function findBlocks(lines: Line[], pointed?: HeaderRows): Block[] {
  if (pointed) return [pointedBlock(lines, pointed)];
  const orientation = findOrientation(lines.map(({ cells }) => cells));
  if (!orientation) return [];
  const [cut] = orientation.across ? [] : sideBySideStarts(lines.map(({ cells }) => cells));
  if (!cut) return splitBlocks(lines, orientation);
  const side = (keep: (position: number) => boolean): Line[] =>
    lines.flatMap(
      ({ row, cells }) =>
        toLine(
          row,
          cells.map((cell, position) => (keep(position) ? cell : '')),
        ) ?? [],
    );
  return [side((position) => position < cut), side((position) => position >= cut)].flatMap((part) =>
    findBlocks(part),
  );
}
