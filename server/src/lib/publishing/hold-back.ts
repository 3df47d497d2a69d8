import { recordAudit } from '../db/audit';
import type { Queryable } from '../db/pool';
import { refuseAny } from '../problems';
import { draftContent } from './content';
import { insertDraft, NO_REASON, storeItems, storeValues, touchDraft } from './draft-store';
import { EMBARGO_COLUMNS, underEmbargo, type Embargo } from './embargo-guard';
import { CAN_WAIT, IS_OWN, type MustWait, type Submission } from './find-waiting';
import type { PlannedPeriod } from './release-plan';
import type { Structure } from './structure';

/** Values of a content that were not published, because they are under embargo. */
export interface Waiting extends Embargo {
  values: number;
  indicatorIds: string[];
}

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

const DROP_EMPTY_DRAFTS = `
  delete from drafts where automatic and state = 'scheduled'
    and not exists (select from draft_observations where draft_id = id)`;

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
    `update drafts set state = 'scheduled', automatic = true, release_id = $2,
       title = (select title_pt from releases where id = $2) where id = $1`,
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

/** Moves what must wait from the `changes` table into embargoed drafts. */
export async function holdBack(
  db: Queryable,
  { plan, indicatorEdits }: MustWait,
  published: Structure,
  submission: Submission,
): Promise<Waiting[]> {
  const { actor } = submission;
  const author = [actor.kind, actor.name];
  await followPlan(db, plan, submission);
  const takenBack = await db.query<Pick<Embargo, 'draftId' | 'title'>>(TAKE_BACK, author);
  const changedDrafts = new Map(takenBack.rows.map(({ draftId, title }) => [draftId, title]));

  const unplaced = new Map(indicatorEdits);
  const waiting: Waiting[] = [];
  const { rows } = await db.query<Waiting & { isOwn: boolean }>(WAITING, author);
  for (const { isOwn, ...held } of rows) {
    const indicators = held.indicatorIds.flatMap((id) => unplaced.get(id) ?? []);
    for (const { id } of indicators) unplaced.delete(id);
    const hasNewEdits = await storeItems(db, held.draftId, draftContent({ indicators }), published);
    if (hasNewEdits && !isOwn) {
      refuseAny(
        indicators.map(({ id, origin }) => ({
          origin,
          message: underEmbargo(id, held, published.timeZone),
        })),
      );
    }
    const hasNewValues = isOwn && (await storeValues(db, held.draftId, 'those waiting in it'));
    if (hasNewEdits || hasNewValues) changedDrafts.set(held.draftId, held.title);
    waiting.push(held);
  }

  for (const [draftId, subject] of changedDrafts) {
    await touchDraft(db, draftId);
    await recordAudit(db, { actor, action: 'draft.scheduled', subject, detail: { draftId } });
  }
  if (waiting.length > 0) await db.query('delete from changes where waits_in is not null');
  await db.query(DROP_EMPTY_DRAFTS);
  return waiting;
}
