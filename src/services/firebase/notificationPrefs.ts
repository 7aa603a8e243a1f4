import { deleteField, doc, type DocumentReference } from 'firebase/firestore';
import {
  notificationSettingsSchema,
  type NotificationPrefs,
  type NotificationSettings,
} from '../../features/notifications/notificationSettings';
import type { FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';

export interface DevicePrefs extends Pick<NotificationPrefs, 'userId' | 'timezone' | 'language'> {
  settings: NotificationSettings;
  /** The settings that the user has changed on this device since its last sync. */
  unsyncedChanges: Partial<NotificationSettings>;
  pushToken: string | null;
}

function getPrefsReference(client: FirebaseClient, userId: string): DocumentReference {
  return doc(client.firestore, 'notificationPrefs', userId);
}

/**
 * Applies this device's changes to the account's settings, and returns the result. An account
 * without settings takes the device's. Writes only if a field differs.
 */
export function syncNotificationPrefs(
  client: FirebaseClient,
  { settings, unsyncedChanges, pushToken, ...deviceFields }: DevicePrefs,
): Promise<NotificationSettings> {
  const reference = getPrefsReference(client, deviceFields.userId);
  return runWriteTransaction(client, async (transaction) => {
    const storedPrefs = (await transaction.get(reference)).data();
    const mergedSettings = notificationSettingsSchema.parse({
      ...settings,
      ...storedPrefs,
      ...unsyncedChanges,
    });
    const prefs = { ...mergedSettings, ...deviceFields, ...(pushToken && { pushToken }) };
    if (Object.entries(prefs).some(([field, value]) => storedPrefs?.[field] !== value)) {
      transaction.set(reference, prefs, { merge: true });
    }
    return mergedSettings;
  });
}

/** Leaves a token that another of the user's devices has stored since. */
export function removePushToken(
  client: FirebaseClient,
  userId: string,
  pushToken: string,
): Promise<void> {
  const reference = getPrefsReference(client, userId);
  return runWriteTransaction(client, async (transaction) => {
    if ((await transaction.get(reference)).get('pushToken') === pushToken) {
      transaction.update(reference, { pushToken: deleteField() });
    }
  });
}
