import type { Api } from '../api/client';
import { refusalStatus } from '../api/http';
import type { Clock } from '../clock';
import { packSeries } from '../storage/packed-series';
import type { CatalogStore } from './catalog-store';
import { ATTEMPTS, type CatalogSync } from './catalog-sync';
import type { CatalogView } from './catalog-view';
import { isBehind, pairedCopy, type SeriesCopy } from './series-copy';

const GONE = 410;

/** Gives a copy of the very edition that the device's catalog describes, or rejects. */
export type FetchSeries = (
  id: string,
  held: SeriesCopy | null,
  signal?: AbortSignal,
) => Promise<SeriesCopy>;

export function createSeriesFetcher(
  api: Api,
  published: CatalogStore,
  { updateCatalog }: CatalogSync,
  clock: Clock,
): FetchSeries {
  const catalog = (): CatalogView | null => published.store.getState().catalog;

  return async function fetchSeries(id, held, signal): Promise<SeriesCopy> {
    const catalogAtStart = catalog();
    const query = { id, v: catalogAtStart?.catalogVersion ?? '0', etag: held?.etag };
    const reply = await api
      .series(query, { attempts: ATTEMPTS, signal })
      .catch(async (error: unknown) => {
        if (refusalStatus(error) === GONE) await updateCatalog();
        throw error;
      });
    const fetched = reply ? { etag: reply.etag, series: packSeries(reply.series) } : held;
    if (!fetched) throw new Error(`The server sent no figures for ${id}.`);

    const listed = catalog()?.indicatorById.get(id);
    if (!listed || isBehind(listed, fetched.series)) {
      await updateCatalog(Date.parse(fetched.series.lastUpdated));
    }
    const copy = pairedCopy(fetched, catalog(), clock.now());
    if (copy) return copy;
    // A publication overtook this call.
    if (catalog() !== catalogAtStart) return fetchSeries(id, held, signal);
    throw new Error(`The figures of ${id} are not those that the catalog announces.`);
  };
}
