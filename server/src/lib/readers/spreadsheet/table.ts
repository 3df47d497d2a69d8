import { makePeriod } from '@miradouro/domain/figures/period';
import { foldText } from '@miradouro/domain/text';
import { cellText, isFilled, type Cell, type Merge, type Sheet } from '../grid/sheet';
import { periodInTitle, timelessTitle } from '../series/titles';
import { hasTime, readAxis, splitLabel, type Heading } from './axis';
import type { Block, Line } from './blocks';
import { distinctTexts, isDatum, timeIn } from './cells';
import { findColumns, type Columns, type ValueColumn } from './columns';

/** A block whose headings are understood. */
export interface Table {
  title: string;
  rows: { line: Line; heading: Heading }[];
  columns: (ValueColumn & { heading: Heading })[];
  /** The period where a row and a column meet, as it is written. */
  periodAt: (row: Heading, column: Heading) => string | undefined;
}

const EXPORT_DETAILS =
  /extraid|extracted|exported|exportad|gerad[oa] |generated|downloaded|obtidos em|a[c]?tualiza|updated|https?:|www\./;

function columnHeadings(block: Block, { values }: Columns, merges: Merge[]): Heading[] | null {
  const start = values[0]?.position ?? 0;
  const timeLevels = block.timeRows.map((line) => block.header.indexOf(line));
  const levels = block.header.map(({ row, cells }, level) => {
    const isLastOfMany = timeLevels.length === 0 && level === block.header.length - 1;
    const spansAll = cells.length === start + 1 && !isLastOfMany;
    const isTitle = spansAll && !timeLevels.includes(level);
    return {
      cells: isTitle ? cells.with(start, timelessTitle(cellText(cells[start]))) : cells,
      spans: spansAll
        ? [{ from: start, to: Infinity }]
        : merges.filter((merge) => merge.row === row - 1),
    };
  });
  const covering = (entry: number, level: number): Cell => {
    const position = values[entry]?.position ?? 0;
    const span = levels[level]?.spans.find(
      ({ from, to }) => from >= start && from <= position && position <= to,
    );
    return (span && levels[level]?.cells[span.from]) ?? '';
  };
  return readAxis(
    values.map(({ position }) => levels.map(({ cells }) => cells[position] ?? '')),
    timeLevels,
    covering,
  );
}

/** Where one name appears in two columns, as a country and as a region, their headings tell which. */
function nameSharedLabels(rows: Table['rows'], header: Line[], stubs: number[]): void {
  if (stubs.length < 2) return;
  const texts = stubs.map((stub) => new Set(rows.map(({ line }) => line.cells[stub])));
  for (const { line, heading } of rows) {
    for (const stub of stubs) {
      const cell = line.cells[stub];
      if (
        !isFilled(cell) ||
        texts.filter((column) => column.has(cell) && column.has('')).length < 2
      )
        continue;
      const name = header.map(({ cells }) => cells[stub]).findLast(isFilled);
      if (name) heading.labels.push(splitLabel(cellText(name)).label);
    }
  }
}

function readRows({ body, timeColumns }: Block, { stubs, values }: Columns): Table['rows'] | null {
  const lines: Line[] = [];
  const sections: Cell[] = [];
  let section = '';
  for (const line of body) {
    const { cells } = line;
    const isData =
      timeColumns.some((column) => timeIn(cells[column])) ||
      values.some(({ position }) => isDatum(cells[position])) ||
      (cells.length > (values[0]?.position ?? 0) && distinctTexts(cells).length > 1);
    if (isData) {
      lines.push(line);
      sections.push(section);
    } else section = distinctTexts(cells).join(' ');
  }
  // The first level is left blank for the section.
  const headings = readAxis(
    lines.map(({ cells }) => ['', ...stubs.map((stub) => cells[stub] ?? '')]),
    timeColumns.map((column) => stubs.indexOf(column) + 1),
    (entry, level) => (level === 0 && sections[entry]) || '',
  );
  return (
    headings &&
    headings.flatMap((heading, index) => {
      const line = lines[index];
      // A year on a row of its own only heads the months below it.
      const onlyHeads =
        !heading.part && headings[index + 1]?.part && line?.cells.filter(isFilled).length === 1;
      return line && !onlyHeads ? [{ line, heading }] : [];
    })
  );
}

export function readTable(block: Block, sheet: Sheet): Table | null {
  const layout = findColumns(block);
  const headings = columnHeadings(block, layout, sheet.merges);
  const rows = readRows(block, layout);
  if (!headings || !rows) return null;
  nameSharedLabels(
    rows,
    block.header,
    layout.stubs.filter((stub) => !block.timeColumns.includes(stub)),
  );
  const titles = block.title
    .map(({ cells }) => distinctTexts(cells).join(' '))
    .filter((line) => !EXPORT_DETAILS.test(foldText(line)));

  // The title gives the year, or the whole period, only where no heading does.
  const all = [...headings, ...rows.map(({ heading }) => heading)];
  const captions = [...titles, ...block.header.flatMap(({ cells }) => distinctTexts(cells))];
  const titled = all.some(({ year, period }) => year ?? period)
    ? null
    : (periodInTitle(sheet.name) ?? periodInTitle(captions.join('\n')));
  const titleYear = titled?.length === 4 ? Number(titled) : undefined;
  const titlePeriod = all.some(hasTime) ? undefined : (titled ?? undefined);

  return {
    title: titles
      .map((line) => timelessTitle(splitLabel(line).label))
      .filter(Boolean)
      .join(' · '),
    rows,
    columns: layout.values.flatMap((column, index) =>
      headings[index] ? [{ ...column, heading: headings[index] }] : [],
    ),
    periodAt: (row, column) => {
      const [period, part, year] = [
        row.period ?? column.period,
        row.part ?? column.part,
        row.year ?? column.year,
      ];
      if (period || !part) return period ?? year?.toString() ?? titlePeriod;
      const knownYear = year ?? titleYear;
      return knownYear ? makePeriod(part.periodicity, knownYear, part.part) : undefined;
    },
  };
}
