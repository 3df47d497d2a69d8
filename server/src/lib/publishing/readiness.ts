import type { Release } from '@miradouro/domain/api/releases';
import { pool } from '../db/pool';
import { isoInstant } from '../db/sql';
import type { Draft } from './draft-list';

/**
 * `ready`: every indicator's figures are out or will be by the release's time. `partial`: some are.
 * `drafted`: a draft has figures, but nothing will publish it in time. `missing`: there are none.
 */
export type Readiness = 'published' | 'ready' | 'partial' | 'drafted' | 'missing';

export interface ReleaseReadiness extends Omit<Release, 'previousScheduledAt' | 'indicatorIds'> {
  readiness: Readiness;
  indicatorCount: number;
  missingIndicatorIds: string[];
  /** The unpublished drafts that are tied to it or have new periods for its indicators. */
  drafts: Pick<Draft, 'id' | 'title' | 'state'>[];
}

type Row = Omit<ReleaseReadiness, 'readiness'> & { isOverdue: boolean };

const DUE_RELEASES = `
  with listed as (
    select l.* from release_indicators l join indicators i on i.id = l.indicator_id
    where i.retired_at is null
  ), drafted as (
    select distinct o.draft_id, o.indicator_id from draft_observations o
    join indicators i on i.id = o.indicator_id
    where o.alters and o.period > i.headline ->> 'latestPeriod'
  )
  select r.id, r.title_pt as "titlePt", r.title_en as "titleEn", r.theme_id as "themeId", r.state,
    ${isoInstant('r.scheduled_at')} as "scheduledAt", it.is_overdue as "isOverdue",
    (select count(*)::int from listed where release_id = r.id) as "indicatorCount",
    array(
      select indicator_id from listed where release_id = r.id and awaited
      except
      select indicator_id from drafted join embargoes e using (draft_id)
      where e.state = 'scheduled' and e.due_at <= r.scheduled_at order by 1
    ) as "missingIndicatorIds",
    array(
      select json_build_object('id', d.id, 'title', d.title, 'state', d.state) from drafts d
      where d.state <> 'published' and (d.release_id = r.id or d.id in (
        select draft_id from drafted join listed using (indicator_id) where release_id = r.id))
      order by d.id
    ) as drafts
  from releases r, authority a, lateral (
    select r.state <> 'published' and r.scheduled_at <= now() and r.id in (
      select release_id from listed union select release_id from embargoes where release_id is not null
    ) as is_overdue) it
  where it.is_overdue
    or (r.scheduled_at at time zone a.time_zone)::date = (now() at time zone a.time_zone)::date
  order by r.scheduled_at, r.id`;

function readinessOf({
  state,
  indicatorCount,
  missingIndicatorIds,
  drafts,
  isOverdue,
}: Row): Readiness {
  if (state === 'published') return 'published';
  const missing = missingIndicatorIds.length;
  const isCovered =
    (indicatorCount > 0 && !isOverdue) || drafts.some((draft) => draft.state === 'scheduled');
  if (missing === 0 && isCovered) return 'ready';
  if (missing > 0 && missing < indicatorCount) return 'partial';
  return drafts.length > 0 ? 'drafted' : 'missing';
}

/** Releases whose figures are late, and the others of today in the authority's time zone. */
export async function releaseReadiness(): Promise<Record<'today' | 'overdue', ReleaseReadiness[]>> {
  const lists: Record<'today' | 'overdue', ReleaseReadiness[]> = { today: [], overdue: [] };
  for (const row of (await pool().query<Row>(DUE_RELEASES)).rows) {
    const { isOverdue, ...release } = row;
    lists[isOverdue ? 'overdue' : 'today'].push({ ...release, readiness: readinessOf(row) });
  }
  return lists;
}
