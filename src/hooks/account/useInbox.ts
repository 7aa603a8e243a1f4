import type { Feedback } from '../../features/account/feedback';
import { subscribeToFeedback } from '../../services/firebase/feedback';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useServices } from '../useServices';
import { useCurrentUser } from './useCurrentUser';

export function useInbox(isResolved: boolean): LiveListState<Feedback> {
  const { firebase } = useServices();
  const userId = useCurrentUser()?.id;
  return useLiveList({
    queryKey: ['inbox', userId, isResolved],
    subscribe: (maxItemCount, observer) =>
      subscribeToFeedback(firebase, { isResolved, maxItemCount }, observer),
  });
}
