import type { Queryable } from '../db/pool';
import { existing } from './edit-items';
import { IS_NEW_PERIOD, releaseFinder } from './release-choice';
import type { ReleaseRecord, Structure } from './structure';

/** A new period that should not come out before a release. */
export interface PlannedPeriod {
  indicatorId: string;
  period: string;
  releaseId: string;
  /** The first of its indicator's new periods. The indicator's other changes go with it. */
  isFirst: boolean;
}

const NEW_PERIODS = `
  select c.indicator_id as "indicatorId", array_agg(c.period order by c.period) as periods
  from changes c join indicators i on i.id = c.indicator_id
  where c.indicator_id = any($1) and c.outcome = 'new' and not c.is_blank and ${IS_NEW_PERIOD}
  group by 1`;

/**
 * Finds the release that each new period of the `changes` table waits for. An indicator that is not
 * published yet has none: what comes with it is its history.
 */
export async function planReleases(db: Queryable, structure: Structure): Promise<PlannedPeriod[]> {
  const linked = [...structure.releases.values()].flatMap(({ indicatorIds }) => indicatorIds);
  const { rows } = await db.query<{ indicatorId: string; periods: string[] }>(NEW_PERIODS, [
    [...new Set(linked)],
  ]);
  const releaseOf = releaseFinder(structure);
  return rows.flatMap(({ indicatorId, periods }) =>
    periods.flatMap((period, index) => {
      const release = releaseOf(indicatorId, period);
      return release ? [{ indicatorId, period, releaseId: release.id, isFirst: index === 0 }] : [];
    }),
  );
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
