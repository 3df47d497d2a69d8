import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** iOS is "inactive" behind a system dialog, which still counts as being in front. */
export function watchForeground(): StoreApi<boolean> {
  const store = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => store.setState(state !== 'background'));
  return store;
}
