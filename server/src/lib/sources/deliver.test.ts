import { expect, test, vi } from 'vitest';
import {
  draft,
  figures,
  inDays,
  letDaysPass,
  publicState,
  publish,
  release,
  select,
  STAFF,
  values,
} from '../../../../dev/testing/publishing';
import { drafted, tourismTable as table, withSource } from '../../../../dev/testing/sources';
import { draftContent } from '../publishing/content';
import { listDrafts } from '../publishing/draft-list';
import { addToDraft, discardDraft } from '../publishing/drafts';
import { publishDraft, scheduleDraft, unscheduleDraft } from '../publishing/publish-draft';
import { publishDue } from '../publishing/publish-due';

vi.mock('../readers/background/read', () => import('../../../../dev/testing/read-in-process'));
const { follow, check } = await withSource();
const firstDraft = async () => (await listDrafts())[0].id;

test('new and revised figures go out by themselves', async () => {
  await follow();
  const run = await check(table('2020-02;111;20', '2020-03;120 Po;'));
  expect(run).toMatchObject({
    outcome: 'done',
    message: { en: 'Figures published: 1 new, 1 revised.' },
  });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 111, '2020-03': 120 });
  expect(await figures('guests')).toEqual({ '2020-02': 20 });
  expect(await drafted()).toEqual([]);
});

test('changes that wait for review share one draft, and a discarded one stays away', async () => {
  await follow({ automatic: false });
  expect(await drafted()).toEqual([]);
  const before = await publicState();
  await check(table('2020-03;120;'));
  await check(table('2020-03;121;22'));
  expect(await listDrafts()).toHaveLength(1);
  expect(await drafted()).toEqual(['open guests 2020-03 22', 'open nights 2020-03 121']);

  await discardDraft(await firstDraft(), STAFF);
  expect(await check(`${table('2020-03;121;22')}\n`)).toMatchObject({ outcome: 'unchanged' });
  await check(table('2020-03;121;22', '2020-04;130;'));
  expect(await drafted()).toEqual(['open nights 2020-04 130']);
  expect(await publicState()).toEqual(before);
});

test('a slip waits, and its draft goes away when the source mends it', async () => {
  await follow();
  const run = await check(table('2020-03;120000;22'));
  expect(run.message.en).toContain('looks like a slip in: nights');
  expect(await drafted()).toEqual(['open nights 2020-03 120000']);
  expect(await figures('guests')).toHaveProperty('2020-03', 22);

  await check(table('2020-03;120;22'));
  expect(await figures('nights')).toHaveProperty('2020-03', 120);
  expect(await drafted()).toEqual([]);
});

test('an early period waits for its release, and a correction replaces it', async () => {
  await publish({ releases: [release('march', 2)] });
  const id = await follow();
  const before = await publicState();
  await check(table('2020-02;111;20', '2020-03;120;'));
  expect(await drafted()).toEqual(['scheduled nights 2020-02 111', 'scheduled nights 2020-03 120']);
  await follow({ id, name: 'Renamed' });
  await check(table('2020-03;120;'));
  expect(await drafted()).toEqual(['scheduled nights 2020-03 120']);
  await check(table('2020-03;125;'));
  expect(await drafted()).toEqual(['scheduled nights 2020-03 125']);
  expect(await publicState()).toEqual(before);

  await letDaysPass(2);
  await publishDue();
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 110, '2020-03': 125 });
});

test('a publication that a publisher cancelled is not scheduled again', async () => {
  await publish({ releases: [release('march', 2)] });
  await follow();
  await check(table('2020-03;120 Po;'));
  await unscheduleDraft(await firstDraft(), STAFF);
  await check(table('2020-03;120;'));
  expect(await select(`id from drafts where state = 'scheduled'`)).toEqual([]);
});

test('a figure under staff’s embargo stays there, whatever the source says', async () => {
  await follow();
  const held = await draft({ observations: values('nights 2020-03 120') });
  await scheduleDraft(held, { at: inDays(1) }, { actor: STAFF });
  await check(table('2020-03;120;'));
  expect(await drafted()).toEqual(['scheduled nights 2020-03 120']);
  await check(table('2020-03;121;22'));
  expect(await drafted()).toEqual(['open nights 2020-03 121', 'scheduled nights 2020-03 120']);
  expect(await figures('nights')).not.toHaveProperty('2020-03');
});

test.each([
  ['nights 2020-02 115', 115],
  ['nights 2020-02 - withdrawn', null],
])('staff’s "%s" is not undone', async (line, kept) => {
  await follow();
  await publish({ observations: values(line) });
  await check(table('2020-03;120;'));
  expect(await figures('nights')).toMatchObject({ '2020-02': kept, '2020-03': 120 });

  const run = await check(table('2020-02;112;20', '2020-03;120;'));
  expect(run.message.en).toContain('differs from what staff published');
  expect(await figures('nights')).toHaveProperty('2020-02', kept);
  await check(table('2020-02;112;20', '2020-03;120;', '2020-04;130;'));
  expect(await drafted()).toEqual(['open nights 2020-02 112', 'open nights 2020-04 130']);
});

test('nor is a correction from before the link, or one made in the source’s draft', async () => {
  await publish({ observations: values('nights 2020-02 115') });
  await follow();
  expect(await drafted()).toEqual(['open nights 2020-02 110']);
  await discardDraft(await firstDraft(), STAFF);

  await check(table('2020-03;;22000'));
  await addToDraft(
    await firstDraft(),
    draftContent({ observations: values('guests 2020-03 22') }),
    STAFF,
  );
  await publishDraft(await firstDraft(), { actor: STAFF });
  await check(table('2020-03;;23'));
  expect(await figures('guests')).toHaveProperty('2020-03', 22);
});

test('a figure that staff make confidential is erased, and does not come back', async () => {
  await follow();
  await publish({ observations: values('nights 2020-02 - confidential') });
  await check(table('2020-03;120;'));
  expect(await figures('nights')).toMatchObject({ '2020-02': null, '2020-03': 120 });
  expect(await select('* from source_figures where value = 110')).toEqual([]);
  expect(await drafted()).toEqual([]);
});

test('a figure that the source makes confidential is hidden at once, even beside a slip', async () => {
  await follow({ selection: { choices: { source: 'ine', signs: {}, headerRows: [] } } });
  await check(table('2020-02;...;20', '2020-03;120000;'));
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': null });
  await check(table('2020-03;120;'));
  expect(await drafted()).toEqual(['open nights 2020-02 110', 'open nights 2020-03 120']);
});

test('a source that waits keeps asking while a figure that it hides is still public', async () => {
  const choices = { source: 'ine' as const, signs: {}, headerRows: [] };
  await follow({ automatic: false, selection: { choices } });
  const asks = { outcome: 'failed', message: { en: expect.stringContaining('stays public') } };
  expect(await check(table('2020-02;...;20'))).toMatchObject(asks);
  expect(await check()).toMatchObject(asks);

  const reason = { pt: 'Segredo estatístico', en: 'Statistical secrecy' };
  await publishDraft(await firstDraft(), { actor: STAFF, reason });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': null });
  expect(await check()).toMatchObject({ outcome: 'unchanged' });
});

test('a figure with an unknown sign is stored nowhere until staff answer', async () => {
  const id = await follow();
  const run = await check(table('2020-02;111;20', '2020-03;123 w;'));
  expect(run).toMatchObject({
    outcome: 'failed',
    message: { en: expect.stringContaining('unknown sign') },
  });
  expect(await check()).toMatchObject({ outcome: 'failed' });
  expect(await drafted()).toEqual(['open nights 2020-02 111']);
  expect(await select('* from source_figures where value = 123')).toEqual([]);

  await follow({ id, selection: { choices: { signs: { w: 'estimate' }, headerRows: [] } } });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 111, '2020-03': 123 });
});
