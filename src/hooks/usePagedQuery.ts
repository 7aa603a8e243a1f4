import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { Page, PageCursor } from '../services/firebase/reads';
import type { ListQueryState } from './queryState';

/** A list that is read a page at a time and need not be live. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: PageCursor) => Promise<Page<Item>>,
): ListQueryState<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as PageCursor,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  return {
    data,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
