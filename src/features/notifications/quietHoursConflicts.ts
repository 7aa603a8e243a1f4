import type { TFunction } from 'i18next';
import { PRAYER_NAMES, type PrayerDay } from '../prayerTimes/prayerDay';
import {
  isInQuietHours,
  type NotificationSettings,
  type NotificationType,
} from './notificationSettings';
import { listUpcomingPrayers } from './reminders';
import {
  DAILY_SAYING_TIME,
  getLocalTimeOfDay,
  HOLY_DAY_REMINDERS,
  SECTION_REMINDER_TIME,
} from './reminderTimes';

interface QuietHoursConflict {
  label: string;
  /** `HH:mm` on the phone's clock. */
  time: string;
}

/**
 * The notifications that are switched on and that quiet hours will drop. A prayer is listed once,
 * with its first covered time of the next seven days.
 */
export function listQuietHoursConflicts(
  settings: NotificationSettings,
  prayerDays: PrayerDay[],
  now: number,
  t: TFunction,
): QuietHoursConflict[] {
  const upcomingPrayers = listUpcomingPrayers(prayerDays, now);

  function findConflict(
    type: NotificationType,
    label: string,
    times: string[],
  ): QuietHoursConflict[] {
    const time = times.find((timeOfDay) => isInQuietHours(settings, timeOfDay));
    return settings[type] && time ? [{ label, time }] : [];
  }

  const prayerConflicts = PRAYER_NAMES.flatMap((name) => {
    const times = upcomingPrayers
      .filter((prayer) => prayer.name === name)
      .map(({ instant }) => getLocalTimeOfDay(instant));
    return findConflict('prayer', t(`prayerTimes.names.${name}`), times);
  });
  const holyDayTimes = [...new Set(HOLY_DAY_REMINDERS.map(({ time }) => time))].sort();

  return [
    ...prayerConflicts,
    ...holyDayTimes.flatMap((time) =>
      findConflict('holyDay', t('notifications.quietHours.holyDayReminder'), [time]),
    ),
    ...findConflict('dailySaying', t('sayings.daily'), [DAILY_SAYING_TIME]),
    ...findConflict('reading', t('notifications.quietHours.sectionReminder'), [
      SECTION_REMINDER_TIME,
    ]),
  ];
}
