import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { log } from '../log';
import { settings } from '../settings';

const RECONNECT_MS = 500;
const PING_MS = 10_000;

/**
 * Calls `handler` for each notification on a channel, until the returned function is called.
 * It is also called after each connection, since notifications sent meanwhile are lost.
 */
export function listen(channel: string, handler: () => void): () => Promise<void> {
  const stopping = new AbortController();

  async function listenUntilLost(): Promise<void> {
    const lost = new AbortController();
    const client = new pg.Client({
      connectionString: settings().DATABASE_URL,
      connectionTimeoutMillis: 5000,
      query_timeout: 5000,
    });
    client.on('error', (error) => lost.abort(error)).on('notification', () => handler());
    try {
      await client.connect();
      await client.query(`listen ${pg.escapeIdentifier(channel)}`);
      handler();
      const signal = AbortSignal.any([stopping.signal, lost.signal]);
      // A connection that a firewall dropped in silence shows only when it is used.
      for (;;) await sleep(PING_MS, null, { signal }).then(() => client.query('select'));
    } catch (error) {
      log.debug({ err: error, channel }, 'stopped listening');
    } finally {
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    await listenUntilLost();
    while (!stopping.signal.aborted) await sleep(RECONNECT_MS).then(listenUntilLost);
  }

  const ended = keepListening();
  return () => {
    stopping.abort();
    return ended;
  };
}
