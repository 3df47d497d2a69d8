import { once } from 'node:events';
import { createServer } from 'node:http';
import { beforeAll, expect, test } from 'vitest';
import { call } from '../../../dev/testing/http';
import { router } from './router';

const PARTS = { 'Content-Type': 'multipart/form-data; boundary=edge' };
const ACTION = { 'Next-Action': '00' };
const form = (name, text) =>
  `--edge\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${text}\r\n--edge--\r\n`;

let origin;
beforeAll(async () => {
  const server = createServer(router({ next: (request, reply) => request.pipe(reply) }, []));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  origin = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
});

const post = (headers, body) =>
  call({ origin }, '/admin', { method: 'POST', headers, body, agent: false });

test.each([
  ['a large upload', PARTS, form('files', 'população;'.repeat(500_000))],
  ['an action with a form', { ...PARTS, ...ACTION }, form('0', '["$K1"]')],
  ['an action with plain arguments', ACTION, '["pt"]'],
  ['a form sent without scripts', { 'Content-Type': 'application/x-www-form-urlencoded' }, 'a=1'],
])('%s reaches Next.js unchanged', async (_name, headers, body) => {
  expect((await post(headers, body)).body.equals(Buffer.from(body))).toBe(true);
});

test.each([
  ['a form that was cut short', 400, PARTS, form('files', 'text').slice(0, -12)],
  ['a form with no boundary', 400, { 'Content-Type': 'multipart/form-data' }, form('a', 'b')],
  ['an action with no arguments', 400, { ...PARTS, ...ACTION }, form('a', 'b')],
  ['a body that is not a form', 400, { 'Content-Type': 'text/plain' }, 'text'],
  ['a form over the limit', 413, { ...PARTS, 'Content-Length': 60_000_000 }, undefined],
])('%s is a %i', async (_name, status, headers, body) => {
  expect((await post(headers, body)).status).toBe(status);
});
