import { foldText } from '@miradouro/domain/text';
import { z } from 'zod';
import type { StoredSpec } from '../../lib/storage/stored-value';
import { useStored } from '../../lib/storage/use-stored';

const KEPT = 8;

const RECENT_SEARCHES: StoredSpec<string[]> = {
  key: 'recent-searches',
  version: 1,
  schema: z.array(z.string()),
  initial: [],
};

export interface RecentSearches {
  searches: string[];
  remember: (query: string) => void;
  forget: () => void;
}

export function useRecentSearches(): RecentSearches {
  const [searches, update] = useStored(RECENT_SEARCHES);
  return {
    searches,
    remember: (query) => {
      const folded = foldText(query);
      if (folded === '') return;
      void update((earlier) =>
        [query.trim(), ...earlier.filter((other) => foldText(other) !== folded)].slice(0, KEPT),
      );
    },
    forget: () => void update(() => []),
  };
}
