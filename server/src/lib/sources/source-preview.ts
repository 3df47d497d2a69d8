import { pool } from '../db/pool';
import { refuseField } from '../desk/form-action';
import type { SourceRequest } from '../fetchers/fetcher';
import {
  FETCHERS,
  fetchPolitely,
  requestFor,
  type SourceKind,
  type SourceQuery,
} from '../fetchers/fetchers';
import { InputError } from '../problems';
import { readStatisticalFileInBackground as read } from '../readers/background/read';
import type { InputFile } from '../readers/input-file';
import type { SeriesReading } from '../readers/reading';
import { NO_CHOICES, type ReadChoices } from './choices';
import { requireSeries } from './series-content';
import { previewSeries, unclearSheetsOf, type SeriesPreview } from './series-preview';
import { requestDigest, requireSource } from './store';
import { sayOfSource } from './words';

export async function fetchReply(kind: SourceKind, request: SourceRequest): Promise<InputFile> {
  const reply = await fetchPolitely(kind, request);
  return { name: request.url.host, bytes: reply?.bytes ?? new Uint8Array() };
}

export async function readReply(
  kind: SourceKind,
  reply: InputFile,
  choices: ReadChoices,
): Promise<SeriesReading> {
  return requireSeries(
    await read(reply, { ...choices, source: choices.source ?? FETCHERS[kind].signs }),
  );
}

/** An address has one source, so that one call serves all its indicators. */
export async function refuseFollowedAddress(query: SourceQuery, ownId?: number): Promise<void> {
  const { rows } = await pool().query<{ name: string }>(
    'select name from sources where request_digest = $1 and id is distinct from $2::bigint',
    [requestDigest(query), ownId],
  );
  for (const { name } of rows)
    refuseField(
      'address',
      sayOfSource((w) => w.alreadyFollowed(name)),
    );
}

/** For a service that gives the unit and its multiplier in a separate reply. */
async function addUnits(preview: SeriesPreview, query: SourceQuery): Promise<void> {
  const request = FETCHERS[query.kind].metadataRequest?.(requestFor(query));
  if (!request) return;
  try {
    const { metadata } = await readReply(
      query.kind,
      await fetchReply(query.kind, request),
      NO_CHOICES,
    );
    if (!metadata) return;
    const { unit, powerOfTen } = metadata;
    for (const series of preview.series)
      series.unit ||= powerOfTen ? `${unit} × 10^${powerOfTen}` : unit;
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    preview.notices.unshift({ message: sayOfSource((w) => w.noUnit) });
  }
}

/** Fetches an address and lists its series, with the links of the source `id`. It stores nothing. */
export async function previewSource(
  query: SourceQuery,
  { id, choices: given }: { id?: number; choices?: ReadChoices },
): Promise<SeriesPreview> {
  await refuseFollowedAddress(query, id);
  const source = id === undefined ? undefined : await requireSource(id);
  const choices = given ?? source?.choices ?? NO_CHOICES;
  const reply = await fetchReply(query.kind, requestFor(query));
  const unaided = await readReply(query.kind, reply, { ...choices, headerRows: [] });
  const reading =
    choices.headerRows.length > 0 ? await readReply(query.kind, reply, choices) : unaided;
  const sheets = unclearSheetsOf(unaided);
  const preview = await previewSeries(reading, { choices, sheets, matches: source?.links ?? [] });
  await addUnits(preview, query);
  return preview;
}
