import type { PrayerDay } from '../../features/prayerTimes/prayerDay';
import { getPrayerDaysEntry } from '../../services/prayerDayStorage';
import { useCityStore } from '../../store/cityStore';
import { useStoredValue } from '../useStoredValue';

const NO_DAYS: PrayerDay[] = [];

/** The chosen city's saved days, in order of date. It never waits for the network. */
export function usePrayerDays(): PrayerDay[] {
  const cityId = useCityStore((state) => state.city?.id ?? '');
  return useStoredValue(getPrayerDaysEntry(cityId)) ?? NO_DAYS;
}
