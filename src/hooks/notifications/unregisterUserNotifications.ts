import { withTimeout } from '../../features/common/withTimeout';
import { removePushToken } from '../../services/firebase/notificationPrefs';
import type { LocalNotifications } from '../../services/localNotifications';
import type { Services } from '../../services/services';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';

/** Signing out must also work while the server is unreachable. */
const TOKEN_REMOVAL_TIMEOUT_MS = 3_000;

/** Removes what belongs to an account. Prayers, sayings and holy days belong to the device. */
export function removeUserNotifications(localNotifications: LocalNotifications): Promise<void> {
  useNotificationSettingsStore.setState({ unsyncedChanges: {}, pushToken: null });
  return localNotifications.removeAll(['reading', 'order']);
}

/**
 * Removes the user's push token and local notifications, and never rejects. Call it before
 * signing out, while the rules still accept the user's write.
 */
export async function unregisterUserNotifications(
  { firebase, localNotifications }: Services,
  userId: string,
): Promise<void> {
  const { pushToken } = useNotificationSettingsStore.getState();
  await Promise.allSettled([
    removeUserNotifications(localNotifications),
    pushToken &&
      withTimeout(removePushToken(firebase, userId, pushToken), TOKEN_REMOVAL_TIMEOUT_MS),
  ]);
}
