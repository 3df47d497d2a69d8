import { headlineOf } from '@miradouro/domain/figures/headline';
import { isDeepStrictEqual } from 'node:util';
import { versionOf, type Change } from './gate';
import type { IndicatorRecord, PublicationRecord, ReleaseRecord, Structure } from './structure';

/** The column assignments of an upsert. */
function overwrite(columns: string): string {
  return columns
    .split(/,\s*/)
    .map((column) => `${column} = excluded.${column}`)
    .join(', ');
}

const THEMES = `
  insert into themes (id, name_pt, name_en, icon, position)
  select * from json_to_recordset($1)
    as given (id text, "namePt" text, "nameEn" text, icon text, position int)
  on conflict (id) do update set ${overwrite('name_pt, name_en, icon, position')}`;

const SUBTHEMES = `
  insert into subthemes (theme_id, code, name_pt, name_en, position)
  select * from json_to_recordset($1)
    as given ("themeId" text, code text, "namePt" text, "nameEn" text, position int)
  on conflict (theme_id, code) do update set ${overwrite('name_pt, name_en, position')}`;

const INDICATOR_COLUMNS = `theme_id, subtheme_code, position, name_pt, name_en, definition_pt,
  definition_en, unit_pt, unit_en, source, periodicity, decimals, last_updated`;

const INDICATORS = `
  insert into indicators (id, ${INDICATOR_COLUMNS}, first_published, headline)
  select *, "lastUpdated", $2::jsonb from json_to_recordset($1) as given (
    id text, "themeId" text, "subthemeCode" text, position int, "namePt" text, "nameEn" text,
    "definitionPt" text, "definitionEn" text, unit text, "unitEn" text, source text,
    periodicity text, decimals int, "lastUpdated" timestamptz)
  on conflict (id) do update set ${overwrite(INDICATOR_COLUMNS)}`;

const ANNOUNCE_INDICATORS = `
  insert into announcements (key, kind, catalog_version, theme_id, item_id, title_pt, title_en)
  select 'indicator:' || id, 'indicator', $1, theme_id, id, name_pt, name_en
  from indicators where first_published = $2 on conflict do nothing`;

const PUBLICATION_COLUMNS = 'title_pt, title_en, theme_id, published_at, url, visible';

const PUBLICATIONS = `
  insert into publications (id, ${PUBLICATION_COLUMNS})
  select *, "publishedAt" <= $2 from json_to_recordset($1) as given (
    id text, "titlePt" text, "titleEn" text, "themeId" text, "publishedAt" timestamptz, url text)
  on conflict (id) do update set ${overwrite(PUBLICATION_COLUMNS)}`;

const RELEASE_COLUMNS =
  'title_pt, title_en, theme_id, scheduled_at, previous_scheduled_at, state, updated_at';

const RELEASES = `
  insert into releases (id, ${RELEASE_COLUMNS})
  select *, $2::timestamptz from json_to_recordset($1) as given (
    id text, "titlePt" text, "titleEn" text, "themeId" text, "scheduledAt" timestamptz,
    "previousScheduledAt" timestamptz, state text)
  on conflict (id) do update set ${overwrite(RELEASE_COLUMNS)}, sequence = releases.sequence + 1`;

const RELEASE_INDICATORS = `
  insert into release_indicators (release_id, indicator_id, awaited)
  select id, indicator_id, indicator_id = any("awaitedIds")
  from json_to_recordset($1) as given (id text, "indicatorIds" text[], "awaitedIds" text[]),
    unnest("indicatorIds") as indicator_id`;

/** Whether two records differ in more than their place in a list. */
export function isEdited(before: object | undefined, after: object | undefined): boolean {
  return !isDeepStrictEqual({ ...before, position: 0 }, { ...after, position: 0 });
}

function changed<Row>(before: Map<string, Row>, after: Map<string, Row>): Row[] {
  return [...after].flatMap(([key, row]) => (isDeepStrictEqual(before.get(key), row) ? [] : [row]));
}

async function write(
  change: Change,
  statement: string,
  rows: object[],
  ...values: unknown[]
): Promise<void> {
  if (rows.length === 0) return;
  await change.db.query(statement, [JSON.stringify(rows), ...values]);
  change.isPublic = true;
}

async function writeIndicators(
  change: Change,
  before: Structure,
  indicators: IndicatorRecord[],
): Promise<void> {
  const stamped = indicators.map((indicator) =>
    isEdited(before.indicators.get(indicator.id), indicator)
      ? { ...indicator, lastUpdated: change.at }
      : indicator,
  );
  await write(change, INDICATORS, stamped, headlineOf([]));
  await change.db.query(ANNOUNCE_INDICATORS, [versionOf(change), change.at]);
}

async function writePublications(
  change: Change,
  before: Structure,
  publications: PublicationRecord[],
): Promise<void> {
  await change.db.query(PUBLICATIONS, [JSON.stringify(publications), change.now]);
  change.isPublic ||= publications
    .flatMap((publication) => [publication, before.publications.get(publication.id)])
    .some((version) => version && new Date(version.publishedAt) <= change.now);
}

async function writeReleases(change: Change, releases: ReleaseRecord[]): Promise<void> {
  await write(change, RELEASES, releases, change.at);
  await change.db.query('delete from release_indicators where release_id = any($1)', [
    releases.map(({ id }) => id),
  ]);
  await write(change, RELEASE_INDICATORS, releases);
}

/** Stores what differs between two structures. */
export async function writeItems(
  change: Change,
  before: Structure,
  after: Structure,
): Promise<void> {
  await write(change, THEMES, changed(before.themes, after.themes));
  await write(change, SUBTHEMES, changed(before.subthemes, after.subthemes));
  await writeIndicators(change, before, changed(before.indicators, after.indicators));
  await writePublications(change, before, changed(before.publications, after.publications));
  await writeReleases(change, changed(before.releases, after.releases));
}
