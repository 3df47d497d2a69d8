import { recordAudit, type Actor } from '../db/audit';
import type { Queryable } from '../db/pool';
import { refuse, refuseAny } from '../problems';
import { applyDraft } from './apply-draft';
import { checkDraft, loadDraftItems } from './draft-items';
import { requireUnpublished, type Draft } from './draft-list';
import { editStructure, existing } from './edit-items';
import { overlappingEmbargoes, underEmbargo } from './embargo-guard';
import { changeCatalog } from './gate';
import { toInstant } from './instant';
import type { Structure } from './structure';
import type { Summary } from './summary';
import { TIME_HAS_PASSED } from './words';

// What only publishers may do. The caller checks the role.

export interface Approval {
  actor: Actor;
  /** The `updatedAt` of the draft that was previewed, so that nothing unseen is approved. */
  seenAt?: string;
  /** The publisher confirmed that this goes out before another draft's embargo on the same values. */
  despiteEmbargo?: boolean;
}

/** A time without an offset is in the authority's zone. */
export type EmbargoEnd = { at: string } | { releaseId: string };

async function approve(
  db: Queryable,
  id: number,
  { seenAt, despiteEmbargo }: Approval,
  { time, timeZone }: { time: string; timeZone: string },
): Promise<Draft> {
  const draft = await requireUnpublished(db, id);
  if (seenAt !== undefined && seenAt !== draft.updatedAt) {
    refuse({
      en: 'Someone changed this draft after you opened it. Look it over again.',
      pt: 'Alguém alterou este rascunho depois de o ter aberto. Reveja-o.',
    });
  }
  const embargoes = despiteEmbargo ? [] : await overlappingEmbargoes(db, id);
  refuseAny(
    embargoes
      .filter(({ dueAt }) => dueAt > time)
      .map((embargo) => ({
        field: 'despiteEmbargo',
        message: underEmbargo(embargo.example, embargo, timeZone),
      })),
  );
  return draft;
}

/** Publishes a draft now, also one that was waiting for a later time. */
export function publishDraft(id: number, approval: Approval): Promise<Summary> {
  return editStructure(async (change, { now, timeZone }) => {
    const draft = await approve(change.db, id, approval, { time: now, timeZone });
    return applyDraft(change, draft, approval.actor);
  });
}

function timeOf(end: EmbargoEnd, published: Structure): string {
  const [field, time] =
    'at' in end
      ? ['at', toInstant(end.at, published.timeZone, 'at')]
      : ['releaseId', existing(published, 'releases', end.releaseId).scheduledAt];
  if (time <= published.now) refuseAny([{ field, message: TIME_HAS_PASSED }]);
  return time;
}

/** Puts a draft under embargo, or moves its embargo. */
export function scheduleDraft(id: number, end: EmbargoEnd, approval: Approval): Promise<void> {
  return editStructure(async ({ db }, published) => {
    const time = timeOf(end, published);
    const { title } = await approve(db, id, approval, { time, timeZone: published.timeZone });
    await checkDraft(db, id, (await loadDraftItems(db, id, published)).items, published);
    await db.query(
      `update drafts set state = 'scheduled', automatic = false, publish_at = $2, release_id = $3
       where id = $1`,
      'at' in end ? [id, time, null] : [id, null, end.releaseId],
    );
    const detail = { draftId: id, ...end, at: time };
    await recordAudit(db, {
      actor: approval.actor,
      action: 'draft.scheduled',
      subject: title,
      detail,
    });
  });
}

/** Cancels a draft's publication. It stays unpublished, and can be edited again. */
export function unscheduleDraft(id: number, actor: Actor): Promise<void> {
  return changeCatalog(async ({ db }) => {
    const { title, state } = await requireUnpublished(db, id);
    if (state === 'open') return;
    await db.query(
      `update drafts set state = 'open', automatic = false, publish_at = null, release_id = null
       where id = $1`,
      [id],
    );
    await recordAudit(db, {
      actor,
      action: 'draft.unscheduled',
      subject: title,
      detail: { draftId: id },
    });
  });
}
