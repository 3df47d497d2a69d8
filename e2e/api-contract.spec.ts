import { randomUUID } from 'node:crypto';
import { serveStandIn } from '../dev/stand-in-api/serve';
import { StandIn } from '../dev/stand-in-api/stand-in';
import { createManualClock } from '../dev/testing/manual-clock';
import { registrationSchema } from '../domain/src/api/alerts';
import { catalogSchema } from '../domain/src/api/catalog';
import { DEVICE_HEADER } from '../domain/src/api/fields';
import { seriesBatchSchema, seriesSchema } from '../domain/src/api/observations';
import { problemSchema } from '../domain/src/api/problem';
import { releaseListSchema } from '../domain/src/api/releases';
import { receiptSchema } from '../domain/src/api/requests';
import { headlineOf } from '../domain/src/figures/headline';
import { expect, test as realServer } from './support/fixtures';

const standIn = realServer.extend({
  baseURL: async ({}, provide) => {
    const server = await serveStandIn(new StandIn(createManualClock('2027-01-07')));
    await provide(server.origin);
    await server.close();
  },
});

async function read(schema, reply) {
  expect((await reply).status()).toBe(200);
  return schema.parse(await (await reply).json());
}

// The app's own tests rely on the stand-in, so both must keep the same promises.
for (const [name, test] of Object.entries({ 'real server': realServer, 'stand-in': standIn })) {
  test.describe(`the ${name}`, () => {
    const deviceId = randomUUID();
    test.use({ extraHTTPHeaders: { [DEVICE_HEADER]: deviceId } });

    test('gives a catalog and releases of one version, and then 304', async ({ request }) => {
      const { catalogVersion } = await read(catalogSchema, request.get('/api/catalog?since=1'));
      const calendar = await read(releaseListSchema, request.get('/api/releases'));
      expect(calendar.catalogVersion).toBe(catalogVersion);
      expect((await request.get(`/api/catalog?since=${catalogVersion}`)).status()).toBe(304);

      const feed = await request.get(`/api/calendar.ics?themes=${calendar.releases[0].themeId}`);
      expect(feed.headers()['content-type']).toContain('text/calendar');
      expect(await feed.text()).toMatch(/^BEGIN:VCALENDAR\r\n[^]*BEGIN:VEVENT/);
    });

    test('gives the series that the catalog describes, and then 304', async ({ request }) => {
      const { indicators, catalogVersion } = await read(catalogSchema, request.get('/api/catalog'));
      const indicator = indicators.find(({ periodicity }) => periodicity === 'annual');
      const url = `/api/indicators/${indicator.id}/observations?v=${catalogVersion}&range=`;
      const reply = await request.get(`${url}all`);
      const { lastUpdated, observations } = await read(seriesSchema, reply);
      expect(indicator).toMatchObject({ lastUpdated, ...headlineOf(observations) });

      const headers = { 'If-None-Match': reply.headers().etag };
      expect((await request.get(`${url}all`, { headers })).status()).toBe(304);
      const recent = await read(seriesSchema, request.get(`${url}5y`, { headers }));
      expect(recent.observations).toEqual(observations.slice(-5));
    });

    test('gives several series at once, as their own addresses do', async ({ request }) => {
      const { indicators } = await read(catalogSchema, request.get('/api/catalog'));
      const ids = indicators.slice(0, 3).map(({ id }) => id);
      const { items } = await read(
        seriesBatchSchema,
        request.get(`/api/observations?ids=${ids},no-such-code`),
      );
      expect(items.map(({ series }) => series.indicatorId)).toEqual(ids);
      for (const item of items) {
        const reply = await request.get(`/api/indicators/${item.series.indicatorId}/observations`);
        expect(item).toEqual({ etag: reply.headers().etag, series: await reply.json() });
      }
      expect((await request.get(`/api/observations?ids=${'a,'.repeat(50)}a`)).status()).toBe(400);
    });

    test('gives one reference for each localId, and registers a device', async ({ request }) => {
      const send = (localId) =>
        read(receiptSchema, request.post('/api/requests', { data: { localId, title: 'Bananas' } }));
      const localId = randomUUID();
      const receipt = await send(localId);
      expect(await send(localId)).toEqual(receipt);
      expect(await send(randomUUID())).not.toEqual(receipt);

      const data = { pushToken: randomUUID(), language: 'pt', themeIds: ['tourism'] };
      await read(registrationSchema, request.put(`/api/devices/${deviceId}`, { data }));
    });

    test('refuses bad input with problem details', async ({ request }) => {
      const { indicators } = await read(catalogSchema, request.get('/api/catalog'));
      const replies = await Promise.all([
        request.get('/api/indicators/no-such-code/observations'),
        request.get(`/api/indicators/${indicators[0].id}/observations?range=3y`),
        request.get('/api/calendar.ics'),
        request.post('/api/requests', { data: { localId: randomUUID(), title: 'No' } }),
        request.put(`/api/devices/${deviceId}`, { data: { language: 'fr' } }),
      ]);
      expect(replies.map((reply) => reply.status())).toEqual([404, 400, 400, 400, 400]);
      for (const reply of replies) {
        expect(problemSchema.parse(await reply.json()).status).toBe(reply.status());
      }
    });
  });
}
