import { randomUUID } from 'node:crypto';
import { call } from '../../dev/testing/http';
import { Crowd } from '../../dev/testing/crowd';
import { figure, NEXT_RELEASE, publishFromOutside } from '../../dev/testing/small-region';
import { holdNextPublication, queryDatabase } from '../support/held-publication';
import { expect, test } from './fixtures';

const DEVICES = 5000;

test('a release reaches 5,000 devices through a killed process and a database crash', async ({
  cluster,
  servers,
  proxy,
}) => {
  const latestValues = new Map();
  const crowd = new Crowd(proxy, 'tourism', async ({ id, version }) => {
    const series = await crowd.ask(`/indicators/nights/observations?v=${version}`);
    latestValues.set(id, series.observations.at(-1).value);
  });
  const expectAll = (holds) => expect.poll(() => crowd.devices.filter(holds).length).toBe(DEVICES);

  const requests = [];
  function sendRequests() {
    const sending = crowd.devices.slice(0, 35).map(async ({ id }) => {
      const localId = randomUUID();
      const { reference } = await crowd.ask('/requests', {
        method: 'POST',
        headers: { 'X-Device-Id': id },
        body: JSON.stringify({ localId, title: 'Bananas' }),
        agent: false,
      });
      return `${localId} ${reference}`;
    });
    requests.push(...sending);
    // The first is accepted and the rest are under way when the next fault strikes.
    return Promise.race(sending);
  }

  await test.step('devices connect', async () => {
    await crowd.join(DEVICES);
    await expectAll(({ connected }) => connected);
  });

  await test.step('the process that is ending the embargo is killed', async () => {
    const held = await holdNextPublication(cluster.url);
    await publishFromOutside(cluster.url, NEXT_RELEASE, 3000);
    const publisher = servers[await held.publisher()];
    await sendRequests();
    await publisher.stop('SIGKILL');
    await held.letGo();
    await expect.poll(() => crowd.devices.some(({ alerts }) => alerts.length > 0)).toBe(true);
  });

  await test.step('PostgreSQL crashes while devices catch up, and restarts', async () => {
    await sendRequests();
    await cluster.crash();
    const acceptedAgain = sendRequests();
    expect((await call(proxy, '/api/health')).status).toBe(503);
    await expect.poll(async () => (await call(proxy, '/api/catalog')).status).toBe(200);
    await cluster.start();
    await acceptedAgain;
  });

  await test.step('every device has the new figure', async () => {
    await expectAll(({ id }) => latestValues.get(id) === 145);
  });

  await test.step('the next publication reaches every device too', async () => {
    await publishFromOutside(cluster.url, { observations: [figure('births', '2024-01', 160)] });
    const { catalogVersion } = await crowd.ask('/health');
    await expectAll(({ version, connected }) => connected && version === catalogVersion);
  });

  const alertLists = crowd.devices.map(({ alerts }) => alerts.map(({ key }) => key).join());
  expect(new Set(alertLists)).toEqual(new Set(['indicator:guests']));
  const accepted = await Promise.all(requests);
  const stored = await queryDatabase(cluster.url, 'select local_id, reference from requests');
  expect(stored.map((row) => `${row.local_id} ${row.reference}`).sort()).toEqual(accepted.sort());
  crowd.leave();
});
