import { expect, test } from 'vitest';
import { linesFile, textFile } from '../../../../../dev/testing/files';
import { InputError } from '../../problems';
import { readImportFiles } from '../import-tables';
import { readStatisticalFile } from '../statistical-file';
import { readImportFilesInBackground, readStatisticalFileInBackground } from './read';

const file = linesFile(
  'code,period,value',
  ...Array.from({ length: 5000 }, (_, row) => `code-${row},2023,${row}`),
  'last,2023,5 e',
);

test('both readers give the same result in the background, over several batches', async () => {
  const options = { source: 'eurostat' } as const;
  const [tables, series] = await Promise.all([
    readImportFilesInBackground([file]),
    readStatisticalFileInBackground(file, options),
  ]);
  expect(tables.content.observations).toHaveLength(5000);
  expect(tables).toEqual(readImportFiles([file]));
  expect(series).toEqual(readStatisticalFile(file, options));
});

test('a refusal arrives as an InputError', async () => {
  const error = await readStatisticalFileInBackground(textFile('')).catch((reason) => reason);
  expect(error).toBeInstanceOf(InputError);
  expect(error.problems).toEqual([
    {
      origin: { file: 'file.csv' },
      message: { en: 'The file is empty.', pt: 'O ficheiro está vazio.' },
    },
  ]);
});
