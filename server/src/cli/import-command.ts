import { Command } from 'commander';
import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import type { Actor } from '../lib/db/audit';
import { InputError } from '../lib/problems';
import { refuseUnreadable } from '../lib/publishing/check-content';
import { excerpt } from '../lib/publishing/field-rules';
import { getAuthority } from '../lib/publishing/authority';
import { publishContent, type PublishStep } from '../lib/publishing/publish-content';
import { publishDue } from '../lib/publishing/publish-due';
import { readImportFiles, type ImportReading } from '../lib/readers/import-tables';
import { checkFileSize, type InputFile } from '../lib/readers/input-file';
import { withDatabase } from './database';
import { importReport } from './import-report';

interface Options {
  now?: boolean;
  reason?: string;
  reasonEn?: string;
}

// Hidden files, and the lock files of an open workbook, are not tables.
const TABLE_FILE = /^[^.~].*\.(csv|tsv|txt|xlsx?)$/i;

const STEPS: Record<PublishStep, string> = {
  checking: 'Checking…',
  comparing: 'Comparing with what is published…',
  publishing: 'Publishing…',
};

/** npm runs scripts in the project's root, and says in INIT_CWD where the user was. */
const located = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

async function tableFilesAt(path: string): Promise<string[]> {
  const found = await stat(located(path)).catch(() => {
    throw new Error(`There is no file or folder at ${located(path)}.`);
  });
  if (!found.isDirectory()) return [path];
  const names = (await readdir(located(path))).filter((name) => TABLE_FILE.test(name)).sort();
  if (names.length === 0) throw new Error(`${path} holds no CSV or Excel file.`);
  return names.map((name) => join(path, name));
}

async function readTables(paths: string[]): Promise<ImportReading> {
  const files: InputFile[] = [];
  for (const name of (await Promise.all(paths.map(tableFilesAt))).flat()) {
    checkFileSize(name, (await stat(located(name))).size);
    console.log(`Reading ${name}…`);
    files.push({ name, bytes: await readFile(located(name)) });
  }
  return readImportFiles(files);
}

async function importPaths(paths: string[], options: Options, actor: Actor): Promise<void> {
  const { content, problems } = await readTables(paths);
  await refuseUnreadable(content, problems);
  // No server may be running, and an embargo that has ended should not hold these files back.
  await publishDue();
  const result = await publishContent(content, {
    actor,
    title: excerpt(paths.map((path) => basename(located(path))).join(', ')),
    reason: { pt: options.reason ?? '', en: options.reasonEn ?? '' },
    now: options.now,
    onStep: (step) => console.log(STEPS[step]),
  });
  console.log(`\n${importReport(result, (await getAuthority()).timeZone)}`);
}

export const importCommand = new Command('import')
  .description('publish themes, indicators, observations, publications and releases')
  .argument('<path...>', 'CSV or Excel files, or folders of them')
  .option('--now', 'do not wait for a release ahead, or for the date that a publication had')
  .option('--reason <text>', 'the public reason for revised values, in Portuguese')
  .option('--reason-en <text>', 'that reason, in English')
  .action((paths: string[], options: Options) =>
    withDatabase((actor) => importPaths(paths, options, actor)).catch((error: Error) => {
      if (error instanceof InputError) error.message += '\n\nNothing was stored.';
      throw error;
    }),
  );
