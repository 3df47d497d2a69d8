import { changeSchema, type CatalogChange } from '@miradouro/domain/api/alerts';
import { DEVICE_HEADER } from '@miradouro/domain/api/fields';
import { createParser } from 'eventsource-parser';
import type { Clock } from '../clock';
import { backoffDelay, createPauses } from './backoff';

/** Three missed heartbeats: the connection died without saying so. */
const LONGEST_SILENCE = 45_000;

export type StreamingFetch = (
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) => Promise<{ body: ReadableStream<Uint8Array> | null }>;

export interface ChangeListener {
  onChange: (change: CatalogChange) => void;
  /** At each connection, and on joining one that is open. Earlier changes are not replayed. */
  onConnect?: () => void;
  onDrop?: () => void;
}

export interface ChangeStream {
  /** Listeners share one connection, which is open for as long as there is one of them. */
  subscribe: (listener: ChangeListener) => () => void;
  retryNow: () => void;
}

interface StreamOptions {
  apiUrl: string;
  clock: Clock;
  fetch: StreamingFetch;
}

export function createChangeStream(
  { apiUrl, clock, fetch }: StreamOptions,
  deviceId: () => string,
): ChangeStream {
  const listeners = new Set<ChangeListener>();
  const pauses = createPauses(clock);
  let connection: AbortController | null = null;
  let connected = false;
  let failures = 0;

  function deliver(data: string): void {
    const change = changeSchema.parse(JSON.parse(data));
    if (!connected) {
      connected = true;
      failures = 0;
      listeners.forEach((listener) => listener.onConnect?.());
    }
    listeners.forEach((listener) => listener.onChange(change));
  }

  async function readUntilClosed(controller: AbortController): Promise<void> {
    const watch = (): (() => void) => clock.after(LONGEST_SILENCE, () => controller.abort());
    let stopWatching = watch();
    try {
      const { body } = await fetch(`${apiUrl}/changes`, {
        headers: { Accept: 'text/event-stream', [DEVICE_HEADER]: deviceId() },
        signal: controller.signal,
      });
      if (!body) return;
      const reader = body.getReader();
      const decoder = new TextDecoder();
      const parser = createParser({ onEvent: ({ data }) => deliver(data) });
      for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        stopWatching();
        stopWatching = watch();
        parser.feed(decoder.decode(chunk.value, { stream: true }));
      }
    } finally {
      stopWatching();
      controller.abort();
    }
  }

  async function stayConnected(): Promise<void> {
    while (listeners.size > 0) {
      connection = new AbortController();
      // However a stream ends, the remedy is to connect again.
      await Promise.allSettled([readUntilClosed(connection)]);
      if (connected) listeners.forEach((listener) => listener.onDrop?.());
      connected = false;
      // Jitter keeps the devices that a restart dropped from all returning at once.
      if (listeners.size > 0) await pauses.wait(backoffDelay(++failures) * (0.5 + clock.random()));
    }
    connection = null;
  }

  return {
    subscribe: (listener) => {
      listeners.add(listener);
      if (connected) listener.onConnect?.();
      if (!connection) void stayConnected();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        connection?.abort();
        pauses.endAll();
      };
    },
    retryNow: pauses.endAll,
  };
}
