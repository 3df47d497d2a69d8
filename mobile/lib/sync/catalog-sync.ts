import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../clock';
import { isNewer, type CatalogStore } from './catalog-store';
import { coalesce } from './coalesce';
import type { Connection } from './connection';

/** How often a series or the calendar is tried before it counts as failed. */
export const ATTEMPTS = 3;

/** Each update tells whether it succeeded, and none rejects. */
export interface CatalogSync {
  store: StoreApi<{ syncing: boolean; failed: boolean }>;
  /** Waits through an outage. `heardOf` is a version that the server is known to have reached. */
  updateCatalog: (heardOf?: number) => Promise<boolean>;
  /** Costs nothing while the calendar is as new as the catalog. */
  updateCalendar: () => Promise<boolean>;
  cancel: () => void;
}

export function createCatalogSync(
  { api, check }: Connection,
  published: CatalogStore,
  clock: Clock,
): CatalogSync {
  const store = createStore(() => ({ syncing: false, failed: false }));
  let controller = new AbortController();
  let newestHeardOf = 0;

  const fetchCatalog = coalesce(async () => {
    const { signal } = controller;
    const since = published.store.getState().catalog?.catalogVersion;
    const v = newestHeardOf > Number(since ?? 0) ? String(newestHeardOf) : undefined;
    store.setState({ syncing: true });
    try {
      published.acceptCatalog(await api.catalog({ since, v }, { signal }), clock.now());
    } catch {
      store.setState({ syncing: false, failed: !signal.aborted });
      // The cancelled call may have been the one watching for the server's return.
      if (signal.aborted) check();
      return false;
    }
    await published.persist();
    store.setState({ syncing: false, failed: false });
    return true;
  });

  async function updateCalendar(): Promise<boolean> {
    const { catalog, calendar } = published.store.getState();
    if (!catalog || !isNewer(catalog, calendar)) return true;
    try {
      published.acceptCalendar(await api.releases(catalog.catalogVersion, { attempts: ATTEMPTS }));
    } catch {
      store.setState({ failed: true });
      return false;
    }
    await published.persist();
    return true;
  }

  return {
    store,
    updateCatalog: (heardOf = 0) => {
      newestHeardOf = Math.max(newestHeardOf, heardOf);
      if (controller.signal.aborted) controller = new AbortController();
      return fetchCatalog();
    },
    updateCalendar: coalesce(updateCalendar),
    cancel: () => controller.abort(),
  };
}
