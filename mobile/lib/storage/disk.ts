import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  setItem: (key: string, text: string) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

export interface Format<T> {
  version: number;
  schema: z.ZodType<T>;
}

export function encode<T>({ version }: Format<T>, data: T): string {
  return JSON.stringify({ version, data });
}

/** Null for an entry that is missing, damaged or of another version. */
export function decode<T>(format: Format<T>, text: string | null | undefined): T | null {
  try {
    const { version, data } = JSON.parse(text ?? '{}') as Record<string, unknown>;
    return version === format.version ? format.schema.parse(data) : null;
  } catch {
    return null;
  }
}

/** The device's storage. Nothing here throws: a refusal shows in the result and in `health`. */
export class Disk {
  readonly health = createStore(() => ({ failing: false }));
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async keys(prefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys().catch(() => this.fail([]));
    return keys.filter((key) => key.startsWith(prefix));
  }

  /** The text of each entry under a prefix, by the rest of its key. */
  async readAll(prefix: string): Promise<Map<string, string>> {
    const keys = await this.keys(prefix);
    if (keys.length === 0) return new Map();
    const entries = await this.storage.multiGet(keys).catch(() => this.fail([]));
    return new Map(entries.map(([key, text]) => [key.slice(prefix.length), text ?? '']));
  }

  write(key: string, text: string): Promise<boolean> {
    return this.succeeds(this.storage.setItem(key, text));
  }

  async remove(keys: string[]): Promise<boolean> {
    return keys.length === 0 || this.succeeds(this.storage.multiRemove(keys));
  }

  /** In characters, which is near enough to bytes for this text. */
  async size(): Promise<number> {
    const entries = [...(await this.readAll(''))];
    return entries.reduce((total, [key, text]) => total + key.length + text.length, 0);
  }

  private succeeds(change: Promise<void>): Promise<boolean> {
    return change.then(
      () => true,
      () => this.fail(false),
    );
  }

  private fail<T>(result: T): T {
    this.health.setState({ failing: true });
    return result;
  }
}
