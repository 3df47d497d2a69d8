import type { Announcement } from '@miradouro/domain/api/alerts';
import type { Queryable } from './pool';
import { onlyRow } from './sql';

/** SQL that gathers rows of `announcements a` into the API's list, oldest first. */
export const ANNOUNCEMENT_LIST = `
  coalesce(json_agg(json_build_object(
    'key', a.key, 'kind', a.kind, 'catalogVersion', a.catalog_version::text,
    'themeId', a.theme_id, 'itemId', a.item_id, 'titlePt', a.title_pt, 'titleEn', a.title_en,
    'period', a.period, 'url', a.url
  ) order by a.catalog_version, a.key), '[]')`;

export async function readAnnouncements(db: Queryable, after: string): Promise<Announcement[]> {
  const result = await db.query<{ items: Announcement[] }>(
    `select ${ANNOUNCEMENT_LIST} as items from announcements a where a.catalog_version > $1`,
    [after],
  );
  return onlyRow(result).items;
}
