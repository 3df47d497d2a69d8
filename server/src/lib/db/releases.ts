import type { Release } from '@miradouro/domain/api/releases';
import type { Queryable } from './pool';
import { isoInstant } from './sql';

/** How long a release stays in calendar feeds after its day. */
export const FEED_HISTORY_DAYS = 90;

/** A release with what calendar apps need to follow its changes. */
export interface CalendarEntry {
  release: Release;
  uid: string;
  sequence: number;
  updatedAt: Date;
}

const CALENDAR = `
  select uid, sequence, updated_at as "updatedAt", json_build_object(
      'id', id, 'titlePt', title_pt, 'titleEn', title_en, 'themeId', theme_id,
      'scheduledAt', ${isoInstant('scheduled_at')}, 'state', state,
      'previousScheduledAt', ${isoInstant('previous_scheduled_at')},
      'indicatorIds', array(
        select i.id from release_indicators l join indicators i on i.id = l.indicator_id
        where l.release_id = r.id and i.retired_at is null order by i.position, i.id)
    ) as release
  from releases r where scheduled_at > now() - interval '${FEED_HISTORY_DAYS} days'
  order by scheduled_at, id`;

/** Recent and future releases, soonest first. */
export async function readCalendar(db: Queryable): Promise<CalendarEntry[]> {
  return (await db.query<CalendarEntry>(CALENDAR)).rows;
}

export async function readFormerThemeIds(db: Queryable): Promise<string[]> {
  return (await db.query<{ id: string }>('select id from former_themes')).rows.map(({ id }) => id);
}
