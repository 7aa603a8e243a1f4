import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isServerOutage } from '../../features/common/appError';
import { syncNotificationPrefs } from '../../services/firebase/notificationPrefs';
import {
  acceptSyncedSettings,
  useNotificationSettingsStore,
} from '../../store/notificationSettingsStore';
import { useSessionStore } from '../../store/sessionStore';
import { useCurrentUser } from '../account/useCurrentUser';
import { useIsOnline } from '../useIsOnline';
import { useLanguage } from '../useLanguage';
import { useServices } from '../useServices';

/** Registers a signed-in user's device with the push vendor, if there is one. */
function usePushRegistration(userId: string | undefined): void {
  const { pushService } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!pushService || !userId || !isOnline) {
      return undefined;
    }
    const unsubscribe = pushService.onToken((pushToken) =>
      useNotificationSettingsStore.setState({ pushToken }),
    );
    pushService.register().catch((error) => console.warn('push registration failed', error));
    return unsubscribe;
  }, [pushService, userId, isOnline]);
}

/**
 * Syncs the settings with `notificationPrefs` at sign-in, at app open and at each change. A change
 * applies on the device at once, and stays unsynced until the server has it.
 */
export function useNotificationPrefsSync(timezone: string): void {
  const { firebase } = useServices();
  const userId = useCurrentUser()?.id;
  const language = useLanguage();
  const isOnline = useIsOnline();
  const currentPushToken = useNotificationSettingsStore((state) => state.pushToken);
  const pendingChanges = useNotificationSettingsStore(({ unsyncedChanges }) =>
    Object.keys(unsyncedChanges).length > 0 ? unsyncedChanges : null,
  );
  usePushRegistration(userId);

  const { mutate: syncPrefs } = useMutation({
    // Runs are serial, and each sends the store's latest state.
    scope: { id: 'notificationPrefs' },
    retry: (_failureCount, error) => isServerOutage(error),
    async mutationFn() {
      const { user } = useSessionStore.getState();
      const { settings, unsyncedChanges, pushToken } = useNotificationSettingsStore.getState();
      if (user) {
        const prefs = { userId: user.id, timezone, language, settings, unsyncedChanges, pushToken };
        acceptSyncedSettings(await syncNotificationPrefs(firebase, prefs), unsyncedChanges);
      }
    },
  });
  const canSync = userId !== undefined && isOnline;

  useEffect(() => {
    if (!canSync) {
      return undefined;
    }
    syncPrefs();
    return focusManager.subscribe((isFocused) => isFocused && syncPrefs());
  }, [canSync, userId, timezone, language, currentPushToken, syncPrefs]);

  useEffect(() => {
    if (canSync && pendingChanges) {
      syncPrefs();
    }
  }, [canSync, pendingChanges, syncPrefs]);
}
