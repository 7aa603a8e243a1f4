import { MINUTE_MS } from '../../features/common/dates';
import type { PrayerDay } from '../../features/prayerTimes/prayerDay';
import { findCurrentDay } from '../../features/prayerTimes/prayerSchedule';
import { useClock } from '../useClock';
import { usePrayerDays } from './usePrayerDays';

/** Today in the chosen city, if it is saved. Changes at the city's midnight. */
export function useCurrentDay(): PrayerDay | undefined {
  const days = usePrayerDays();
  const date = useClock((now) => findCurrentDay(days, now)?.date ?? null, MINUTE_MS);
  return days.find((day) => day.date === date);
}
