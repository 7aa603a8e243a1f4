import { z } from 'zod';
import { DAY_MS } from '../../features/common/dates';
import { describeEvent } from '../../features/notifications/notificationContent';
import type { NotificationRecord } from '../../features/notifications/notificationRecord';
import { isNotificationAllowed } from '../../features/notifications/notificationSettings';
import { getLocalTimeOfDay } from '../../features/notifications/reminderTimes';
import { getTranslator } from '../../i18n/locales/translate';
import { getUserKey, type StorageEntry } from '../../services/deviceStorage';
import { PAGE_SIZE } from '../../services/firebase/reads';
import type { Services } from '../../services/services';
import { getLanguage } from '../../store/languageStore';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { prepareDelivery } from './rescheduleNotifications';

function getSeenIdsEntry(userId: string): StorageEntry<string[]> {
  return {
    key: getUserKey(userId, 'seenNotificationIds'),
    version: 1,
    schema: z.array(z.string()),
  };
}

/**
 * Displays each unread record that this device has not seen. One that the settings forbid at this
 * moment is not displayed later; it stays behind the bell, as old ones do after a sign-in. `records` is
 * ordered newest first.
 */
export async function displayUnseenRecords(
  { storage, localNotifications }: Services,
  userId: string,
  records: NotificationRecord[],
): Promise<void> {
  const seenIdsEntry = getSeenIdsEntry(userId);
  const seenIds = storage.read(seenIdsEntry);
  const newestRecords = records.slice(0, PAGE_SIZE);
  const unseenRecords = newestRecords.filter(({ id }) => !seenIds?.includes(id));
  if (seenIds && unseenRecords.length === 0) {
    return;
  }
  await storage.write(
    seenIdsEntry,
    newestRecords.map(({ id }) => id),
  );
  const earliestTime = seenIds ? 0 : Date.now() - DAY_MS;
  const newRecords = unseenRecords.filter(
    ({ isRead, createdAt }) => !isRead && createdAt >= earliestTime,
  );
  if (newRecords.length === 0 || !(await prepareDelivery(localNotifications))) {
    return;
  }
  const { settings } = useNotificationSettingsStore.getState();
  const timeOfDay = getLocalTimeOfDay(Date.now());
  const t = getTranslator(getLanguage());
  for (const { id, event } of newRecords.reverse()) {
    if (isNotificationAllowed(settings, event.type, timeOfDay)) {
      await localNotifications.display({ id, type: event.type, ...describeEvent(event, t) });
    }
  }
}
