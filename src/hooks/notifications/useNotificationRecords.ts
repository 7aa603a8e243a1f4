import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import {
  notificationRecordSchema,
  type NotificationRecord,
} from '../../features/notifications/notificationRecord';
import { getUserKey } from '../../services/deviceStorage';
import {
  markNotificationsRead,
  subscribeToNotifications,
} from '../../services/firebase/notifications';
import { useSessionStore } from '../../store/sessionStore';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useServices } from '../useServices';

const recordsSchema = z.array(notificationRecordSchema);

/**
 * The user's records, newest first. The inbox pages its own list, so that scrolling it does not
 * change the `newest` page, which the bell and the local notifications follow.
 */
export function useNotificationRecords(
  listName: 'newest' | 'inbox',
): LiveListState<NotificationRecord> {
  const { firebase } = useServices();
  const userId = useSessionStore(({ user }) => user?.id);
  return useLiveList({
    queryKey: ['notifications', userId, listName],
    subscribe: userId
      ? (maxItemCount, observer) =>
          subscribeToNotifications(firebase, userId, maxItemCount, observer)
      : null,
    savedEntry: userId
      ? { key: getUserKey(userId, 'notifications'), version: 1, schema: recordsSchema }
      : undefined,
  });
}

export function useMarkNotificationsRead(): UseMutationResult<void, Error, NotificationRecord[]> {
  const { firebase } = useServices();
  return useMutation({
    mutationFn: (records) =>
      markNotificationsRead(
        firebase,
        records.filter(({ isRead }) => !isRead).map(({ id }) => id),
      ),
  });
}
