import { describe, expect, it } from 'vitest';
import { createManualClock } from '../../../dev/testing/manual-clock';
import { createChangeStream } from './change-stream';

const event = (catalogVersion) => `data: ${JSON.stringify({ catalogVersion, items: [] })}\n\n`;

function setUp(random = 0.5) {
  const clock = { ...createManualClock('1970-01-01T00:00:00Z'), random: () => random };
  const connections = [];
  const fetch = async (_url, { signal }) => ({
    body: new ReadableStream({
      start(controller) {
        connections.push({ controller, signal, second: clock.now().getTime() / 1000 });
        signal.addEventListener('abort', () => controller.error(signal.reason));
      },
    }),
  });
  const stream = createChangeStream({ apiUrl: '/api', clock, fetch }, () => 'device');
  function listen() {
    const heard = [];
    const stop = stream.subscribe({
      onConnect: () => heard.push('connect'),
      onDrop: () => heard.push('drop'),
      onChange: ({ catalogVersion }) => heard.push(catalogVersion),
    });
    return { heard, stop };
  }
  function send(text) {
    connections.at(-1).controller.enqueue(Buffer.from(text));
    return clock.advance();
  }
  return { clock, connections, listen, send };
}

describe('the change stream', () => {
  it('shares one connection, and closes it with its last listener', async () => {
    const { clock, connections, listen, send } = setUp();
    const first = listen();
    await send(event('1') + event('2').slice(0, 20));
    const second = listen();
    await send(event('2').slice(20));
    expect(first.heard).toEqual(['connect', '1', '2']);
    expect(second.heard).toEqual(['connect', '2']);

    first.stop();
    expect(connections[0].signal.aborted).toBe(false);
    second.stop();
    await clock.advance(120_000);
    expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  it.each([
    [0, 0.5],
    [1, 1.5],
  ])('reconnects with jitter (%f gives %f s)', async (random, second) => {
    const { clock, connections, listen, send } = setUp(random);
    const { heard } = listen();
    await send(event('1'));
    connections[0].controller.close();
    await clock.advance(2000);
    await send(event('2'));
    expect(connections[1].second).toBe(second);
    expect(heard).toEqual(['connect', '1', 'drop', 'connect', '2']);
  });

  it('keeps a connection that has heartbeats, and replaces one that falls silent', async () => {
    const { clock, connections, listen, send } = setUp();
    listen();
    await clock.advance(40_000);
    await send(':\n\n');
    await clock.advance(50_000);
    expect(connections.map(({ second }) => second)).toEqual([0, 86]);
  });

  it('passes on nothing that is not a change', async () => {
    const { listen, send } = setUp();
    const { heard } = listen();
    await send('<html>\ndata: {"sign":"in"}\n\n');
    expect(heard).toEqual([]);
  });
});
