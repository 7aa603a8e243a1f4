import { z } from 'zod';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  notificationSettingsSchema,
  type NotificationSettings,
} from '../features/notifications/notificationSettings';
import {
  DEFAULT_HOLY_DAY_REMINDERS,
  holyDayRemindersSchema,
  type HolyDayReminders,
} from '../features/notifications/reminderTimes';
import { createPersistedStore } from './createPersistedStore';

const notificationStateSchema = z.object({
  settings: notificationSettingsSchema,
  /** The changes that `notificationPrefs` does not have yet. */
  unsyncedChanges: notificationSettingsSchema.partial(),
  /** A holy day without an entry has all three reminders on. */
  remindersByHolyDayId: z.record(z.string(), holyDayRemindersSchema),
  hasRequestedPermission: z.boolean(),
  pushToken: z.string().nullable(),
});

export const useNotificationSettingsStore = createPersistedStore(
  { key: 'notificationSettings', version: 1, schema: notificationStateSchema },
  {
    settings: DEFAULT_NOTIFICATION_SETTINGS,
    unsyncedChanges: {},
    remindersByHolyDayId: {},
    hasRequestedPermission: false,
    pushToken: null,
  },
);

export function changeNotificationSettings(changes: Partial<NotificationSettings>): void {
  useNotificationSettingsStore.setState(({ settings, unsyncedChanges }) => ({
    settings: { ...settings, ...changes },
    unsyncedChanges: { ...unsyncedChanges, ...changes },
  }));
}

/** Takes the account's settings, unless the user changed one while `sentChanges` was on its way. */
export function acceptSyncedSettings(
  settings: NotificationSettings,
  sentChanges: Partial<NotificationSettings>,
): void {
  if (useNotificationSettingsStore.getState().unsyncedChanges === sentChanges) {
    useNotificationSettingsStore.setState({ settings, unsyncedChanges: {} });
  }
}

export function changeHolyDayReminders(
  holyDayId: string,
  changes: Partial<HolyDayReminders>,
): void {
  useNotificationSettingsStore.setState(({ remindersByHolyDayId }) => ({
    remindersByHolyDayId: {
      ...remindersByHolyDayId,
      [holyDayId]: {
        ...DEFAULT_HOLY_DAY_REMINDERS,
        ...remindersByHolyDayId[holyDayId],
        ...changes,
      },
    },
  }));
}
