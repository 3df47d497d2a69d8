import type { Release } from '@miradouro/domain/api/releases';
import { useStore } from 'zustand';
import { useData } from '../data-context';
import type { CatalogView } from './catalog-view';
import type { Progress } from './downloads';

/** Null until the first sync of a new installation. */
export function useCatalog(): CatalogView | null {
  return useStore(useData().published.store, ({ catalog }) => catalog);
}

export function useReleases(): Release[] | null {
  return useStore(useData().published.store, ({ calendar }) => calendar?.releases ?? null);
}

/** Whether the server can be reached, whatever the radio says. */
export function useOnline(): boolean {
  return useStore(useData().connection.store, ({ online }) => online);
}

export interface SyncStatus {
  online: boolean;
  syncing: boolean;
  /** The server is there, but did not give the catalog or the calendar. */
  failed: boolean;
  heldForWifi: boolean;
  lastSyncedAt: string | null;
}

export function useSyncStatus(): SyncStatus {
  const data = useData();
  const online = useOnline();
  const { syncing, failed } = useStore(data.catalogSync.store);
  const heldForWifi = useStore(data.heldForWifi);
  const lastSyncedAt = useStore(data.published.store, (published) => published.lastSyncedAt);
  return { online, syncing: syncing && online, failed, heldForWifi, lastSyncedAt };
}

/** Null while no saved indicator is being downloaded. */
export function useDownloadProgress(): Progress | null {
  return useStore(useData().downloads.progress);
}

/** For pull to refresh and "Try again". It tells whether it worked, and never rejects. */
export function useRefresh(): () => Promise<boolean> {
  return useData().sync.refresh;
}
