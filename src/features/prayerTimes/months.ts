import dayjs from 'dayjs';
import { addDays } from '../common/dates';

/** The `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(`${month}-01`).add(monthCount, 'month').format('YYYY-MM');
}

/** From the month of 30 days ago, in which the current Ramadan can have begun, to two ahead. */
export function listCachedMonths(today: string): string[] {
  const lastMonth = addMonths(getMonth(today), 2);
  const months: string[] = [];
  for (let month = getMonth(addDays(today, -30)); month <= lastMonth; month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}
