import type { Indicator, Publication, Subtheme, Theme } from '@miradouro/domain/api/catalog';
import type { Release } from '@miradouro/domain/api/releases';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useData } from '../../lib/data-context';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { useUpcoming } from '../calendar/use-upcoming';
import { broaderSearches } from './broader-searches';
import { buildSearchIndex, type Group, type Matches } from './search-index';

export interface SearchResults {
  /** False until the catalog has been indexed. */
  ready: boolean;
  /** The groups that have results, the one with the best match first. */
  groups: Group[];
  indicators: Indicator[];
  themes: (Theme | Subtheme)[];
  /** Those still to come, soonest first. */
  releases: Release[];
  publications: Publication[];
  /** What to try when nothing was found. */
  broader: string[];
}

/** Searches what is on the device, so it needs no network. */
export function useSearch(query: string): SearchResults {
  const language = useLanguage();
  const catalog = useCatalog();
  const upcoming = useUpcoming();
  const calendarVersion = useStore(
    useData().published.store,
    ({ calendar }) => calendar?.catalogVersion,
  );
  const { data: index } = useQuery({
    queryKey: ['search-index', catalog?.catalogVersion, calendarVersion, language],
    queryFn: catalog ? () => buildSearchIndex(catalog, upcoming ?? [], language) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });

  // An index holds only ids, so one that is being replaced still leads to the newest figures.
  return useMemo(() => {
    const matches: Matches = index?.(query) ?? new Map();
    const found = <Item>(group: Group, find: (id: string) => Item | undefined): Item[] =>
      (matches.get(group) ?? []).map(find).filter((item) => item !== undefined);
    const releaseIds = new Set(matches.get('releases'));
    const results = {
      indicators: found('indicators', (id) => catalog?.indicatorById.get(id)),
      themes: found('themes', (id) => catalog?.themeById.get(id) ?? catalog?.subthemeById.get(id)),
      releases: upcoming?.filter(({ id }) => releaseIds.has(id)) ?? [],
      publications: found('publications', (id) =>
        catalog?.publications.find((item) => item.id === id),
      ),
    };
    const groups = [...matches.keys()].filter((group) => results[group].length > 0);
    const broader = index && groups.length === 0 ? broaderSearches(query, index) : [];
    return { ...results, groups, broader, ready: index !== undefined };
  }, [index, query, catalog, upcoming]);
}
