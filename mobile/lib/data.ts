import type { AxiosAdapter } from 'axios';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createChangeStream, type StreamingFetch } from './api/change-stream';
import type { Api } from './api/client';
import type { Clock } from './clock';
import { SETTINGS, type Settings } from './settings/settings';
import { Disk, type KeyValueStorage } from './storage/disk';
import { StoredValues, VALUE_PREFIX, type StoredSpec } from './storage/stored-value';
import { openCatalogStore, type CatalogStore } from './sync/catalog-store';
import { createCatalogSync } from './sync/catalog-sync';
import { createConnection, type NetworkState } from './sync/connection';
import { createDownloads } from './sync/downloads';
import { createBatchFetcher } from './sync/fetch-ahead';
import { createSeriesFetcher, type FetchSeries } from './sync/fetch-series';
import { openRequestQueue, REQUEST_PREFIX } from './sync/request-queue';
import { openSavedStore, SAVED_PREFIX } from './sync/saved-store';
import { createSync, type Sync, type SyncParts } from './sync/sync';
import { createUsageCounter } from './sync/usage-counter';

const DEVICE_ID: StoredSpec<string> = {
  key: 'device-id',
  version: 1,
  schema: z.guid(),
  initial: '',
};

/** All that the data layer needs of the world. */
export interface Dependencies {
  apiUrl: string;
  storage: KeyValueStorage;
  /** Reports what other browser tabs write to the same storage. Null is a removal. */
  watchStorage?: (listener: (key: string, text: string | null) => void) => void;
  network: StoreApi<NetworkState>;
  foreground: StoreApi<boolean>;
  clock: Clock;
  randomId: () => string;
  adapter?: AxiosAdapter;
  fetch: StreamingFetch;
}

export interface Data extends SyncParts {
  api: Api;
  disk: Disk;
  stored: StoredValues['open'];
  fetchSeries: FetchSeries;
  sync: Sync;
  /** Keeps the small values (settings, followed themes, the device ID) and the requests. */
  clearOfflineData: () => Promise<void>;
}

function watchWifiRule(
  settings: StoreApi<Settings>,
  network: StoreApi<NetworkState>,
  published: CatalogStore['store'],
): StoreApi<boolean> {
  // With no catalog there is nothing to show, so opening the app is asking for it.
  const isHeld = (): boolean =>
    settings.getState().wifiOnly && network.getState().cellular && !!published.getState().catalog;
  const held = createStore(isHeld);
  for (const source of [settings, network, published]) {
    source.subscribe(() => held.setState(isHeld()));
  }
  return held;
}

/** Reads the device's store. It needs no React, and calls nobody until it is asked to. */
export async function openData(dependencies: Dependencies): Promise<Data> {
  const { storage, watchStorage, network, clock, randomId } = dependencies;
  const disk = new Disk(storage);
  const values = new StoredValues(disk);
  await values.load();
  const identity = values.open(DEVICE_ID);
  const deviceId = identity.store.getState;
  if (deviceId() === '') await identity.update(() => randomId());

  const connection = createConnection(dependencies, deviceId);
  const { api } = connection;
  const [published, saved, requests] = await Promise.all([
    openCatalogStore(disk, values),
    openSavedStore(disk, clock),
    openRequestQueue(disk, api, dependencies),
  ]);
  const owners = { [VALUE_PREFIX]: values, [SAVED_PREFIX]: saved, [REQUEST_PREFIX]: requests };
  watchStorage?.((key, text) => {
    for (const [prefix, owner] of Object.entries(owners)) {
      if (key.startsWith(prefix)) owner.adopt(key.slice(prefix.length), text);
    }
  });

  const heldForWifi = watchWifiRule(values.open(SETTINGS).store, network, published.store);
  const maySendUsage = (): boolean => connection.isOnline() && !heldForWifi.getState();
  const catalogSync = createCatalogSync(connection, published, clock);
  const fetchSeries = createSeriesFetcher(api, published, catalogSync, clock);
  const fetchAhead = createBatchFetcher(connection, published, clock);
  const parts: SyncParts = {
    connection,
    published,
    catalogSync,
    saved,
    requests,
    heldForWifi,
    changes: createChangeStream(dependencies, deviceId),
    downloads: createDownloads({ saved, published, connection, fetchSeries, fetchAhead, clock }),
    usage: createUsageCounter(api, values, clock, maySendUsage),
  };

  return {
    ...parts,
    api,
    disk,
    fetchSeries,
    stored: (spec) => values.open(spec),
    sync: createSync(parts, dependencies),
    clearOfflineData: async () => {
      await saved.remove([...saved.store.getState().keys()]);
      await published.erase();
    },
  };
}
