import {
  partOf,
  periodicityOf,
  PERIODS_PER_YEAR,
  shiftPeriod,
  yearOf,
} from '@miradouro/domain/figures/period';
import type { Queryable } from '../db/pool';
import { existing } from './edit-items';
import type { ReleaseRecord, Structure } from './structure';

/** A new period that should not come out before a release. */
export interface PlannedPeriod {
  indicatorId: string;
  period: string;
  releaseId: string;
  /** The first of its indicator's new periods. The indicator's other changes go with it. */
  isFirst: boolean;
}

// Back-filled history is not news, and neither is a figure that returns after its withdrawal.
const NEW_PERIODS = `
  select c.indicator_id as "indicatorId", array_agg(c.period order by c.period) as periods
  from changes c join indicators i on i.id = c.indicator_id
  where c.indicator_id = any($1) and c.outcome = 'new' and not c.is_blank
    and c.period > i.headline ->> 'latestPeriod'
    and not exists (select from revisions r where (r.indicator_id, r.period) = (i.id, c.period))
  group by 1`;

function endOf(period: string): string {
  const months = (partOf(period) * 12) / PERIODS_PER_YEAR[periodicityOf(period)];
  return new Date(Date.UTC(yearOf(period), months)).toISOString();
}

/** Of an indicator's releases in order, those that figures arriving now can belong to. */
function candidates(indicatorId: string, releases: ReleaseRecord[], now: string): ReleaseRecord[] {
  const ahead = releases.filter(
    ({ scheduledAt, state }) => scheduledAt > now && state !== 'published',
  );
  const last = releases.findLast(({ scheduledAt }) => scheduledAt <= now);
  if (!ahead[0] || !last?.awaitedIds.includes(indicatorId)) return ahead;
  // A release that was missed long ago must not let the next one's figures out.
  const distance = ({ scheduledAt }: ReleaseRecord): number =>
    Math.abs(Date.parse(scheduledAt) - Date.parse(now));
  return distance(last) < distance(ahead[0]) ? [last, ...ahead] : ahead;
}

function releasesByIndicator({ releases }: Structure): Map<string, ReleaseRecord[]> {
  const byIndicator = new Map<string, ReleaseRecord[]>();
  const inOrder = [...releases.values()].sort(
    (a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt),
  );
  for (const release of inOrder) {
    for (const id of release.indicatorIds) {
      byIndicator.set(id, [...(byIndicator.get(id) ?? []), release]);
    }
  }
  return byIndicator;
}

/**
 * Finds the release that each new period of the `changes` table waits for. An indicator that is not
 * published yet has none: what comes with it is its history.
 */
export async function planReleases(db: Queryable, structure: Structure): Promise<PlannedPeriod[]> {
  const linked = releasesByIndicator(structure);
  const { rows } = await db.query<{ indicatorId: string; periods: string[] }>(NEW_PERIODS, [
    [...linked.keys()],
  ]);
  return rows.flatMap(({ indicatorId, periods }) => {
    const releases = candidates(indicatorId, linked.get(indicatorId) ?? [], structure.now);
    const latest = structure.indicators.get(indicatorId)?.latestPeriod;
    return periods.flatMap((period, index) => {
      const followsLatest = shiftPeriod(period, -1) === latest;
      const end = endOf(period);
      const release =
        releases.find(({ scheduledAt }) => followsLatest || scheduledAt >= end) ?? releases.at(-1);
      if (!release || release.scheduledAt <= structure.now) return [];
      return [{ indicatorId, period, releaseId: release.id, isFirst: index === 0 }];
    });
  });
}

export interface ReleaseAhead {
  release: ReleaseRecord;
  indicatorIds: string[];
}

/** Soonest first. */
export function groupByRelease(plan: PlannedPeriod[], structure: Structure): ReleaseAhead[] {
  const byRelease = new Map<string, Set<string>>();
  for (const { releaseId, indicatorId } of plan) {
    byRelease.set(releaseId, (byRelease.get(releaseId) ?? new Set<string>()).add(indicatorId));
  }
  return [...byRelease]
    .map(([id, indicatorIds]) => ({
      release: existing(structure, 'releases', id),
      indicatorIds: [...indicatorIds],
    }))
    .sort((a, b) => Date.parse(a.release.scheduledAt) - Date.parse(b.release.scheduledAt));
}

/** The releases that the new periods of the `changes` table belong to. */
export async function releasesAhead(db: Queryable, structure: Structure): Promise<ReleaseAhead[]> {
  return groupByRelease(await planReleases(db, structure), structure);
}
