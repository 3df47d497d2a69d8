import { CODE_PATTERN } from '@miradouro/domain/api/fields';
import { FORMULA_START } from '@miradouro/domain/export/csv';
import type { Translated } from '@miradouro/domain/language';
import type { Origin } from '../../problems';
import type { DraftContent } from '../../publishing/content';
import { cellText, type Cell } from '../grid/sheet';
import type { FileNumbers } from '../numbers';
import type { ProblemList } from '../problem-list';
import { remember } from '../remember';
import type { Header } from './header';
import type { FileInstants } from './instants';
import type { Column } from './layouts';
import { STATUS_WORDS, type Vocabulary } from './vocabulary';
import { sayOfTable } from './words';

/** Where the rows of one file go. */
export interface FileImport {
  content: DraftContent;
  problems: ProblemList;
  numbers: FileNumbers;
  instants: FileInstants;
}

const LONGEST_QUOTE = 80;

// Also makes every row of an indicator share one string.
const validCode = remember((text) => (CODE_PATTERN.test(text) ? text : null));

/** One row of a table. Reading a cell that is wrong reports the problem. */
export class Row {
  failed = false;

  constructor(
    readonly cells: Cell[],
    readonly header: Header,
    readonly origin: Required<Origin>,
    private readonly problems: ProblemList,
  ) {}

  report(message: Translated): void {
    this.failed = true;
    this.problems.add(message, this.origin);
  }

  /** Text for a message. Cells may have slipped sideways, so a confidential row shows no digits. */
  quote(text: string): string {
    const isConfidential = this.cells
      .map(cellText)
      .some((cell) => /confiden/i.test(cell) || STATUS_WORDS.find(cell) === 'confidential');
    return (isConfidential ? text.replace(/\d/g, '#') : text).slice(0, LONGEST_QUOTE);
  }

  cell(column: Column): Cell {
    const position = this.header.positions[column];
    return position === undefined ? '' : (this.cells[position] ?? '');
  }

  optional(column: Column): string | undefined {
    const text = cellText(this.cell(column));
    return (text[0] === "'" && FORMULA_START.test(text) ? text.slice(1) : text) || undefined;
  }

  required(column: Column): string {
    const text = this.optional(column);
    if (!text) this.report(sayOfTable((w) => w.blank(column)));
    return text ?? '';
  }

  code(column: Column, text = this.required(column)): string {
    const code = validCode(text);
    if (text && !code) this.report(sayOfTable((w) => w.badCode(column, this.quote(text))));
    return code ?? '';
  }

  term<Term extends string>(
    column: Column,
    { find, terms }: Vocabulary<Term>,
    text = this.optional(column),
  ): Term | undefined {
    if (!text) return undefined;
    const term = find(text);
    if (term) return term;
    // A number here is a misplaced value, whose status is not known.
    const shown = this.quote(text.replace(/\d/g, '#'));
    this.report(sayOfTable((w) => w.badTerm(column, shown, terms.join(', '))));
    return undefined;
  }
}
