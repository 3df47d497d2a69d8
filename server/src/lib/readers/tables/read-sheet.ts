import { CODE_PATTERN } from '@miradouro/domain/api/fields';
import { InputError, refuse } from '../../problems';
import { cellText, isFilled, opensNote, type Cell, type Sheet } from '../grid/sheet';
import { parseNumber } from '../numbers';
import { say } from '../words';
import { readIndicator, readPublication, readRelease, readTheme } from './catalog-rows';
import { matchHeader, type Header } from './header';
import { REQUIRED_COLUMNS, TABLE_COLUMNS, type TableName } from './layouts';
import { periodOfCell, readObservation } from './observation-row';
import { Row, type FileImport } from './row';
import { STATUS_WORDS } from './vocabulary';
import { sayOfTable } from './words';

const MOST_ROWS_ABOVE_HEADER = 100;

const ROW_READERS: Record<TableName, (row: Row, file: FileImport) => void> = {
  themes: readTheme,
  indicators: readIndicator,
  observations: readObservation,
  publications: readPublication,
  releases: readRelease,
};

function hasPeriod(row: Row): boolean {
  return periodOfCell(cellText(row.cell('period'))) !== null;
}

function looksLikeData(row: Row): boolean {
  const { table } = row.header;
  if (!CODE_PATTERN.test(cellText(row.cell(TABLE_COLUMNS[table][0])))) return false;
  if (table === 'observations') return hasPeriod(row) && row.cells.filter(isFilled).length > 2;
  return REQUIRED_COLUMNS[table].every((column) => isFilled(row.cell(column)));
}

/** A whole row in one cell, because it was typed with another separator. */
const UNSPLIT_ROW = /^[\w-]+(?:[,;|\t]\S.*[,;|\t]|[,;|\s]+\d{4}[\w-]*[,;|\s]+-?\d)/;

/** Only what cannot be a damaged row of data is a note. Anything doubtful is read, and reported. */
function isNote(row: Row): boolean {
  const [first = '', second, ...rest] = row.cells.filter(isFilled).map(cellText);
  if (row.cells.findIndex(isFilled) > row.header.start) return opensNote(first) && !rest.length;
  if (rest.length > 0 || UNSPLIT_ROW.test(first) || looksLikeData(row)) return false;
  if (opensNote(first)) return true;
  if (second === undefined) return !CODE_PATTERN.test(first) && !parseNumber(first);
  const isLegend = first.length <= 2 && STATUS_WORDS.find(second) !== null && !parseNumber(first);
  return isLegend || /^\(\w\)$|^\*+$|:$/.test(first);
}

function hasExtraCells({ cells, header }: Row, sheet: Sheet): boolean {
  if (cells.length <= header.end) return false;
  if (cells.findLastIndex(isFilled) >= header.end) return true;
  // An unquoted decimal comma pushes the decimals into a column that would be passed over.
  const next = (header.positions.value ?? NaN) + 1;
  return (
    sheet.delimiter === ',' &&
    header.others.some(({ position }) => position === next) &&
    /^\d+$/.test(cellText(cells[next]))
  );
}

/** The refusal of a sheet that does not look like an attempt at one of our tables. */
export class ForeignLayout extends InputError {}

function isMistyped({ missing, others }: Header): boolean {
  return missing.length === 1 && missing[0] !== 'code' && others.length <= 1;
}

export function refuseHeader(file: string, rows: Map<number, Cell[]>): never {
  for (const [row, cells] of rows) {
    const near = matchHeader(cells);
    if (!near) continue;
    const message = sayOfTable((w) => w.missingColumns(near.table, near.missing.join(', ')));
    const Refusal = isMistyped(near) ? InputError : ForeignLayout;
    throw new Refusal([{ message, origin: { file, row } }]);
  }
  throw new ForeignLayout([{ message: sayOfTable((w) => w.noHeader), origin: { file } }]);
}

function completeHeader(sheet: Sheet, cells: Cell[], row: number): Header | undefined {
  const header = matchHeader(cells);
  if (!header || header.missing.length > 0) return undefined;
  const { file } = sheet;
  if (sheet.hidden)
    refuse(
      sayOfTable((w) => w.hiddenSheet),
      { file },
    );
  if (header.repeated.length > 0)
    refuse(
      sayOfTable((w) => w.repeatedColumns(header.repeated.join(', '))),
      { file, row },
    );
  return header;
}

/** Reads a sheet's tables into the import. False when it holds only a cover or notes. */
export function readSheet(sheet: Sheet, into: FileImport): boolean {
  const { file } = sheet;
  const above = new Map<number, Cell[]>();
  let header: Header | undefined;
  let shortestRow = 0;

  sheet.eachRow((cells, number, unfinished) => {
    if (!cells.some(isFilled)) return;
    const row = header && new Row(cells, header, { file, row: number }, into.problems);
    const isObservation = row !== undefined && hasPeriod(row);
    const next = isObservation ? undefined : completeHeader(sheet, cells, number);
    if (next) {
      header = next;
      for (const [earlier, title] of above) {
        const stray = new Row(title, next, { file, row: earlier }, into.problems);
        if (looksLikeData(stray)) stray.report(sayOfTable((w) => w.aboveHeader));
      }
      above.clear();
    } else if (!row) {
      if (above.set(number, cells).size > MOST_ROWS_ABOVE_HEADER && !sheet.hidden)
        refuseHeader(file, above);
    } else if (isObservation || !isNote(row)) {
      const lacksValue = cells.length <= (row.header.positions.value ?? -1);
      const endsEarly = unfinished && cells.length < Math.min(shortestRow, row.header.end);
      if (hasExtraCells(row, sheet)) row.report(say((w) => w.extraCells));
      else if (sheet.delimiter && (lacksValue || endsEarly)) row.report(say((w) => w.cutOffRow));
      else ROW_READERS[row.header.table](row, into);
      shortestRow = Math.min(shortestRow || Infinity, cells.length);
    }
  });

  const holdsTable = [...above.values()].some(
    (cells) => cells.filter(isFilled).length > 2 || matchHeader(cells),
  );
  if (!header && holdsTable && !sheet.hidden) refuseHeader(file, above);
  return header !== undefined;
}
