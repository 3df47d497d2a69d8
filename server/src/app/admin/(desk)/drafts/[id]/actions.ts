'use server';

import { revalidatePath } from 'next/cache';
import { z } from 'zod';
import { commonWords } from '../../../../../components/words';
import {
  localTimeField,
  optionalText,
  requiredText,
  wholeNumberField,
} from '../../../../../lib/desk/fields';
import type { Approval } from '../../../../../lib/publishing/approval';
import { ITEM_KINDS } from '../../../../../lib/publishing/content';
import {
  describeDraft,
  discardDraft,
  overrideConflicts,
  removeFromDraft,
} from '../../../../../lib/publishing/drafts';
import {
  publishDraft,
  scheduleByRelease,
  scheduleDraft,
  unscheduleDraft,
} from '../../../../../lib/publishing/publish-draft';
import { staffAction } from '../../../../../lib/staff/guard';
import type { Desk } from '../../../../../lib/staff/visitor';
import { decisionWords } from './decision-words';

const LIST = '/admin/drafts';

const draft = z.object({ id: wholeNumberField });
const heading = draft.extend({
  title: requiredText(),
  reasonPt: optionalText(),
  reasonEn: optionalText(),
});
const removal = draft.extend({
  kind: z.enum(ITEM_KINDS),
  key: requiredText(),
  period: optionalText().optional(),
});
const approved = draft.extend({
  seenAt: requiredText(),
  reasonPt: optionalText().optional(),
  reasonEn: optionalText().default(''),
  despiteEmbargo: z.stringbool().default(false),
  despiteRelease: z.stringbool().default(false),
  despiteCorrection: z.stringbool().default(false),
});
const embargo = z.discriminatedUnion('when', [
  approved.extend({ when: z.literal('own') }),
  approved.extend({ when: z.literal('release'), releaseId: requiredText() }),
  approved.extend({ when: z.literal('time'), at: localTimeField }),
]);

function approvalOf(input: z.output<typeof approved>, { actor }: Desk): Approval {
  const {
    seenAt,
    reasonPt: pt,
    reasonEn: en,
    despiteEmbargo,
    despiteRelease,
    despiteCorrection,
  } = input;
  // Also after a refusal, which may ask the publisher to look at what has changed.
  revalidatePath(`${LIST}/${input.id}`);
  return {
    actor,
    seenAt,
    despiteEmbargo,
    despiteRelease,
    despiteCorrection,
    reason: pt === undefined ? undefined : { pt, en },
  };
}

export const describe = staffAction(
  'editor',
  heading,
  async ({ id, title, reasonPt, reasonEn }, desk) => {
    await describeDraft(id, { title, reason: { pt: reasonPt, en: reasonEn } }, desk.actor);
    return { message: commonWords[desk.language].saved };
  },
);

export const takeOut = staffAction('editor', removal, async ({ id, kind, key, period }, desk) => {
  await removeFromDraft(id, { kind, key, period: period || undefined }, desk.actor);
  return { message: decisionWords[desk.language].done.removed };
});

export const override = staffAction('editor', draft, async ({ id }, desk) => {
  await overrideConflicts(id, desk.actor);
  return { message: commonWords[desk.language].saved };
});

export const discard = staffAction('editor', draft, async ({ id }, desk) => {
  await discardDraft(id, desk.actor);
  return { message: decisionWords[desk.language].done.discarded, goTo: LIST };
});

export const publish = staffAction('publisher', approved, async (input, desk) => {
  await publishDraft(input.id, approvalOf(input, desk));
  return { message: decisionWords[desk.language].done.published };
});

export const schedule = staffAction('publisher', embargo, async (input, desk) => {
  const { done } = decisionWords[desk.language];
  const approval = approvalOf(input, desk);
  if (input.when === 'own') {
    const drafts = await scheduleByRelease(input.id, approval);
    if (drafts > 1) return { message: done.split(drafts), goTo: LIST };
  } else {
    const end = input.when === 'time' ? { at: input.at } : { releaseId: input.releaseId };
    await scheduleDraft(input.id, end, approval);
  }
  return { message: done.scheduled };
});

export const unschedule = staffAction('publisher', draft, async ({ id }, desk) => {
  await unscheduleDraft(id, desk.actor);
  return { message: decisionWords[desk.language].done.unscheduled };
});
