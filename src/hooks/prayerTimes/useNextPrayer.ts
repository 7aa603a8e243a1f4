import { useMemo } from 'react';
import { MINUTE_MS } from '../../features/common/dates';
import { findNextPrayer, type PrayerTime } from '../../features/prayerTimes/prayerSchedule';
import { useClock } from '../useClock';
import { usePrayerDays } from './usePrayerDays';

/** Re-renders only when a time arrives. Times are whole minutes, so a minute's tick is exact. */
export function useNextPrayer(): PrayerTime | undefined {
  const days = usePrayerDays();
  const instant = useClock((now) => findNextPrayer(days, now)?.instant ?? null, MINUTE_MS);
  return useMemo(
    () => (instant === null ? undefined : findNextPrayer(days, instant - 1)),
    [days, instant],
  );
}
