import { hashKey, skipToken, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppError, hasErrorCode, isConnectionError } from '../features/common/appError';
import { addUpdateTime, logStorageError, type StorageEntry } from '../services/deviceStorage';
import { reconnectFirestore } from '../services/firebase/client';
import type { Observer } from '../services/firebase/subscriptions';
import type { QueryState } from './queryState';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

export interface LiveQueryOptions<Data> {
  /** Includes the user's id wherever the data depends on who is signed in. */
  queryKey: QueryKey;
  /** Null suspends the query, as for a guest. */
  subscribe: ((observer: Observer<Data>) => () => void) | null;
  /** Keeps the last result on the device, to show at once and offline. */
  savedEntry?: StorageEntry<Data>;
  /** A change resubscribes, and keeps showing the current data meanwhile. */
  subscriptionKey?: string | number;
}

export interface LiveQueryState<Data> extends QueryState<Data> {
  isOffline: boolean;
  /** When the server last sent `data`, in epoch milliseconds. */
  updatedAt: number;
}

const OFFLINE_ERROR = new AppError('offline', 'the device has no network connection');

/** A Firestore subscription in the query cache. Unchanged parts of `data` keep their identity. */
export function useLiveQuery<Data>({
  queryKey,
  subscribe,
  savedEntry,
  subscriptionKey,
}: LiveQueryOptions<Data>): LiveQueryState<Data> {
  const { firebase, storage } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<{ subscriptionId: string; error: AppError } | null>(null);
  const subscriptionId = hashKey([queryKey, subscriptionKey, retryCount, isOnline, !subscribe]);

  const readSaved = (): { data: Data; updatedAt: number } | undefined =>
    savedEntry && storage.read(addUpdateTime(savedEntry));

  const { data, dataUpdatedAt } = useQuery<Data>({
    queryKey,
    queryFn: skipToken,
    initialData: () => readSaved()?.data as Data,
    initialDataUpdatedAt: () => readSaved()?.updatedAt,
  });

  const startSubscription = useEffectEvent(() =>
    subscribe?.({
      onData: (serverData) => {
        setFailure(null);
        queryClient.setQueryData(queryKey, serverData);
        if (savedEntry) {
          const savedValue = { data: serverData, updatedAt: Date.now() };
          storage.write(addUpdateTime(savedEntry), savedValue).catch(logStorageError);
        }
      },
      onError: (error) => setFailure({ subscriptionId, error }),
    }),
  );
  useEffect(() => (isOnline ? startSubscription() : undefined), [subscriptionId, isOnline]);

  const subscriptionError = failure?.subscriptionId === subscriptionId ? failure.error : null;
  const error = isOnline ? subscriptionError : OFFLINE_ERROR;

  function refetch(): void {
    if (hasErrorCode(error, 'unreachable')) {
      void reconnectFirestore(firebase);
    }
    setRetryCount((count) => count + 1);
  }

  return {
    data,
    error,
    isOffline: isConnectionError(error),
    updatedAt: dataUpdatedAt,
    refetch,
  };
}
