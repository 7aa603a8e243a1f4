import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../features/common/appError';
import {
  isInQuietHours,
  NOTIFICATION_TYPES,
} from '../../features/notifications/notificationSettings';
import { getLocalTimeOfDay } from '../../features/notifications/reminderTimes';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { useServices } from '../useServices';
import { prepareDelivery } from './rescheduleNotifications';
import { useRequestNotificationPermission } from './useNotificationAccess';

/** Displays a notification now, or fails with the reason that none can arrive. */
export function useSendTestNotification(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const { mutateAsync: requestPermission } = useRequestNotificationPermission();

  return useMutation({
    async mutationFn() {
      const { blockedTypes } = await requestPermission();
      const type = NOTIFICATION_TYPES.find((candidate) => !blockedTypes.includes(candidate));
      if (!type || !(await prepareDelivery(localNotifications))) {
        throw new AppError('notificationsBlocked', 'the system blocks every notification type');
      }
      const timeOfDay = getLocalTimeOfDay(Date.now());
      if (isInQuietHours(useNotificationSettingsStore.getState().settings, timeOfDay)) {
        throw new AppError('quietHoursActive', `time ${timeOfDay} is in quiet hours`);
      }
      await localNotifications.display({
        id: 'test',
        type,
        title: t('notifications.test.title'),
        body: t('notifications.test.body'),
        path: '/notifications/settings',
      });
    },
  });
}
