import type { StoreApi } from 'zustand/vanilla';
import type { ChangeListener, ChangeStream } from '../api/change-stream';
import { isNewer, type CatalogStore } from './catalog-store';
import type { CatalogSync } from './catalog-sync';
import type { Connection, NetworkState } from './connection';
import type { Downloads } from './downloads';
import type { RequestQueue } from './request-queue';
import type { SavedStore } from './saved-store';
import type { UsageCounter } from './usage-counter';

export interface SyncParts {
  connection: Connection;
  changes: ChangeStream;
  published: CatalogStore;
  catalogSync: CatalogSync;
  saved: SavedStore;
  downloads: Downloads;
  requests: RequestQueue;
  usage: UsageCounter;
  /** True on mobile data while "Wi-Fi only" is on. */
  heldForWifi: StoreApi<boolean>;
}

/** What the user asks for goes out on any network, and gives false as soon as it finds none. */
export interface Sync {
  refresh: () => Promise<boolean>;
  /** A refresh that also checks saved indicators with the server. */
  syncNow: () => Promise<boolean>;
  /** Syncs now and whenever there is cause, until the function that it returns is called. */
  start: () => () => void;
}

export function createSync(
  parts: SyncParts,
  { network, foreground }: { network: StoreApi<NetworkState>; foreground: StoreApi<boolean> },
): Sync {
  const { connection, changes, published, catalogSync, saved, downloads } = parts;
  const { requests, usage, heldForWifi } = parts;

  async function pull(download: Downloads['update'], heardOf?: number): Promise<boolean> {
    if (!(await catalogSync.updateCatalog(heardOf))) return false;
    const savedIds = [...saved.store.getState().keys()];
    const results = await Promise.all([catalogSync.updateCalendar(), download(savedIds)]);
    return results.every(Boolean);
  }

  function syncOnRequest(download: Downloads['update']): Promise<boolean> {
    connection.retryNow();
    void requests.sync();
    return new Promise((resolve) => {
      const stopWatching = connection.store.subscribe(({ online }) => online || finish(false));
      function finish(succeeded: boolean): void {
        stopWatching();
        resolve(succeeded);
      }
      void pull(download).then(finish);
    });
  }

  function syncByItself(): void {
    if (heldForWifi.getState()) connection.check();
    else void pull(downloads.update).then(usage.send);
    void requests.sync();
    connection.retryNow();
    changes.retryNow();
  }

  const listener: ChangeListener = {
    onConnect: () => connection.isOnline() || connection.retryNow(),
    onDrop: () => connection.isOnline() && connection.check(),
    onChange: (change) => {
      if (heldForWifi.getState() || !isNewer(change, published.store.getState().catalog)) return;
      void pull(downloads.update, Number(change.catalogVersion));
    },
  };

  function start(): () => void {
    let stopListening = foreground.getState() ? changes.subscribe(listener) : null;
    const subscriptions = [
      network.subscribe(({ connected }) => {
        if (!connected) connection.store.setState({ online: false });
        syncByItself();
      }),
      connection.store.subscribe((now, before) => now.online && !before.online && syncByItself()),
      heldForWifi.subscribe((isHeld) => {
        if (isHeld) catalogSync.cancel();
        syncByItself();
      }),
      // Browsers allow few connections to one server, so a hidden tab gives its stream up.
      foreground.subscribe((isInFront) => {
        stopListening?.();
        stopListening = isInFront ? changes.subscribe(listener) : null;
        if (isInFront) syncByItself();
        else void usage.send();
      }),
    ];
    syncByItself();
    return () => {
      stopListening?.();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return {
    start,
    refresh: () => syncOnRequest(downloads.update),
    syncNow: () => syncOnRequest(downloads.revalidate),
  };
}
