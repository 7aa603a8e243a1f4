import { z } from 'zod';
import { languageSchema } from '../common/schemas';

export const NOTIFICATION_TYPES = ['prayer', 'reading', 'holyDay', 'order', 'dailySaying'] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

/** `HH:mm`, which sorts as text. */
const timeOfDaySchema = z.iso.time({ precision: -1 });

export const notificationSettingsSchema = z.object({
  prayer: z.boolean(),
  reading: z.boolean(),
  holyDay: z.boolean(),
  order: z.boolean(),
  dailySaying: z.boolean(),
  /** Both are null while quiet hours are off. */
  quietStart: timeOfDaySchema.nullable(),
  quietEnd: timeOfDaySchema.nullable(),
});

/** `notificationPrefs/{userId}`: the settings, and what the server needs to send a push. */
export const notificationPrefsSchema = notificationSettingsSchema.extend({
  userId: z.string(),
  timezone: z.string(),
  language: languageSchema,
  pushToken: z.string().optional(),
});

export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
export type NotificationPrefs = z.infer<typeof notificationPrefsSchema>;
export type QuietHours = Pick<NotificationSettings, 'quietStart' | 'quietEnd'>;

export const DEFAULT_NOTIFICATION_SETTINGS: NotificationSettings = {
  prayer: true,
  reading: true,
  holyDay: true,
  order: true,
  dailySaying: true,
  quietStart: null,
  quietEnd: null,
};

/** Quiet hours include their start, exclude their end, and may cross midnight. */
export function isInQuietHours({ quietStart, quietEnd }: QuietHours, timeOfDay: string): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  return quietStart <= quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}

/** The one check that planned, raised and pushed notifications all pass. */
export function isNotificationAllowed(
  settings: NotificationSettings,
  type: NotificationType,
  timeOfDay: string,
): boolean {
  return settings[type] && !isInQuietHours(settings, timeOfDay);
}
