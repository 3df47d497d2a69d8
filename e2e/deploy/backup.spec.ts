import { execa } from 'execa';
import { randomUUID } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { startServer } from '../../dev/testing/site';
import { NEXT_RELEASE, publishFromOutside } from '../../dev/testing/small-region';
import { queryDatabase } from '../support/held-publication';
import { expect, test } from './fixtures';

const DEVICE = { 'X-Device-Id': randomUUID() };

/** The first block of commands under a heading of the manual. */
async function documented(heading) {
  const manual = await readFile(new URL('../../docs/deploy.md', import.meta.url), 'utf8');
  return /```sh\n(.*?)```/s.exec(manual.split(`## ${heading}\n`)[1])[1];
}

async function contents({ origin }) {
  const read = async (path) => (await fetch(`${origin}/api${path}`, { headers: DEVICE })).json();
  const { catalogVersion, ...catalog } = await read('/catalog');
  const series = await read('/indicators/nights/observations');
  return [Number(catalogVersion), { catalog, series, ...(await read('/requests')) }];
}

async function sendRequest({ origin }) {
  const body = JSON.stringify({ localId: randomUUID(), title: 'Bananas' });
  const reply = await fetch(`${origin}/api/requests`, { method: 'POST', headers: DEVICE, body });
  return (await reply.json()).reference;
}

test("the manual's commands back up a running site and restore it whole", async ({
  cluster,
  servers,
}, { outputDir }) => {
  await sendRequest(servers[0]);
  await publishFromOutside(cluster.url, NEXT_RELEASE, 3_600_000);
  const [version, original] = await contents(servers[0]);

  await mkdir(outputDir, { recursive: true });
  const follow = async (heading, DATABASE_URL) =>
    execa('sh', ['-ec', await documented(heading)], {
      cwd: outputDir,
      env: { DATABASE_URL, PATH: cluster.PATH },
    });
  await follow('Back up', cluster.url);
  await queryDatabase(cluster.url, 'create database restored');
  const restoredUrl = new URL('/restored', cluster.url).href;
  await follow('Restore', restoredUrl);

  const server = await startServer(restoredUrl);
  servers.push(server);
  const [restoredVersion, restored] = await contents(server);
  expect(restored).toEqual(original);
  expect(restoredVersion).toBeGreaterThan(version);
  expect(await sendRequest(server)).toMatch(/-0002$/);

  await queryDatabase(
    restoredUrl,
    `update drafts set publish_at = now() where state = 'scheduled'`,
  );
  await expect.poll(async () => (await contents(server))[1].series.observations).toHaveLength(145);
});
