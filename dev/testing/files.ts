import { utils, write, type BookType, type CellObject } from '@e965/xlsx';
import type { InputFile } from '@miradouro/server/lib/readers/input-file';
import type { ReadOptions, SeriesReading } from '@miradouro/server/lib/readers/reading';
import { readStatisticalFile } from '@miradouro/server/lib/readers/statistical-file';

export function textFile(text: string, name = 'file.csv'): InputFile {
  return { name, bytes: Buffer.from(text) };
}

export function linesFile(...lines: string[]): InputFile {
  return textFile(`${lines.join('\n')}\n`);
}

export function jsonFile(json: unknown): InputFile {
  return textFile(JSON.stringify(json), 'file.json');
}

/** A number with an Excel number format. */
export function formatted(value: number, format: string): CellObject {
  return { t: 'n', v: value, z: format };
}

export function workbookFile(
  sheets: Record<string, unknown[][]>,
  {
    merges = [],
    hidden = [],
    type = 'xlsx',
  }: { merges?: string[]; hidden?: string[]; type?: BookType } = {},
): InputFile {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = utils.aoa_to_sheet(rows, { dense: true });
    sheet['!merges'] = merges.map(utils.decode_range);
    utils.book_append_sheet(book, sheet, name);
  }
  for (const name of hidden) utils.book_set_sheet_visibility(book, name, 1);
  return {
    name: `file.${type}`,
    bytes: write(book, { type: 'buffer', bookType: type, compression: true }) as Buffer,
  };
}

export function readSeries(file: InputFile, options?: ReadOptions): SeriesReading {
  const reading = readStatisticalFile(file, options);
  if ('series' in reading) return reading;
  throw new Error(`${file.name} is a calendar.`);
}

/** Each series on a line, as `labels: period=value`, with any status but final and any break. */
export function outlineSeries(file: InputFile, options?: ReadOptions): string[] {
  return readSeries(file, options).series.map(({ labels, observations }) => {
    const figures = observations.map(({ period, value, status, break: isBreak }) =>
      [`${period}=${value}`, status !== 'final' && (status ?? 'unknown'), isBreak && 'break']
        .filter(Boolean)
        .join(' '),
    );
    return `${labels.join('/')}: ${figures.join(', ')}`;
  });
}
