import { searchUsersContract, type UserSummary } from '../../features/account/roles';
import { callFunction } from '../../services/firebase/callFunction';
import type { ListQueryState } from '../queryState';
import { usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useServices';

export const USER_SEARCH_KEY = ['userSearch'];

export function useUserSearch(emailPrefix: string): ListQueryState<UserSummary> {
  const { firebase } = useServices();
  return usePagedQuery([...USER_SEARCH_KEY, emailPrefix], async (cursor: string | null) => {
    const page = await callFunction(firebase, searchUsersContract, { emailPrefix, cursor });
    return { items: page.users, nextCursor: page.nextCursor };
  });
}
