import { expect, test } from '@playwright/test';
import getPort from 'get-port';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { runScript } from '../dev/scripts';
import { createThrowawayDatabase } from '../dev/postgres';
import { openCall } from '../dev/testing/http';
import { openSite } from '../dev/testing/site';

const startWith = (env) => runScript('server/src/main.ts', [], { env, reject: false });

test('wrong settings stop the server, which says what to set', async () => {
  const { exitCode, all } = await startWith({ DATABASE_URL: '', PORT: 'eighty' });
  expect(exitCode).toBe(1);
  expect(all).toMatch(/could not start\.\nSet DATABASE_URL to .*\nSet PORT to .*$/);
});

test('a database that is missing stops the server, which says so', async () => {
  const { name, url, drop } = await createThrowawayDatabase();
  await drop();
  const { exitCode, all } = await startWith({ DATABASE_URL: url, PORT: String(await getPort()) });
  expect(exitCode).toBe(1);
  expect(all).toMatch(new RegExp(`DATABASE_URL did not let us in: .*${name}`));
});

test('a stop ends the streams, finishes the request under way, and logs nothing private', async () => {
  const site = await openSite({ env: { LOG_LEVEL: 'debug', NODE_ENV: '' } });
  const deviceId = randomUUID();
  const stream = await openCall(site, '/api/changes');
  const upload = request(`${site.origin}/api/requests`, {
    method: 'POST',
    headers: { 'X-Device-Id': deviceId, Expect: '100-continue' },
  });
  await once(upload, 'continue');

  const closed = site.close();
  expect(await text(stream)).toContain('catalogVersion');
  upload.end(JSON.stringify({ localId: randomUUID(), title: 'Bananas', email: 'ana@example.org' }));
  const [reply] = await once(upload, 'response');
  expect(await json(reply)).toEqual({ reference: expect.any(String) });

  await closed;
  const { exitCode, stdout, all } = await site.server.process;
  expect(exitCode).toBe(0);
  const messages = stdout.match(/^\{.*/gm).map((line) => JSON.parse(line).msg);
  expect(messages).toEqual(expect.arrayContaining(['listening', 'stopping', 'stopped']));
  expect(all).not.toMatch(new RegExp(`${deviceId}|ana@|127\\.0\\.0\\.1`));
});
