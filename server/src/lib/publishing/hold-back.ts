import { recordAudit, type Actor } from '../db/audit';
import type { Queryable } from '../db/pool';
import { refuseAny } from '../problems';
import { draftContent, type DraftContent, type IndicatorInput } from './content';
import {
  insertDraft,
  NO_REASON,
  storeItems,
  storeValues,
  touchDraft,
  type DraftHeading,
} from './draft-store';
import { EMBARGO_COLUMNS, underEmbargo, type Embargo } from './embargo-guard';
import { planReleases, type PlannedPeriod } from './release-plan';
import type { Structure } from './structure';
import { isEdited } from './write-items';

export interface Submission extends DraftHeading {
  actor: Actor;
  /** Publishes new periods although a release is ahead. It lifts no embargo. */
  now?: boolean;
}

/** Values of a content that were not published, because they are under embargo. */
export interface Waiting extends Embargo {
  values: number;
  indicatorIds: string[];
}

// Hiding a published figure reveals nothing and cannot wait.
const CAN_WAIT = `c.outcome <> 'unchanged' and not (c.status = 'confidential' and c.old_value is not null)`;

const HELD = `
  embargoes e join draft_observations d using (draft_id)
  where (d.indicator_id, d.period) = (c.indicator_id, c.period) and d.alters`;

const IS_OWN = 'e.automatic and e.author_kind = $1 and e.author_name = $2';

const BREACHES = `
  select ${EMBARGO_COLUMNS}, c.indicator_id || ' ' || c.period as subject
  from changes c, ${HELD} and ${CAN_WAIT} and ($3 or not (${IS_OWN} or
    (d.value, d.status, d.withdrawn, coalesce(d.series_break, c.old_break))
      is not distinct from (c.value, c.status, c.withdrawn, c.next_break)))`;

const JOIN_HOLDERS = `update changes c set waits_in = e.draft_id from ${HELD} and ${CAN_WAIT}`;

const PLAN = `json_to_recordset($1)
  as p ("indicatorId" text, period text, "draftId" int, "isFirst" boolean)`;

const FOLLOW_PLAN = ['p.period = c.period', 'p."isFirst"'].map(
  (match) => `
    update changes c set waits_in = p."draftId" from ${PLAN}
    where p."indicatorId" = c.indicator_id and ${match} and c.waits_in is null and ${CAN_WAIT}`,
);

// A corrected file may take back a value or a revision that its author left waiting.
const TAKE_BACK = `
  delete from draft_observations d using changes c, embargoes e
  where e.draft_id = d.draft_id and (d.indicator_id, d.period) = (c.indicator_id, c.period)
    and ${IS_OWN} and c.outcome = 'unchanged' and not c.is_blank and (c.withdrawn
      or c.indicator_id in (select indicator_id from changes where waits_in is not null))
  returning e.draft_id as "draftId", e.title`;

const WAITING = `
  select ${EMBARGO_COLUMNS}, ${IS_OWN} as "isOwn", c."values", c."indicatorIds"
  from embargoes e join (
    select waits_in, count(*)::int as "values", array_agg(distinct indicator_id) as "indicatorIds"
    from changes where waits_in is not null group by 1
  ) c on c.waits_in = e.draft_id order by e.due_at, e.draft_id`;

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

async function draftForRelease(
  db: Queryable,
  releaseId: string,
  submission: Submission,
): Promise<number> {
  const { actor, reason = NO_REASON } = submission;
  const { rows } = await db.query<{ id: number }>(
    `select id from drafts e where ${IS_OWN} and state = 'scheduled'
     and (release_id, reason_pt, reason_en) = ($3, $4, $5)`,
    [actor.kind, actor.name, releaseId, reason.pt, reason.en],
  );
  if (rows[0]) return rows[0].id;
  const id = await insertDraft(db, submission, actor);
  await db.query(
    `update drafts set state = 'scheduled', automatic = true, release_id = $2 where id = $1`,
    [id, releaseId],
  );
  return id;
}

async function followPlan(
  db: Queryable,
  plan: PlannedPeriod[],
  submission: Submission,
): Promise<void> {
  if (plan.length === 0) return;
  const drafts = new Map<string, number>();
  for (const releaseId of new Set(plan.map((planned) => planned.releaseId))) {
    drafts.set(releaseId, await draftForRelease(db, releaseId, submission));
  }
  const rows = plan.map((planned) => ({ ...planned, draftId: drafts.get(planned.releaseId) }));
  for (const statement of FOLLOW_PLAN) await db.query(statement, [JSON.stringify(rows)]);
}

/**
 * Moves what must wait from the `changes` table into embargoed drafts. An edit to an indicator waits
 * with its values, since a new unit beside the old figures would be wrong.
 */
export async function holdBack(
  db: Queryable,
  content: DraftContent,
  { before, after }: Record<'before' | 'after', Structure>,
  submission: Submission,
): Promise<{ waiting: Waiting[]; indicatorsForNow: IndicatorInput[] }> {
  const { actor } = submission;
  const author = [actor.kind, actor.name];
  await db.query(`delete from changes c using ${HELD} and c.is_blank`);
  await refuseBreaches(db, content, submission, before.timeZone);
  await db.query(JOIN_HOLDERS);
  if (!submission.now) await followPlan(db, await planReleases(db, after), submission);

  const takenBack = await db.query<Pick<Embargo, 'draftId' | 'title'>>(TAKE_BACK, author);
  const changedDrafts = new Map(takenBack.rows.map(({ draftId, title }) => [draftId, title]));
  const forNow = new Map(content.indicators.map((indicator) => [indicator.id, indicator]));
  const waiting: Waiting[] = [];
  const { rows } = await db.query<Waiting & { isOwn: boolean }>(WAITING, author);
  for (const { isOwn, ...held } of rows) {
    waiting.push(held);
    const indicators = held.indicatorIds
      .filter((id) => isEdited(before.indicators.get(id), after.indicators.get(id)))
      .flatMap((id) => forNow.get(id) ?? []);
    for (const { id } of indicators) forNow.delete(id);
    if (!isOwn) continue;
    const stored = [
      await storeValues(db, held.draftId, 'those waiting in it'),
      await storeItems(db, held.draftId, draftContent({ indicators }), before),
    ];
    if (stored.includes(true)) changedDrafts.set(held.draftId, held.title);
  }

  for (const [draftId, subject] of changedDrafts) {
    await touchDraft(db, draftId);
    await recordAudit(db, { actor, action: 'draft.scheduled', subject, detail: { draftId } });
  }
  if (waiting.length > 0) await db.query('delete from changes where waits_in is not null');
  await db.query(`
    delete from drafts where automatic and state = 'scheduled'
    and not exists (select from draft_observations where draft_id = id)`);
  return { waiting, indicatorsForNow: [...forNow.values()] };
}
