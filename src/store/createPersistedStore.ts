import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { logStorageError, type DeviceStorage, type StorageEntry } from '../services/deviceStorage';

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  hydrate: (storage: DeviceStorage) => void;
};

/** A zustand store of plain data that `hydrateStores` restores and then saves at each change. */
export function createPersistedStore<State>(
  entry: StorageEntry<State>,
  initialState: State,
): PersistedStore<State> {
  const store = create<State>(() => initialState);

  function hydrate(storage: DeviceStorage): void {
    store.setState(storage.read(entry) ?? initialState, true);
    store.subscribe((state) => storage.write(entry, state).catch(logStorageError));
  }

  return Object.assign(store, { hydrate });
}
