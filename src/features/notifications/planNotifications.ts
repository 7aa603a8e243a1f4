import { getTranslator } from '../../i18n/locales/translate';
import { addDays, getLocalDate } from '../common/dates';
import type { Language } from '../common/schemas';
import type { HolyDay } from '../holyDays/holyDay';
import type { PrayerDay } from '../prayerTimes/prayerDay';
import type { ActiveReading } from '../readings/groupReading';
import type { Saying } from '../sayings/saying';
import type { PlannedNotification } from './localNotification';
import { isNotificationAllowed, type NotificationSettings } from './notificationSettings';
import {
  createHolyDayReminders,
  createPrayerReminder,
  createSayingReminder,
  createSectionReminders,
  isInPlanPeriod,
  listUpcomingPrayers,
  PLAN_DAY_COUNT,
} from './reminders';
import {
  DEFAULT_HOLY_DAY_REMINDERS,
  getLocalTimeOfDay,
  HOLY_DAY_REMINDERS,
  type HolyDayReminders,
} from './reminderTimes';

/** notifee's documented limit on Android; iOS allows 64. */
const MAX_PLANNED_COUNT = 50;

const MAX_REMINDER_LEAD_DAY_COUNT = Math.max(
  ...HOLY_DAY_REMINDERS.map(({ daysBefore }) => daysBefore),
);

export interface PlanInput {
  now: number;
  language: Language;
  settings: NotificationSettings;
  cityName: string;
  prayerDays: PrayerDay[];
  getDailySaying: (date: string) => Saying | null | undefined;
  /** In order of date. */
  holyDays: HolyDay[];
  remindersByHolyDayId: Record<string, HolyDayReminders>;
  activeReadings: ActiveReading[];
}

function compareByDeliveryTime(first: PlannedNotification, second: PlannedNotification): number {
  return first.deliverAt - second.deliverAt;
}

function createSayingReminders({
  now,
  language,
  getDailySaying,
}: PlanInput): PlannedNotification[] {
  const today = getLocalDate(now);
  // Seven days from this afternoon include the eighth date's morning.
  const dates = Array.from({ length: PLAN_DAY_COUNT + 1 }, (_, index) => addDays(today, index));
  return dates.flatMap((date) => {
    const saying = getDailySaying(date);
    return saying ? createSayingReminder(date, saying, language) : [];
  });
}

/** The plan can only be extended by the app, so its last prayer asks the user to open it. */
function addOpenAppRequest(plan: PlannedNotification[], language: Language): PlannedNotification[] {
  const lastPrayer = plan.filter(({ type }) => type === 'prayer').pop();
  const request = getTranslator(language)('notifications.prayer.openApp');
  return plan.map((notification) =>
    notification === lastPrayer
      ? { ...notification, body: `${notification.body}\n${request}` }
      : notification,
  );
}

/**
 * The local notifications of the next seven days, in order of time, and the next holy day's
 * reminders however far off they are. The cap drops the latest of the others.
 */
export function planNotifications(input: PlanInput): PlannedNotification[] {
  const { now, language, settings, cityName } = input;
  const isDeliverable = ({ type, deliverAt }: PlannedNotification): boolean =>
    deliverAt > now && isNotificationAllowed(settings, type, getLocalTimeOfDay(deliverAt));

  const listReminders = (holyDay: HolyDay): PlannedNotification[] => {
    const enabledReminders = input.remindersByHolyDayId[holyDay.id] ?? DEFAULT_HOLY_DAY_REMINDERS;
    return createHolyDayReminders(holyDay, enabledReminders, language).filter(isDeliverable);
  };

  const nextHolyDay = input.holyDays.find((holyDay) => listReminders(holyDay).length > 0);
  const nextHolyDayReminders = nextHolyDay ? listReminders(nextHolyDay) : [];
  const lastRelevantDate = addDays(getLocalDate(now), PLAN_DAY_COUNT + MAX_REMINDER_LEAD_DAY_COUNT);
  const otherHolyDays = input.holyDays.filter(
    (holyDay) => holyDay !== nextHolyDay && holyDay.gregorianDate <= lastRelevantDate,
  );

  const otherReminders = [
    ...listUpcomingPrayers(input.prayerDays, now).map((prayer) =>
      createPrayerReminder(prayer, cityName, language),
    ),
    ...createSayingReminders(input),
    ...input.activeReadings.flatMap((reading) => createSectionReminders(reading, language)),
    ...otherHolyDays.flatMap(listReminders),
  ]
    .filter((reminder) => isInPlanPeriod(reminder.deliverAt, now) && isDeliverable(reminder))
    .sort(compareByDeliveryTime)
    .slice(0, MAX_PLANNED_COUNT - nextHolyDayReminders.length);

  const plan = [...nextHolyDayReminders, ...otherReminders].sort(compareByDeliveryTime);
  return addOpenAppRequest(plan, language);
}
