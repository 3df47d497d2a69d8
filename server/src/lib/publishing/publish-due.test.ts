import { beforeEach, describe, expect, it } from 'vitest';
import {
  draft,
  figures,
  inDays,
  indicator,
  letDaysPass,
  publicState,
  publish,
  release,
  select,
  STAFF,
  values,
  withSmallCatalog,
} from '../../../../dev/testing/publishing';
import { getDraft } from './draft-list';
import { postponeRelease, removeRelease, saveRelease } from './edit-releases';
import { startEmbargoClock } from './embargo-clock';
import { scheduleDraft } from './publish-draft';
import { publishDue, timeUntilDue } from './publish-due';

withSmallCatalog();

const actor = STAFF;
const march = { observations: values('nights 2020-03 120') };

describe('a draft tied to a release', () => {
  let planned;
  let before;

  beforeEach(async () => {
    planned = release('march', 5);
    await publish({ releases: [planned] });
    before = await publicState();
    const id = await draft({
      indicators: [indicator('beds')],
      observations: values('nights 2020-03 120', 'beds 2020-03 7'),
    });
    await scheduleDraft(id, { releaseId: 'march' }, { actor });
  });

  it('shows nothing before its time', async () => {
    await publishDue();
    expect(await publicState()).toEqual(before);
  });

  it('changes everything in one version, once, however late and however many ask', async () => {
    await letDaysPass(20);
    await Promise.all([publishDue(), publishDue(), publishDue()]);

    const [[version]] = await select('version from catalog_state');
    expect(
      await select(`key from announcements where catalog_version = ${version} order by 1`),
    ).toEqual([['figures:nights:2020-03'], ['indicator:beds']]);
    expect(
      await select(
        `last_updated, next_release, headline -> 'latestValue' from indicators where id = 'nights'`,
      ),
    ).toEqual([[new Date(Number(version)), null, 120]]);
    expect(await select('state from releases')).toEqual([['published']]);
    expect(await select('job, outcome from job_runs')).toEqual([['embargo', 'done']]);
    expect(await select(`action from audit_log where actor_kind = 'schedule'`)).toEqual([
      ['draft.published'],
    ]);
    expect(await timeUntilDue()).toBe(Infinity);
  });

  it('moves with a postponement', async () => {
    await postponeRelease('march', inDays(8), actor);
    await letDaysPass(6);
    await publishDue();
    expect(await figures('beds')).toEqual({});
    await letDaysPass(2);
    await publishDue();
    expect(await figures('beds')).toEqual({ '2020-03': 7 });
  });

  it.each([
    ['marked published', { state: 'published' }],
    ['moved into the past', { scheduledAt: inDays(-1) }],
    ['brought forward', { scheduledAt: inDays(1) }],
    ['postponed with no new time', { state: 'postponed' }],
  ])('stops an import or an editor from having the release %s', async (_, edit) => {
    const edited = { ...planned, ...edit };
    await expect(publish({ releases: [edited] })).rejects.toThrow('under embargo');
    await expect(saveRelease(edited, { actor, isNew: false })).rejects.toThrow('under embargo');
    await expect(draft({ releases: [edited] })).rejects.toThrow('under embargo');
    expect(await publicState()).toEqual(before);
  });

  it('lets a publisher bring the release forward, but not into the past', async () => {
    const asPublisher = { actor, isNew: false, mayAdvanceEmbargo: true };
    await expect(saveRelease(release('march', -1), asPublisher)).rejects.toThrow('into the past');
    const sooner = release('march', 1);
    await saveRelease(sooner, asPublisher);
    expect(await select('due_at from embargoes')).toEqual([[new Date(sooner.scheduledAt)]]);
  });

  it('keeps the release from being removed', async () => {
    await expect(removeRelease('march', actor)).rejects.toThrow('waits for this release');
  });
});

it('publishes by the clock, once and not early, with two clocks running', async () => {
  await scheduleDraft(await draft(march), { at: inDays(1) }, { actor });
  const stops = [startEmbargoClock(), startEmbargoClock()];
  await letDaysPass(1 - 1.5 / 86_400);
  await expect.poll(() => figures('nights'), { timeout: 60_000 }).toHaveProperty('2020-03');
  await Promise.all(stops.map((stop) => stop()));

  expect(await select('published_at >= publish_at from drafts')).toEqual([[true]]);
  expect(await select('outcome from job_runs')).toEqual([['done']]);
});

it('does not undo a correction made meanwhile, and tells staff', async () => {
  const id = await draft({ observations: values('nights 2020-02 110', 'nights 2020-03 120') });
  await scheduleDraft(id, { at: inDays(1) }, { actor });
  await publish({ observations: values('nights 2020-02 115') });
  await letDaysPass(1);
  await publishDue();

  expect(await figures('nights')).toMatchObject({ '2020-02': 115, '2020-03': 120 });
  expect(await select('outcome, message_en from job_runs')).toEqual([
    ['failed', expect.stringContaining('changed them meanwhile: 1')],
  ]);
});

it('sets aside a draft that no longer fits, and publishes the others', async () => {
  await publish({ indicators: [indicator('beds')] });
  const ids = [await draft(march), await draft({ observations: values('beds 2020-03 7') })];
  const at = inDays(1);
  for (const id of ids) await scheduleDraft(id, { at }, { actor });
  await publish({ indicators: [indicator('beds', { periodicity: 'annual' })] });
  await letDaysPass(1);
  await publishDue();

  expect(await getDraft(ids[0])).toMatchObject({ state: 'published' });
  expect(await getDraft(ids[1])).toMatchObject({ state: 'failed' });
  expect(await figures('beds')).toEqual({});
  expect(await timeUntilDue()).toBe(Infinity);
});

it('keeps the unit that embargoed values were prepared in', async () => {
  await scheduleDraft(await draft(march), { at: inDays(1) }, { actor });
  const inThousands = { indicators: [indicator('nights', { unit: 'milhares' })] };
  await expect(publish(inThousands)).rejects.toThrow('The unit cannot change now');
  const { version } = await publish({ indicators: [indicator('nights', { namePt: 'Dormidas' })] });
  expect(version).not.toBeNull();
});

it('hides a future publication, and shows and announces it on time', async () => {
  const before = await publicState();
  const report = {
    id: 'report',
    titlePt: 'Boletim',
    themeId: 'tourism',
    url: 'https://example.org/b',
  };
  await publish({ publications: [{ ...report, publishedAt: inDays(1) }] });
  const olderFile = { publications: [{ ...report, publishedAt: inDays(-1) }] };
  await expect(publish(olderFile)).rejects.toThrow('report is hidden until');
  expect(await publicState()).toEqual(before);

  await letDaysPass(1);
  await publishDue();
  expect(await select('visible from publications')).toEqual([[true]]);
  expect(
    await select('key, url from announcements join catalog_state on version = catalog_version'),
  ).toEqual([['publication:report', report.url]]);
});

it("moves an indicator's next release on as time passes, in the authority's zone", async () => {
  await publish({ releases: [release('march', 1)] });
  await publish({ releases: [{ ...release('far', 0), scheduledAt: '2099-07-16T23:30:00Z' }] });
  await letDaysPass(2);
  expect(await timeUntilDue()).toBeLessThan(0);
  await publishDue();
  expect(await select(`next_release::text from indicators where id = 'nights'`)).toEqual([
    ['2099-07-15'],
  ]);
});
