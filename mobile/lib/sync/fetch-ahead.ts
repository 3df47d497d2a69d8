import { BATCH_LIMIT } from '@miradouro/domain/api/parameters';
import pLimit from 'p-limit';
import type { Clock } from '../clock';
import { packSeries } from '../storage/packed-series';
import type { CatalogStore } from './catalog-store';
import type { Connection } from './connection';
import { pairedCopy, type SeriesCopy } from './series-copy';

const PARALLEL_BATCHES = 3;

type Batch = Promise<SeriesCopy[]>;

/**
 * Asks for many series in few calls, and gives each indicator's batch. A batch is tried once and
 * never rejects: what it lacks is left to a call of its own.
 */
export type FetchAhead = (ids: string[]) => Map<string, Batch>;

export function createBatchFetcher(
  { api, isOnline }: Connection,
  published: CatalogStore,
  clock: Clock,
): FetchAhead {
  const limit = pLimit(PARALLEL_BATCHES);

  async function fetchBatch(ids: string[]): Promise<SeriesCopy[]> {
    const { catalog } = published.store.getState();
    if (!catalog || !isOnline() || ids.length === 1) return [];
    const items = await api
      .seriesBatch(ids, catalog.catalogVersion, { attempts: 1 })
      .catch(() => []);
    return items.flatMap(
      ({ etag, series }) =>
        pairedCopy({ etag, series: packSeries(series) }, catalog, clock.now()) ?? [],
    );
  }

  return (ids) => {
    const batches = new Map<string, Batch>();
    for (let start = 0; start < ids.length; start += BATCH_LIMIT) {
      const members = ids.slice(start, start + BATCH_LIMIT);
      const batch = limit(fetchBatch, members);
      for (const id of members) batches.set(id, batch);
    }
    return batches;
  };
}
