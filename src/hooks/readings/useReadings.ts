import type { GroupReading } from '../../features/readings/groupReading';
import { subscribeToReadings, type ReadingFilter } from '../../services/firebase/readings';
import { getReadingListEntry } from '../../services/savedReadings';
import { useCurrentUser } from '../account/useCurrentUser';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useServices } from '../useServices';

/** A live, paged list of readings, saved on the device. A guest has no data. */
export function useReadings(filter: ReadingFilter): LiveListState<GroupReading> {
  const { firebase } = useServices();
  const userId = useCurrentUser()?.id;
  return useLiveList({
    queryKey: ['readings', userId, filter],
    subscribe: userId
      ? (maxItemCount, observer) =>
          subscribeToReadings(firebase, { filter, userId, maxItemCount }, observer)
      : null,
    savedEntry: userId ? getReadingListEntry(userId, filter) : undefined,
  });
}
