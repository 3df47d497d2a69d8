import type { CatalogChange } from '@miradouro/domain/api/alerts';
import { createParser } from 'eventsource-parser';
import { randomUUID } from 'node:crypto';
import http, { type IncomingMessage } from 'node:http';
import https from 'node:https';
import { setTimeout as sleep } from 'node:timers/promises';
import { createSecureContext } from 'node:tls';
import { call, openCall, type CallOptions, type Endpoint } from './http';

const RETRY_MS = 1000;
const CALLS_AT_ONCE = 50;

export interface Follower {
  id: string;
  token: string;
  /** The last catalog version that it has dealt with. */
  version: string;
  connected: boolean;
  /** It keeps no list of keys seen, so an item that the server sends twice shows twice. */
  alerts: { key: string; at: number }[];
}

/** Many installations that follow one theme, each on a stream of its own, as the app does. */
export class Crowd {
  readonly devices: Follower[] = [];
  private readonly calls: http.Agent;
  private readonly streams: http.Agent;
  private latest?: { event: string; change: CatalogChange };
  private stopped = false;

  constructor(
    private readonly endpoint: Endpoint,
    private readonly themeId: string,
    private readonly onNewVersion?: (device: Follower) => Promise<void>,
  ) {
    const { Agent } = endpoint.ca ? https : http;
    const secureContext = createSecureContext({ ca: endpoint.ca });
    this.calls = new Agent({ secureContext, keepAlive: true, maxSockets: CALLS_AT_ONCE });
    this.streams = new Agent({ secureContext });
  }

  /** Registers and connects more devices. */
  async join(count: number): Promise<void> {
    for (let left = count; left > 0; left -= CALLS_AT_ONCE) {
      await Promise.all(Array.from({ length: Math.min(left, CALLS_AT_ONCE) }, () => this.add()));
    }
  }

  /** Calls the API, and tries again after a network error or a 503. Any other refusal throws. */
  async ask<Body>(path: string, options?: CallOptions): Promise<Body> {
    while (!this.stopped) {
      const reply = await call(this.endpoint, `/api${path}`, {
        agent: this.calls,
        ...options,
      }).catch(() => null);
      if (reply?.status === 200) return JSON.parse(reply.body.toString()) as Body;
      if (reply && reply.status !== 503) throw new Error(`${reply.status} ${path} ${reply.body}`);
      await sleep(RETRY_MS);
    }
    throw new Error('The crowd has left.');
  }

  leave(): void {
    this.stopped = true;
    this.streams.destroy();
    this.calls.destroy();
  }

  private async add(): Promise<void> {
    const [id, token] = [randomUUID(), randomUUID()];
    const { catalogVersion } = await this.ask<{ catalogVersion: string }>(`/devices/${id}`, {
      method: 'PUT',
      body: JSON.stringify({ pushToken: token, language: 'pt', themeIds: [this.themeId] }),
    });
    const device = { id, token, version: catalogVersion, connected: false, alerts: [] };
    this.devices.push(device);
    const stream = await this.connect();
    void this.stayConnected(device, stream);
  }

  private connect(): Promise<IncomingMessage | null> {
    return openCall(this.endpoint, '/api/changes', { agent: this.streams }).catch(() => null);
  }

  private async stayConnected(device: Follower, first: IncomingMessage | null): Promise<void> {
    for (let stream = first; ; stream = await this.connect()) {
      device.connected = stream?.statusCode === 200;
      // A stream that breaks is what the loop is for.
      if (stream) await this.read(device, stream).catch(() => undefined);
      device.connected = false;
      await sleep(RETRY_MS);
      if (this.stopped) return;
    }
  }

  private async read(device: Follower, stream: IncomingMessage): Promise<void> {
    const changes: CatalogChange[] = [];
    const parser = createParser({ onEvent: ({ data }) => changes.push(this.parse(data)) });
    let isFirst = true;
    for await (const chunk of stream.setEncoding('utf8')) {
      parser.feed(chunk as string);
      for (const change of changes.splice(0)) {
        if (Number(change.catalogVersion) > Number(device.version)) {
          await this.receive(device, isFirst ? await this.missedBy(device) : change);
        }
        isFirst = false;
      }
    }
  }

  /** Real devices work side by side. These share a thread, so they share the parsing too. */
  private parse(event: string): CatalogChange {
    if (this.latest?.event !== event) this.latest = { event, change: JSON.parse(event) };
    return this.latest.change;
  }

  private missedBy({ id, token, version }: Follower): Promise<CatalogChange> {
    const headers = { Authorization: `Bearer ${token}` };
    return this.ask(`/devices/${id}/alerts?after=${version}`, { headers });
  }

  private async receive(device: Follower, change: CatalogChange): Promise<void> {
    const at = Date.now();
    for (const { key, kind, themeId, catalogVersion } of change.items) {
      const isWanted = themeId === this.themeId && kind !== 'figures';
      if (isWanted && Number(catalogVersion) > Number(device.version)) {
        device.alerts.push({ key, at });
      }
    }
    device.version = change.catalogVersion;
    await this.onNewVersion?.(device);
  }
}
