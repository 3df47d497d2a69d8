import { read, type CellObject, type Range, type WorkBook } from '@e965/xlsx';
import AdmZip from 'adm-zip';
import { InputError, refuse } from '../../problems';
import type { Workbook } from '../input-file';
import { LIMITS } from '../limits';
import { say } from '../words';
import { formattedCell } from './number-format';
import { cleanText, type Cell, type Sheet } from './sheet';

type StoredRows = ((CellObject | undefined)[] | undefined)[];

function checkUnpackedSize(file: string, bytes: Buffer): void {
  const entries = new AdmZip(bytes).getEntries();
  const declared = entries.reduce((sum, entry) => sum + entry.header.size, 0);
  if (declared > LIMITS.unpackedBytes)
    refuse(
      say((w) => w.tooLargeUnpacked),
      { file },
    );
  // Unpacking throws at the declared size, so an archive cannot understate it.
  for (const entry of entries) entry.getData();
}

function parseWorkbook(file: string, { bytes, zipped }: Workbook): WorkBook {
  try {
    if (zipped) checkUnpackedSize(file, bytes);
    return read(bytes, {
      dense: true,
      cellNF: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof InputError) throw error;
    return refuse(
      say((w) => w.damagedWorkbook),
      { file },
    );
  }
}

/** Keeps raised digits raised, or 10³ and a footnoted 25¹ would read as 103 and 251. */
function textWithSuperscripts({ v, r }: CellObject): string {
  const text = String(v);
  if (typeof r !== 'string' || !r.includes('superscript')) return text;
  const raised = r.split('</r>').flatMap((run) => {
    const digits = run.replace(/<[^>]*>|&#\w+;|_x\w{4}_/g, '').match(/\d/g) ?? [];
    return digits.map(() => run.includes('"superscript"'));
  });
  return text.replace(/\d/g, (digit) =>
    raised.shift() ? '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(Number(digit)) : digit,
  );
}

function toCell(cell: CellObject | undefined, date1904: boolean): Cell {
  if (cell?.t === 'e') return '#ERROR!';
  if (cell?.v === undefined) return '';
  if (typeof cell.v !== 'number') return cleanText(textWithSuperscripts(cell));
  return formattedCell(cell.v, String(cell.z || 'General'), date1904);
}

/** A heading merged down several rows belongs to each of them. A figure does not. */
function repeatMergedHeadings(rows: Cell[][], merges: Range[]): void {
  for (const { s: start, e: end } of merges) {
    const heading = rows[start.r]?.[start.c];
    if (typeof heading !== 'string' || !/^\p{L}/u.test(heading)) continue;
    for (const cells of rows.slice(start.r + 1, end.r + 1)) {
      if (start.c < cells.length) cells[start.c] = heading;
    }
  }
}

export function workbookSheets(file: string, workbook: Workbook): Sheet[] {
  const book = parseWorkbook(file, workbook);
  const date1904 = Boolean(book.Workbook?.WBProps?.date1904);
  let cellCount = 0;
  return book.SheetNames.map((name, index) => {
    const sheet =
      book.Sheets[name] ??
      refuse(
        say((w) => w.damagedWorkbook),
        { file },
      );
    const stored: StoredRows = sheet['!data'] ?? [];
    cellCount += stored.reduce((sum, cells) => sum + (cells?.length ?? 0), 0);
    if (cellCount > LIMITS.cells)
      refuse(
        say((w) => w.tooManyCells),
        { file },
      );
    const rows = Array.from(stored, (cells = []) =>
      Array.from(cells, (cell) => toCell(cell, date1904)),
    );
    const merges = sheet['!merges'] ?? [];
    repeatMergedHeadings(rows, merges);
    return {
      name,
      file: book.SheetNames.length > 1 ? `${file} (${name})` : file,
      hidden: Boolean(book.Workbook?.Sheets?.[index]?.Hidden),
      merges: merges.map(({ s: start, e: end }) => ({ row: start.r, from: start.c, to: end.c })),
      eachRow: (visit) => rows.forEach((cells, row) => visit(cells, row + 1, false)),
    };
  });
}
