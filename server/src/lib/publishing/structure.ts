import { pool, type Queryable } from '../db/pool';
import { isoInstant, onlyRow } from '../db/sql';
import {
  keyOf,
  type IndicatorInput,
  type Item,
  type PublicationInput,
  type ReleaseInput,
  type SubthemeInput,
  type ThemeInput,
} from './content';

// Times are ISO 8601 in UTC with milliseconds, so they compare as text.

type Stored<Input> = Required<Omit<Input, 'origin'>>;

type ThemeRecord = Stored<ThemeInput> & { position: number };
type SubthemeRecord = Stored<SubthemeInput> & { position: number };
export type PublicationRecord = Stored<PublicationInput>;

export interface IndicatorRecord extends Stored<IndicatorInput> {
  position: number;
  lastUpdated: string;
  /** Empty while the series has no value. */
  latestPeriod: string;
  hasObservations: boolean;
  retiredAt: string | null;
  retiredReasonPt: string;
  retiredReasonEn: string;
}

export interface ReleaseRecord extends Stored<ReleaseInput> {
  previousScheduledAt: string | null;
  /** The indicators that have not had this release's figures yet. */
  awaitedIds: string[];
}

/** All that is stored but the figures, hidden and retired items included, in display order. */
export interface Structure {
  themes: Map<string, ThemeRecord>;
  /** By `theme:code`. */
  subthemes: Map<string, SubthemeRecord>;
  indicators: Map<string, IndicatorRecord>;
  publications: Map<string, PublicationRecord>;
  releases: Map<string, ReleaseRecord>;
  timeZone: string;
  /** By the database's clock, which all processes share. */
  now: string;
}

const NAMES = 'name_pt as "namePt", name_en as "nameEn", position';
const TITLES = 'id, title_pt as "titlePt", title_en as "titleEn", theme_id as "themeId"';

const THEMES = `select id, ${NAMES}, icon from themes order by position`;

const SUBTHEMES = `select theme_id as "themeId", code, ${NAMES} from subthemes order by position`;

const INDICATORS = `
  select id, theme_id as "themeId", subtheme_code as "subthemeCode", ${NAMES},
    definition_pt as "definitionPt", definition_en as "definitionEn", unit_pt as unit,
    unit_en as "unitEn", periodicity, decimals, source,
    ${isoInstant('last_updated')} as "lastUpdated", headline ->> 'latestPeriod' as "latestPeriod",
    (select min(period) from observations where indicator_id = id) is not null as "hasObservations",
    ${isoInstant('retired_at')} as "retiredAt", retired_reason_pt as "retiredReasonPt",
    retired_reason_en as "retiredReasonEn"
  from indicators order by position`;

const PUBLICATIONS = `
  select ${TITLES}, ${isoInstant('published_at')} as "publishedAt", url
  from publications order by published_at desc, id`;

const LINKED = 'select indicator_id from release_indicators where release_id = id';

const RELEASES = `
  select ${TITLES}, ${isoInstant('scheduled_at')} as "scheduledAt", state,
    ${isoInstant('previous_scheduled_at')} as "previousScheduledAt",
    array(${LINKED} order by 1) as "indicatorIds",
    array(${LINKED} and awaited order by 1) as "awaitedIds"
  from releases order by scheduled_at, id`;

const CLOCK = `
  select time_zone as "timeZone", ${isoInstant('clock_timestamp()')} as now from authority`;

export async function loadStructure(db: Queryable): Promise<Structure> {
  async function load<Row extends Item>(sql: string): Promise<Map<string, Row>> {
    const { rows } = await db.query<Row>(sql);
    return new Map(rows.map((row) => [keyOf(row), row]));
  }
  return {
    themes: await load(THEMES),
    subthemes: await load(SUBTHEMES),
    indicators: await load(INDICATORS),
    publications: await load(PUBLICATIONS),
    releases: await load(RELEASES),
    ...onlyRow(await db.query<Pick<Structure, 'timeZone' | 'now'>>(CLOCK)),
  };
}

interface Records {
  indicators: IndicatorRecord;
  publications: PublicationRecord;
  releases: ReleaseRecord;
}

/** One item, for a page that has no use for the whole structure. */
export async function findRecord<Kind extends keyof Records>(
  kind: Kind,
  id: string,
): Promise<Records[Kind] | undefined> {
  const all = { indicators: INDICATORS, publications: PUBLICATIONS, releases: RELEASES }[kind];
  const { rows } = await pool().query<Records[Kind]>(`select * from (${all}) item where id = $1`, [
    id,
  ]);
  return rows[0];
}
