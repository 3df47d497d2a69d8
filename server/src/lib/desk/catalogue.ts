import type { Indicator } from '@miradouro/domain/api/catalog';
import type { ReleaseState } from '@miradouro/domain/api/releases';
import { pool } from '../db/pool';
import { readListing, searchPatterns, type Listing, type Query } from './listing';

// What the desk's lists read. They come from the database, so a list shows a save at once.

const MOST_SUGGESTIONS = 100;

export interface Named {
  id: string;
  namePt: string;
  nameEn: string;
}

interface InTheme {
  themePt: string;
  themeEn: string;
}

interface Titled extends InTheme {
  id: string;
  titlePt: string;
  titleEn: string;
}

interface ListedTheme extends Named {
  icon: string;
  indicatorCount: number;
}

interface ListedSubtheme extends Omit<Named, 'id'> {
  themeId: string;
  code: string;
  indicatorCount: number;
}

export interface ListedIndicator
  extends Named, InTheme, Pick<Indicator, 'unit' | 'unitEn' | 'decimals'> {
  headline: Pick<Indicator, 'latestValue' | 'latestStatus' | 'latestPeriod'>;
  retired: boolean;
}

interface ListedPublication extends Titled {
  publishedAt: Date;
  visible: boolean;
}

export interface ListedRelease extends Titled {
  scheduledAt: Date;
  previousScheduledAt: Date | null;
  state: ReleaseState;
  indicatorCount: number;
}

const NAMES = 'it.name_pt as "namePt", it.name_en as "nameEn"';
const THEME_NAMES = 'theme.name_pt as "themePt", theme.name_en as "themeEn"';
const TITLES = `it.id, title_pt as "titlePt", title_en as "titleEn", ${THEME_NAMES}`;

/** Rows that have every word of $1 in `columns` or their theme's name, in theme $2 if one is given. */
function matching(tables: string, columns: string): string {
  return `${tables} join themes theme on theme.id = it.theme_id
    where ($2::text is null or theme.id = $2) and ($1::text[] = '{}'
      or concat_ws(' ', it.id, ${columns}, theme.name_pt, theme.name_en) ~* all($1))`;
}

const MATCHING_INDICATORS = matching(
  'indicators it join subthemes sub on (sub.theme_id, code) = (it.theme_id, subtheme_code)',
  'it.name_pt, it.name_en, sub.name_pt, sub.name_en',
);
const INDICATOR_ORDER = 'theme.position, sub.position, it.position';

export async function listThemes(): Promise<ListedTheme[]> {
  const { rows } = await pool().query<ListedTheme>(
    `select it.id, ${NAMES}, icon, count(i.id)::int as "indicatorCount"
     from themes it left join indicators i on theme_id = it.id and retired_at is null
     group by it.id order by it.position`,
  );
  return rows;
}

export async function listSubthemes(themeId?: string): Promise<ListedSubtheme[]> {
  const { rows } = await pool().query<ListedSubtheme>(
    `select it.theme_id as "themeId", code, ${NAMES}, count(i.id)::int as "indicatorCount"
     from subthemes it left join indicators i
       on (i.theme_id, subtheme_code) = (it.theme_id, code) and retired_at is null
     where $1::text is null or it.theme_id = $1 group by it.theme_id, code order by it.position`,
    [themeId],
  );
  return rows;
}

export function listIndicators(query: Query): Promise<Listing<ListedIndicator>> {
  return readListing(
    {
      columns: `it.id, ${NAMES}, ${THEME_NAMES}, unit_pt as unit, unit_en as "unitEn", decimals,
        headline, retired_at is not null as retired`,
      from: `${MATCHING_INDICATORS} and (not $3 or retired_at is not null)`,
      order: INDICATOR_ORDER,
      values: [searchPatterns(query.q), query.themeId, query.state === 'retired'],
    },
    query.page,
  );
}

export async function suggestIndicators(text: string | undefined): Promise<Named[]> {
  const { rows } = await pool().query<Named>(
    `select it.id, ${NAMES} from ${MATCHING_INDICATORS} and retired_at is null
     order by ${INDICATOR_ORDER} limit ${MOST_SUGGESTIONS}`,
    [searchPatterns(text), null],
  );
  return rows;
}

export async function nameIndicators(ids: string[]): Promise<Named[]> {
  const { rows } = await pool().query<Named>(
    `select id, ${NAMES} from indicators it where id = any($1) order by position`,
    [ids],
  );
  return rows;
}

export function listPublications(query: Query): Promise<Listing<ListedPublication>> {
  return readListing(
    {
      columns: `${TITLES}, published_at as "publishedAt", visible`,
      from: matching('publications it', 'title_pt, title_en'),
      order: 'published_at desc, it.id',
      values: [searchPatterns(query.q), query.themeId],
    },
    query.page,
  );
}

export function listReleases(query: Query): Promise<Listing<ListedRelease>> {
  const past = query.when === 'past';
  return readListing(
    {
      columns: `${TITLES}, scheduled_at as "scheduledAt", state,
        previous_scheduled_at as "previousScheduledAt",
        (select count(*)::int from release_indicators where release_id = it.id) as "indicatorCount"`,
      from: `${matching('releases it', 'title_pt, title_en')}
        and $3 = (scheduled_at < (select date_trunc('day', now(), time_zone) from authority))`,
      order: `scheduled_at ${past ? 'desc' : 'asc'}, it.id`,
      values: [searchPatterns(query.q), query.themeId, past],
    },
    query.page,
  );
}
