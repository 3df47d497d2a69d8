import { expect, test, vi } from 'vitest';
import {
  figures,
  indicator,
  problemsOf,
  publicState,
  publish,
  release,
  STAFF,
} from '../../../../dev/testing/publishing';
import {
  drafted,
  PUBLISHER,
  tourismTable as table,
  withSource,
} from '../../../../dev/testing/sources';
import { pool } from '../db/pool';
import { standingFailures } from '../desk/job-history';
import { awaitTurn } from '../fetchers/host-turns';
import { listDrafts } from '../publishing/draft-list';
import { publishDraft } from '../publishing/publish-draft';
import { checkSource } from './check';
import { removeSource, setSourcePaused } from './edit-sources';
import { previewSource } from './source-preview';
import { getSource, listSources } from './store';

vi.mock('../readers/background/read', () => import('../../../../dev/testing/read-in-process'));
const { upstream, follow, check } = await withSource();
const EDITOR = { ...PUBLISHER, canPublish: false };
const makeDue = () => pool().query(`update sources set checked_at = now() - interval '2 hours'`);
const minutesToNextCheck = async (id) => {
  const { dueAt, checkedAt } = await getSource(id);
  return (dueAt - checkedAt) / 60_000;
};

test.each([
  ['an empty reply', '', /empty/],
  ['a web page', '<html>Erro</html>', /web page/],
  ['INE’s error', '[{"Sucesso":{"Falso":[{"Msg":"Não existe","Cod":"1"}]}}]', /Não existe/],
  ['a server error', (_, reply) => reply.writeHead(500).end(table('2020-03;120;')), /status 500/],
  ['a vanished series', 'Mês;Dormidas\n2020-02;110\n2020-03;120\n', /"guests" is no longer/],
  [
    'a reply that ends early',
    'Mês;Dormidas;Hóspedes\n2019-12;90;18\n2020-01;101;19\n',
    /reaches 2020-02/,
  ],
])('%s changes nothing, and shows on the overview until a check works', async (_, reply, cause) => {
  await follow();
  const before = await publicState();
  await check(reply);
  expect(await standingFailures()).toMatchObject([
    { message: { en: expect.stringMatching(cause) } },
  ]);
  expect([await publicState(), await drafted()]).toEqual([before, []]);
  await check(table());
  expect(await standingFailures()).toEqual([]);
});

test('a new multiplier stops the source', async () => {
  const sdmx = (power) =>
    `DATAFLOW,FREQ,TIME_PERIOD,OBS_VALUE,UNIT_MULT\nA:B(1.0),M,2020-03,${120 + power},${power}\n`;
  upstream.serve(sdmx(0));
  await follow();
  expect((await check(sdmx(3))).message.en).toContain(
    'The unit of the series for "nights" changed',
  );
  expect(await figures('nights')).toHaveProperty('2020-03', 120);
});

test('one conditional call serves all indicators, however many processes try', async () => {
  const id = await follow();
  await makeDue();
  const runs = await Promise.all([1, 2, 3].map(() => checkSource(id, 'if due')));
  expect(runs.filter(Boolean)).toMatchObject([{ outcome: 'unchanged' }]);
  expect(await checkSource(id, 'if due')).toBeUndefined();
  expect(upstream.calls).toMatchObject([{ headers: { 'if-none-match': expect.any(String) } }]);
  expect(await problemsOf(follow({ name: 'Again' }))).toMatchObject([{ field: 'address' }]);
});

test('checks are hourly, and each minute around a linked release', async () => {
  const id = await follow();
  await publish({ releases: [release('tomorrow', 1), release('unlinked', 0.001, [])] });
  expect(await minutesToNextCheck(id)).toBe(60);
  await publish({ releases: [release('soon', 0.003)] });
  expect(await minutesToNextCheck(id)).toBeLessThanOrEqual(1);
});

test('Retry-After holds back every call to that host', async () => {
  const id = await follow();
  await check((_, reply) => reply.writeHead(429, { 'retry-after': '600' }).end());
  expect(await minutesToNextCheck(id)).toBeCloseTo(10, 0);
  expect((await check(table())).message.en).toContain('asked us to wait');
  expect(upstream.calls).toHaveLength(1);
});

test('calls to one host are spaced out', async () => {
  const start = Date.now();
  await Promise.all([1, 2, 3].map(() => awaitTurn('one.example', 0.1)));
  expect(Date.now() - start).toBeGreaterThanOrEqual(200);
});

test('a paused source is not checked, and a check under way does not act', async () => {
  const id = await follow();
  await check('');
  await check(async (_, reply) => {
    await setSourcePaused(id, true, PUBLISHER);
    reply.end(table('2020-03;120;'));
  });
  await makeDue();
  expect(await checkSource(id, 'if due')).toBeUndefined();
  expect(await check(table('2020-03;120;'))).toBeUndefined();
  expect(await figures('nights')).not.toHaveProperty('2020-03');
  expect(await standingFailures()).toEqual([]);
});

test('only a publisher makes or alters a source that publishes by itself', async () => {
  await expect(follow({}, EDITOR)).rejects.toThrow('Only a publisher');
  const id = await follow({ automatic: false }, EDITOR);
  await expect(follow({ id }, EDITOR)).rejects.toThrow('Only a publisher');
  await follow({ id });
  await expect(follow({ id, automatic: false }, EDITOR)).rejects.toThrow('Only a publisher');
  await expect(setSourcePaused(id, true, EDITOR)).rejects.toThrow('Only a publisher');
  await expect(removeSource(id, EDITOR)).rejects.toThrow('Only a publisher');
  expect((await listSources({ q: 'guests' })).rows).toHaveLength(1);
  await removeSource(id, PUBLISHER);
  expect((await listSources({})).rows).toEqual([]);
});

test('a new indicator starts in a draft, in its own unit, and is followed once published', async () => {
  const query = { kind: 'file', address: upstream.origin, filter: '' };
  const [{ key }] = (await previewSource(query, {})).series;
  const matches = [{ key, indicatorId: 'beds', power: -3 }];
  await follow({ query, selection: { matches, newIndicators: [indicator('beds')] } });
  await check(table('2020-03;120;'));
  expect(await figures('beds')).toEqual({});
  await publishDraft((await listDrafts())[0].id, { actor: STAFF });
  await check();
  expect(await figures('beds')).toEqual({ '2020-01': 0.1, '2020-02': 0.11, '2020-03': 0.12 });
});

test('a preview from INE has the unit and multiplier of its metadata', async () => {
  const data = { IndicadorCod: '0000001', Dados: { 2020: [{ geocod: '3', valor: '12.5' }] } };
  const metadata = {
    IndicadorCod: '0000001',
    IndicadorNome: 'População ativa',
    Periodic: 'Anual',
    UnidadeMedida: 'N.º',
    Potencia10: '3',
    PrecisaoDecimal: '1',
    DataUltimaAtualizacao: '2021-02-01',
    Dimensoes: { Categoria_Dim: [{ a: [{ dim_num: '1', categ_dsg: '2020' }] }] },
  };
  upstream.serve(({ url }, reply) =>
    reply.end(JSON.stringify([url.includes('Meta') ? metadata : data])),
  );
  const address = `${upstream.origin}/pindica.jsp?varcd=0000001`;
  const { series } = await previewSource({ kind: 'ine', address, filter: '' }, {});
  expect(series).toMatchObject([{ unit: 'N.º × 10^3', recent: [{ value: '12.5' }] }]);
});
