import type { ObservationInput } from '../../publishing/content';
import { restoreDate } from '../grid/number-format';
import { cellText } from '../grid/sheet';
import { parsePeriod } from '../periods';
import { remember } from '../remember';
import { say } from '../words';
import type { FileImport, Row } from './row';
import { BREAK_WORDS, STATUS_WORDS } from './vocabulary';
import { sayOfTable } from './words';

export const periodOfCell = remember((text) => parsePeriod(restoreDate(text)));

/** Passing over a column must not publish a figure that it marks as confidential or provisional. */
function hasStrayStatus({ header, cells }: Row): boolean {
  return header.others.some(({ position, name }) => {
    const text = cellText(cells[position]);
    if (name.startsWith('confiden')) return text !== '' && BREAK_WORDS.find(text) !== 'false';
    const status = STATUS_WORDS.find(text) ?? 'final';
    if (header.positions.status === undefined) return status !== 'final';
    return status === 'confidential' && text.length > 1;
  });
}

function readValue(row: Row, observation: ObservationInput, { numbers }: FileImport): void {
  const cell = row.cell('value');
  if (hasStrayStatus(row)) row.report(sayOfTable((w) => w.strayStatus));
  else if (typeof cell === 'object') row.report(sayOfTable((w) => w.signedValue));
  else if (cell !== '') {
    const written = typeof cell === 'number' ? cell : row.required('value');
    if (numbers.readInto(observation, written, row.origin)) return;
    const text = String(written);
    const isMarkedConfidential = /(?<![a-z])c(?![a-z])|…|\.{3}/i.test(text);
    row.report(
      say((w) => w.notNumber(row.quote(isMarkedConfidential ? text.replace(/\d/g, '#') : text))),
    );
  }
}

export function readObservation(row: Row, file: FileImport): void {
  const indicatorId = row.code('code');
  const written = row.required('period');
  const period = periodOfCell(written) ?? '';
  if (written && !period) row.report(sayOfTable((w) => w.badPeriod(row.quote(written))));
  const status = row.term('status', STATUS_WORDS, row.optional('status') ?? 'final');
  // An unknown status may be a misspelt "confidential", so its value is not looked at.
  if (!status) return;
  const observation: ObservationInput = {
    indicatorId,
    period,
    value: null,
    status,
    origin: row.origin,
  };
  if (row.header.positions.break !== undefined) {
    observation.break = row.term('break', BREAK_WORDS) === 'true';
  }
  if (status !== 'confidential' && status !== 'withdrawn') readValue(row, observation, file);
  if (!row.failed) file.content.observations.push(observation);
}
