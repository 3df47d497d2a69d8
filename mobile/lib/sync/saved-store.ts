import { instantSchema } from '@miradouro/domain/api/fields';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { decode, encode, type Disk } from '../storage/disk';
import type { CatalogView } from './catalog-view';
import { holdsRemovedValue, isBehind, seriesCopySchema, type SeriesCopy } from './series-copy';

export const SAVED_PREFIX = 'saved/';

const FORMAT = {
  version: 1,
  schema: z.object({ savedAt: instantSchema, copy: seriesCopySchema.nullable() }),
};

export interface SavedIndicator {
  id: string;
  savedAt: string;
  copy: SeriesCopy | null;
  /** Kept in memory only, so each launch tries afresh. */
  failure?: 'download' | 'storage';
}

export type SyncState = 'pending' | 'synced' | 'stale' | 'failed' | 'retired';

export function syncStateOf(
  { id, copy, failure }: SavedIndicator,
  catalog: CatalogView | null,
): SyncState {
  if (catalog?.retiredById.has(id)) return 'retired';
  if (failure) return 'failed';
  if (!copy) return 'pending';
  const indicator = catalog?.indicatorById.get(id);
  return indicator && isBehind(copy.series, indicator) ? 'stale' : 'synced';
}

/** Whether its figures would open after a restart with no network. */
export function isOnDisk({ copy, failure }: SavedIndicator): boolean {
  return copy !== null && failure !== 'storage';
}

/** An indicator to save, with the figures and the date that may already be at hand. */
export type Addition = Pick<SavedIndicator, 'id'> & Partial<SavedIndicator>;

export interface SavedStore {
  store: StoreApi<ReadonlyMap<string, SavedIndicator>>;
  get: (id: string) => SavedIndicator | undefined;
  /** Each is pending until it has a copy on the disk. */
  add: (additions: Addition[]) => Promise<void>;
  remove: (ids: string[]) => Promise<void>;
  setCopy: (id: string, copy: SeriesCopy | null) => Promise<void>;
  setFailure: (id: string, failure: SavedIndicator['failure']) => void;
  /** Shows screens what the setters changed. They are called too often to redraw each time. */
  announce: () => void;
  /** Takes in what another browser tab wrote. */
  adopt: (id: string, text: string | null) => void;
}

export async function openSavedStore(disk: Disk, clock: Clock): Promise<SavedStore> {
  const entries = new Map<string, SavedIndicator>();
  const store = createStore<ReadonlyMap<string, SavedIndicator>>(() => new Map());
  const announce = (): void => store.setState(new Map(entries), true);

  // The key of a damaged entry still says what was saved, so its figures are fetched again.
  function read(text: string, id: string): void {
    const stored = decode(FORMAT, text) ?? { savedAt: clock.now().toISOString(), copy: null };
    entries.set(id, { id, ...stored });
  }

  async function write(id: string, copy: SeriesCopy | null): Promise<boolean> {
    const savedAt = entries.get(id)?.savedAt;
    return !!savedAt && disk.write(SAVED_PREFIX + id, encode(FORMAT, { savedAt, copy }));
  }

  function change(id: string, changes: Partial<SavedIndicator>): void {
    const entry = entries.get(id);
    if (entry) entries.set(id, { ...entry, ...changes });
  }

  async function setCopy(id: string, copy: SeriesCopy | null): Promise<void> {
    const held = entries.get(id)?.copy;
    if (held && copy && isBehind(copy.series, held.series)) return;
    const written = await write(id, copy);
    // With no room for the new copy the old one stays, unless it shows what is no longer public.
    if (!written && held && copy && holdsRemovedValue(held, copy)) await write(id, null);
    change(id, { copy, failure: written ? undefined : 'storage' });
  }

  (await disk.readAll(SAVED_PREFIX)).forEach(read);
  announce();

  return {
    store,
    announce,
    get: (id) => entries.get(id),
    add: async (additions) => {
      const now = clock.now().toISOString();
      const added = additions.filter(({ id }) => !entries.has(id));
      for (const { id, savedAt = now } of added) entries.set(id, { id, savedAt, copy: null });
      await Promise.all(added.map(({ id, copy = null }) => setCopy(id, copy)));
      announce();
    },
    remove: async (ids) => {
      for (const id of ids) entries.delete(id);
      announce();
      disk.health.setState({ failing: false });
      await disk.remove(ids.map((id) => SAVED_PREFIX + id));
    },
    setCopy,
    setFailure: (id, failure) => change(id, { failure }),
    adopt: (id, text) => {
      if (text === null) entries.delete(id);
      else read(text, id);
      announce();
    },
  };
}
