import Papa from 'papaparse';
import { figureGrid, type GridCell } from './figure-grid';
import { reportFacts, type Report } from './report';

export const CSV_TYPE = 'text/csv';

// Without it, Excel reads UTF-8 in the system's own encoding.
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that a spreadsheet would run, which gets an apostrophe in front. It covers text that already
 * starts with apostrophes, so that import can take exactly one away.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function writeCsv(rows: GridCell[][]): string {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;
}

/** One plain table: a header, then a row for each row on screen, with the metadata as columns. */
export function reportCsv(report: Report): string {
  const { columns, rows } = figureGrid(report.presentation);
  const facts = reportFacts(report);
  const texts = facts.map(({ text }) => text);
  return writeCsv([
    [...columns.map(({ heading }) => heading), ...facts.map(({ label }) => label)],
    ...rows.map((row) => [...row, ...texts]),
  ]);
}
