import { pool } from '../db/pool';
import { isoInstant } from '../db/sql';
import type { ReleaseInput } from '../publishing/content';
import { loadStructure, type ReleaseRecord } from '../publishing/structure';

/** A release that is in the calendar, or that staff have drafted from a calendar file. */
export interface KnownRelease {
  id: string;
  uid: string;
  /** The event's title, which staff may have changed in the release. */
  title: string;
  scheduledAt: string;
  themeId: string;
  record?: ReleaseRecord;
}

export interface KnownCalendar {
  /** Earliest first. */
  releases: KnownRelease[];
  timeZone: string;
  now: string;
}

export interface PickedEvent {
  uid: string;
  title: string;
  release: ReleaseInput;
}

export async function loadKnownCalendar(): Promise<KnownCalendar> {
  const { releases, timeZone, now } = await loadStructure(pool());
  const { rows } = await pool().query<KnownRelease>(
    `select release_id as id, uid, title, ${isoInstant('scheduled_at')} as "scheduledAt",
       theme_id as "themeId" from calendar_events`,
  );
  const known = new Map(rows.map((row) => [row.id, row]));
  for (const record of releases.values()) {
    const { id, scheduledAt, themeId, titlePt } = record;
    known.set(id, { uid: '', title: titlePt, ...known.get(id), id, scheduledAt, themeId, record });
  }
  const inOrder = [...known.values()].sort((a, b) => a.scheduledAt.localeCompare(b.scheduledAt));
  return { releases: inOrder, timeZone, now };
}

export async function rememberEvents(picked: PickedEvent[]): Promise<void> {
  await pool().query(
    `insert into calendar_events select * from json_to_recordset($1)
       as given (id text, uid text, title text, "scheduledAt" timestamptz, "themeId" text)
     on conflict (release_id) do update set uid = excluded.uid, title = excluded.title,
       scheduled_at = excluded.scheduled_at, theme_id = excluded.theme_id`,
    [JSON.stringify(picked.map(({ release, ...event }) => ({ ...release, ...event })))],
  );
}
