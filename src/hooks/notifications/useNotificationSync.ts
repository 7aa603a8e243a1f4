import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { MINUTE_MS } from '../../features/common/dates';
import { getEventPath } from '../../features/notifications/notificationContent';
import { useSessionStore } from '../../store/sessionStore';
import { useCurrentUser } from '../account/useCurrentUser';
import { useActiveReadings } from '../readings/useActiveReadings';
import { useClock } from '../useClock';
import { useServices } from '../useServices';
import { displayUnseenRecords } from './displayUnseenRecords';
import { removeUserNotifications } from './unregisterUserNotifications';
import { useNotificationPrefsSync } from './useNotificationPrefsSync';
import { useMarkNotificationsRead, useNotificationRecords } from './useNotificationRecords';
import { useNotificationSchedule } from './useNotificationSchedule';

function getTimezone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Keeps notifications scheduled, synced and displayed, and opens the screen of a tapped one. */
export function useNotificationSync(): void {
  const services = useServices();
  const { localNotifications } = services;
  const linkTo = useLinkTo();
  const userId = useCurrentUser()?.id;
  const timezone = useClock(getTimezone, MINUTE_MS);
  const { data: records } = useNotificationRecords('newest');
  const markRead = useMarkNotificationsRead();

  // Keeps the saved readings current for the plan, also when the app starts on another tab.
  useActiveReadings();
  useNotificationSchedule(timezone);
  useNotificationPrefsSync(timezone);

  useEffect(() => {
    if (userId && records) {
      displayUnseenRecords(services, userId, records).catch((error) =>
        console.warn('displaying notification records failed', error),
      );
    }
  }, [services, userId, records]);

  const openPath = useEffectEvent((path: string) => {
    linkTo(path);
    markRead.mutate(records?.filter(({ event }) => getEventPath(event) === path) ?? []);
  });
  useEffect(() => localNotifications.subscribeToPresses(openPath), [localNotifications]);

  // A session can also end without the sign-out button, as when the account is deleted.
  useEffect(
    () =>
      useSessionStore.subscribe(({ user }, { user: previousUser }) => {
        if (previousUser && previousUser.id !== user?.id) {
          removeUserNotifications(localNotifications).catch((error) =>
            console.warn('removing local notifications failed', error),
          );
        }
      }),
    [localNotifications],
  );
}
