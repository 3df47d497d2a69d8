import type { Translated } from '@miradouro/domain/language';
import { versionOf, type Change } from './gate';
import { refreshHeadlines } from './headlines';
import type { Summary } from './summary';

const APPLIES = `c.outcome in ('new', 'revised')`;
const SAME_PERIOD = 'c.indicator_id = t.indicator_id and c.period = t.period';
const NOW_CONFIDENTIAL = `${APPLIES} and c.next_status = 'confidential'`;

// When two drafts of one instant revise a period, the public only ever saw the first old value.
const KEEP_REPLACED = `
  insert into revisions
    (indicator_id, period, revised_at, previous_value, previous_status, reason_pt, reason_en)
  select indicator_id, period, $1, old_value, old_status, $2, $3 from changes c
  where outcome = 'revised' and next_status <> 'confidential'
    and old_value is not null and old_value is distinct from next_value
    and not exists (select from revisions t where ${SAME_PERIOD} and t.revised_at = $1)
  order by 1, 2`;

// Replacing rows in key order is faster than updating them in the order of a join.
const DELETE_REPLACED = `
  delete from observations t using changes c
  where ${SAME_PERIOD} and ${APPLIES} and c.old_status is not null`;

const INSERT_OBSERVATIONS = `
  insert into observations (indicator_id, period, value, status, series_break)
  select indicator_id, period, next_value, next_status, next_break
  from changes c where ${APPLIES} order by 1, 2`;

const WIPE_REVISIONS = `
  delete from revisions t using changes c where ${SAME_PERIOD} and ${NOW_CONFIDENTIAL}`;

const WIPE_DRAFTS = `
  update draft_observations t
  set value = null, status = 'confidential', withdrawn = false,
    base_value = null, base_status = 'confidential', alters = false
  from changes c where ${SAME_PERIOD} and ${NOW_CONFIDENTIAL}`;

const WIPE_SOURCES = `
  update source_figures t set value = null from changes c where ${SAME_PERIOD} and ${NOW_CONFIDENTIAL}`;

// A new indicator is announced as such, and not for its figures too.
const ANNOUNCE_FIGURES = `
  insert into announcements (key, kind, catalog_version, theme_id, item_id, title_pt, title_en, period)
  select 'figures:' || id || ':' || (headline ->> 'latestPeriod'), 'figures', $3, theme_id, id,
    name_pt, name_en, headline ->> 'latestPeriod'
  from indicators
  where id = any($1) and first_published < $2 and headline ->> 'latestValue' is not null
  on conflict do nothing`;

// New periods settle every release that is past or, when none was owed, the next one. A second
// draft of the same instant, known by the first one's announcement, settles no further release.
const DELIVER_TO_RELEASES = `
  with open as (
    select l.release_id, l.indicator_id, r.scheduled_at <= $2 as is_past,
      i.first_published < $2
        and rank() over (partition by l.indicator_id order by r.scheduled_at) = 1 as is_next
    from release_indicators l
      join releases r on r.id = l.release_id join indicators i on i.id = l.indicator_id
    where l.indicator_id = any($1) and (l.awaited or r.scheduled_at > $2)
      and not exists (
        select from announcements a
        where a.catalog_version = $3 and a.kind = 'figures' and a.item_id = i.id)
  )
  update release_indicators l set awaited = false from open o
  where (o.release_id, o.indicator_id) = (l.release_id, l.indicator_id) and (is_past or is_next)`;

const CLOSE_DELIVERED_RELEASES = `
  update releases r set state = 'published', sequence = sequence + 1, updated_at = $2
  where state <> 'published' and scheduled_at <= $2 and (
    select bool_or(indicator_id = any($1)) and not bool_or(awaited and i.retired_at is null)
    from release_indicators join indicators i on i.id = indicator_id where release_id = r.id)`;

/** Publishes the new and revised rows of the `changes` table, with all that follows from them. */
export async function writeValues(
  change: Change,
  summary: Summary,
  reason: Translated,
): Promise<void> {
  const { db, at } = change;
  const ids = summary.valuesByIndicator
    .filter((counts) => counts.new + counts.revised > 0)
    .map(({ indicatorId }) => indicatorId);
  if (ids.length === 0) return;
  change.isPublic = true;

  await db.query(KEEP_REPLACED, [at, reason.pt, reason.en]);
  for (const statement of [
    DELETE_REPLACED,
    INSERT_OBSERVATIONS,
    WIPE_REVISIONS,
    WIPE_DRAFTS,
    WIPE_SOURCES,
  ]) {
    await db.query(statement);
  }
  const extended = await refreshHeadlines(change, ids);
  await db.query(DELIVER_TO_RELEASES, [extended, at, versionOf(change)]);
  await db.query(CLOSE_DELIVERED_RELEASES, [extended, at]);
  await db.query(ANNOUNCE_FIGURES, [extended, at, versionOf(change)]);
}
