import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { NetworkState } from '../lib/sync/connection';

function stateOf({ isConnected, type }: NetInfoState): NetworkState {
  return { connected: isConnected !== false, cellular: type === 'cellular' };
}

export async function watchNetwork(): Promise<StoreApi<NetworkState>> {
  // NetInfo would poll a third party. The app's own calls tell whether its server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const initial = stateOf(await NetInfo.fetch());
  const store = createStore(() => initial);
  NetInfo.addEventListener((info) => {
    const state = stateOf(info);
    if (!shallow(state, store.getState())) store.setState(state);
  });
  return store;
}
