import { createStore, type StoreApi } from 'zustand/vanilla';
import { CATALOG_URL, createApi, HEALTH_URL, type Api } from '../api/client';
import { createHttp, type Attempt, type HttpOptions } from '../api/http';

/** What the radio says. */
export interface NetworkState {
  connected: boolean;
  cellular: boolean;
}

export interface Connection {
  api: Api;
  /** Whether the server answers, whatever the radio says. Each verdict notifies, changed or not. */
  store: StoreApi<{ online: boolean }>;
  isOnline: () => boolean;
  /** Asks the server for a sign of life until it gives one. */
  check: () => void;
  retryNow: () => void;
}

export function createConnection(
  options: Omit<HttpOptions, 'onAttempt'> & { network: StoreApi<NetworkState> },
  deviceId: () => string,
): Connection {
  const store = createStore(() => ({ online: options.network.getState().connected }));
  const isOnline = (): boolean => store.getState().online;
  const http = createHttp({ ...options, onAttempt });
  const api = createApi(http, deviceId);
  let checking = false;

  function check(): void {
    if (checking) return;
    checking = true;
    void Promise.allSettled([api.health()]).then(() => (checking = false));
  }

  // Only the calls that retry until answered give the verdict. So one broken series does not put
  // the app offline, and an app that is offline always has a call that will notice the way back.
  function onAttempt({ url, answered }: Attempt): void {
    if (url === CATALOG_URL || url === HEALTH_URL) store.setState({ online: answered });
    else if (isOnline() && !answered) check();
    else if (!isOnline() && answered) http.retryNow();
  }

  return { api, store, isOnline, check, retryNow: http.retryNow };
}
