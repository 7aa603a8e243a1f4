import { parseHijriDate, RAMADAN_MONTH } from '../holyDays/hijriCalendar';
import type { PrayerDay, PrayerName } from './prayerDay';
import type { PrayerTime } from './prayerSchedule';

export interface RamadanDay extends PrayerDay {
  /** From 1 to 30. */
  dayNumber: number;
}

export function toRamadanDay(day: PrayerDay): RamadanDay | undefined {
  const hijriDate = day.hijriDate === null ? null : parseHijriDate(day.hijriDate);
  return hijriDate?.month === RAMADAN_MONTH ? { ...day, dayNumber: hijriDate.day } : undefined;
}

export function listRamadanDays(days: PrayerDay[]): RamadanDay[] {
  return days.flatMap((day) => toRamadanDay(day) ?? []);
}

/** In Ramadan, the evening time is iftar. */
export function getCountdownLabelKey({
  name,
  day,
}: PrayerTime): `prayerTimes.until.${PrayerName | 'iftar'}` {
  return `prayerTimes.until.${name === 'evening' && toRamadanDay(day) ? 'iftar' : name}`;
}
