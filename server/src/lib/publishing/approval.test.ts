import { expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
  indicator,
  letDaysPass,
  problemsOf,
  publicState,
  publish,
  release,
  select,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { listDrafts } from './draft-list';
import { NO_REASON } from './draft-store';
import { postponeRelease } from './edit-releases';
import { publishDraft, scheduleByRelease, scheduleDraft } from './publish-draft';
import { publishDue } from './publish-due';

withSmallCatalog();

const actor = STAFF;
const fieldsAtFault = async (attempt) => (await problemsOf(attempt)).map(({ field }) => field);
const after = (days) => letDaysPass(days).then(publishDue);

it.each(['nights 2020-02 111', 'nights 2020-02 - withdrawn', 'nights 2020-02 - confidential'])(
  'needs a reason in both languages for %s',
  async (line) => {
    const id = await draft({ observations: values(line) }, NO_REASON);
    expect(await fieldsAtFault(publishDraft(id, { actor }))).toEqual(['reasonPt', 'reasonEn']);
    const half = { actor, reason: { pt: 'Gralha', en: '' } };
    expect(await fieldsAtFault(scheduleDraft(id, { at: inDays(1) }, half))).toEqual(['reasonEn']);
    await publishDraft(id, { actor, reason: { pt: 'Gralha', en: 'Typo' } });
    expect((await figures('nights'))['2020-02']).not.toBe(110);
  },
);

it('needs no reason to revise a provisional value', async () => {
  await publish({ observations: values('nights 2020-03 120 provisional') });
  await publishDraft(await draft({ observations: values('nights 2020-03 121') }, NO_REASON), {
    actor,
  });
  expect((await figures('nights'))['2020-03']).toBe(121);
});

it('lets a new period out before its release only when the publisher confirms it', async () => {
  await publish({ releases: [release('other', 2, []), release('march', 5)] });
  const id = await draft({ observations: values('nights 2020-03 120') });
  expect(await fieldsAtFault(publishDraft(id, { actor }))).toEqual(['despiteRelease']);
  for (const end of [{ at: inDays(4) }, { releaseId: 'other' }]) {
    expect(await fieldsAtFault(scheduleDraft(id, end, { actor }))).toEqual(['despiteRelease']);
  }
  await publishDraft(id, { actor, despiteRelease: true });
  expect((await figures('nights'))['2020-03']).toBe(120);
});

it('sends each figure with its own release, also when a postponement swaps their order', async () => {
  await publish({ releases: [release('stays', 2), release('arrivals', 4, ['guests'])] });
  const before = await publicState();
  const id = await draft({
    indicators: [indicator('nights', { unit: 'mil' }), indicator('beds')],
    observations: values(
      'nights 2020-02 111',
      'nights 2020-03 120',
      'guests 2020-03 21',
      'beds 2020-03 5',
    ),
  });
  expect(await scheduleByRelease(id, { actor })).toBe(2);
  expect(await publicState()).toEqual(before);
  await postponeRelease('stays', inDays(6), actor);
  const unit = () => select(`unit_pt from indicators where id = 'nights'`);

  await after(5);
  expect(await figures('guests')).toEqual({ '2020-02': 20, '2020-03': 21 });
  expect(await figures('beds')).toEqual({ '2020-03': 5 });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 110 });
  expect(await unit()).toEqual([['n.º']]);

  await after(2);
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 111, '2020-03': 120 });
  expect(await unit()).toEqual([['mil']]);
  expect(await select('reason_en from revisions')).toEqual([['Revision']]);
});

it('waits for the new time of a release that the draft itself postpones', async () => {
  await publish({ releases: [release('march', 2)] });
  const postponed = release('march', 6);
  const id = await draft({ releases: [postponed], observations: values('nights 2020-03 120') });
  await scheduleByRelease(id, { actor });
  expect(await listDrafts()).toMatchObject([{ dueAt: postponed.scheduledAt }]);
});

it('leaves a draft whole when one of its parts is refused', async () => {
  await publish({ releases: [release('stays', 2), release('arrivals', 4, ['guests'])] });
  const observations = values('nights 2020-03 120', 'guests 2020-02 19', 'guests 2020-03 21');
  const id = await draft({ observations }, NO_REASON);
  await expect(scheduleByRelease(id, { actor })).rejects.toThrow('public reason');
  expect(await listDrafts()).toMatchObject([{ id, state: 'open' }]);
  expect(await select('distinct draft_id from draft_observations')).toEqual([[id]]);
});
