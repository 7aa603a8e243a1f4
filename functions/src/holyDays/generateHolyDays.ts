import { getHijriDate, HIJRI_YEARS } from '../../../src/features/holyDays/hijriCalendar';
import {
  HOLY_DAY_KINDS,
  type HolyDay,
  type HolyDayKind,
} from '../../../src/features/holyDays/holyDay';
import { getHolyDayDate } from '../../../src/features/holyDays/holyDayRules';
import { tr } from '../../../src/i18n/locales/tr';

export type GeneratedHolyDay = Omit<HolyDay, 'updatedAt'>;

function generateHolyDay(kind: HolyDayKind, hijriYear: number): GeneratedHolyDay {
  const gregorianDate = getHolyDayDate(kind, hijriYear);
  const hijriDate = getHijriDate(gregorianDate);
  if (!hijriDate) {
    throw new RangeError(`${kind} of ${hijriYear}, ${gregorianDate}, is outside the Hijri table`);
  }
  return {
    // A Gregorian year is no key: Mirac falls twice in 2027.
    id: `${hijriYear}-${kind}`,
    kind,
    name: tr.holyDays.names[kind],
    hijriYear,
    hijriMonth: hijriDate.month,
    hijriDay: hijriDate.day,
    gregorianDate,
    year: Number(gregorianDate.slice(0, 4)),
    active: true,
  };
}

/** Every holy day of every year in the Hijri table. */
export function generateHolyDays(): GeneratedHolyDay[] {
  return HIJRI_YEARS.flatMap((hijriYear) =>
    HOLY_DAY_KINDS.map((kind) => generateHolyDay(kind, hijriYear)),
  );
}
