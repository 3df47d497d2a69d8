import type { Change } from './gate';

const REVEAL_PUBLICATIONS = `
  update publications set visible = true where not visible and published_at <= $1`;

// These are the releases whose figures were all published ahead of their time.
const CLOSE_RELEASES = `
  update releases r set state = 'published', sequence = sequence + 1, updated_at = $1
  where state <> 'published' and scheduled_at <= $1
    and scheduled_at > (select settled_at from catalog_state)
    and (select not bool_or(awaited) from release_indicators where release_id = r.id)
    and not exists (select from embargoes where release_id = r.id)`;

const MOVE_NEXT_RELEASES = `
  with upcoming as (
    select l.indicator_id, min(r.scheduled_at at time zone a.time_zone)::date as day
    from release_indicators l join releases r on r.id = l.release_id cross join authority a
    where r.scheduled_at > $1 and r.state <> 'published' group by 1
  )
  update indicators i set next_release = u.day
  from indicators known left join upcoming u on u.indicator_id = known.id
  where known.id = i.id and i.next_release is distinct from u.day`;

const ANNOUNCE_PUBLICATIONS = `
  insert into announcements as a (key, kind, catalog_version, theme_id, item_id, title_pt, title_en, url)
  select 'publication:' || id, 'publication', $1, theme_id, id, title_pt, title_en, url
  from publications where visible
  on conflict (key) do update
  set title_pt = excluded.title_pt, title_en = excluded.title_en, url = excluded.url
  where (a.title_pt, a.title_en, a.url) <> (excluded.title_pt, excluded.title_en, excluded.url)`;

// A device that collects its alerts later is not sent to what has been taken down.
const DROP_STALE_ANNOUNCEMENTS = `
  delete from announcements where case kind
    when 'publication' then item_id not in (select id from publications where visible)
    else item_id in (select id from indicators where retired_at is not null) end`;

/** Brings all that depends on the time up to date: publications, release states, next releases. */
export async function followClock(change: Change): Promise<void> {
  const { db, now, at } = change;
  for (const statement of [REVEAL_PUBLICATIONS, CLOSE_RELEASES, MOVE_NEXT_RELEASES]) {
    const { rowCount } = await db.query(statement, [now]);
    if (rowCount) change.isPublic = true;
  }
  await db.query(ANNOUNCE_PUBLICATIONS, [at.getTime()]);
  await db.query(DROP_STALE_ANNOUNCEMENTS);
  await db.query('update catalog_state set settled_at = $1', [now]);
}
