import { catalogSchema, type Catalog } from '@miradouro/domain/api/catalog';
import { catalogVersionSchema, instantSchema } from '@miradouro/domain/api/fields';
import { releaseListSchema, type ReleaseList } from '@miradouro/domain/api/releases';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Disk } from '../storage/disk';
import { readParted, writeParted } from '../storage/parted-list';
import type { StoredSpec, StoredValues } from '../storage/stored-value';
import { viewOf, type CatalogView } from './catalog-view';
import { coalesce } from './coalesce';

const CATALOG = { prefix: 'catalog/', field: 'indicators', schema: catalogSchema } as const;
const RELEASES = { prefix: 'releases/', field: 'releases', schema: releaseListSchema } as const;

const SYNC_LOG: StoredSpec<{ catalogVersion: string; lastFullSync: string | null }> = {
  key: 'sync-log',
  version: 1,
  schema: z.object({
    catalogVersion: catalogVersionSchema,
    lastFullSync: instantSchema.nullable(),
  }),
  initial: { catalogVersion: '0', lastFullSync: null },
};

interface Published {
  catalog: CatalogView | null;
  calendar: ReleaseList | null;
  /** When the server last confirmed this catalog. For display only. */
  lastSyncedAt: string | null;
}

export interface CatalogStore {
  store: StoreApi<Published>;
  /** Takes a reply of the server, where null is a 304. An older catalog is ignored. */
  acceptCatalog: (reply: Catalog | null, now: Date) => void;
  acceptCalendar: (reply: ReleaseList) => void;
  /** Writes what the disk still lacks. While it is full, the app works from memory. */
  persist: () => Promise<void>;
  /** Frees the disk. Open screens keep what they show. */
  erase: () => Promise<void>;
}

type Versioned = Pick<Catalog, 'catalogVersion'>;

export function isNewer(candidate: Versioned, held: Versioned | null): boolean {
  return !held || Number(candidate.catalogVersion) > Number(held.catalogVersion);
}

export async function openCatalogStore(disk: Disk, values: StoredValues): Promise<CatalogStore> {
  const log = values.open(SYNC_LOG);
  let [catalogOnDisk, calendarOnDisk] = await Promise.all([
    readParted(disk, CATALOG),
    readParted(disk, RELEASES),
  ]);
  let newest = catalogOnDisk;

  function syncTimeOf({ catalogVersion }: Catalog): string | null {
    const logged = log.store.getState();
    return logged.catalogVersion === catalogVersion
      ? logged.lastFullSync
      : new Date(Number(catalogVersion)).toISOString();
  }

  const store = createStore<Published>(() => ({
    catalog: newest && viewOf(newest),
    calendar: calendarOnDisk,
    lastSyncedAt: newest && syncTimeOf(newest),
  }));

  async function persist(): Promise<void> {
    const catalog = newest;
    const { calendar, lastSyncedAt } = store.getState();
    if (catalog && (catalog === catalogOnDisk || (await writeParted(disk, CATALOG, catalog)))) {
      catalogOnDisk = catalog;
      const { catalogVersion } = catalog;
      await log.update(() => ({ catalogVersion, lastFullSync: lastSyncedAt }));
    }
    if (calendar && calendar !== calendarOnDisk && (await writeParted(disk, RELEASES, calendar))) {
      calendarOnDisk = calendar;
    }
  }

  return {
    store,
    acceptCatalog: (reply, now) => {
      const lastSyncedAt = now.toISOString();
      if (reply && isNewer(reply, newest)) {
        newest = reply;
        store.setState({ catalog: viewOf(reply), lastSyncedAt });
      } else if (newest) {
        store.setState({ lastSyncedAt });
      }
    },
    acceptCalendar: (calendar) => {
      if (isNewer(calendar, store.getState().calendar)) store.setState({ calendar });
    },
    persist: coalesce(persist),
    erase: async () => {
      for (const { prefix } of [CATALOG, RELEASES]) await disk.remove(await disk.keys(prefix));
      catalogOnDisk = calendarOnDisk = null;
    },
  };
}
