import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { call } from '../../../dev/testing/http';
import { router } from './router';
import { webBuild } from './web-build';

const BUNDLE = `/_expo/static/js/web/index-${'0a'.repeat(16)}.js`;
const FILES = {
  '/index.html': 'the app',
  '/sw.js': 'the worker',
  [BUNDLE]: 'the bundle',
  [`${BUNDLE}.br`]: 'the bundle, compressed',
};

let endpoint;
beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'miradouro-web-'));
  for (const [name, text] of Object.entries(FILES)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), text);
  }
  const next = (request, response) => response.end(`next ${request.headers['x-nonce'] ?? ''}`);
  const server = createServer(router({ next, webApp: webBuild(folder) }, []));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  endpoint = { origin: `http://127.0.0.1:${server.address().port}` };
  return () => {
    server.close();
    return rm(folder, { recursive: true });
  };
});

async function get(path, options) {
  const reply = await call(endpoint, path, options);
  return { ...reply, body: reply.body.toString() };
}

describe('the web build', () => {
  test.each(['/', '/indicator/gdp?range=5y', '/administration'])(
    '%s opens the app',
    async (path) => {
      expect(await get(path)).toMatchObject({
        body: 'the app',
        headers: {
          'cache-control': 'no-cache',
          'content-security-policy': expect.stringMatching(/script-src 'self'$/),
        },
      });
    },
  );

  test('hashed files keep for good and come precompressed, and the worker does not keep', async () => {
    expect(await get(BUNDLE, { headers: { 'Accept-Encoding': 'gzip, br' } })).toMatchObject({
      body: 'the bundle, compressed',
      headers: { 'content-encoding': 'br', 'cache-control': expect.stringContaining('immutable') },
    });
    expect((await get('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test.each(['/_expo/static/gone', '/assets/gone.png', '/gone.js'])(
    '%s is a 404, not the app',
    async (path) => expect((await get(path)).status).toBe(404),
  );

  test('a range that runs backwards gets the whole file', async () => {
    expect((await get(BUNDLE, { headers: { Range: 'bytes=5-2' } })).body).toBe('the bundle');
  });
});

test.each(['/admin', '/i/gdp', '/sitemap.xml', '/robots.txt', '/api/requests'])(
  '%s goes to Next.js',
  async (path) => expect((await get(path)).body).toMatch(/^next/),
);

test("a page's nonce is the server's own, and new each time", async () => {
  const forged = { headers: { 'X-Nonce': 'forged' } };
  const [first, second] = [await get('/admin', forged), await get('/admin', forged)];
  expect(first.headers['content-security-policy']).toContain(`'nonce-${first.body.slice(5)}'`);
  expect(first.body).not.toBe(second.body);
  expect(first.headers['access-control-allow-origin']).toBeUndefined();
});

test('a form is taken from this site, and refused from another', async () => {
  const post = (Origin) =>
    get('/admin', {
      method: 'POST',
      headers: { Origin, 'Content-Type': 'application/x-www-form-urlencoded' },
    });
  expect((await post(endpoint.origin)).status).toBe(200);
  expect((await post('https://other.example')).status).toBe(403);
  expect((await post('null')).status).toBe(403);
});

describe('the API', () => {
  test.each([
    ['GET', '/api', 404],
    ['GET', '/api/drafts', 404],
    ['DELETE', '/api/catalog', 405],
    ['TRACE', '/api/changes', 405],
    ['GET', '/api/devices/%2e./alerts', 400],
    ['GET', '/api/indicators/%E0/observations', 400],
  ])('%s %s is a %i with problem details', async (method, path, status) => {
    const { headers, body } = await get(path, { method });
    expect(headers['content-type']).toBe('application/problem+json');
    expect(JSON.parse(body)).toMatchObject({ status, detail: expect.any(String) });
    if (status === 405) expect(headers.allow).toBe('GET, HEAD, OPTIONS');
  });

  test('lets another origin send the device header and read the ETag', async () => {
    expect(await get('/api/requests', { method: 'OPTIONS' })).toMatchObject({
      status: 204,
      headers: {
        'access-control-allow-origin': '*',
        'access-control-allow-methods': 'POST, GET, HEAD, OPTIONS',
        'access-control-allow-headers': expect.stringMatching(/If-None-Match.*X-Device-Id/),
        'access-control-expose-headers': expect.stringContaining('ETag'),
      },
    });
  });
});
