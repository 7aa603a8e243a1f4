import { useSyncExternalStore } from 'react';
import type { StorageEntry } from '../services/deviceStorage';
import { useServices } from './useServices';

/** The entry's value on the device, kept current as it is written or removed. */
export function useStoredValue<Value>(entry: StorageEntry<Value>): Value | undefined {
  const { storage } = useServices();
  return useSyncExternalStore(storage.subscribe, () => storage.read(entry));
}
