import { describe, expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
  indicator,
  letDaysPass,
  publicState,
  publish,
  release,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { postponeRelease, removeRelease, repeatRelease, saveRelease } from './edit-releases';
import { previewDraft } from './preview';
import { scheduleDraft } from './publish-draft';
import { publishDue } from './publish-due';

withSmallCatalog();

const march = { observations: values('nights 2020-03 120') };
const by = { actor: STAFF };
const waitsFor = async (...lines) =>
  (await publish({ observations: values(...lines) })).waiting.map(({ releaseId }) => releaseId);

async function after(days) {
  await letDaysPass(days);
  await publishDue();
}

describe('the release that a new period waits for', () => {
  it('is its own, also when that is postponed past the next', async () => {
    await publish({ releases: [release('march', 5), release('april', 35)] });
    await postponeRelease('march', inDays(40), STAFF);
    expect(await waitsFor('nights 2020-03 120')).toEqual(['march']);
  });

  it('is a postponed one, and not one that was missed before it', async () => {
    await publish({ releases: [release('missed', 1), release('next', 31)] });
    await after(28);
    await postponeRelease('next', inDays(40), STAFF);
    expect(await waitsFor('nights 2020-03 120')).toEqual(['next']);
  });

  describe('follows the rhythm of the series', () => {
    async function deliver(line) {
      const ids = [line.split(' ')[0]];
      await publish({
        indicators: [indicator('gdp', { periodicity: 'quarterly' })],
        observations: values('gdp 2019-Q4 1'),
        releases: [0, 1, 2, 3].map((month) => release(`month-${month}`, 1 + month * 30, ids)),
      });
      await waitsFor(line);
      await after(2);
    }

    it('when two months come in one file', async () => {
      await deliver('nights 2020-03 120');
      expect(await waitsFor('nights 2020-04 1', 'nights 2020-05 2')).toEqual([
        'month-1',
        'month-2',
      ]);
    });

    it('when the first of them is overdue', async () => {
      await deliver('nights 2020-03 120');
      await after(31);
      expect(await waitsFor('nights 2020-04 1', 'nights 2020-05 2')).toEqual(['month-2']);
      expect(
        Object.keys(await figures('nights'))
          .sort()
          .at(-1),
      ).toBe('2020-04');
    });

    it('but lets missed months catch up together', async () => {
      await deliver('nights 2020-03 120');
      await after(85);
      const missed = ['04', '05', '06'].map((month) => `nights 2020-${month} 1`);
      expect(await waitsFor(...missed)).toEqual(['month-3']);
    });

    it('when a monthly release lists a quarterly series', async () => {
      await deliver('gdp 2020-Q1 2');
      await after(70);
      expect(await waitsFor('gdp 2020-Q2 3')).toEqual(['month-3']);
    });
  });
});

describe('a calendar change that would leave a scheduled draft ahead of its release', () => {
  const REFUSAL = 'The draft "Turismo" would still publish nights 2020-03';

  async function scheduleAtReleaseTime() {
    const own = release('march', 5);
    await publish({ releases: [own] });
    await scheduleDraft(await draft(march), { at: own.scheduledAt }, by);
  }

  it.each([
    ['postponed on the desk', () => postponeRelease('march', inDays(9), STAFF)],
    ['postponed by a file', () => publish({ releases: [release('march', 9)] })],
    ['postponed by another draft', () => draft({ releases: [release('march', 9)] })],
    ['removed', () => removeRelease('march', STAFF)],
  ])('is refused when the release is %s', async (_, change) => {
    await scheduleAtReleaseTime();
    const before = await publicState();
    await expect(change()).rejects.toThrow(REFUSAL);
    expect(await publicState()).toEqual(before);
  });

  it('is refused when the draft is tied to another release', async () => {
    await publish({ releases: [release('march', 5), release('other', 6, ['guests'])] });
    await scheduleDraft(await draft(march), { releaseId: 'other' }, by);
    await expect(postponeRelease('march', inDays(9), STAFF)).rejects.toThrow(REFUSAL);
  });

  it('is refused when the release loses the indicator', async () => {
    const own = release('march', 5, ['nights', 'guests']);
    await publish({ releases: [own] });
    await scheduleDraft(await draft(march), { releaseId: 'march' }, by);
    const edit = saveRelease({ ...own, indicatorIds: ['guests'] }, { ...by, isNew: false });
    await expect(edit).rejects.toThrow(REFUSAL);
  });

  it('is refused when a later release is added, or gains the indicator', async () => {
    const other = release('other', 5, ['guests']);
    await publish({ releases: [other] });
    await scheduleDraft(await draft(march), { at: inDays(2) }, by);
    await expect(publish({ releases: [release('march', 5)] })).rejects.toThrow(REFUSAL);
    const edit = saveRelease({ ...other, indicatorIds: ['nights'] }, { ...by, isNew: false });
    await expect(edit).rejects.toThrow(REFUSAL);
  });

  it('is not seen in a repeat, or in what the publisher has confirmed', async () => {
    await scheduleAtReleaseTime();
    expect(await repeatRelease('march', { everyMonths: 1, times: 2 }, STAFF)).toHaveLength(2);

    const early = await draft({
      observations: values('guests 2020-03 21'),
      releases: [release('other', 5, ['guests'])],
    });
    await scheduleDraft(early, { at: inDays(1) }, { ...by, despiteRelease: true });
    expect((await previewDraft(early)).problems).toEqual([]);
  });
});
