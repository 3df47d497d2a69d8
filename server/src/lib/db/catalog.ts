import type {
  Authority,
  Catalog,
  Indicator,
  Publication,
  RetiredIndicator,
  Subtheme,
  Theme,
} from '@miradouro/domain/api/catalog';
import type { Headline } from '@miradouro/domain/figures/headline';
import type { Queryable } from './pool';
import { isoInstant, onlyRow } from './sql';

// Publications pile up for ever, and the catalog has to stay small.
const LISTED_PUBLICATIONS = 200;

const AUTHORITY = `
  select name, name_en as "nameEn", region, region_en as "regionEn", notice,
    notice_en as "noticeEn", contact, website, licence, time_zone as "timeZone",
    headline_indicator_id as "headlineIndicatorId"
  from authority`;

const THEMES = `
  select t.id, t.id as code, t.name_pt as "namePt", t.name_en as "nameEn", t.icon,
    t.position as "order", count(i.id)::int as "indicatorCount"
  from themes t left join indicators i on i.theme_id = t.id and i.retired_at is null
  group by t.id order by t.position, t.id`;

const SUBTHEMES = `
  select s.theme_id || ':' || s.code as id, s.code, s.theme_id as "themeId",
    s.name_pt as "namePt", s.name_en as "nameEn", s.position as "order"
  from subthemes s join themes t on t.id = s.theme_id
  order by t.position, t.id, s.position, s.code`;

const INDICATORS = `
  select id, id as code, theme_id as "themeId", theme_id || ':' || subtheme_code as "subthemeId",
    name_pt as "namePt", name_en as "nameEn", definition_pt as "definitionPt",
    definition_en as "definitionEn", unit_pt as unit, unit_en as "unitEn", source, periodicity,
    decimals, ${isoInstant('first_published')} as "firstPublished",
    ${isoInstant('last_updated')} as "lastUpdated",
    to_char(next_release, 'YYYY-MM-DD') as "nextRelease", headline
  from indicators where retired_at is null order by position, id`;

const RETIRED = `
  select id, name_pt as "namePt", name_en as "nameEn", ${isoInstant('retired_at')} as "retiredAt",
    retired_reason_pt as "reasonPt", retired_reason_en as "reasonEn"
  from indicators where retired_at is not null order by id`;

const PUBLICATIONS = `
  select id, title_pt as "titlePt", title_en as "titleEn", theme_id as "themeId",
    ${isoInstant('published_at')} as "publishedAt", url
  from publications where visible order by published_at desc, id limit ${LISTED_PUBLICATIONS}`;

export async function readCatalogVersion(db: Queryable): Promise<string> {
  return onlyRow(await db.query<{ version: string }>('select version from catalog_state')).version;
}

/** Takes several statements, so `db` should be in a repeatable-read transaction. */
export async function readCatalog(db: Queryable): Promise<Catalog> {
  const catalogVersion = await readCatalogVersion(db);
  const authority = onlyRow(await db.query<Authority>(AUTHORITY));
  const { rows } = await db.query<Omit<Indicator, keyof Headline> & { headline: Headline }>(
    INDICATORS,
  );
  const indicators = rows.map(({ headline, ...facts }) => ({ ...facts, ...headline }));
  const headline =
    indicators.find(({ id }) => id === authority.headlineIndicatorId) ?? indicators[0];
  return {
    catalogVersion,
    authority: { ...authority, headlineIndicatorId: headline?.id ?? null },
    themes: (await db.query<Theme>(THEMES)).rows,
    subthemes: (await db.query<Subtheme>(SUBTHEMES)).rows,
    indicators,
    retired: (await db.query<RetiredIndicator>(RETIRED)).rows,
    publications: (await db.query<Publication>(PUBLICATIONS)).rows,
  };
}
