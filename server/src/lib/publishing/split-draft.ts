import type { PoolClient } from 'pg';
import { compareDraft } from './compare-values';
import { loadDraftItems } from './draft-items';
import { requireDraft, type Draft } from './draft-list';
import { ANALYZE_DRAFT_VALUES, fitTitle, insertDraft, touchDraft } from './draft-store';
import { mergeItems } from './merge-items';
import { groupByRelease, planReleases } from './release-plan';
import type { ReleaseRecord, Structure } from './structure';

const PLAN = `json_to_recordset($2)
  as p ("indicatorId" text, period text, "draftId" int, "isFirst" boolean)`;

// An indicator's revisions and edits go with the first of its new periods.
const MOVE = `
  with plan as (select * from ${PLAN}), edits as (
    update draft_items set draft_id = p."draftId" from plan p
    where (draft_id, kind, key) = ($1, 'indicators', p."indicatorId") and p."isFirst"
  ), moves as (
    select d.indicator_id, d.period, coalesce(own."draftId", first."draftId", $1) as target
    from draft_observations d
      left join plan own on (own."indicatorId", own.period) = (d.indicator_id, d.period)
      left join plan first on first."indicatorId" = d.indicator_id and first."isFirst"
    where d.draft_id = $1
  )
  update draft_observations d set draft_id = m.target from moves m
  where (d.draft_id, d.indicator_id, d.period) = ($1, m.indicator_id, m.period) and m.target <> $1`;

/**
 * Makes a draft for each release that a draft has new periods for, so that each follows its own
 * release when that moves. The original keeps the last release's figures, and all that has none.
 */
export async function splitByRelease(
  db: PoolClient,
  whole: Draft,
  published: Structure,
): Promise<{ draft: Draft; release: ReleaseRecord }[]> {
  const after = mergeItems(published, (await loadDraftItems(db, whole.id, published)).items);
  await compareDraft(db, whole.id);
  const plan = await planReleases(db, after);
  const parts = groupByRelease(plan, after).map(({ release }) => ({ release, draft: whole }));
  if (parts.length < 2) return parts;

  for (const part of parts.slice(0, -1)) {
    const title = fitTitle(`${part.release.titlePt} · ${whole.title}`);
    part.draft = await requireDraft(db, await insertDraft(db, { ...whole, title }, whole.author));
  }
  const draftIds = new Map(parts.map(({ release, draft }) => [release.id, draft.id]));
  const moves = plan.map((planned) => ({ ...planned, draftId: draftIds.get(planned.releaseId) }));
  await db.query(MOVE, [whole.id, JSON.stringify(moves)]);
  await db.query(ANALYZE_DRAFT_VALUES);
  await touchDraft(db, whole.id);
  return parts;
}
