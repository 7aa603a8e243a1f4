import { DAY_MS } from '../common/dates';
import { PRAYER_NAMES, type PrayerDay, type PrayerName } from './prayerDay';

export interface PrayerTime {
  name: PrayerName;
  day: PrayerDay;
  instant: number;
}

/** Every time of `days`, in order. */
export function listPrayerTimes(days: PrayerDay[]): PrayerTime[] {
  return days.flatMap((day) =>
    PRAYER_NAMES.map((name) => ({ name, day, instant: day.instants[name] })),
  );
}

/** The day that the city's calendar shows at `now`. */
export function findCurrentDay(days: PrayerDay[], now: number): PrayerDay | undefined {
  return days.find((day) => day.startsAt <= now && now < day.endsAt);
}

/** The first time after `now`, which can be yesterday's night or tomorrow's imsak. */
export function findNextPrayer(days: PrayerDay[], now: number): PrayerTime | undefined {
  // A later day would mean that a month between is missing, and would give a wrong time.
  const day = days.find(
    ({ instants, startsAt }) => instants.night > now && startsAt < now + DAY_MS,
  );
  return day && listPrayerTimes([day]).find((time) => time.instant > now);
}

/** The time in effect before `nextPrayer`. Without a next time, the last saved night has begun. */
export function getCurrentPrayerName(nextPrayer: PrayerTime | undefined): PrayerName {
  return PRAYER_NAMES[PRAYER_NAMES.indexOf(nextPrayer?.name ?? 'imsak') - 1] ?? 'night';
}

/** Formats as `HH:mm:ss`, and never below zero. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}
