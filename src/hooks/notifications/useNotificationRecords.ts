import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import {
  notificationRecordSchema,
  type NotificationRecord,
} from '../../features/notifications/notificationRecord';
import { getUserKey } from '../../services/deviceStorage';
import {
  markAllNotificationsRead,
  markNotificationsRead,
  subscribeToNotifications,
} from '../../services/firebase/notifications';
import { useCurrentUser } from '../account/useCurrentUser';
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
  const userId = useCurrentUser()?.id;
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

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, string> {
  const { firebase } = useServices();
  return useMutation({ mutationFn: (userId) => markAllNotificationsRead(firebase, userId) });
}
