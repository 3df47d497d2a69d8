import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { beforeEach, expect, test, vi } from 'vitest';
import { openCall } from '../../../dev/testing/http';
import { ChangeStream } from './change-stream';

let stream, server;
beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  stream = new ChangeStream('1');
  server = createServer((_request, response) => stream.open(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return () => {
    server.close().closeAllConnections();
    vi.useRealTimers();
  };
});

async function connect() {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const [reader, [, response]] = await Promise.all([
    openCall({ origin }, '/'),
    once(server, 'request'),
  ]);
  return { reader, response };
}

test('sends the present version, then changes and heartbeats, and ends when closed', async () => {
  stream.announce({ catalogVersion: '2', items: [{ key: 'indicator:earlier' }] });
  const { reader } = await connect();
  stream.announce({ catalogVersion: '3', items: [{ titlePt: 'Duas\n\nlinhas' }] });
  vi.advanceTimersToNextTimer();
  stream.close();
  expect((await text(reader)).split('\n\n')).toEqual([
    'data: {"catalogVersion":"2","items":[]}',
    'data: {"catalogVersion":"3","items":[{"titlePt":"Duas\\n\\nlinhas"}]}',
    ':',
    '',
  ]);
});

test('drops a reader that has stopped reading, and keeps the others', async () => {
  const [stalled, healthy] = [await connect(), await connect()];
  stalled.reader.on('error', () => undefined);
  const received = text(healthy.reader);
  // More than the system's socket buffers hold.
  stream.announce({ catalogVersion: '2', items: [{ titlePt: 'x'.repeat(32_000_000) }] });
  await once(healthy.response, 'drain');
  vi.advanceTimersToNextTimer().advanceTimersToNextTimer();
  expect(stalled.response.destroyed).toBe(true);

  stream.announce({ catalogVersion: '3', items: [] });
  stream.close();
  expect((await received).slice(-50)).toContain('"catalogVersion":"3"');
});
