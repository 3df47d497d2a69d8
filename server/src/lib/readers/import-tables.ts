import { InputError, type Problem } from '../problems';
import { draftContent, type DraftContent } from '../publishing/content';
import { csvSheet } from './grid/csv';
import { workbookSheets } from './grid/workbook';
import { CALENDAR_START, JSON_START, openFile, type InputFile } from './input-file';
import { FileNumbers } from './numbers';
import { ProblemList } from './problem-list';
import { FileInstants } from './tables/instants';
import { ForeignLayout, readSheet, refuseHeader } from './tables/read-sheet';
import { sayOfTable } from './tables/words';

export interface ImportReading {
  /** The rows that could be read. It must not be published while there are problems. */
  content: DraftContent;
  problems: Problem[];
  /** None of our tables was found, so the files may be ones that a statistical office publishes. */
  foreign: boolean;
}

class ImportProblems extends ProblemList {
  foreignLayouts = 0;
}

/** Lists a refusal among the problems, so that the remaining files and sheets are still checked. */
function listRefusal<T>(file: string, problems: ImportProblems, read: () => T): T | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    if (error instanceof ForeignLayout) problems.foreignLayouts++;
    for (const { message, origin } of error.problems) problems.add(message, origin ?? { file });
    return undefined;
  }
}

function readFile(file: InputFile, content: DraftContent, problems: ImportProblems): void {
  const opened = openFile(file);
  if (typeof opened === 'string' && (CALENDAR_START.test(opened) || JSON_START.test(opened)))
    refuseHeader(file.name, new Map());
  const sheets =
    typeof opened === 'string' ? [csvSheet(file.name, opened)] : workbookSheets(file.name, opened);
  const into = {
    content,
    problems,
    numbers: new FileNumbers(),
    instants: new FileInstants(problems),
  };
  const heldTables = sheets.map((sheet) =>
    listRefusal(file.name, problems, () => readSheet(sheet, into)),
  );
  into.numbers.settle(sheets[0]?.delimiter === ',', problems);
  into.instants.settle();
  if (heldTables.every((held) => held === false)) refuseHeader(file.name, new Map());
}

/** Reads our own tables from CSV files and workbooks. Each table is known by its header. */
export function readImportFiles(files: InputFile[]): ImportReading {
  const content = draftContent();
  const problems = new ImportProblems();
  for (const file of files)
    listRefusal(file.name, problems, () => readFile(file, content, problems));
  content.publications = content.publications.filter(({ publishedAt }) => publishedAt !== '');
  content.releases = content.releases.filter(({ scheduledAt }) => scheduledAt !== '');
  const isEmpty = Object.values(content).every((rows) => rows.length === 0);
  if (problems.count === 0 && isEmpty) {
    for (const { name } of files)
      problems.add(
        sayOfTable((w) => w.noRows),
        { file: name },
      );
  }
  return { content, problems: problems.toArray(), foreign: isEmpty && problems.foreignLayouts > 0 };
}
