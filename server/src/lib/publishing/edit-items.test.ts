import { describe, expect, it } from 'vitest';
import {
  draft,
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
import { readCatalog } from '../db/catalog';
import { pool } from '../db/pool';
import { getAuthority, setAuthority } from './authority';
import { restoreIndicator, retireIndicator, saveIndicator } from './edit-indicators';
import { removePublication, savePublication } from './edit-publications';
import { postponeRelease, removeRelease, repeatRelease, saveRelease } from './edit-releases';
import {
  removeSubtheme,
  removeTheme,
  reorderSubthemes,
  reorderThemes,
  saveSubtheme,
  saveTheme,
} from './edit-themes';
import { editionOf } from './edition';
import { scheduleDraft } from './publish-draft';
import { publishDue } from './publish-due';
import { releaseReadiness } from './readiness';
import { findRecord } from './structure';

withSmallCatalog();

const actor = STAFF;
const adding = { actor, isNew: true };
const editing = { actor, isNew: false };
const catalog = () => readCatalog(pool());

it("refuses a form that would undo a colleague's edit, but not one that new figures passed", async () => {
  const opened = { ...editing, edition: editionOf(await findRecord('indicators', 'nights')) };
  await publish({ observations: values('nights 2020-03 120') });
  await saveIndicator(indicator('nights', { unit: 'milhares' }), opened);
  await expect(saveIndicator(indicator('nights'), opened)).rejects.toThrow('Someone changed this');
  expect(await findRecord('indicators', 'nights')).toMatchObject({ unit: 'milhares' });

  const edition = editionOf(await getAuthority());
  await setAuthority({ region: 'Antília' }, actor, edition);
  await expect(setAuthority({ region: '' }, actor, edition)).rejects.toThrow(
    'Someone changed this',
  );
});

it('never overwrites when adding, and records only real edits', async () => {
  expect(await problemsOf(saveIndicator(indicator('nights'), adding))).toMatchObject([
    { field: 'id' },
  ]);
  const before = await publicState();
  await saveIndicator(indicator('nights'), editing);
  expect(await publicState()).toEqual(before);

  await saveIndicator(indicator('nights', { namePt: 'Dormidas' }), editing);
  expect(await select(`action, subject, detail from audit_log where actor_kind = 'staff'`)).toEqual(
    [['indicator.edited', 'nights', { fields: ['namePt'] }]],
  );
});

it('reorders themes and subthemes', async () => {
  await saveTheme({ id: 'sea', namePt: 'Mar' }, adding);
  await saveSubtheme({ themeId: 'tourism', code: 'supply', namePt: 'Oferta' }, adding);
  await reorderThemes(['sea', 'tourism'], actor);
  await reorderSubthemes('tourism', ['supply', 'stays'], actor);
  expect(await catalog()).toMatchObject({
    themes: [{ id: 'sea' }, { id: 'tourism' }],
    subthemes: [{ code: 'supply' }, { code: 'stays' }],
  });
  await expect(reorderThemes(['sea'], actor)).rejects.toThrow('changed meanwhile');
});

it('removes a theme or a subtheme only when nothing needs it', async () => {
  await expect(removeTheme('tourism', actor)).rejects.toThrow('still has');
  await expect(removeSubtheme('tourism', 'stays', actor)).rejects.toThrow('still has');
  for (const id of ['sea', 'trade']) {
    await saveTheme({ id, namePt: id }, adding);
    await saveSubtheme({ themeId: id, code: 'all', namePt: 'Tudo' }, adding);
  }
  await draft({ indicators: [indicator('fish', { themeId: 'sea', subthemeCode: 'all' })] });
  await expect(removeTheme('sea', actor)).rejects.toThrow('The draft');
  await removeSubtheme('trade', 'all', actor);
  await removeTheme('trade', actor);
  expect((await catalog()).themes.map(({ id }) => id)).toEqual(['tourism', 'sea']);
});

it('retires an indicator with a reason, announces nothing of it, and restores it', async () => {
  await expect(retireIndicator('nights', { pt: '', en: '' }, actor)).rejects.toThrow('reason');
  await retireIndicator('nights', { pt: 'Substituído', en: 'Replaced' }, actor);
  await publish({ indicators: [indicator('nights')], observations: values('nights 2020-03 1') });
  expect(await catalog()).toMatchObject({
    indicators: [{ id: 'guests' }],
    retired: [{ id: 'nights', reasonEn: 'Replaced' }],
  });
  expect(await select(`key from announcements where item_id = 'nights'`)).toEqual([]);

  await restoreIndicator('nights', actor);
  expect((await catalog()).indicators[0]).toMatchObject({ id: 'nights', latestValue: 1 });
});

it('takes the announcement away with a removed publication', async () => {
  const report = { id: 'report', titlePt: 'Boletim', themeId: 'tourism', publishedAt: inDays(-1) };
  const announced = () => select(`url from announcements where kind = 'publication'`);
  await savePublication({ ...report, url: 'https://example.org/a' }, adding);
  await savePublication({ ...report, url: 'https://example.org/b' }, editing);
  expect(await announced()).toEqual([['https://example.org/b']]);
  await removePublication('report', actor);
  expect(await announced()).toEqual([]);
});

it("sets the authority's details, and refuses wrong ones", async () => {
  const wrong = { website: 'ftp://example.org', timeZone: '+01:00', headlineIndicatorId: 'beds' };
  expect((await problemsOf(setAuthority(wrong, actor))).map(({ field }) => field)).toEqual(
    Object.keys(wrong),
  );

  const details = { name: 'SREA', timeZone: 'Atlantic/Azores', headlineIndicatorId: 'guests' };
  await setAuthority(details, actor);
  const stored = await publicState();
  await setAuthority(details, actor);
  expect(await publicState()).toEqual(stored);
  expect(await getAuthority()).toMatchObject({ ...details, nameEn: '' });
});

describe('the calendar', () => {
  it('keeps the identity and the earlier time of a postponed release', async () => {
    const planned = release('march', 5);
    await saveRelease(planned, adding);
    const [[uid]] = await select('uid from releases');
    await expect(postponeRelease('march', inDays(4), actor)).rejects.toThrow('later');
    await postponeRelease('march', inDays(9), actor);
    expect(await select('uid, sequence, state, previous_scheduled_at from releases')).toEqual([
      [uid, 1, 'postponed', new Date(planned.scheduledAt)],
    ]);

    await removeRelease('march', actor);
    expect((await catalog()).indicators[0].nextRelease).toBeNull();
  });

  it('is not put back by a file that was written before the postponements', async () => {
    const releases = [
      { ...release('march', 5), state: 'scheduled', origin: { file: 'releases.csv', row: 2 } },
    ];
    await publish({ releases });
    await postponeRelease('march', inDays(7), actor);
    await postponeRelease('march', inDays(9), actor);
    expect((await publish({ releases })).version).toBeNull();
  });

  it('repeats at the same local time, on weekdays, and not twice', async () => {
    await saveRelease({ ...release('stays-2031-01', 0), scheduledAt: '2031-01-15T11:00' }, adding);
    const repetition = { everyMonths: 1, times: 3 };
    await repeatRelease('stays-2031-01', repetition, actor);
    expect(await select('id, scheduled_at from releases order by 2 offset 1')).toEqual([
      ['stays-2031-02', new Date('2031-02-17T11:00Z')],
      ['stays-2031-03', new Date('2031-03-17T11:00Z')],
      ['stays-2031-04', new Date('2031-04-15T10:00Z')],
    ]);
    expect(await repeatRelease('stays-2031-01', repetition, actor)).toEqual([]);
  });

  it("says how far a release's figures have come", async () => {
    await saveRelease(release('march', 2, ['nights', 'guests']), adding);
    const overdue = async () => {
      await letDaysPass(4);
      const lists = await releaseReadiness();
      await letDaysPass(-4);
      return lists.overdue;
    };
    expect(await releaseReadiness()).toEqual({ today: [], overdue: [] });
    expect(await overdue()).toMatchObject([{ readiness: 'missing', indicatorCount: 2 }]);
    const id = await draft({ observations: values('nights 2020-03 120') });
    expect(await overdue()).toMatchObject([{ readiness: 'drafted', drafts: [{ id }] }]);
    await scheduleDraft(id, { releaseId: 'march' }, { actor });
    expect(await overdue()).toMatchObject([
      { readiness: 'partial', missingIndicatorIds: ['guests'] },
    ]);
    await publish({ observations: values('guests 2020-03 25') });
    expect(await overdue()).toMatchObject([{ readiness: 'ready' }]);

    await letDaysPass(4);
    await publishDue();
    expect((await releaseReadiness()).overdue).toEqual([]);
  });
});
