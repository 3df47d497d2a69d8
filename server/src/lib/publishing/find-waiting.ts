import type { Actor } from '../db/audit';
import type { Queryable } from '../db/pool';
import { refuseAny } from '../problems';
import type { DraftContent, IndicatorInput } from './content';
import type { DraftHeading } from './draft-store';
import { EMBARGO_COLUMNS, underEmbargo, type Embargo } from './embargo-guard';
import { mergeItems } from './merge-items';
import { planReleases, type PlannedPeriod } from './release-plan';
import type { Structure } from './structure';
import { isEdited } from './write-items';

export interface Submission extends DraftHeading {
  actor: Actor;
  /** Publishes new periods although a release is ahead. It lifts no embargo. */
  now?: boolean;
}

export interface MustWait {
  plan: PlannedPeriod[];
  /** An edit waits with its indicator's values: a new unit beside the old figures would be wrong. */
  indicatorEdits: Map<string, IndicatorInput>;
}

// Hiding a figure that is in the series or in its history reveals nothing, and cannot wait.
export const CAN_WAIT = `c.outcome <> 'unchanged' and not (c.status = 'confidential' and (
  c.old_value is not null or (
    select count(*) > 0 from revisions r where (r.indicator_id, r.period) = (c.indicator_id, c.period))))`;

const HELD = `
  embargoes e join draft_observations d using (draft_id)
  where (d.indicator_id, d.period) = (c.indicator_id, c.period) and d.alters`;

export const IS_OWN = 'e.automatic and e.author_kind = $1 and e.author_name = $2';

const BREACHES = `
  select ${EMBARGO_COLUMNS}, c.indicator_id || ' ' || c.period as subject
  from changes c, ${HELD} and ${CAN_WAIT} and ($3 or not (${IS_OWN} or
    (d.value, d.status, d.withdrawn, coalesce(d.series_break, c.old_break))
      is not distinct from (c.value, c.status, c.withdrawn, c.next_break)))`;

const JOIN_HOLDERS = `
  update changes c set waits_in = e.draft_id from ${HELD} and ${CAN_WAIT}
  returning c.indicator_id as "indicatorId"`;

async function refuseBreaches(
  db: Queryable,
  { observations }: DraftContent,
  { actor, now = false }: Submission,
  timeZone: string,
): Promise<void> {
  const { rows } = await db.query<Embargo & { subject: string }>(BREACHES, [
    actor.kind,
    actor.name,
    now,
  ]);
  if (rows.length === 0) return;
  const embargoes = new Map(rows.map((row) => [row.subject, row]));
  refuseAny(
    observations.flatMap(({ indicatorId, period, origin }) => {
      const embargo = embargoes.get(`${indicatorId} ${period}`);
      return embargo ? [{ origin, message: underEmbargo(embargo.subject, embargo, timeZone) }] : [];
    }),
  );
}

/** Refuses what would break an embargo, and marks the rows of `changes` that a draft holds. */
export async function findWaiting(
  db: Queryable,
  content: DraftContent,
  published: Structure,
  submission: Submission,
): Promise<MustWait> {
  await db.query(`delete from changes c using ${HELD} and c.is_blank`);
  await refuseBreaches(db, content, submission, published.timeZone);
  const held = await db.query<{ indicatorId: string }>(JOIN_HOLDERS);
  const merged = mergeItems(published, content);
  const plan = submission.now ? [] : await planReleases(db, merged);
  const waitingIds = new Set(
    [...held.rows, ...plan.filter(({ isFirst }) => isFirst)].map(({ indicatorId }) => indicatorId),
  );
  const edits = content.indicators.filter(
    ({ id }) =>
      waitingIds.has(id) && isEdited(published.indicators.get(id), merged.indicators.get(id)),
  );
  return { plan, indicatorEdits: new Map(edits.map((edit) => [edit.id, edit])) };
}
