import { expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
  indicator,
  publicState,
  publish,
  release,
  select,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { draftContent } from './content';
import { getDraft, listDrafts } from './draft-list';
import {
  addToDraft,
  describeDraft,
  discardDraft,
  overrideConflicts,
  removeFromDraft,
} from './drafts';
import { previewContent, previewDraft } from './preview';
import { publishDraft, scheduleDraft, unscheduleDraft } from './publish-draft';

withSmallCatalog();

const actor = STAFF;
const content = (...lines) => draftContent({ observations: values(...lines) });

it('previews counts, both series, slips and the release ahead, and shows the public nothing', async () => {
  await publish({ releases: [release('march', 5)] });
  const before = await publicState();
  const given = content('nights 2020-01 100', 'nights 2020-02 111', 'nights 2020-03 120000');
  const preview = await previewDraft(await draft(given));

  const [nights] = preview.indicators;
  expect(nights.counts).toEqual({ new: 1, revised: 1, unchanged: 1, conflict: 0 });
  expect(nights.before.map(({ value }) => value)).toEqual([100, 110]);
  expect(nights.after.map(({ value }) => value)).toEqual([100, 111, 120000]);
  expect(nights.slips).toMatchObject([{ period: '2020-03', kind: 'thousandfold' }]);
  expect(preview.releasesAhead).toMatchObject([
    { release: { id: 'march' }, indicatorIds: ['nights'] },
  ]);
  expect((await previewContent(given)).indicators).toEqual(preview.indicators);
  expect(await publicState()).toEqual(before);
});

it('is built up in steps, and published with its reason', async () => {
  const id = await draft({ indicators: [indicator('beds')] });
  await addToDraft(
    id,
    content('beds 2020-01 5', 'beds 2020-02 6', 'nights 2020-02 1', 'guests 2020-03 2'),
    actor,
  );
  await addToDraft(id, content('nights 2020-02 112', 'beds 2020-01 -'), actor);
  await removeFromDraft(id, { kind: 'indicators', key: 'guests' }, actor);
  await removeFromDraft(id, { kind: 'indicators', key: 'beds', period: '2020-02' }, actor);
  await describeDraft(id, { title: 'Correção', reason: { pt: 'Gralha', en: 'Typo' } }, actor);
  await publishDraft(id, { actor });

  expect(await figures('beds')).toEqual({ '2020-01': 5 });
  expect(await figures('guests')).toEqual({ '2020-02': 20 });
  expect(await figures('nights')).toMatchObject({ '2020-02': 112 });
  expect(await select('reason_en from revisions')).toEqual([['Typo']]);
  expect(await listDrafts()).toMatchObject([
    { state: 'published', summary: { values: { new: 1, revised: 1 } } },
  ]);
  await expect(publishDraft(id, { actor })).rejects.toThrow('already published');
});

it('refuses an addition that contradicts the values that it has', async () => {
  const id = await draft({
    indicators: [indicator('beds')],
    observations: values('beds 2020-01 5'),
  });
  const annual = draftContent({ indicators: [indicator('beds', { periodicity: 'annual' })] });
  await expect(addToDraft(id, annual, actor)).rejects.toThrow('periodicity');
});

it('cannot be changed or discarded under embargo', async () => {
  const id = await draft(content('nights 2020-03 120'));
  await expect(scheduleDraft(id, { at: inDays(-1) }, { actor })).rejects.toThrow('already passed');
  await scheduleDraft(id, { at: inDays(1) }, { actor });
  await expect(addToDraft(id, content('nights 2020-03 1'), actor)).rejects.toThrow('under embargo');
  await expect(discardDraft(id, actor)).rejects.toThrow('under embargo');

  await unscheduleDraft(id, actor);
  await discardDraft(id, actor);
  expect(await getDraft(id)).toBeUndefined();
  expect(await select('* from draft_observations')).toEqual([]);
});

it('is not published with changes that the publisher has not seen', async () => {
  const id = await draft(content('nights 2020-03 120'));
  const seenAt = (await getDraft(id)).updatedAt;
  await addToDraft(id, content('nights 2020-03 999'), actor);
  await expect(publishDraft(id, { actor, seenAt })).rejects.toThrow('Someone changed');
});

it("goes out before another draft's embargo only when the publisher confirms it", async () => {
  await scheduleDraft(await draft(content('nights 2020-03 120')), { at: inDays(2) }, { actor });
  const id = await draft(content('nights 2020-03 121'));
  expect((await previewDraft(id)).overlaps).toMatchObject([
    { count: 1, example: 'nights 2020-03' },
  ]);
  await expect(publishDraft(id, { actor })).rejects.toThrow('under embargo');
  await expect(scheduleDraft(id, { at: inDays(1) }, { actor })).rejects.toThrow('under embargo');
  await publishDraft(id, { actor, despiteEmbargo: true });
  expect((await figures('nights'))['2020-03']).toBe(121);
});

async function outrunDraft() {
  const id = await draft({
    indicators: [indicator('nights', { namePt: 'Noites', source: 'INE' })],
    observations: values('nights 2020-02 111'),
  });
  await publish({
    indicators: [indicator('nights', { namePt: 'Dormidas', decimals: 1 })],
    observations: values('nights 2020-02 115'),
  });
  return id;
}
const nightsFacts = () => select(`name_pt, source, decimals from indicators where id = 'nights'`);

it('leaves out what changed meanwhile, and still lists it afterwards', async () => {
  const id = await outrunDraft();
  const summary = await publishDraft(id, { actor });

  expect(summary.itemConflicts).toEqual([{ kind: 'indicators', key: 'nights', field: 'namePt' }]);
  expect(await nightsFacts()).toEqual([['Dormidas', 'INE', 1]]);
  expect((await previewDraft(id)).indicators[0].changes).toMatchObject([
    { outcome: 'conflict', published: { value: 115 }, drafted: { value: 111 } },
  ]);
});

it('replaces what changed meanwhile when staff say so', async () => {
  const id = await outrunDraft();
  await overrideConflicts(id, actor);
  await publishDraft(id, { actor });
  expect(await nightsFacts()).toEqual([['Noites', 'INE', 1]]);
  expect((await figures('nights'))['2020-02']).toBe(111);
});

it('lets a newer draft revise what an older one published', async () => {
  const older = await draft(content('nights 2020-03 120 provisional'));
  const newer = await draft(content('nights 2020-03 123'));
  await publishDraft(older, { actor });
  await publishDraft(newer, { actor });
  expect((await figures('nights'))['2020-03']).toBe(123);
});
