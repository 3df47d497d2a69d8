import { useStore } from 'zustand';
import { useData } from '../data-context';
import type { StoredSpec, StoredValue } from './stored-value';

export function useStored<T>(spec: StoredSpec<T>): [T, StoredValue<T>['update']] {
  const { store, update } = useData().stored(spec);
  return [useStore(store), update];
}
