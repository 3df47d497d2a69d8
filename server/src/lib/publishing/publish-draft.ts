import type { PoolClient } from 'pg';
import { recordAudit, type Actor } from '../db/audit';
import { refuse, refuseAny } from '../problems';
import { applyDraft } from './apply-draft';
import { approve, takeForApproval, type Approval } from './approval';
import { requireUnpublished, type Draft } from './draft-list';
import { existing } from './edit-items';
import { changeCatalog } from './gate';
import { changeGivingWay } from './give-way';
import { toInstant } from './instant';
import { splitByRelease } from './split-draft';
import { loadStructure, type Structure } from './structure';
import type { Summary } from './summary';
import { TIME_HAS_PASSED } from './words';

// What only publishers may do. The caller checks the role.

/** A time without an offset is in the authority's zone. */
export type EmbargoEnd = { at: string } | { releaseId: string };

/** Publishes a draft now, also one that was waiting for a later time. */
export function publishDraft(id: number, approval: Approval): Promise<Summary> {
  return changeGivingWay(async (change) => {
    const published = await loadStructure(change.db);
    const draft = await takeForApproval(change.db, id, approval);
    await approve(change.db, draft, { time: published.now, published }, approval);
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

async function embargo(
  db: PoolClient,
  draft: Draft,
  { end, published }: { end: EmbargoEnd; published: Structure },
  approval: Approval,
): Promise<void> {
  const time = timeOf(end, published);
  await approve(db, draft, { time, published }, approval);
  await db.query(
    `update drafts set state = 'scheduled', automatic = false, publish_at = $2, release_id = $3
     where id = $1`,
    'at' in end ? [draft.id, time, null] : [draft.id, null, end.releaseId],
  );
  await recordAudit(db, {
    actor: approval.actor,
    action: 'draft.scheduled',
    subject: draft.title,
    detail: { draftId: draft.id, ...end, at: time },
  });
}

/** Puts a draft under embargo, or moves its embargo. */
export function scheduleDraft(id: number, end: EmbargoEnd, approval: Approval): Promise<void> {
  return changeGivingWay(async ({ db }) => {
    const published = await loadStructure(db);
    await embargo(db, await takeForApproval(db, id, approval), { end, published }, approval);
  });
}

/** Puts each new period under embargo until its own release. Gives the number of drafts that takes. */
export function scheduleByRelease(id: number, approval: Approval): Promise<number> {
  return changeGivingWay(async ({ db }) => {
    const published = await loadStructure(db);
    const parts = await splitByRelease(db, await takeForApproval(db, id, approval), published);
    if (parts.length === 0) {
      refuse({
        en: 'No release is ahead for these figures any more. Choose a time, or publish now.',
        pt: 'Já não há divulgações futuras para estes valores. Escolha uma hora ou publique agora.',
      });
    }
    for (const { draft, release } of parts) {
      // The calendar does not know yet of a release that the draft itself adds or moves.
      const isOnCalendar = published.releases.get(release.id)?.scheduledAt === release.scheduledAt;
      const end = isOnCalendar ? { releaseId: release.id } : { at: release.scheduledAt };
      await embargo(db, draft, { end, published }, approval);
    }
    return parts.length;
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
