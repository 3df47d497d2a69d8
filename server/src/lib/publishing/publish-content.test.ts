import { headlineOf } from '@miradouro/domain/figures/headline';
import { shiftPeriod } from '@miradouro/domain/figures/period';
import fc from 'fast-check';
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
import { pool } from '../db/pool';
import { publishDraft, scheduleDraft } from './publish-draft';

withSmallCatalog();

it('adds and revises, keeps what is not mentioned, and stamps only what changed', async () => {
  const reason = { pt: 'Erro de registo', en: 'Recording error' };
  const observations = values('nights 2020-02 111', 'nights 2020-03 120', 'guests 2020-02 20.0');
  const { version, summary } = await publish({ observations }, { reason });

  expect(summary.values).toEqual({ new: 1, revised: 1, unchanged: 1, conflict: 0 });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': 111, '2020-03': 120 });
  expect(await select('id, last_updated from indicators order by id')).toEqual([
    ['guests', new Date('2020-03-15T11:00:00Z')],
    ['nights', new Date(Number(version))],
  ]);
  expect(await select('period, previous_value, reason_pt, reason_en from revisions')).toEqual([
    ['2020-02', '110', reason.pt, reason.en],
  ]);
  expect(await select(`key from announcements where catalog_version = ${version}`)).toEqual([
    ['figures:nights:2020-03'],
  ]);
});

it('tells listeners of the new version', async () => {
  const listener = await pool().connect();
  await listener.query('listen catalog_changed');
  const heard = new Promise((resolve) => listener.once('notification', resolve));
  const { version } = await publish({ observations: values('nights 2020-03 120') });
  expect(await heard).toMatchObject({ payload: version });
  listener.release(true);
});

it('erases a value only when it is withdrawn or confidential', async () => {
  const blank = await publish({ observations: values('nights 2020-02 - provisional') });
  expect(blank.version).toBeNull();

  await publish({ observations: values('nights 2020-02 110 withdrawn') });
  expect(await figures('nights')).toEqual({ '2020-01': 100, '2020-02': null });
  expect(await select('previous_value from revisions')).toEqual([['110']]);
});

it('keeps no revision when only a status changes', async () => {
  const { summary } = await publish({ observations: values('nights 2020-02 110 provisional') });
  expect(summary.values.revised).toBe(1);
  expect(await select('* from revisions')).toEqual([]);
});

it('changes nothing when given the same input again', async () => {
  const content = {
    indicators: [indicator('beds'), indicator('nights', { unit: 'milhares' })],
    observations: values(
      'beds 2020-01 5',
      'nights 2020-03 120',
      'nights 2020-02 1',
      'nights 2020-01 100',
      'nights 2020-04 -',
      'guests 2020-02 - withdrawn',
    ),
    publications: [-1, 1].map((days) => ({
      id: `report${days}`,
      titlePt: 'Boletim',
      themeId: 'tourism',
      publishedAt: inDays(days),
      url: 'https://example.org/b',
    })),
    releases: [release('march', 5), { ...release('february', -5, ['beds']), state: 'scheduled' }],
  };
  const everything = () =>
    Promise.all([
      publicState(),
      ...['audit_log', 'drafts', 'draft_items', 'draft_observations'].map((table) =>
        select(`t::text from ${table} t order by 1`),
      ),
    ]);
  const first = await publish(content);
  const stored = await everything();
  const second = await publish(content);

  expect(first.waiting).toHaveLength(1);
  expect(second).toMatchObject({ version: null, waiting: first.waiting });
  expect(await everything()).toEqual(stored);
});

it('leaves no trace of a value that becomes confidential', async () => {
  const outrun = await draft({ observations: values('nights 2020-02 7770001') });
  await publish({ observations: values('nights 2020-02 7770002', 'nights 2021-02 5') });
  await publishDraft(outrun, { actor: STAFF });
  await publish({ observations: values('nights 2020-02 7770003') });
  const waiting = await draft({ observations: values('nights 2020-02 7770004') });
  await scheduleDraft(waiting, { at: inDays(1) }, { actor: STAFF });

  await publish({ observations: values('nights 2020-02 7770005 confidential') });

  for (const [table] of await select(`tablename from pg_tables where schemaname = 'public'`)) {
    expect(String(await select(`t::text from "${table}" t`)), table).not.toMatch(/\b77[67]\d{4}\b/);
  }
  await publishDraft(waiting, { actor: STAFF });
  expect((await figures('nights'))['2020-02']).toBeNull();
});

it('takes the order from a whole list, and only appends from a partial one', async () => {
  const orderAfter = async (...ids) => {
    await publish({ themes: ids.map((id) => ({ id, namePt: id })) });
    return (await select('id from themes order by position')).flat();
  };
  expect(await orderAfter('sea', 'tourism', 'health')).toEqual(['sea', 'tourism', 'health']);
  expect(await orderAfter('trade', 'health', 'sea')).toEqual(['sea', 'tourism', 'health', 'trade']);
});

it('keeps a field that an input leaves out, and suggests an icon for a new theme', async () => {
  await publish({ themes: [{ id: 'tourism', namePt: 'Turismo', nameEn: 'Tourism', icon: 'map' }] });
  await publish({
    themes: [
      { id: 'tourism', namePt: 'Viagens' },
      { id: 't2', namePt: 'Saúde' },
    ],
  });
  expect(await select('name_pt, name_en, icon from themes order by position')).toEqual([
    ['Viagens', 'Tourism', 'map'],
    ['Saúde', '', 'heart-pulse'],
  ]);
});

it('takes a publication time only in the past and in order', async () => {
  const observations = values('nights 2020-03 120');
  for (const at of [new Date('2020-01-01'), new Date(inDays(1))]) {
    await expect(publish({ observations }, { at })).rejects.toThrow('publication time');
  }
  const at = new Date('2020-04-15T11:00:00Z');
  expect((await publish({ observations }, { at })).version).toBe(String(at.getTime()));
});

it('gives each of several simultaneous publications its own version', async () => {
  const results = await Promise.all(
    [1, 2, 3, 4, 5].map((value) => publish({ observations: values(`nights 2020-02 ${value}`) })),
  );
  expect(new Set(results.map(({ version }) => version)).size).toBe(5);
  expect(await select('count(*)::int from revisions')).toEqual([[5]]);
});

it('stores the headline of the whole series, whatever its gaps and breaks', async () => {
  const row = fc.record({
    step: fc.nat(90),
    value: fc.option(fc.integer({ min: -999, max: 999 }), { freq: 3 }),
    isBreak: fc.nat(20).map((roll) => roll === 0),
  });
  let runs = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(row, { selector: ({ step }) => step, size: 'medium' }),
      async (rows) => {
        const id = `series-${runs++}`;
        const series = rows
          .sort((a, b) => a.step - b.step)
          .map(({ step, value, isBreak }) => ({
            period: shiftPeriod('2010-01', step),
            value,
            status: 'final',
            break: isBreak || undefined,
          }));
        await publish({
          indicators: [indicator(id)],
          observations: series.map((item) => ({
            ...item,
            indicatorId: id,
            value: item.value?.toString() ?? null,
          })),
        });
        expect(await select(`headline from indicators where id = '${id}'`)).toEqual([
          [headlineOf(series)],
        ]);
      },
    ),
    { numRuns: 20 },
  );
});
