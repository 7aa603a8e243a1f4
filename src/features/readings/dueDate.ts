import { addDays, countDaysBetween, getTurkeyDate } from '../common/dates';
import type { GroupReading } from './groupReading';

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
