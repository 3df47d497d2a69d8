import type { Indicator } from '@miradouro/domain/api/catalog';
import type { Series } from '@miradouro/domain/api/observations';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { refusalStatus } from '../api/http';
import { useData } from '../data-context';
import type { CatalogView } from './catalog-view';
import { useCatalog, useOnline } from './hooks';
import { indicatorAsOf, isBehind, seriesOf, type SeriesCopy } from './series-copy';
import { seriesQuery } from './series-queries';

const NOT_FOUND = 404;

type SeriesState =
  | {
      status: 'ready';
      series: Series;
      /** Its headline and unit are those of this series, even when the catalog has moved on. */
      indicator: Indicator;
      /** Newer figures exist, and have not reached the device yet. */
      stale: boolean;
    }
  | { status: 'loading' | 'offline' | 'retired' | 'missing' | 'error' };

export type SeriesResult = SeriesState & { retry: () => void };

function newerOf(one?: SeriesCopy | null, other?: SeriesCopy | null): SeriesCopy | null {
  return (one && other && isBehind(one.series, other.series) ? other : (one ?? other)) ?? null;
}

/** What the device can say without the network, if anything. */
function knownState(id: string, catalog: CatalogView, copy: SeriesCopy | null): SeriesState | null {
  const indicator = catalog.indicatorById.get(id);
  if (catalog.retiredById.has(id)) return { status: 'retired' };
  if (!indicator || !copy) return null;
  return {
    status: 'ready',
    series: seriesOf(copy),
    indicator: indicatorAsOf(copy, indicator),
    stale: isBehind(copy.series, indicator),
  };
}

function awaitedState(query: UseQueryResult<SeriesCopy>, online: boolean): SeriesState {
  if (!online) return { status: 'offline' };
  if (!query.isError || query.isFetching) return { status: 'loading' };
  return { status: refusalStatus(query.error) === NOT_FOUND ? 'missing' : 'error' };
}

export function useSeriesList(indicatorIds: readonly string[]): SeriesResult[] {
  const data = useData();
  const catalog = useCatalog();
  const online = useOnline();
  const ids = useShallow((list: readonly string[]) => list)(indicatorIds);
  const savedCopies = useStore(
    data.saved.store,
    useShallow((entries) => ids.map((id) => entries.get(id)?.copy)),
  );
  const combine = useCallback(
    (queries: UseQueryResult<SeriesCopy>[]): SeriesResult[] =>
      queries.map((query, index) => {
        const copy = newerOf(query.data, savedCopies[index]);
        const known = catalog && knownState(ids[index] ?? '', catalog, copy);
        const retry = (): void => void (online ? query.refetch() : data.sync.refresh());
        return { ...(known ?? awaitedState(query, online)), retry };
      }),
    [catalog, data, ids, online, savedCopies],
  );
  return useQueries({
    // An indicator that the catalog lacks is asked for too: a link or an alert may be ahead of it.
    queries: ids.map((id) => ({
      ...seriesQuery(data, id),
      enabled: online && !catalog?.retiredById.has(id),
    })),
    combine,
  });
}

export function useSeries(id: string): SeriesResult {
  const [result] = useSeriesList([id]) as [SeriesResult];
  return result;
}
