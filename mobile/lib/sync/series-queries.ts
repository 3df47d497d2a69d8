import { QueryClient, type UseQueryOptions } from '@tanstack/react-query';
import type { Data } from '../data';
import { isBehind, type SeriesCopy } from './series-copy';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The API client does the retrying, and knows better than the radio whether we are online.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function seriesKey(id: string): string[] {
  return ['series', id];
}

/** The series of an open screen. It starts from the saved copy, and renews that copy too. */
export function seriesQuery(
  { saved, published, fetchSeries }: Data,
  id: string,
): UseQueryOptions<SeriesCopy> {
  function isCurrent(copy: SeriesCopy): boolean {
    const indicator = published.store.getState().catalog?.indicatorById.get(id);
    return !indicator || !isBehind(copy.series, indicator);
  }

  return {
    queryKey: seriesKey(id),
    queryFn: async ({ signal }) => {
      const held = saved.get(id)?.copy ?? null;
      if (held && isCurrent(held)) return held;
      const copy = await fetchSeries(id, held, signal);
      if (saved.get(id)) await saved.setCopy(id, copy).then(saved.announce);
      return copy;
    },
    initialData: () => saved.get(id)?.copy ?? undefined,
    staleTime: ({ state }) => (state.data && isCurrent(state.data) ? Infinity : 0),
    // Only saved indicators outlive their screen.
    gcTime: 0,
    structuralSharing: false,
  };
}

/** Renews the series on screen when a new catalog says that they changed. */
export function followCatalog({ published }: Data, queries: QueryClient): () => void {
  return published.store.subscribe(({ catalog }, before) => {
    if (!catalog || catalog === before.catalog) return;
    for (const [queryKey, copy] of queries.getQueriesData<SeriesCopy>({ queryKey: ['series'] })) {
      const indicator = copy && catalog.indicatorById.get(copy.series.indicatorId);
      if (indicator && isBehind(copy.series, indicator))
        void queries.invalidateQueries({ queryKey });
    }
  });
}
