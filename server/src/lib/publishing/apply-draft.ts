import { recordAudit, type Actor } from '../db/audit';
import { compareDraft } from './compare-values';
import { checkDraft, loadDraftItems } from './draft-items';
import type { Draft } from './draft-list';
import type { Change } from './gate';
import { mergeItems } from './merge-items';
import { loadStructure } from './structure';
import { auditCounts, summarise, type Summary } from './summary';
import { writeItems } from './write-items';
import { writeValues } from './write-values';

// A value that was drafted after this one is the newer word, and may go on to revise it, unless
// it only repeats the figure that is being replaced.
const YIELD_TO_NEWER_DRAFTS = `
  update draft_observations newer
  set base_value = c.next_value, base_status = c.next_status, base_break = c.next_break
  from changes c join draft_observations own using (indicator_id, period)
  where own.draft_id = $1 and c.outcome in ('new', 'revised')
    and (newer.indicator_id, newer.period) = (c.indicator_id, c.period)
    and newer.draft_id <> $1 and newer.alters and newer.added_at > own.added_at
    and (newer.value = c.old_value) is not true`;

const KEEP_ONLY_CONFLICTS = `
  delete from draft_observations d where draft_id = $1 and not exists (
    select from changes c
    where (c.indicator_id, c.period) = (d.indicator_id, d.period) and c.outcome = 'conflict')`;

const CLOSE_RELEASE = `
  update releases set state = 'published', sequence = sequence + 1, updated_at = $2
  where id = $1 and state <> 'published' and scheduled_at <= $2`;

/** Publishes a draft, but for what has changed since it was prepared. The caller checks its time. */
export async function applyDraft(change: Change, draft: Draft, actor: Actor): Promise<Summary> {
  const { db } = change;
  const before = await loadStructure(db);
  const { items, itemConflicts } = await loadDraftItems(db, draft.id, before);
  await checkDraft(db, draft.id, items, before);
  await compareDraft(db, draft.id);
  const after = mergeItems(before, items);
  const summary = { ...(await summarise(db, items, before, after)), itemConflicts };

  await writeItems(change, before, after);
  await writeValues(change, summary, draft.reason);
  const closed = await db.query(CLOSE_RELEASE, [draft.releaseId, change.now]);
  if (closed.rowCount) change.isPublic = true;

  await db.query(YIELD_TO_NEWER_DRAFTS, [draft.id]);
  await db.query(KEEP_ONLY_CONFLICTS, [draft.id]);
  await db.query('delete from draft_items where draft_id = $1', [draft.id]);
  await db.query(
    `update drafts set state = 'published', published_at = $2, summary = $3 where id = $1`,
    [draft.id, change.at, summary],
  );
  const detail = { draftId: draft.id, ...auditCounts(summary) };
  await recordAudit(db, { actor, action: 'draft.published', subject: draft.title, detail });
  return summary;
}
