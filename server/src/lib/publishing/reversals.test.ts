import { describe, expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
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
import { previewDraft } from './preview';
import { publishDraft, scheduleDraft } from './publish-draft';
import { publishDue } from './publish-due';

withSmallCatalog();

const by = { actor: STAFF };
const oldFile = { observations: values('nights 2020-01 100', 'nights 2020-02 110') };
const correct = async (line) => publishDraft(await draft({ observations: values(line) }), by);

describe.each([
  ['corrected', 'nights 2020-02 112', 'was-corrected'],
  ['withdrawn', 'nights 2020-02 - withdrawn', 'was-corrected'],
  ['made confidential', 'nights 2020-02 - confidential', 'was-confidential'],
])('a file from before a figure was %s', (_, correction, slip) => {
  it('is refused as an import, unless it comes with a reason', async () => {
    await correct(correction);
    const before = await publicState();
    expect(await problemsOf(publish(oldFile))).toMatchObject([
      { origin: { row: 3 }, message: { en: expect.stringContaining('--reason') } },
    ]);
    expect(await publicState()).toEqual(before);

    await publish(oldFile, { reason: { pt: 'Confirmado', en: '' } });
    expect((await figures('nights'))['2020-02']).toBe(110);
  });

  it('is pointed out in a draft, which the publisher must confirm', async () => {
    await correct(correction);
    const id = await draft(oldFile);
    const { indicators } = await previewDraft(id);
    expect(indicators[0].slips).toMatchObject([{ period: '2020-02', kind: slip, value: 110 }]);
    expect(await problemsOf(publishDraft(id, by))).toMatchObject([{ field: 'despiteCorrection' }]);
    await publishDraft(id, { ...by, despiteCorrection: true });
    expect((await figures('nights'))['2020-02']).toBe(110);
  });
});

it('lets a routine revision return to an earlier figure', async () => {
  await publish({ observations: values('nights 2020-02 111') });
  await publish(oldFile);
  expect((await figures('nights'))['2020-02']).toBe(110);
});

it('keeps a correction when a newer draft only makes the old figure final', async () => {
  await publish({ observations: values('nights 2020-03 120 provisional') });
  const correction = await draft({ observations: values('nights 2020-03 125 provisional') });
  await scheduleDraft(
    await draft({ observations: values('nights 2020-03 120') }),
    { at: inDays(1) },
    by,
  );
  await publishDraft(correction, { ...by, despiteEmbargo: true });
  await letDaysPass(1);
  await publishDue();
  expect((await figures('nights'))['2020-03']).toBe(125);
});

it('hides a withdrawn figure at once, although its file has a period that waits', async () => {
  await publish({
    releases: [release('march', 5)],
    observations: values('nights 2020-01 - withdrawn'),
  });
  await publish({ observations: values('nights 2020-01 - confidential', 'nights 2020-03 120') });
  expect(await select('* from revisions')).toEqual([]);
  expect(await figures('nights')).not.toHaveProperty('2020-03');
});
