import type { Translated } from '@miradouro/domain/language';
import type { PoolClient } from 'pg';
import type { Actor } from '../db/audit';
import { refuse, refuseAny, type Problem } from '../problems';
import { compareDraft, IS_CORRECTION } from './compare-values';
import { checkDraft, loadDraftItems } from './draft-items';
import { requireUnpublished, type Draft } from './draft-list';
import { checkHeading } from './draft-store';
import { overlappingEmbargoes, underEmbargo } from './embargo-guard';
import { timeWithZone } from './instant';
import { mergeItems } from './merge-items';
import { releasesAhead } from './release-plan';
import { describeReversal, findReversals } from './reversals';
import type { ReleaseRecord, Structure } from './structure';

export interface Approval {
  actor: Actor;
  /** The `updatedAt` of the draft that was previewed, so that nothing unseen is approved. */
  seenAt?: string;
  /** Replaces the draft's public reason. */
  reason?: Translated;
  /** The publisher confirmed that this goes out before another draft's embargo on the same values. */
  despiteEmbargo?: boolean;
  /** The publisher confirmed that new periods go out before their release. */
  despiteRelease?: boolean;
  /** The publisher confirmed that confidential, withdrawn or corrected figures go out. */
  despiteCorrection?: boolean;
}

const REASON_NEEDED: Translated = {
  en: 'A correction needs a public reason in both languages.',
  pt: 'Uma correção exige um motivo público nas duas línguas.',
};

/** The draft that the publisher saw, with the reason that they gave it. */
export async function takeForApproval(
  db: PoolClient,
  id: number,
  approval: Approval,
): Promise<Draft> {
  const draft = await requireUnpublished(db, id);
  const { seenAt = draft.updatedAt, reason = draft.reason } = approval;
  if (seenAt !== draft.updatedAt) {
    refuse({
      en: 'Someone changed this draft after you opened it. Look it over again.',
      pt: 'Alguém alterou este rascunho depois de o ter aberto. Reveja-o.',
    });
  }
  checkHeading({ ...draft, reason });
  await db.query('update drafts set reason_pt = $2, reason_en = $3 where id = $1', [
    id,
    reason.pt,
    reason.en,
  ]);
  return { ...draft, reason };
}

async function missingReasons(db: PoolClient, { pt, en }: Translated): Promise<Problem[]> {
  const corrections = await db.query(`select from changes where ${IS_CORRECTION} limit 1`);
  if (!corrections.rowCount) return [];
  return Object.entries({ reasonPt: pt, reasonEn: en }).flatMap(([field, text]) =>
    text ? [] : [{ field, message: REASON_NEEDED }],
  );
}

function beforeRelease(
  { titlePt, titleEn, scheduledAt }: ReleaseRecord,
  timeZone: string,
): Translated {
  const time = timeWithZone(scheduledAt, timeZone);
  return {
    en: `Figures of the release "${titleEn || titlePt}" are not due until ${time}.`,
    pt: `Os valores da divulgação «${titlePt}» só estão previstos para ${time}.`,
  };
}

/** One confirmation lifts all of these, so it names them all. */
function question(field: keyof Approval, messages: Translated[]): Problem[] {
  const message = {
    en: messages.map(({ en }) => en).join('\n'),
    pt: messages.map(({ pt }) => pt).join('\n'),
  };
  return messages.length > 0 ? [{ field, message }] : [];
}

/** Refuses unless the draft may become public at `time`. */
export async function approve(
  db: PoolClient,
  { id, reason }: Draft,
  { time, published }: { time: string; published: Structure },
  { despiteEmbargo, despiteRelease, despiteCorrection }: Approval,
): Promise<void> {
  const { timeZone } = published;
  const { items } = await loadDraftItems(db, id, published);
  await checkDraft(db, id, items, published);
  await compareDraft(db, id);
  const embargoes = despiteEmbargo ? [] : await overlappingEmbargoes(db, id);
  const releases = despiteRelease ? [] : await releasesAhead(db, mergeItems(published, items));
  const reversals = despiteCorrection ? [] : await findReversals(db);
  refuseAny([
    ...(await missingReasons(db, reason)),
    ...question('despiteCorrection', reversals.map(describeReversal)),
    ...question(
      'despiteEmbargo',
      embargoes
        .filter(({ dueAt }) => dueAt > time)
        .map((embargo) => underEmbargo(embargo.example, embargo, timeZone)),
    ),
    ...question(
      'despiteRelease',
      releases
        .filter(({ release }) => release.scheduledAt > time)
        .map(({ release }) => beforeRelease(release, timeZone)),
    ),
  ]);
}
