import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { adapterFor } from '../../../dev/stand-in-api/adapter';
import { StandIn } from '../../../dev/stand-in-api/stand-in';
import { createManualClock } from '../../../dev/testing/manual-clock';
import { createHttp, refusalStatus } from './http';

function setUp() {
  const clock = createManualClock('1970-01-01T00:00:00Z');
  const server = new StandIn(clock);
  const seconds = [];
  const reports = [];
  const http = createHttp({
    apiUrl: '/api',
    clock,
    onAttempt: ({ answered }) => reports.push(answered),
    adapter: adapterFor((call) => {
      seconds.push(clock.now().getTime() / 1000);
      return server.answer(call);
    }, clock),
  });
  const get = (options = {}) =>
    http.send(z.object({ catalogVersion: z.string() }), { url: '/releases', ...options }).then(
      () => 'answered',
      (error) => refusalStatus(error) ?? 'gave up',
    );
  return { clock, server, http, get, seconds, reports };
}

describe('the HTTP client', () => {
  it('waits 1, 2, 4 s and so on up to 60 s, and reports each attempt', async () => {
    const { clock, server, get, seconds, reports } = setUp();
    server.inject({ status: 503 }, { times: 8 });
    const outcome = get();
    await clock.advance(600_000);
    expect(await outcome).toBe('answered');
    const waits = seconds.slice(1).map((second, index) => second - seconds[index]);
    expect(waits).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
    expect(reports).toEqual([...Array(8).fill(false), true]);
  });

  it('times a call out after 15 s, and not before', async () => {
    const { clock, server, get, seconds } = setUp();
    server.inject('hang', { times: 1 });
    server.inject({ delay: 14_999 });
    const outcome = get();
    await clock.advance(60_000);
    expect(await outcome).toBe('answered');
    expect(seconds).toEqual([0, 16]);
  });

  it.each([400, 404, 429])('does not retry a %i', async (status) => {
    const { clock, server, get, seconds } = setUp();
    server.inject({ status });
    expect(await get()).toBe(status);
    await clock.advance(60_000);
    expect(seconds).toEqual([0]);
  });

  it.each(['captive-portal', 'lost-reply', 'not-modified'])(
    'counts %s as a failure, and stops at the number of attempts',
    async (fault) => {
      const { clock, server, get, seconds } = setUp();
      server.inject(fault);
      const outcome = get({ attempts: 3 });
      await clock.advance(60_000);
      expect(await outcome).toBe('gave up');
      expect(seconds).toEqual([0, 1, 3]);
    },
  );

  it('retries at once when told that the network changed', async () => {
    const { clock, server, http, get, seconds } = setUp();
    server.inject({ status: 500 }, { times: 4 });
    const outcome = get();
    await clock.advance(8000);
    http.retryNow();
    expect(await outcome).toBe('answered');
    expect(seconds).toEqual([0, 1, 3, 7, 8]);
  });

  it('does not retry a cancelled call', async () => {
    const { clock, server, get, seconds } = setUp();
    server.inject({ status: 500 });
    const controller = new AbortController();
    const outcome = get({ signal: controller.signal });
    await clock.advance();
    controller.abort();
    await clock.advance(60_000);
    expect(await outcome).toBe('gave up');
    expect(seconds).toEqual([0]);
  });
});
