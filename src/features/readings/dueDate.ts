import { addDays, countDaysBetween, getUtcDate, HOUR_MS } from '../common/dates';
import type { GroupReading } from './groupReading';

// Türkiye has no daylight saving time.
const TURKEY_UTC_OFFSET_MS = 3 * HOUR_MS;

/** Due dates follow the date in Türkiye, so that one passes at the same instant for everyone. */
export function getTurkeyDate(instant: number): string {
  return getUtcDate(instant + TURKEY_UTC_OFFSET_MS);
}

/** A reading is not overdue on its due date itself. */
export function isPastDate(dueDate: string | null, today: string): boolean {
  return dueDate !== null && dueDate < today;
}

/** The due date that gives a reading starting `today` as many days as `reading` had; never past. */
export function getRepeatedDueDate(
  { dueDate, createdAt }: Pick<GroupReading, 'dueDate' | 'createdAt'>,
  today: string,
): string | null {
  if (dueDate === null) {
    return null;
  }
  const dayCount = countDaysBetween(getTurkeyDate(createdAt), dueDate);
  return addDays(today, Math.max(dayCount, 0));
}
