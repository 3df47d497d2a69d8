import type { PoolClient } from 'pg';
import { recordAudit, type Actor, type AuditEntry } from '../db/audit';
import { refuse } from '../problems';
import { checkContent } from './check-content';
import { compareDraft, compareObservations } from './compare-values';
import type { DraftContent, ItemKind } from './content';
import { checkDraft, loadDraftItems } from './draft-items';
import { requireUnpublished, type Draft } from './draft-list';
import {
  checkHeading,
  insertDraft,
  NO_REASON,
  storeItems,
  storeValues,
  touchDraft,
  type DraftHeading,
} from './draft-store';
import { changeGivingWay } from './give-way';
import { mergeItems } from './merge-items';
import { loadStructure } from './structure';

// What editors may do. None of it reaches a draft that a publisher has put under embargo.

async function requireOpen(db: PoolClient, id: number): Promise<Draft> {
  const draft = await requireUnpublished(db, id);
  if (draft.state === 'open') return draft;
  return refuse({
    en: 'This draft is under embargo. A publisher must cancel its publication before it can change.',
    pt: 'Este rascunho está sob embargo. Um publicador tem de cancelar a publicação para que possa ser alterado.',
  });
}

function editDraft(
  id: number,
  actor: Actor,
  edit: (db: PoolClient) => Promise<AuditEntry['detail']>,
): Promise<void> {
  return changeGivingWay(async ({ db }) => {
    const { title } = await requireOpen(db, id);
    const detail = await edit(db);
    if (!detail) return;
    await touchDraft(db, id);
    await recordAudit(db, {
      actor,
      action: 'draft.edited',
      subject: title,
      detail: { draftId: id, ...detail },
    });
  });
}

async function addContent(db: PoolClient, id: number, given: DraftContent): Promise<boolean> {
  const published = await loadStructure(db);
  const drafted = await loadDraftItems(db, id, published);
  const content = await checkContent(db, given, mergeItems(published, drafted.items));
  await compareObservations(db, content.observations);
  const stored = [await storeItems(db, id, content, published), await storeValues(db, id, 'all')];
  await checkDraft(db, id, (await loadDraftItems(db, id, published)).items, published);
  return stored.includes(true);
}

export function createDraft(
  draft: DraftHeading & { content?: DraftContent },
  actor: Actor,
): Promise<number> {
  return changeGivingWay(async ({ db }) => {
    checkHeading(draft);
    const draftId = await insertDraft(db, draft, actor);
    if (draft.content) await addContent(db, draftId, draft.content);
    await recordAudit(db, {
      actor,
      action: 'draft.added',
      subject: draft.title,
      detail: { draftId },
    });
    return draftId;
  });
}

/** Adds to a draft. A period or an item that it already has is replaced. */
export function addToDraft(id: number, content: DraftContent, actor: Actor): Promise<void> {
  return editDraft(id, actor, async (db) =>
    (await addContent(db, id, content)) ? { values: content.observations.length } : undefined,
  );
}

export function describeDraft(id: number, heading: DraftHeading, actor: Actor): Promise<void> {
  return editDraft(id, actor, async (db) => {
    checkHeading(heading);
    const { title, reason = NO_REASON } = heading;
    const { rowCount } = await db.query(
      `update drafts set title = $2, reason_pt = $3, reason_en = $4
       where id = $1 and (title, reason_pt, reason_en) <> ($2, $3, $4)`,
      [id, title, reason.pt, reason.en],
    );
    return rowCount ? { fields: ['title', 'reason'] } : undefined;
  });
}

/** Takes out an item, with its values if it is an indicator, or only the value of one period. */
export function removeFromDraft(
  id: number,
  { kind, key, period }: { kind: ItemKind; key: string; period?: string },
  actor: Actor,
): Promise<void> {
  return editDraft(id, actor, async (db) => {
    await db.query(
      `with item as (
         delete from draft_items where (draft_id, kind, key) = ($1, $2, $3) and $4::text is null)
       delete from draft_observations
       where (draft_id, 'indicators', indicator_id) = ($1, $2, $3) and period = coalesce($4, period)`,
      [id, kind, key, period],
    );
    return { removed: period ? `${key} ${period}` : key };
  });
}

/** Lets a draft replace what other publications have changed since it was prepared. */
export function overrideConflicts(id: number, actor: Actor): Promise<void> {
  return editDraft(id, actor, async (db) => {
    await compareDraft(db, id);
    const { rowCount } = await db.query(
      `update draft_observations d
       set base_value = old_value, base_status = old_status, base_break = old_break,
         alters = true, added_at = statement_timestamp()
       from changes c where c.outcome = 'conflict'
         and (d.draft_id, d.indicator_id, d.period) = ($1, c.indicator_id, c.period)`,
      [id],
    );
    const published = await loadStructure(db);
    const { itemConflicts } = await loadDraftItems(db, id, published);
    for (const { kind, key, field } of itemConflicts) {
      await db.query(
        `update draft_items set base = jsonb_set(coalesce(base, $5), array[$4], $5::jsonb -> $4::text)
         where (draft_id, kind, key) = ($1, $2, $3)`,
        [id, kind, key, field, published[kind].get(key)],
      );
    }
    const conflicts = (rowCount ?? 0) + itemConflicts.length;
    return conflicts > 0 ? { conflicts } : undefined;
  });
}

export function discardDraft(id: number, actor: Actor): Promise<void> {
  return changeGivingWay(async ({ db }) => {
    const { title } = await requireOpen(db, id);
    await db.query('delete from draft_observations where draft_id = $1', [id]);
    await db.query('delete from drafts where id = $1', [id]);
    await recordAudit(db, { actor, action: 'draft.removed', subject: title });
  });
}
