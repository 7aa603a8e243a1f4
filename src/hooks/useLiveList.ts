import { hashKey } from '@tanstack/react-query';
import { useState } from 'react';
import { PAGE_SIZE } from '../services/firebase/reads';
import type { Observer } from '../services/firebase/subscriptions';
import type { ListQueryState } from './queryState';
import { useLiveQuery, type LiveQueryOptions, type LiveQueryState } from './useLiveQuery';

interface LiveListOptions<Item> extends Pick<LiveQueryOptions<Item[]>, 'queryKey' | 'savedEntry'> {
  subscribe: ((maxItemCount: number, observer: Observer<Item[]>) => () => void) | null;
}

export type LiveListState<Item> = LiveQueryState<Item[]> & ListQueryState<Item>;

/** A live list that subscribes to one page, and to one page more at each `loadMore`. */
export function useLiveList<Item>({
  subscribe,
  ...options
}: LiveListOptions<Item>): LiveListState<Item> {
  const queryHash = hashKey(options.queryKey);
  const [itemCountsByQuery, setItemCountsByQuery] = useState<Record<string, number>>({});
  const maxItemCount = itemCountsByQuery[queryHash] ?? PAGE_SIZE;
  const [loadingQueryHash, setLoadingQueryHash] = useState<string | null>(null);
  const isLoadingPage = loadingQueryHash === queryHash;

  const list = useLiveQuery<Item[]>({
    ...options,
    subscriptionKey: maxItemCount,
    subscribe:
      subscribe &&
      (({ onData, onError }) =>
        subscribe(maxItemCount, {
          onData: (items) => {
            setLoadingQueryHash(null);
            onData(items);
          },
          onError,
        })),
  });

  function loadMore(): void {
    if (!isLoadingPage) {
      setLoadingQueryHash(queryHash);
      setItemCountsByQuery((counts) => ({ ...counts, [queryHash]: maxItemCount + PAGE_SIZE }));
    }
  }

  return { ...list, hasMore: isLoadingPage || (list.data?.length ?? 0) >= maxItemCount, loadMore };
}
