import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import type { CatalogStore } from './catalog-store';
import type { Connection } from './connection';
import type { FetchAhead } from './fetch-ahead';
import type { FetchSeries } from './fetch-series';
import { syncStateOf, type Addition, type SavedStore, type SyncState } from './saved-store';
import type { SeriesCopy } from './series-copy';

const PARALLEL_DOWNLOADS = 8;

/** The catalog already vouches for current copies, so a long list is checked a part at a time. */
const RECHECKS = 24;

/** In milliseconds. A longer list costs more to redraw, and its progress moves more slowly. */
function redrawInterval(remaining: number): number {
  return 250 + remaining / 2;
}

export interface Progress {
  done: number;
  total: number;
}

/** Each action tells whether all its indicators ended up current and on the disk. */
export interface Downloads {
  /** Null while nothing is being downloaded. */
  progress: StoreApi<Progress | null>;
  save: (ids: string[]) => Promise<boolean>;
  /** Saves figures that are already at hand, which needs no network while they are current. */
  keep: (additions: Addition[]) => Promise<boolean>;
  /** Fetches those that are pending, stale or failed. */
  update: (ids: string[]) => Promise<boolean>;
  /** Also asks the server about those that seem current, the longest unchecked first. */
  revalidate: (ids: string[]) => Promise<boolean>;
}

interface Parts {
  saved: SavedStore;
  published: CatalogStore;
  connection: Connection;
  fetchSeries: FetchSeries;
  fetchAhead: FetchAhead;
  clock: Clock;
}

export function createDownloads(parts: Parts): Downloads {
  const { saved, published, connection, fetchSeries, fetchAhead, clock } = parts;
  const progress = createStore<Progress | null>(() => null);
  const limit = pLimit(PARALLEL_DOWNLOADS);
  const underWay = new Map<string, Promise<void>>();
  let done = 0;
  let cancelRedraw: (() => void) | null = null;

  function redraw(): void {
    cancelRedraw?.();
    cancelRedraw = null;
    if (underWay.size === 0) done = 0;
    saved.announce();
    progress.setState(underWay.size === 0 ? null : { done, total: done + underWay.size }, true);
  }

  function stateOf(id: string): SyncState | undefined {
    const entry = saved.get(id);
    return entry && syncStateOf(entry, published.store.getState().catalog);
  }

  function isOutdated(id: string): boolean {
    // A server restored from a backup may lack it. It is kept for when it is published again.
    if (published.store.getState().catalog?.indicatorById.has(id) === false) return false;
    const state = stateOf(id);
    return state === 'pending' || state === 'stale' || state === 'failed';
  }

  async function download(id: string, batch?: Promise<SeriesCopy[]>): Promise<void> {
    const early = (await batch)?.find(({ series }) => series.indicatorId === id);
    const entry = saved.get(id);
    // Offline, it waits for the sync that follows reconnection, and uses up no attempts.
    if (entry && (early || connection.isOnline()) && stateOf(id) !== 'retired') {
      try {
        await saved.setCopy(id, early ?? (await fetchSeries(id, entry.copy)));
        // A newer catalog may have arrived during the write.
        if (stateOf(id) === 'stale') await download(id);
      } catch {
        saved.setFailure(id, entry.failure ?? 'download');
      }
    }
    if (stateOf(id) === 'retired' && saved.get(id)?.copy) await saved.setCopy(id, null);
  }

  function enqueue(id: string, batch?: Promise<SeriesCopy[]>): Promise<void> {
    if (saved.get(id)?.failure === 'download') saved.setFailure(id, undefined);
    const finished = limit(download, id, batch).then(() => {
      underWay.delete(id);
      done++;
      if (underWay.size === 0) redraw();
      else cancelRedraw ??= clock.after(redrawInterval(underWay.size), redraw);
    });
    underWay.set(id, finished);
    return finished;
  }

  async function downloadAll(ids: string[]): Promise<boolean> {
    if (ids.length === 0) return true;
    const batches = fetchAhead(ids.filter((id) => !underWay.has(id) && isOutdated(id)));
    const downloads = ids.map((id) => underWay.get(id) ?? enqueue(id, batches.get(id)));
    redraw();
    await Promise.all(downloads);
    return !ids.some(isOutdated);
  }

  function needsWork(id: string): boolean {
    return isOutdated(id) || (stateOf(id) === 'retired' && Boolean(saved.get(id)?.copy));
  }

  function update(ids: string[]): Promise<boolean> {
    return downloadAll(ids.filter(needsWork));
  }

  function revalidate(ids: string[]): Promise<boolean> {
    const rechecks = ids
      .filter((id) => stateOf(id) === 'synced')
      .map((id) => ({ id, time: Date.parse(saved.get(id)?.copy?.lastSyncedAt ?? '') }))
      .sort((one, other) => one.time - other.time)
      .slice(0, RECHECKS);
    return downloadAll([...ids.filter(needsWork), ...rechecks.map(({ id }) => id)]);
  }

  async function keep(additions: Addition[]): Promise<boolean> {
    // Figures cannot be opened without the catalog, which may have been cleared from the disk.
    await Promise.all([published.persist(), saved.add(additions)]);
    return update(additions.map(({ id }) => id));
  }

  return { progress, update, revalidate, keep, save: (ids) => keep(ids.map((id) => ({ id }))) };
}
