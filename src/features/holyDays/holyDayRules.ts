import { addDays } from '../common/dates';
import { getGregorianDate } from './hijriCalendar';
import type { HolyDayKind } from './holyDay';

const FRIDAY = 5;
const RAJAB_MONTH = 7;

/** A night is listed on the day on whose evening it begins, and a feast on its first day. */
const FIXED_DATES = {
  mevlid: { month: 3, day: 11 },
  mirac: { month: 7, day: 26 },
  berat: { month: 8, day: 14 },
  ramadanStart: { month: 9, day: 1 },
  kadir: { month: 9, day: 26 },
  ramadanFeast: { month: 10, day: 1 },
  sacrificeFeast: { month: 12, day: 10 },
};

const NIGHT_KINDS: HolyDayKind[] = ['mevlid', 'regaib', 'mirac', 'berat', 'kadir'];

export function isHolyNight(kind: HolyDayKind | null): boolean {
  return kind !== null && NIGHT_KINDS.includes(kind);
}

/** The eve of Recep's first Friday, which can be the last day of the month before. */
function getRegaibDate(hijriYear: number): string {
  const firstDate = getGregorianDate({ year: hijriYear, month: RAJAB_MONTH, day: 1 });
  const daysUntilFriday = (FRIDAY - new Date(firstDate).getUTCDay() + 7) % 7;
  return addDays(firstDate, daysUntilFriday - 1);
}

/** The `YYYY-MM-DD` date of a holy day in a year of the Hijri table. */
export function getHolyDayDate(kind: HolyDayKind, hijriYear: number): string {
  return kind === 'regaib'
    ? getRegaibDate(hijriYear)
    : getGregorianDate({ year: hijriYear, ...FIXED_DATES[kind] });
}
