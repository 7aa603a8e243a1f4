import { addDays, countDaysBetween } from '../common/dates';

export interface HijriDate {
  year: number;
  /** 1 is Muharrem. */
  month: number;
  day: number;
}

export const RAMADAN_MONTH = 9;

const FIRST_YEAR = 1447;
const FIRST_YEAR_START_DATE = '2025-06-26';

/** Diyanet's month lengths, a row for each year. They differ from Umm al-Qura's. */
const MONTH_LENGTHS = [
  [30, 29, 30, 30, 29, 30, 30, 30, 29, 29, 30, 29], // 1447
  [29, 30, 29, 30, 29, 30, 30, 30, 29, 30, 29, 30], // 1448
  [29, 29, 30, 29, 30, 29, 30, 30, 29, 30, 30, 29], // 1449
  [30, 29, 29, 30, 29, 30, 29, 30, 29, 30, 30, 29], // 1450
  [30, 30, 29, 29, 30, 29, 30, 29, 30, 29, 30, 29], // 1451
  [30, 30, 30, 29, 29, 30, 29, 30, 29, 29, 30, 30], // 1452
  [29, 30, 30, 29, 30, 29, 30, 29, 30, 29, 30, 29], // 1453
  [30, 29, 30, 29, 30, 30, 29, 30, 29, 30, 29, 30], // 1454
  [29, 30, 29, 29, 30, 30, 29, 30, 30, 29, 30, 29], // 1455
  [30, 29, 29, 30, 29, 30, 29, 30, 30, 30, 29, 30], // 1456
];

export const HIJRI_YEARS = MONTH_LENGTHS.map((_, index) => FIRST_YEAR + index);

const consecutiveMonthLengths = MONTH_LENGTHS.flat();

/** The Hijri date of a `YYYY-MM-DD` date, or null outside the table. */
export function getHijriDate(date: string): HijriDate | null {
  let dayIndex = countDaysBetween(FIRST_YEAR_START_DATE, date);
  for (const [monthIndex, monthLength] of consecutiveMonthLengths.entries()) {
    if (dayIndex >= 0 && dayIndex < monthLength) {
      const year = FIRST_YEAR + Math.floor(monthIndex / 12);
      return { year, month: (monthIndex % 12) + 1, day: dayIndex + 1 };
    }
    dayIndex -= monthLength;
  }
  return null;
}

/** The `YYYY-MM-DD` date of a Hijri date whose year is in `HIJRI_YEARS`. */
export function getGregorianDate({ year, month, day }: HijriDate): string {
  if (!HIJRI_YEARS.includes(year)) {
    throw new RangeError(`year must be one of ${HIJRI_YEARS.join(', ')}, received ${year}`);
  }
  const elapsedDayCount = consecutiveMonthLengths
    .slice(0, (year - FIRST_YEAR) * 12 + month - 1)
    .reduce((sum, monthLength) => sum + monthLength, 0);
  return addDays(FIRST_YEAR_START_DATE, elapsedDayCount + day - 1);
}

/** Writes a Hijri date as `1448-09-01`. */
export function serializeHijriDate({ year, month, day }: HijriDate): string {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

export function parseHijriDate(text: string): HijriDate {
  const [year, month, day] = text.split('-');
  return { year: Number(year), month: Number(month), day: Number(day) };
}
