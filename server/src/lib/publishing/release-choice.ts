import {
  partOf,
  periodicityOf,
  PERIODS_PER_YEAR,
  shiftPeriod,
  yearOf,
} from '@miradouro/domain/figures/period';
import type { ReleaseRecord, Structure } from './structure';

function endOf(period: string): number {
  const months = (partOf(period) * 12) / PERIODS_PER_YEAR[periodicityOf(period)];
  return Date.UTC(yearOf(period), months);
}

/** A postponement changes when a release comes, and not which figures it brings. */
function promised({ previousScheduledAt, scheduledAt }: ReleaseRecord): number {
  return Date.parse(previousScheduledAt ?? scheduledAt);
}

/** Of an indicator's releases in order, those that figures arriving now can belong to. */
function candidates(indicatorId: string, releases: ReleaseRecord[], now: string): ReleaseRecord[] {
  const ahead = releases.filter(
    ({ scheduledAt, state }) => scheduledAt > now && state !== 'published',
  );
  const last = releases.findLast(({ scheduledAt }) => scheduledAt <= now);
  if (!ahead[0] || !last?.awaitedIds.includes(indicatorId)) return ahead;
  // A release that was missed long ago must not let the next one's figures out.
  const halfway = (Date.parse(last.scheduledAt) + promised(ahead[0])) / 2;
  return Date.parse(now) < halfway ? [last, ...ahead] : ahead;
}

function releaseOf(
  indicatorId: string,
  period: string,
  releases: ReleaseRecord[],
  { indicators, now }: Structure,
): ReleaseRecord | undefined {
  const latest = indicators.get(indicatorId)?.latestPeriod;
  const open = candidates(indicatorId, releases, now);
  const possible =
    shiftPeriod(period, -1) === latest
      ? open.slice(0, open.findIndex(({ scheduledAt }) => scheduledAt > now) + 1)
      : open.filter(({ scheduledAt }) => Date.parse(scheduledAt) >= endOf(period));
  const delivered = releases.findLast(
    ({ state, awaitedIds }) => state === 'published' && !awaitedIds.includes(indicatorId),
  );
  if (delivered && latest) {
    // A period comes out about as long after its end as the latest one did.
    const expected = promised(delivered) + endOf(period) - endOf(latest);
    possible.sort((a, b) => Math.abs(promised(a) - expected) - Math.abs(promised(b) - expected));
  }
  return possible[0] ?? open.at(-1);
}

/** Gives a function that finds the release ahead, if any, that a new period belongs to. */
export function releaseFinder(
  structure: Structure,
): (indicatorId: string, period: string) => ReleaseRecord | undefined {
  const byIndicator = new Map<string, ReleaseRecord[]>();
  const inOrder = [...structure.releases.values()].sort((a, b) => promised(a) - promised(b));
  for (const release of inOrder) {
    for (const id of release.indicatorIds) {
      byIndicator.set(id, [...(byIndicator.get(id) ?? []), release]);
    }
  }
  return (indicatorId, period) => {
    const release = releaseOf(indicatorId, period, byIndicator.get(indicatorId) ?? [], structure);
    return release && release.scheduledAt > structure.now ? release : undefined;
  };
}

/**
 * SQL for whether the row `c` is a new period of the indicator `i`. Back-filled history is not, and
 * neither is a figure that returns after its withdrawal.
 */
export const IS_NEW_PERIOD = `c.period > i.headline ->> 'latestPeriod'
  and not exists (select from revisions r where (r.indicator_id, r.period) = (i.id, c.period))`;
