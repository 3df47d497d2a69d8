import Papa from 'papaparse';
import { refuse } from '../../problems';
import { LIMITS } from '../limits';
import { say } from '../words';
import { cleanText, type Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 64 * 1024;
const QUOTED = /"[^"]*"/g;
const PUNCTUATION = /[,;] |(?<=\d),(?=\d)/g;

/**
 * Titles, notes and decimal commas mislead a guess from the widths of rows. So each line has a
 * bounded vote, in which marks that may be prose or part of a number count for little.
 */
function findDelimiter(text: string): string {
  const lines = text.slice(0, SAMPLE_LENGTH).replace(QUOTED, 'q').split('\n', 200);
  const scores = DELIMITERS.map((delimiter) => {
    const count = (line: string): number => Math.min(2, line.split(delimiter).length - 1);
    return lines.reduce(
      (score, line) => score + count(line.replace(PUNCTUATION, '')) + count(line) / 2,
      0,
    );
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function countUpTo(most: number, text: string, character: string): number {
  let count = 0;
  for (
    let at = text.indexOf(character);
    at >= 0 && count <= most;
    at = text.indexOf(character, at + 1)
  )
    count++;
  return count;
}

/** Counting is much faster than parsing, so a file that is too large is refused at once. */
function checkCellCount(file: string, text: string, delimiter: string): void {
  const rows = countUpTo(LIMITS.rows, text, '\n');
  if (rows > LIMITS.rows || rows + countUpTo(LIMITS.cells, text, delimiter) > LIMITS.cells) {
    refuse(
      say((w) => w.tooManyCells),
      { file },
    );
  }
}

/** Rows are parsed as they are visited, so a large file is never held as a grid. */
export function csvSheet(file: string, source: string, knownDelimiter?: string): Sheet {
  let text = source.replace(/\r\n?/g, '\n');
  const [hint = '', declared] = /^"?sep=(.).*/i.exec(text) ?? [];
  text = text.slice(hint.length);
  const delimiter = declared ?? knownDelimiter ?? findDelimiter(text);
  checkCellCount(file, text, delimiter);
  if (text.includes(`${delimiter} "`)) {
    // The parser sees a quoted cell only when the quote comes straight after the delimiter.
    text = text.replace(new RegExp(`("[^"]*")|(?<=[${delimiter}]) (?=")`, 'g'), '$1');
  }
  return {
    name: '',
    file,
    merges: [],
    delimiter,
    eachRow: (visit) => {
      let row = 0;
      const endsMidLine = !text.endsWith('\n');
      Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        // Fast mode splits the whole text into lines first, which is slower on a large file.
        fastMode: false,
        step: ({ data, errors, meta }) => {
          row++;
          if (errors.length > 0)
            refuse(
              say((w) => w.brokenQuotes),
              { file, row },
            );
          visit(data.map(cleanText), row, endsMidLine && meta.cursor >= text.length);
        },
      });
    },
  };
}
