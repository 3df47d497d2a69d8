import { refuse } from '../problems';
import { cellText, keywordOf, type Cell, type Sheet } from './grid/sheet';
import type { ReadOptions, SeriesReading, SheetExcerpt } from './reading';
import { SeriesCollector } from './series/collector';
import { timelessTitle } from './series/titles';
import { readLegend } from './signs/legend';
import { flagReader } from './signs/read-flag';
import type { SignSource } from './signs/tables';
import { findBlocks, toLine, type Block, type Line } from './spreadsheet/blocks';
import { isFigure, isPlainFigure } from './spreadsheet/cells';
import { collectTable } from './spreadsheet/collect-table';
import { readTable, type Table } from './spreadsheet/table';
import { spellNumberedParts } from './spreadsheet/time-lines';
import { say } from './words';

const EXCERPT = { rows: 30, columns: 12, characters: 60 };
/** Pordata's files all have the same columns, and name their indicator only in a note. */
const TITLE_NOTE = /^ *(?:indicador|indicator|título|title): *(.+)$/im;
const METADATA_HEADING = /^(?:\w+ )?meta ?(?:info|data|dados)/;
/** A table too wide for one sheet goes on in "Quadro-parte2" or "Q1 (cont.)". */
const CONTINUATION = /[-_ ]+\(?(?:parte?|cont(?:inuação|inued|\.)?) ?\d*\)?$/i;

/** A publisher's own marks come before the names of those whom it credits. */
const SOURCE_MARKS: [SignSource, RegExp][] = [
  ['pordata', /pordata|\d\d\. Símbolo/i],
  ['ine', /extra(?:ído|cted).*\n.*ine\.pt/],
  [
    'ine-publications',
    /Instituto Nacional de Estatística|Statistics Portugal|\b(?:INE|DREM|SREA)\b/,
  ],
  ['eurostat', /[Ee]urostat|\bESTAT\b/],
];

interface SheetLayout {
  sheet: Sheet;
  lines: Line[];
  tables: Table[];
  /** Rows in no table: covers, notes and legends. */
  outside: Line[];
  headings: Line[];
}

function linesOf(sheet: Sheet): Line[] {
  const lines: Line[] = [];
  let previous: Cell[] = [];
  sheet.eachRow((cells, row, unfinished) => {
    if (
      unfinished &&
      cells.length < previous.length &&
      cells.some(isFigure) &&
      previous.some(isFigure)
    ) {
      refuse(
        say((w) => w.cutOffRow),
        { file: sheet.file, row },
      );
    }
    previous = cells;
    const line = toLine(row, cells);
    if (line) lines.push(line);
  });
  return lines;
}

/** An unquoted decimal comma would otherwise pass for a whole number and a further column. */
function checkRowWidths({ header, body }: Block, { file, delimiter }: Sheet): void {
  if (delimiter !== ',' || header.length === 0) return;
  const width = Math.max(...header.map(({ cells }) => cells.length));
  const wide = body.find(({ cells }) => cells.length > width && cells.slice(width).some(isFigure));
  if (wide)
    refuse(
      say((w) => w.extraCells),
      { file, row: wide.row },
    );
}

function layOut(sheet: Sheet, options: ReadOptions): SheetLayout {
  const lines = linesOf(sheet);
  const firstFigures = lines.findIndex(({ cells }) => cells.slice(1).some(isFigure));
  const metadata = METADATA_HEADING.test(keywordOf(sheet.name))
    ? 0
    : lines.findIndex(
        ({ cells }, index) =>
          index > firstFigures && cells.length === 1 && METADATA_HEADING.test(keywordOf(cells[0])),
      );
  const candidates = metadata < 0 ? lines : lines.slice(0, metadata);
  spellNumberedParts(candidates.map(({ cells }) => cells));
  const pointed =
    options.headerRows?.find((rows) => rows.sheet === sheet.name) ??
    options.headerRows?.find((rows) => timelessTitle(rows.sheet) === timelessTitle(sheet.name));
  const found = findBlocks(candidates, pointed).flatMap((block) => {
    checkRowWidths(block, sheet);
    const table = readTable(block, sheet);
    const isDated = table?.rows.some((row) =>
      table.columns.some((column) => table.periodAt(row.heading, column.heading)),
    );
    return table && isDated ? [{ table, ...block }] : [];
  });
  const isInside = ({ row }: Line): boolean =>
    found.some(
      ({ title, header, body }) =>
        row >= ((title[0] ?? header[0] ?? body[0])?.row ?? 0) && row <= (body.at(-1)?.row ?? 0),
    );
  return {
    sheet,
    lines: candidates,
    tables: found.map(({ table }) => table),
    outside: lines.filter((line) => !isInside(line)),
    headings: found.flatMap(({ title, header }) => [...title, ...header]),
  };
}

function excerptOf({ sheet, lines }: SheetLayout): SheetExcerpt {
  const shown = lines.slice(0, EXCERPT.rows).filter(({ row }) => row <= 10 * EXCERPT.rows);
  const rows = Array.from({ length: shown.at(-1)?.row ?? 0 }, (): string[] => []);
  for (const { row, cells } of shown) {
    // Until the layout is known, any figure may be a confidential one.
    rows[row - 1] = cells
      .slice(0, EXCERPT.columns)
      .map((cell) => (isPlainFigure(cell) ? '###' : cellText(cell).slice(0, EXCERPT.characters)));
  }
  return { sheet: sheet.name, rows };
}

function surroundings({ headings, outside }: SheetLayout): Cell[][] {
  return [...headings, ...outside.slice(0, 1000)].map(({ cells }) => cells);
}

function textOf(rows: Cell[][]): string {
  return rows.map((cells) => cells.map(cellText).join(' ')).join('\n');
}

/** Reads tables laid out for people, with their periods across or down. */
export function readSpreadsheet(
  file: string,
  sheets: Sheet[],
  options: ReadOptions,
): SeriesReading {
  const collector = new SeriesCollector(file);
  const layouts = sheets.filter(({ hidden }) => !hidden).map((sheet) => layOut(sheet, options));
  const text = textOf(layouts.flatMap(surroundings));
  const source = options.source ?? SOURCE_MARKS.find(([, mark]) => mark.test(text))?.[0] ?? null;
  const fileLegend = readLegend(
    layouts.filter(({ tables }) => tables.length === 0).flatMap(surroundings),
  );
  const unclearSheets: SheetExcerpt[] = [];

  for (const layout of layouts) {
    const { sheet, lines, tables, outside } = layout;
    const legend = new Map([...fileLegend, ...readLegend(surroundings(layout))]);
    const readFlag = flagReader(source, legend, options.signs);
    const name = timelessTitle(sheet.name.replace(CONTINUATION, '').replaceAll('_', ' '));
    let title = TITLE_NOTE.exec(textOf(surroundings(layout)))?.[1] ?? '';
    for (const table of tables) {
      // A table with no title continues the one above it.
      title = table.title || title;
      const labels = [name, tables.length > 1 ? title : ''].filter(Boolean);
      collectTable({ ...table, title }, collector, { file: sheet.file, labels, legend, readFlag });
    }
    const lastRow = lines.at(-1)?.row ?? 0;
    const unread = outside.filter(
      ({ row, cells }) => row <= lastRow && cells.slice(1).some(isFigure),
    );
    if (tables.length > 0) {
      for (const { row } of unread)
        collector.notify(
          say((w) => w.skippedRow),
          { file: sheet.file, row },
        );
    } else if (unread.length > 0) {
      unclearSheets.push(excerptOf(layout));
      collector.notify(
        say((w) => w.unclearLayout),
        { file: sheet.file },
      );
    }
  }
  return { ...collector.finish(sheets[0]?.delimiter === ','), unclearSheets };
}
