import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import type { PageCursor } from '../services/firebase/reads';
import type { ListQueryState } from './queryState';

/** A list that is read a page at a time and need not be live. */
export function usePagedQuery<Item, Cursor = PageCursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor | null) => Promise<{ items: Item[]; nextCursor: Cursor | null }>,
): ListQueryState<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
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
