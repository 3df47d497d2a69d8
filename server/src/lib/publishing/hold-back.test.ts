import { describe, expect, it } from 'vitest';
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
import { scheduleDraft } from './publish-draft';
import { publishDue } from './publish-due';

withSmallCatalog();

const SOURCE = { kind: 'source', name: 'INE' };
const march = { observations: values('nights 2020-03 120') };
const states = async () => Object.fromEntries(await select('id, state from releases'));

async function after(days) {
  await letDaysPass(days);
  await publishDue();
}

describe('new periods with a release ahead', () => {
  it('wait for it, with the revisions and edits that came with them', async () => {
    const ahead = release('march', 5);
    await publish({ releases: [ahead] });
    const before = await publicState();
    const { waiting } = await publish({
      indicators: [indicator('nights', { unit: 'milhares' })],
      observations: values('nights 2020-02 0.11', 'nights 2020-03 0.12'),
    });
    expect(waiting).toMatchObject([
      { releaseId: 'march', dueAt: ahead.scheduledAt, values: 2, indicatorIds: ['nights'] },
    ]);
    expect(await publicState()).toEqual(before);

    await after(5);
    expect(await figures('nights')).toMatchObject({ '2020-02': 0.11, '2020-03': 0.12 });
    expect(await select(`unit_pt from indicators where id = 'nights'`)).toEqual([['milhares']]);
  });

  it('wait also when the release comes in the same import, or the import is backdated', async () => {
    const { waiting } = await publish(
      { ...march, releases: [release('march', 5)] },
      { at: new Date('2020-04-01') },
    );
    expect(waiting).toHaveLength(1);
  });

  it("do not hold back history, corrections, or a new indicator's first load", async () => {
    const { waiting, summary } = await publish({
      indicators: [indicator('beds')],
      observations: values('beds 2020-03 9', 'nights 2019-12 90', 'guests 2020-02 21'),
      releases: [release('march', 5, ['beds', 'nights', 'guests'])],
    });
    expect(waiting).toEqual([]);
    expect(summary.values).toMatchObject({ new: 2, revised: 1 });
  });

  it('do not hold back a value that becomes confidential, or returns after withdrawal', async () => {
    await publish({
      releases: [release('march', 5, ['nights', 'guests'])],
      observations: values('guests 2020-02 - withdrawn'),
    });
    await publish({
      observations: values(
        'nights 2020-02 - confidential',
        'nights 2020-03 120',
        'guests 2020-02 22',
      ),
    });
    expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': null });
    expect(await figures('guests')).toEqual({ '2020-02': 22 });
  });

  it('go to the release of their own indicator, and never to one before they end', async () => {
    await publish({
      releases: [release('first', 5), release('other', 9, ['guests']), release('later', 90)],
    });
    const unfinished = inDays(40).slice(0, 7);
    const { waiting } = await publish({
      observations: values(
        'nights 2020-03 1',
        'nights 2020-04 2',
        `nights ${unfinished} 3`,
        'guests 2020-03 4',
      ),
    });
    expect(waiting.map((held) => [held.releaseId, held.values])).toEqual([
      ['first', 2],
      ['other', 1],
      ['later', 1],
    ]);
  });

  it('are corrected by a later file of the same author', async () => {
    await publish({ releases: [release('march', 5)] });
    await publish({
      observations: values('nights 2020-02 999', 'nights 2020-03 999', 'nights 2020-04 9'),
    });
    await publish({
      observations: values(
        'nights 2020-02 110',
        'nights 2020-03 120',
        'nights 2020-04 - withdrawn',
      ),
    });
    await after(5);
    expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 110, '2020-03': 120 });
  });

  it("go out at once on request, and the next release's figures still wait", async () => {
    await publish({ releases: [release('march', 5), release('april', 35)] });
    await publish(march, { now: true });
    expect((await figures('nights'))['2020-03']).toBe(120);
    await after(6);
    expect(await states()).toEqual({ march: 'published', april: 'scheduled' });
    const { waiting } = await publish({ observations: values('nights 2020-04 130') });
    expect(waiting).toMatchObject([{ releaseId: 'april' }]);
  });
});

describe('figures for an overdue release', () => {
  it('go out at once and close it', async () => {
    await publish({ releases: [release('march', 5), release('april', 35)] });
    await after(6);
    expect((await publish(march)).waiting).toEqual([]);
    expect(await states()).toEqual({ march: 'published', april: 'scheduled' });
    expect((await publish({ observations: values('nights 2020-04 1') })).waiting).toHaveLength(1);
  });

  it('wait once the next release is the nearer one', async () => {
    await publish({ releases: [release('march', 5), release('april', 35)] });
    await after(33);
    expect((await publish(march)).waiting).toMatchObject([{ releaseId: 'april' }]);
  });
});

describe("a period under someone else's embargo", () => {
  async function embargo(content) {
    await scheduleDraft(await draft(content), { at: inDays(1) }, { actor: STAFF });
    return publicState();
  }

  it.each([
    ['another value', 'nights 2020-03 121', {}],
    ['another value from a source', 'nights 2020-03 121', { actor: SOURCE }],
    ['the same value, asked for now', 'nights 2020-03 120', { now: true }],
  ])('refuses %s', async (_, line, options) => {
    const before = await embargo(march);
    const attempt = publish({ observations: values('guests 2020-03 1', line) }, options);
    expect(await problemsOf(attempt)).toMatchObject([
      { origin: { row: 3 }, message: { en: expect.stringContaining('under embargo until') } },
    ]);
    expect(await publicState()).toEqual(before);
  });

  it.each(['nights 2020-03 120', 'nights 2020-03 -'])(
    'goes on waiting after "%s"',
    async (line) => {
      const before = await embargo(march);
      await publish({ observations: values(line) }, { actor: SOURCE });
      expect(await publicState()).toEqual(before);
    },
  );

  it('keeps its new indicator hidden too', async () => {
    const launch = { indicators: [indicator('beds')], observations: values('beds 2020-01 5') };
    await embargo(launch);
    await expect(publish(launch)).rejects.toThrow('beds is under embargo');
  });
});

it('does not let a waiting period out through a new, earlier release or through --now', async () => {
  await publish({ releases: [release('march', 5)] });
  await publish(march);
  await publish({ releases: [release('sooner', 1)] });
  expect((await publish(march)).waiting).toMatchObject([{ releaseId: 'march' }]);
  await expect(publish(march, { now: true })).rejects.toThrow('under embargo');
  await after(2);
  expect(await figures('nights')).not.toHaveProperty('2020-03');
});
