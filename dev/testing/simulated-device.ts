import type { Announcement } from '@miradouro/domain/api/alerts';
import type { StreamingFetch } from '@miradouro/mobile/lib/api/change-stream';
import { openData, type Data } from '@miradouro/mobile/lib/data';
import type { KeyValueStorage } from '@miradouro/mobile/lib/storage/disk';
import type { NetworkState } from '@miradouro/mobile/lib/sync/connection';
import { randomUUID } from 'node:crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { adapterFor } from '../stand-in-api/adapter';
import type { Call, Reply } from '../stand-in-api/routes';
import { StandIn } from '../stand-in-api/stand-in';
import { createManualClock, type ManualClock } from './manual-clock';

const never = (): Promise<never> => new Promise(() => undefined);

interface Process {
  network: StoreApi<NetworkState>;
  foreground: StoreApi<boolean>;
  stream?: ReadableStreamDefaultController<Uint8Array>;
  onStorage?: (key: string, text: string | null) => void;
}

/** The app's real data layer on a disk, a radio, a clock and a server that a test controls. */
export class SimulatedDevice {
  readonly clock: ManualClock;
  readonly server: StandIn;
  readonly disk = new Map<string, string>();
  /** Writes that need more room fail while this is set. */
  diskIsFull = false;
  /** The app is killed when it tries to change the disk once more than this. */
  writesUntilKill = Infinity;
  private radio: NetworkState = { connected: true, cellular: false };
  private readonly running = new Set<Process>();

  constructor(time = '2027-01-07T11:02:00Z') {
    this.clock = createManualClock(time);
    this.server = new StandIn(this.clock);
  }

  /** Opens the store without syncing. A second call is a second browser tab. */
  open(): Promise<Data> {
    const process: Process = {
      network: createStore(() => this.radio),
      foreground: createStore<boolean>(() => true),
    };
    this.running.add(process);
    const answer = async (call: Call): Promise<Reply | null> => {
      if (!this.running.has(process)) return never();
      return this.radio.connected ? this.server.answer(call) : null;
    };
    return openData({
      ...process,
      apiUrl: '/api',
      clock: this.clock,
      randomId: randomUUID,
      storage: this.storageFor(process),
      watchStorage: (listener) => (process.onStorage = listener),
      adapter: adapterFor(answer, this.clock),
      fetch: this.streamFor(process),
    });
  }

  /** Opens the store, and lets the sync of a launch go as far as it can without waiting. */
  async launch(): Promise<Data> {
    const data = await this.open();
    data.sync.start();
    await this.clock.advance();
    return data;
  }

  relaunch(): Promise<Data> {
    this.kill();
    return this.launch();
  }

  setNetwork(changes: Partial<NetworkState>): Promise<void> {
    this.radio = { ...this.radio, ...changes };
    this.running.forEach(({ network }) => network.setState(this.radio));
    return this.clock.advance();
  }

  setForeground(isInFront: boolean): Promise<void> {
    this.running.forEach(({ foreground }) => foreground.setState(isInFront));
    return this.clock.advance();
  }

  /** Sends the server's version down the change stream. */
  announce(items: Announcement[] = []): Promise<void> {
    const change = { catalogVersion: String(this.server.records.version), items };
    const event = Buffer.from(`data: ${JSON.stringify(change)}\n\n`);
    if (this.radio.connected) this.running.forEach(({ stream }) => stream?.enqueue(event));
    return this.clock.advance();
  }

  dropStream(): Promise<void> {
    for (const process of this.running) {
      process.stream?.close();
      delete process.stream;
    }
    return this.clock.advance();
  }

  private kill(): void {
    this.running.clear();
    this.clock.dropTimers();
    this.writesUntilKill = Infinity;
  }

  private streamFor(process: Process): StreamingFetch {
    return async () => ({
      body: new ReadableStream({ start: (controller) => void (process.stream = controller) }),
    });
  }

  private storageFor(process: Process): KeyValueStorage {
    const change = async (key: string, text: string | null): Promise<void> => {
      if (this.running.has(process) && this.writesUntilKill-- === 0) this.kill();
      if (!this.running.has(process)) return never();
      const grows = (text?.length ?? 0) > (this.disk.get(key)?.length ?? 0);
      if (this.diskIsFull && grows) throw new Error('The disk is full.');
      if (text === null) this.disk.delete(key);
      else this.disk.set(key, text);
      for (const other of this.running) if (other !== process) other.onStorage?.(key, text);
    };
    return {
      getAllKeys: async () => [...this.disk.keys()],
      multiGet: async (keys) => keys.map((key) => [key, this.disk.get(key) ?? null]),
      setItem: change,
      multiRemove: async (keys) => void (await Promise.all(keys.map((key) => change(key, null)))),
    };
  }
}
