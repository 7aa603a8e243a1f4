import { addDays } from '../../src/features/common/dates';
import type { HolyDay } from '../../src/features/holyDays/holyDay';
import type { NotificationRecord } from '../../src/features/notifications/notificationRecord';
import {
  DEFAULT_NOTIFICATION_SETTINGS,
  type NotificationPrefs,
} from '../../src/features/notifications/notificationSettings';
import { getLocalInstant } from '../../src/features/notifications/reminderTimes';
import { mapPrayerNames, type PrayerDay } from '../../src/features/prayerTimes/prayerDay';

/** The times of the specification's check on quiet hours. */
const PRAYER_TIMES: PrayerDay['times'] = {
  imsak: '06:10',
  sunrise: '07:40',
  noon: '13:15',
  afternoon: '16:40',
  evening: '20:50',
  night: '22:30',
};

/** Days with the same times, in the zone of `getInstant`: by default, the process's own. */
export function buildPrayerDays(
  firstDate: string,
  dayCount: number,
  getInstant = getLocalInstant,
): (PrayerDay & { fetchedAt: number })[] {
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(firstDate, index);
    const startsAt = getInstant(date, '00:00');
    return {
      date,
      times: PRAYER_TIMES,
      instants: mapPrayerNames((name) => getInstant(date, PRAYER_TIMES[name])),
      utcOffsetMinutes: (Date.parse(date) - startsAt) / 60_000,
      startsAt,
      endsAt: getInstant(addDays(date, 1), '00:00'),
      hijriDate: null,
      fetchedAt: getInstant(firstDate, '00:00'),
    };
  });
}

export function buildHolyDayOn(gregorianDate: string): HolyDay {
  return {
    id: `day-${gregorianDate}`,
    kind: 'berat',
    name: 'Berat Kandili',
    hijriYear: 1448,
    hijriMonth: 8,
    hijriDay: 15,
    gregorianDate,
    year: Number(gregorianDate.slice(0, 4)),
    active: true,
    updatedAt: 1,
  };
}

export function buildNotificationRecord(
  overrides: Partial<NotificationRecord> = {},
): NotificationRecord {
  return {
    id: 'record',
    userId: 'user',
    event: { type: 'order', orderId: 'order', orderNumber: '2027-0042', status: 'shipped' },
    isRead: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildNotificationPrefs(
  userId: string,
  overrides: Partial<NotificationPrefs> = {},
): NotificationPrefs {
  return {
    ...DEFAULT_NOTIFICATION_SETTINGS,
    userId,
    timezone: 'Europe/Istanbul',
    language: 'tr',
    ...overrides,
  };
}
