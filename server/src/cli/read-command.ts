import { Command, Option } from 'commander';
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { describeProblem, InputError, refuse } from '../lib/problems';
import { checkFileSize, type InputFile } from '../lib/readers/input-file';
import type { Reading, ReadOptions } from '../lib/readers/reading';
import { SIGN_SOURCES } from '../lib/readers/signs/tables';
import { readStatisticalFile } from '../lib/readers/statistical-file';
import { say } from '../lib/readers/words';

async function loadFile(path: string): Promise<InputFile> {
  // npm runs scripts in the project's root, and says where the user was in INIT_CWD.
  const absolute = resolve(process.env.INIT_CWD ?? '', path);
  const cannotOpen = (): never =>
    refuse(
      say((w) => w.cannotOpen),
      { file: path },
    );
  checkFileSize(basename(path), (await stat(absolute).catch(cannotOpen)).size);
  return { name: basename(path), bytes: await readFile(absolute).catch(cannotOpen) };
}

function printable(reading: Reading): object {
  if ('releases' in reading) {
    return { releases: reading.releases.map(({ title, scheduledAt }) => ({ title, scheduledAt })) };
  }
  if (reading.series.length === 0) throw new InputError(reading.notices);
  const series = reading.series.map(({ labels, periodicity, observations }) => ({
    labels,
    periodicity,
    observations: observations.map(({ period, value, status, flag }) => ({
      period,
      value: value === null ? null : Number(value),
      status,
      flag,
    })),
  }));
  return { series };
}

export const readCommand = new Command('read')
  .description('print the series or releases in a file as JSON, and store nothing')
  .argument('<file>', 'a spreadsheet, JSON-stat, SDMX-CSV, Eurostat TSV, INE JSON or ICS file')
  .addOption(
    new Option('--source <source>', 'whose signs to use, when the file does not show it').choices(
      SIGN_SOURCES,
    ),
  )
  .action(async (path: string, options: ReadOptions) => {
    const reading = readStatisticalFile(await loadFile(path), options);
    console.log(JSON.stringify(printable(reading), null, process.stdout.isTTY ? 2 : 0));
    for (const notice of reading.notices) console.error(describeProblem(notice, 'en'));
  });
