import { formatDate, getTranslator } from '../../i18n/locales/translate';
import { addDays, DAY_MS } from '../common/dates';
import type { Language } from '../common/schemas';
import type { HolyDay } from '../holyDays/holyDay';
import { getHolyDayName } from '../holyDays/holyDayLabels';
import type { PrayerDay } from '../prayerTimes/prayerDay';
import { listPrayerTimes, type PrayerTime } from '../prayerTimes/prayerSchedule';
import type { ActiveReading } from '../readings/groupReading';
import type { Saying } from '../sayings/saying';
import type { PlannedNotification } from './localNotification';
import {
  DAILY_SAYING_TIME,
  getLocalInstant,
  HOLY_DAY_REMINDERS,
  SECTION_REMINDER_TIME,
  type HolyDayReminders,
} from './reminderTimes';

export const PLAN_DAY_COUNT = 7;

export function isInPlanPeriod(instant: number, now: number): boolean {
  return instant > now && instant <= now + PLAN_DAY_COUNT * DAY_MS;
}

/** The five prayers of each day in the plan's period. Sunrise is not a prayer. */
export function listUpcomingPrayers(days: PrayerDay[], now: number): PrayerTime[] {
  return listPrayerTimes(days).filter(
    ({ name, instant }) => name !== 'sunrise' && isInPlanPeriod(instant, now),
  );
}

export function createPrayerReminder(
  { name, day, instant }: PrayerTime,
  cityName: string,
  language: Language,
): PlannedNotification {
  const t = getTranslator(language);
  return {
    id: `prayer/${day.date}/${name}`,
    type: 'prayer',
    deliverAt: instant,
    title: t('notifications.prayer.title', { name: t(`prayerTimes.names.${name}`) }),
    body: `${cityName} · ${day.times[name]}`,
    path: '/times',
  };
}

export function createSayingReminder(
  date: string,
  saying: Pick<Saying, 'id' | 'text' | 'author'>,
  language: Language,
): PlannedNotification {
  return {
    id: `dailySaying/${date}`,
    type: 'dailySaying',
    deliverAt: getLocalInstant(date, DAILY_SAYING_TIME),
    title: getTranslator(language)('sayings.daily'),
    body: `${saying.text}\n— ${saying.author}`,
    path: `/sayings/${saying.id}`,
  };
}

export function createHolyDayReminders(
  holyDay: HolyDay,
  enabledReminders: HolyDayReminders,
  language: Language,
): PlannedNotification[] {
  const t = getTranslator(language);
  const date = formatDate(holyDay.gregorianDate, 'dayMonthWeekday', language);
  return HOLY_DAY_REMINDERS.filter(({ name }) => enabledReminders[name]).map(
    ({ name, daysBefore, time }) => ({
      id: `holyDay/${holyDay.id}/${name}`,
      type: 'holyDay',
      deliverAt: getLocalInstant(addDays(holyDay.gregorianDate, -daysBefore), time),
      title: getHolyDayName(holyDay, language),
      body: t(`notifications.holyDay.${name}`, { date }),
      path: `/holy-days/${holyDay.id}`,
    }),
  );
}

/** One reminder for all of the user's sections in a reading, or none without a due date. */
export function createSectionReminders(
  { id, title, dueDate, heldSectionNumbers }: ActiveReading,
  language: Language,
): PlannedNotification[] {
  if (dueDate === null || heldSectionNumbers.length === 0) {
    return [];
  }
  const t = getTranslator(language);
  const body = t('notifications.sectionDue', {
    count: heldSectionNumbers.length,
    numbers: heldSectionNumbers.join(', '),
  });
  const deliverAt = getLocalInstant(addDays(dueDate, -1), SECTION_REMINDER_TIME);
  return [
    {
      id: `reading/${id}`,
      type: 'reading',
      deliverAt,
      title: title || t('readings.untitled'),
      body,
      path: `/readings/${id}`,
    },
  ];
}
