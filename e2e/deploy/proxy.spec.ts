import { LIMITS } from '@miradouro/server/lib/http/limits';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { call } from '../../dev/testing/http';
import { Crowd } from '../../dev/testing/crowd';
import { NEXT_RELEASE, publishFromOutside } from '../../dev/testing/small-region';
import { expect, test } from './fixtures';

const NIGHTS = '/api/indicators/nights/observations';

async function readJson(proxy, path, options) {
  return JSON.parse((await call(proxy, path, options)).body.toString());
}

function sendRequest(proxy, { device = randomUUID(), headers = {}, localAddress = '127.0.0.1' }) {
  return call(proxy, '/api/requests', {
    method: 'POST',
    localAddress,
    headers: { 'X-Device-Id': device, ...headers },
    body: JSON.stringify({ localId: randomUUID(), title: 'Bananas' }),
  });
}

/** The access log, once it holds a line for each of so many calls. */
async function accessLog(proxy, calls) {
  const lines = async () =>
    (await readFile(join(proxy.folder, 'miradouro.log'), 'utf8'))
      .split('\n')
      .filter((line) => line.includes('"/api/'));
  await expect.poll(lines).toHaveLength(calls);
  return (await lines()).map((line) => JSON.parse(line));
}

test('speaks HTTPS only, and takes large bodies for the desk alone', async ({ proxy, servers }) => {
  expect(await call({ origin: proxy.plainOrigin }, '/calendar?a=1')).toMatchObject({
    status: 301,
    headers: { location: 'https://statistics.example/calendar?a=1' },
  });
  for (const encoding of ['br', 'gzip']) {
    const options = { headers: { 'Accept-Encoding': `deflate, ${encoding}` } };
    expect((await call(proxy, '/api/catalog', options)).headers).toMatchObject({
      'content-encoding': encoding,
      'strict-transport-security': 'max-age=31536000',
      'x-content-type-options': 'nosniff',
    });
  }

  const announce = (bytes) => ({
    method: 'POST',
    headers: { 'Content-Length': bytes },
    agent: false,
  });
  expect((await call(proxy, '/api/requests', announce(2_000_000))).status).toBe(413);
  expect((await call(proxy, '/admin/drafts', announce(60_000_000))).status).toBe(413);
  expect((await call(proxy, '/admin/drafts', announce(50 * 2 ** 20))).status).toBeLessThan(413);

  await Promise.all(servers.map((server) => server.stop()));
  expect(await readJson(proxy, '/api/health')).toMatchObject({ status: 503 });
});

test('caches public reads and nothing private, and logs nobody', async ({ proxy }) => {
  const device = randomUUID();
  await sendRequest(proxy, { device });
  const body = JSON.stringify({ pushToken: 's3cret', language: 'pt', themeIds: ['tourism'] });
  await call(proxy, `/api/devices/${device}`, { method: 'PUT', body });
  const owner = { headers: { 'X-Device-Id': device, Authorization: 'Bearer s3cret' } };
  const stranger = { headers: { 'X-Device-Id': randomUUID() } };
  for (let round = 0; round < 10; round++) {
    await call(proxy, NIGHTS, owner);
    expect((await readJson(proxy, '/api/requests', owner)).requests).toHaveLength(1);
    expect((await readJson(proxy, '/api/requests', stranger)).requests).toEqual([]);
    expect((await call(proxy, `/api/devices/${device}/alerts`, owner)).status).toBe(200);
    expect((await call(proxy, `/api/devices/${device}/alerts`, stranger)).status).toBe(401);
  }

  const entries = await accessLog(proxy, 52);
  const cached = entries.filter(({ cache }) => cache !== '');
  expect(new Set(cached.map(({ route }) => route))).toEqual(new Set(['/api/indicators']));
  expect(cached.map(({ cache }) => cache)).toContain('HIT');
  expect(new Set(entries.map(({ upstream }) => upstream).filter(Boolean)).size).toBe(2);
  expect(JSON.stringify(entries.map((entry) => ({ ...entry, upstream: '' })))).not.toMatch(
    new RegExp(`${device}|s3cret|nights|127\\.0\\.0\\.1`),
  );
});

test('the cache hides no publication beyond a second, or from a device that has heard of it', async ({
  cluster,
  proxy,
}) => {
  let onHearing;
  const crowd = new Crowd(proxy, 'tourism', async ({ version }) => {
    onHearing = await crowd.ask(`/indicators/nights/observations?v=${version}`);
  });
  await crowd.join(1);
  const [{ version, alerts }] = crowd.devices;

  const published = publishFromOutside(cluster.url, NEXT_RELEASE, 3000);
  let lastAskedInVain = 0;
  for (let isOld = true; isOld;) {
    const asked = Date.now();
    const catalog = await call(proxy, `/api/catalog?since=${version}`);
    const series = await readJson(proxy, NIGHTS);
    isOld = catalog.status === 304 || series.observations.length === 144;
    if (isOld) lastAskedInVain = asked;
  }
  await published;

  await expect.poll(() => onHearing?.observations.at(-1).value).toBe(145);
  expect(lastAskedInVain).toBeGreaterThan(0);
  expect(lastAskedInVain - alerts[0].at).toBeLessThanOrEqual(1000);
  crowd.leave();
});

test('forged forwarding headers do not fool a rate limit', async ({ proxy }) => {
  const statuses = [];
  for (let n = 0; n <= LIMITS.requestsByNetwork.calls; n++) {
    const names = ['X-Forwarded-For', 'X-Client-Address', 'X-Real-IP'];
    const headers = Object.fromEntries(names.map((name) => [name, `203.0.113.${n}`]));
    statuses.push((await sendRequest(proxy, { headers, localAddress: '127.0.0.2' })).status);
  }
  expect(statuses).toEqual([...Array(LIMITS.requestsByNetwork.calls).fill(200), 429]);
  expect((await sendRequest(proxy, { localAddress: '127.0.0.3' })).status).toBe(200);
});
