import { createStore, type StoreApi } from 'zustand/vanilla';
import { decode, encode, type Disk, type Format } from './disk';

export const VALUE_PREFIX = 'value/';

/** Declares a small value that survives a restart. Raise `version` when its meaning changes. */
export interface StoredSpec<T> extends Format<T> {
  key: string;
  initial: T;
}

export interface StoredValue<T> {
  store: StoreApi<T>;
  /** Changes the value at once, and tells whether the change also reached the disk. */
  update: (change: (current: T) => T) => Promise<boolean>;
}

/** All small values are read together at launch, so that no screen waits for one. */
export class StoredValues {
  private readonly disk: Disk;
  private texts = new Map<string, string | null>();
  private readonly opened = new Map<string, { value: unknown; reread: () => void }>();

  constructor(disk: Disk) {
    this.disk = disk;
  }

  async load(): Promise<void> {
    this.texts = await this.disk.readAll(VALUE_PREFIX);
  }

  open<T>(spec: StoredSpec<T>): StoredValue<T> {
    const known = this.opened.get(spec.key);
    if (known) return known.value as StoredValue<T>;

    const read = (): T => decode(spec, this.texts.get(spec.key)) ?? spec.initial;
    const store = createStore(read);
    const value: StoredValue<T> = {
      store,
      update: (change) => {
        store.setState(change(store.getState()), true);
        return this.disk.write(VALUE_PREFIX + spec.key, encode(spec, store.getState()));
      },
    };
    this.opened.set(spec.key, { value, reread: () => store.setState(read(), true) });
    return value;
  }

  /** Takes in what another browser tab wrote. */
  adopt(key: string, text: string | null): void {
    this.texts.set(key, text);
    this.opened.get(key)?.reread();
  }
}
