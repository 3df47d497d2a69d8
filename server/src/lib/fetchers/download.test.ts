import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { openUpstream } from '../../../../dev/testing/upstream';
import { download } from './download';

// Every address here is this file's own server.
const upstream = await openUpstream();
const byName = upstream.origin.replace('127.0.0.1', 'localhost');
const LIMITS = { seconds: 30, bytes: 1024 * 1024, redirects: 2 };
const get = (address = upstream.origin, limits = {}) =>
  download({ url: new URL(address) }, {}, { ...LIMITS, ...limits });
const GZIP = { 'content-encoding': 'gzip' };

afterAll(upstream.close);
beforeEach(() => {
  vi.stubEnv('DATABASE_URL', 'postgres://');
  vi.stubEnv('SOURCE_ALLOWED_HOSTS', '127.0.0.1');
  upstream.calls.length = 0;
});

test('loopback is refused by number and by name unless it is listed', async () => {
  vi.stubEnv('SOURCE_ALLOWED_HOSTS', '');
  await expect(get()).rejects.toThrow('private network');
  await expect(get(byName)).rejects.toThrow('private network');
  expect(upstream.calls).toEqual([]);
});

test('a listed host cannot redirect to one that is not', async () => {
  upstream.serve((_, reply) => reply.writeHead(302, { location: byName }).end('Moved'));
  await expect(get()).rejects.toThrow('localhost is on a private network');
  expect(upstream.calls).toHaveLength(1);
});

test('a query is posted again after a redirect, and the reply is unpacked', async () => {
  upstream.serve(({ url }, reply) =>
    url === '/'
      ? reply.writeHead(308, { location: '/new' }).end()
      : reply.writeHead(200, GZIP).end(gzipSync('data')),
  );
  const { bytes } = await download({ url: new URL(upstream.origin), body: '{}' });
  expect(String(bytes)).toBe('data');
  expect(upstream.calls[1]).toMatchObject({ method: 'POST', url: '/new', body: '{}' });
});

test('validators are sent back, and "not modified" gives nothing', async () => {
  upstream.serve('data');
  const lastModified = new Date(0).toUTCString();
  expect(
    await download({ url: new URL(upstream.origin) }, { ...(await get()), lastModified }),
  ).toBeNull();
  expect(upstream.calls[1].headers['if-modified-since']).toBe(lastModified);
});

const tooMuch = Buffer.alloc(LIMITS.bytes + 1);
const cutOff = (headers) => (_, reply) =>
  reply.writeHead(200, headers).write('2020;11', () => reply.destroy());

test.each([
  [
    'endless redirects',
    (_, reply) => reply.writeHead(302, { location: '/' }).end(),
    'too many times',
  ],
  [
    'a redirect off the web',
    (_, reply) => reply.writeHead(302, { location: 'data:,1' }).end(),
    'not safe',
  ],
  ['a large reply', (_, reply) => reply.end(tooMuch), 'limit of 1 MB'],
  [
    'one that unpacks large',
    (_, reply) => reply.writeHead(200, GZIP).end(gzipSync(tooMuch)),
    'limit of 1 MB',
  ],
  ['one short of its length', cutOff({ 'content-length': 9 }), 'cut off'],
  ['one without its last chunk', cutOff({}), 'cut off'],
  [
    'half a compressed one',
    (_, reply) => reply.writeHead(200, GZIP).end(gzipSync('2020;110').subarray(0, -9)),
    'cut off',
  ],
  ['a part of a file', (_, reply) => reply.writeHead(206).end('2020;11'), 'status 206'],
  ['a missing table', (_, reply) => reply.writeHead(404).end(), 'may have moved'],
])('%s is refused', async (_, reply, cause) => {
  upstream.serve(reply);
  await expect(get()).rejects.toThrow(cause);
});

test('a reply that never ends runs out of time', async () => {
  upstream.serve((_, reply) => reply.write('2020'));
  await expect(get(upstream.origin, { seconds: 0.2 })).rejects.toThrow('within 0.2 seconds');
});

test.each([
  [429, { 'retry-after': '120' }, 120],
  [503, { 'retry-after': 'Fri, 01 Jan 2100 00:00:00 GMT' }, 86_400],
  [429, {}, 300],
  [413, {}, 300],
])('status %i with %j asks for a wait of %i s', async (status, headers, seconds) => {
  upstream.serve((_, reply) => reply.writeHead(status, headers).end('ASYNCHRONOUS_RESPONSE'));
  await expect(get()).rejects.toMatchObject({ seconds });
});
