import dayjs from 'dayjs';
import { z } from 'zod';

export const DAILY_SAYING_TIME = '08:00';
export const SECTION_REMINDER_TIME = '09:00';

export const HOLY_DAY_REMINDERS = [
  { name: 'weekBefore', daysBefore: 7, time: '09:00' },
  { name: 'dayBefore', daysBefore: 1, time: '09:00' },
  { name: 'morning', daysBefore: 0, time: '07:00' },
] as const;

export const holyDayRemindersSchema = z.object({
  weekBefore: z.boolean(),
  dayBefore: z.boolean(),
  morning: z.boolean(),
});

/** Which of one holy day's three reminders are on. */
export type HolyDayReminders = z.infer<typeof holyDayRemindersSchema>;

export const DEFAULT_HOLY_DAY_REMINDERS: HolyDayReminders = {
  weekBefore: true,
  dayBefore: true,
  morning: true,
};

/** The instant at which the phone's clock shows `timeOfDay` on `date`. */
export function getLocalInstant(date: string, timeOfDay: string): number {
  return dayjs(`${date}T${timeOfDay}`).valueOf();
}

/** An instant as `HH:mm` on the phone's clock. */
export function getLocalTimeOfDay(instant: number): string {
  return dayjs(instant).format('HH:mm');
}
