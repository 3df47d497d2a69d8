import { test as base, expect } from '@playwright/test';
import { createThrowawayDatabase } from '../dev/postgres';
import { Crowd } from '../dev/testing/crowd';
import { startServer } from '../dev/testing/site';
import { NEXT_RELEASE, publishFromOutside, SMALL_REGION } from '../dev/testing/small-region';
import { holdNextPublication, queryDatabase } from './support/held-publication';

const EMBARGO_MS = 4000;
const PUBLIC_READS = [
  '/catalog',
  '/releases',
  '/indicators/nights/observations',
  '/observations?ids=nights,guests',
  '/indicators/guests/observations',
];

const test = base.extend({
  pair: async ({}, provide) => {
    const { url, drop } = await createThrowawayDatabase();
    const servers = await Promise.all(
      ['0', '1'].map((PGAPPNAME) => startServer(url, { PGAPPNAME })),
    );
    await publishFromOutside(url, SMALL_REGION);
    await provide({ url, servers });
    await Promise.all(servers.map((server) => server.stop()));
    await drop();
  },
});

function publicView({ origin }) {
  return Promise.all(
    PUBLIC_READS.map(async (path) => {
      const reply = await fetch(`${origin}/api${path}`);
      return { status: reply.status, tag: reply.headers.get('ETag'), body: await reply.json() };
    }),
  );
}

async function expectReleasedOnce(url, servers) {
  for (const server of servers) {
    await expect.poll(async () => (await publicView(server)).at(-1).status).toBe(200);
    const [catalog, , nights] = await publicView(server);
    expect(catalog.body.indicators.map(({ latestValue }) => latestValue)).toEqual([145, 150, 70]);
    expect(nights.body.observations.at(-1)).toMatchObject({ period: '2024-01', value: 145 });
  }
  expect(await queryDatabase(url, `select outcome from job_runs where job = 'embargo'`)).toEqual([
    { outcome: 'done' },
  ]);
}

test('two processes end an embargo exactly once, and never before its time', async ({ pair }) => {
  const { url, servers } = pair;
  const crowds = servers.map((server) => new Crowd(server, 'tourism'));
  await Promise.all(crowds.map((crowd) => crowd.join(1)));
  const before = await Promise.all(servers.map(publicView));

  const due = await publishFromOutside(url, NEXT_RELEASE, EMBARGO_MS);
  let looks = 0;
  for (;;) {
    const views = await Promise.all(servers.map(publicView));
    if (Date.now() >= due) break;
    expect(JSON.stringify(views)).toBe(JSON.stringify(before));
    looks++;
  }
  expect(looks).toBeGreaterThan(0);

  await expectReleasedOnce(url, servers);
  for (const crowd of crowds) {
    const [{ alerts }] = crowd.devices;
    await expect.poll(() => alerts.map(({ key }) => key)).toEqual(['indicator:guests']);
    expect(alerts[0].at).toBeGreaterThanOrEqual(due);
    crowd.leave();
  }
});

test('a kill in mid-publication leaves none of it, and the other process publishes all', async ({
  pair: { url, servers },
}) => {
  const before = await publicView(servers[0]);
  const held = await holdNextPublication(url);
  await publishFromOutside(url, NEXT_RELEASE, EMBARGO_MS);
  const [publisher] = servers.splice(Number(await held.publisher()), 1);
  await publisher.stop('SIGKILL');
  expect(await publicView(servers[0])).toEqual(before);

  await held.letGo();
  await expectReleasedOnce(url, servers);
});

test('servers that were down publish once when they return', async ({ pair: { url, servers } }) => {
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  const due = await publishFromOutside(url, NEXT_RELEASE, EMBARGO_MS);
  await expect.poll(Date.now).toBeGreaterThan(due);
  servers.push(...(await Promise.all([startServer(url), startServer(url)])));
  await expectReleasedOnce(url, servers);
});
