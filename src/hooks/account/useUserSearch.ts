import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { searchUsersContract, type UserSummary } from '../../features/account/roles';
import { callFunction } from '../../services/firebase/callFunction';
import type { ListQueryState } from '../queryState';
import { useServices } from '../useServices';

export const USER_SEARCH_KEY = ['userSearch'];

export function useUserSearch(emailPrefix: string): ListQueryState<UserSummary> {
  const { firebase } = useServices();
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: [...USER_SEARCH_KEY, emailPrefix],
    queryFn: ({ pageParam }) =>
      callFunction(firebase, searchUsersContract, { emailPrefix, cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.users),
    placeholderData: keepPreviousData,
  });
  return {
    data,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
