import { InputError, refuse } from '../problems';
import { readEurostatTsv } from './eurostat-tsv';
import { csvSheet } from './grid/csv';
import { workbookSheets } from './grid/workbook';
import { readCalendar } from './ics';
import { ineReplies, readIneJson } from './ine-json';
import { CALENDAR_START, JSON_START, openFile, type InputFile, type Workbook } from './input-file';
import { isRecord } from './json-shape';
import { jsonStatDatasets, readJsonStat } from './json-stat';
import type { Reading, ReadOptions } from './reading';
import { readSdmxCsv } from './sdmx-csv';
import { readSpreadsheet } from './spreadsheet';
import { say } from './words';

const LONGEST_DETAIL = 300;

function parseJson(file: string, text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return refuse(
      say((w) => w.brokenJson),
      { file },
    );
  }
}

/** The words of an error reply from Eurostat, PxWeb or any service that sends problem details. */
function errorDetail(json: unknown): string {
  if (!isRecord(json)) return '';
  const [error] = [
    json.error ?? json.errors ?? json.warning ?? ('status' in json ? json : ''),
  ].flat();
  if (!isRecord(error)) return String(error ?? '');
  return [error.status, error.label, error.title, error.detail, error.message]
    .filter(Boolean)
    .join(' ');
}

function readJson(file: string, json: unknown, options: ReadOptions): Reading {
  const replies = ineReplies(json);
  if (replies.length > 0) return readIneJson(file, replies, options);
  const datasets = jsonStatDatasets(json);
  if (datasets.length > 0) return readJsonStat(file, datasets, options);
  const detail = errorDetail(json).slice(0, LONGEST_DETAIL);
  return refuse(
    say((w) => (detail ? w.sourceError(detail) : w.unknownJson)),
    { file },
  );
}

function readText(file: string, text: string, options: ReadOptions): Reading {
  if (CALENDAR_START.test(text)) return readCalendar(file, text);
  if (JSON_START.test(text)) return readJson(file, parseJson(file, text), options);
  const eurostat = readEurostatTsv(file, text, options);
  if (eurostat) return eurostat;
  const sheet = csvSheet(file, text);
  const sdmx = /OBS.VALUE/i.test(text) ? readSdmxCsv(sheet, options) : null;
  return sdmx ?? readSpreadsheet(file, [sheet], options);
}

function readWorkbook(file: string, workbook: Workbook, options: ReadOptions): Reading {
  const sheets = workbookSheets(file, workbook);
  // An SDMX-CSV file that was opened in Excel and saved from there.
  const sdmx = sheets.length === 1 && sheets[0] ? readSdmxCsv(sheets[0], options) : null;
  return sdmx ?? readSpreadsheet(file, sheets, options);
}

/**
 * Reads a file that a statistical office publishes, recognising its format by its content.
 * Throws an `InputError` unless it finds series, releases, or a sheet to ask staff about.
 */
export function readStatisticalFile(file: InputFile, options: ReadOptions = {}): Reading {
  const opened = openFile(file);
  const reading =
    typeof opened === 'string'
      ? readText(file.name, opened, options)
      : readWorkbook(file.name, opened, options);
  if ('series' in reading && reading.series.length + reading.unclearSheets.length === 0) {
    throw new InputError([
      ...reading.notices,
      { origin: { file: file.name }, message: say((w) => w.noSeries) },
    ]);
  }
  return reading;
}
