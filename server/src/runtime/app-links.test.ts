import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { settings } from '../lib/settings';
import { appLinks } from './app-links';
import { router } from './router';

const FINGERPRINT = Array(32).fill('A7').join(':');

async function fetchWith(environment, file) {
  const given = { DATABASE_URL: 'postgres://unused', ...environment };
  for (const [name, value] of Object.entries(given)) vi.stubEnv(name, value);
  onTestFinished(() => void vi.unstubAllEnvs());
  const server = createServer(router({ wellKnown: appLinks(settings()) }, []));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return fetch(`http://127.0.0.1:${server.address().port}/.well-known/${file}`);
}

test('iOS is told the app, and that downloads stay in the browser', async () => {
  const reply = await fetchWith({ APPLE_TEAM_ID: 'AB12CD34EF' }, 'apple-app-site-association');
  expect(reply.headers.get('content-type')).toBe('application/json');
  expect((await reply.json()).applinks.details).toEqual([
    {
      appIDs: ['AB12CD34EF.org.miradouro.app'],
      components: [{ '/': '/i/*/*', exclude: true }, { '/': '/i/*' }, { '/': '/indicator/*' }],
    },
  ]);
});

test('Android is told the package and its certificates', async () => {
  const reply = await fetchWith(
    { APP_IDENTIFIER: 'example.statistics', ANDROID_FINGERPRINTS: FINGERPRINT.toLowerCase() },
    'assetlinks.json',
  );
  expect(await reply.json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'example.statistics',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test.each(['apple-app-site-association', 'assetlinks.json', 'other'])(
  '%s is a 404 on a site with no phone app',
  async (file) => expect((await fetchWith({}, file)).status).toBe(404),
);

test('a fingerprint of the wrong kind stops the start', async () => {
  const sha1 = { ANDROID_FINGERPRINTS: FINGERPRINT.slice(0, 59) };
  await expect(fetchWith(sha1, '')).rejects.toThrow(
    'Set ANDROID_FINGERPRINTS to a list of SHA-256',
  );
});
