import dayjs from 'dayjs';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The `YYYY-MM-DD` date of an instant in the device's zone. */
export function getLocalDate(instant: number): string {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** The `YYYY-MM-DD` date of an instant in UTC. */
export function getUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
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
