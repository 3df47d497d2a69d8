import { catalogSchema } from '@miradouro/domain/api/catalog';
import { seriesSchema } from '@miradouro/domain/api/observations';
import { releaseListSchema } from '@miradouro/domain/api/releases';
import { addDays } from 'date-fns';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { withTestDatabase } from '../../../dev/testing/database';
import { publishHere, withPublicReads } from '../../../dev/testing/routes';
import { figure, monthlyIndicator, SMALL_REGION, TESTER } from '../../../dev/testing/small-region';
import { setAuthority } from '../lib/publishing/authority';
import { retireIndicator } from '../lib/publishing/edit-indicators';

withTestDatabase();
const get = withPublicReads();
beforeAll(async () => void (await publishHere(SMALL_REGION)));
afterEach(() => vi.useRealTimers());

const inDays = (days) => addDays(Date.now(), days).toISOString();
const catalog = async () => catalogSchema.parse(await (await get('/catalog')).json());
const askSeries = (id, { query = '', headers } = {}) =>
  get(`/indicators/${id}/observations?${query}`, headers);
const series = async (id, query) =>
  seriesSchema.parse(await (await askSeries(id, { query })).json());

describe('the catalog', () => {
  test('holds all that a list draws, with the first indicator as the headline', async () => {
    expect(await catalog()).toMatchObject({
      authority: { headlineIndicatorId: 'nights' },
      themes: [
        { id: 'tourism', indicatorCount: 1 },
        { id: 'population', indicatorCount: 1 },
      ],
      subthemes: [{ id: 'tourism:main' }, { id: 'population:main' }],
      indicators: [
        { id: 'nights', subthemeId: 'tourism:main', latestValue: 144, latestPeriod: '2023-12' },
        { id: 'births', latestValue: 150, yearChange: null },
      ],
    });
  });

  test('is a 304 for the version held, until something is published', async () => {
    const query = `since=${(await catalog()).catalogVersion}`;
    expect((await get(`/catalog?${query}`)).status).toBe(304);
    await publishHere({ observations: [figure('births', '2024-01', 160)] });
    expect((await get(`/catalog?${query}`)).status).toBe(200);
  });

  test.each([
    ['gzip, deflate, br', 'br'],
    ['gzip, br;q=0', 'gzip'],
    ['identity', null],
  ])('for "%s" is encoded as %s', async (accepted, encoding) => {
    const reply = await get('/catalog', { 'Accept-Encoding': accepted });
    expect(reply.headers.get('Content-Encoding')).toBe(encoding);
    expect(await reply.json()).toEqual(await catalog());
  });

  test('lists the newest 200 publications, and none before its time', async () => {
    const publications = Array.from({ length: 250 }, (_, age) => ({
      id: `bulletin-${age}`,
      titlePt: 'Boletim',
      themeId: 'tourism',
      publishedAt: inDays(age === 0 ? 1 : -age),
      url: 'https://statistics.example/bulletin',
    }));
    await publishHere({ publications });
    const listed = (await catalog()).publications.map(({ id }) => id);
    expect(listed).toEqual(publications.slice(1, 201).map(({ id }) => id));
  });
});

describe('observations', () => {
  test.each([
    ['range=5y', 60, '2019-01'],
    ['range=10y', 120, '2014-01'],
    ['', 144, '2012-01'],
  ])('"%s" gives %i months from %s', async (query, count, period) => {
    const { observations } = await series('nights', query);
    expect(observations).toHaveLength(count);
    expect(observations[0]).toEqual({ period, value: 145 - count, status: 'final' });
  });

  test('keep their ETag until this series changes, and then show the revision', async () => {
    const headers = { 'If-None-Match': (await askSeries('nights')).headers.get('ETag') };
    await publishHere({ observations: [figure('births', '2024-02', 170)] });
    expect((await askSeries('nights', { headers })).status).toBe(304);

    await publishHere({ observations: [{ ...figure('nights', '2023-12', 143.25), break: true }] });
    expect((await askSeries('nights', { headers })).status).toBe(200);
    const { observations, revisions, lastUpdated } = await series('nights');
    expect(observations.at(-1)).toMatchObject({ value: 143.25, break: true });
    expect(revisions).toMatchObject([{ period: '2023-12', previousValue: 144, reasonEn: 'Error' }]);
    expect(lastUpdated).toBe((await catalog()).indicators[0].lastUpdated);
  });

  test('an unknown code is a 404, and a wrong range a 400 that names it', async () => {
    expect((await askSeries('nothing')).status).toBe(404);
    expect(await (await askSeries('nights', { query: 'range=3y' })).json()).toMatchObject({
      status: 400,
      errors: [{ field: 'range', detail: expect.stringContaining('5y') }],
    });
  });

  test('a retired indicator is a 410, and leaves the lists, the counts and the headline', async () => {
    await publishHere({ indicators: [monthlyIndicator('beds')] });
    await setAuthority({ headlineIndicatorId: 'beds' }, TESTER);
    await retireIndicator('beds', { pt: 'Fim', en: 'Ended' }, TESTER);
    expect((await askSeries('beds')).status).toBe(410);
    expect(await catalog()).toMatchObject({
      authority: { headlineIndicatorId: 'nights' },
      themes: [{ indicatorCount: 1 }, { indicatorCount: 1 }],
      indicators: [{ id: 'nights' }, { id: 'births' }],
      retired: [{ id: 'beds', reasonEn: 'Ended' }],
    });
  });
});

test('releases are listed soonest first, and leave the list as their time passes', async () => {
  await publishHere({
    releases: Object.entries({ later: 9, past: -2, sooner: 2 }).map(([id, days]) => ({
      id,
      titlePt: id,
      themeId: 'tourism',
      scheduledAt: inDays(days),
      indicatorIds: ['nights'],
    })),
  });
  const listed = async () =>
    releaseListSchema.parse(await (await get('/releases')).json()).releases;
  expect(await listed()).toMatchObject([
    { id: 'sooner', indicatorIds: ['nights'] },
    { id: 'later' },
  ]);
  vi.useFakeTimers({ toFake: ['Date'], now: new Date(inDays(3)) });
  expect(await listed()).toMatchObject([{ id: 'later' }]);
});
