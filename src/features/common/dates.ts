import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Türkiye has had no daylight saving time since 2016.
const TURKEY_UTC_OFFSET_MS = 3 * HOUR_MS;

/** The `YYYY-MM-DD` date of an instant in the device's zone. */
export function getLocalDate(instant: number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** The `YYYY-MM-DD` date of an instant in UTC. */
export function getUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

/** The date in Türkiye, by which due dates and legal periods end at one instant for everyone. */
export function getTurkeyDate(instant: number): string {
  return getUtcDate(instant + TURKEY_UTC_OFFSET_MS);
}

/** Days since 1970-01-01 of a `YYYY-MM-DD` date. */
export function getDayNumber(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function addDays(date: string, dayCount: number): string {
  return getUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getDayNumber(endDate) - getDayNumber(startDate);
}
