import type { Indicator } from '@miradouro/domain/api/catalog';
import { textOf, type Language } from '@miradouro/domain/language';
import type { CatalogView } from '../../lib/sync/catalog-view';
import { syncStateOf, type SavedIndicator, type SyncState } from '../../lib/sync/saved-store';
import { indicatorAsOf } from '../../lib/sync/series-copy';

export interface SavedItem {
  id: string;
  name: string;
  state: SyncState;
  /** With the figures that the device holds. Undefined once it is retired. */
  indicator: Indicator | undefined;
  retirementReason: string;
}

/** The last saved come first. Those saved together keep the catalog's order. */
export function savedItems(
  saved: ReadonlyMap<string, SavedIndicator>,
  catalog: CatalogView,
  language: Language,
): SavedItem[] {
  return [...catalog.retired, ...catalog.indicators]
    .flatMap((listed) => {
      const entry = saved.get(listed.id);
      return entry ? { listed, entry, time: Date.parse(entry.savedAt) } : [];
    })
    .sort((one, other) => other.time - one.time)
    .map(({ listed, entry }) => {
      const indicator = 'retiredAt' in listed ? undefined : listed;
      return {
        id: listed.id,
        name: textOf(listed, 'name', language),
        state: syncStateOf(entry, catalog),
        indicator: indicator && entry.copy ? indicatorAsOf(entry.copy, indicator) : indicator,
        retirementReason: 'retiredAt' in listed ? textOf(listed, 'reason', language) : '',
      };
    });
}
