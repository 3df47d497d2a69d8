import { foldText } from '@miradouro/domain/text';

/** A number whose format shows a sign beside it. */
interface SignedNumber {
  value: number;
  sign: string;
}

/** Text is trimmed, a blank is an empty string, and a date is ISO text. */
export type Cell = string | number | SignedNumber;

/** Cells merged along one row. Positions count from zero. */
export interface Merge {
  row: number;
  from: number;
  to: number;
}

/** A CSV file or one sheet of a workbook. */
export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  /** The file's name with the sheet's, for messages. */
  file: string;
  merges: Merge[];
  hidden?: boolean;
  /** Only a CSV file has one. */
  delimiter?: string;
  /** Rows count from 1. `unfinished` marks a last line with no line end, which may be cut off. */
  eachRow: (visit: (cells: Cell[], row: number, unfinished: boolean) => void) => void;
}

export function cellText(cell: Cell | undefined = ''): string {
  return typeof cell === 'object' ? `${cell.value} ${cell.sign}` : String(cell);
}

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && cell !== '';
}

/** Trims, composes accents, and drops control characters and invisible spaces. */
export function cleanText(text: string): string {
  if (!/[^ -~]/.test(text)) return text.trim();
  return text
    .replace(/(?![\n\t])[\p{Cc}\u200b\ufeff]/gu, '')
    .normalize('NFC')
    .trim();
}

/** Reduces a heading or keyword to plain words: `Nome (PT)` and `nome_pt` give `nome pt`. */
export function keywordOf(cell: Cell | undefined): string {
  return foldText(cellText(cell).normalize('NFKC'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

const NOTE_OPENING =
  /^(?:(?:fontes?|sources?|notas?|nota\(s\)|notes?|obs|legenda|legend|simbologia)(?: de dados)? ?(?:[:.]|$)|sinais convencionais|conventional signs|ultima a[c]?tualizacao|last update|special value|available flags|observation flags)/;

/** Whether a cell opens the notes that follow a table. */
export function opensNote(cell: Cell | undefined): boolean {
  return typeof cell === 'string' && NOTE_OPENING.test(foldText(cell.slice(0, 40)));
}
