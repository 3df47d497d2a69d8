import { figureGrid, type GridCell } from '@miradouro/domain/export/figure-grid';
import { reportFacts, type Report } from '@miradouro/domain/export/report';
import { exportWords } from '@miradouro/domain/export/words';
import { utils, write, type CellObject } from 'xlsx';

// In characters. A number that is wider than its column shows as "####".
const MIN_COLUMN_WIDTH = 20;
const FACT_WIDTHS = [{ wch: 28 }, { wch: 100 }];

/** The number keeps all its digits. Only its display is rounded. */
function sheetCell(cell: GridCell, decimals = 0): GridCell | CellObject {
  return typeof cell === 'number' ? { t: 'n', v: cell, z: `#,##${(0).toFixed(decimals)}` } : cell;
}

/** An Excel file in base64, with one sheet of figures and one of metadata. */
export function reportWorkbook(report: Report): string {
  const { figuresSheet, factsSheet } = exportWords[report.presentation.language];
  const { columns, rows } = figureGrid(report.presentation);
  const figures = utils.aoa_to_sheet([
    columns.map(({ heading }) => heading),
    ...rows.map((row) => row.map((cell, index) => sheetCell(cell, columns[index]?.decimals))),
  ]);
  figures['!cols'] = columns.map(({ heading }) => ({
    wch: Math.max(MIN_COLUMN_WIDTH, heading.length),
  }));
  const facts = utils.aoa_to_sheet(reportFacts(report).map(({ label, text }) => [label, text]));
  facts['!cols'] = FACT_WIDTHS;

  const book = utils.book_new();
  utils.book_append_sheet(book, figures, figuresSheet);
  utils.book_append_sheet(book, facts, factsSheet);
  // iOS's preview shows text only from a shared string table.
  return write(book, { type: 'base64', bookType: 'xlsx', bookSST: true }) as string;
}
