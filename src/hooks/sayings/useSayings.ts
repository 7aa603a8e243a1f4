import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { HOUR_MS } from '../../features/common/dates';
import type { Saying } from '../../features/sayings/saying';
import { downloadSayings, syncSayings } from '../../services/firebase/sayings';
import {
  readDailySaying,
  readSavedSayings,
  SAYINGS_MANIFEST_ENTRY,
} from '../../services/sayingsCache';
import type { DeviceStorage } from '../../services/deviceStorage';
import type { QueryState } from '../queryState';
import { useToday } from '../useClock';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';

/** Reads from the device's sayings, and brings them up to date in the background. */
function useSavedSayings<Data>(
  read: (storage: DeviceStorage) => Data | undefined,
): QueryState<Data> {
  const { firebase, storage } = useServices();
  const manifest = useStoredValue(SAYINGS_MANIFEST_ENTRY);
  const data = useMemo(() => manifest && read(storage), [manifest, read, storage]);
  const isMissing = data === undefined;

  const { error, refetch } = useQuery({
    queryKey: ['sayings', isMissing ? 'download' : 'sync'],
    queryFn: async () => {
      await (isMissing ? downloadSayings : syncSayings)(firebase, storage);
      return null;
    },
    staleTime: isMissing ? 0 : HOUR_MS,
  });
  // Saved sayings do not go out of date, so a failed sync matters only without them.
  return { data, error: isMissing ? error : null, refetch };
}

export function useSayings(): QueryState<Saying[]> {
  return useSavedSayings(readSavedSayings);
}

/** `data` is null while the foundation has published no sayings. */
export function useDailySaying(): QueryState<Saying | null> {
  const today = useToday();
  return useSavedSayings(useCallback((storage) => readDailySaying(storage, today), [today]));
}
