import { useUpcomingHolyDays } from '../holyDays/useUpcomingHolyDays';
import { usePrayerDaysRefresh } from './usePrayerDaysRefresh';
import { useProfileCitySync } from './useProfileCitySync';

/** Keeps the city, its times and the holy days on the device, for offline use and reminders. */
export function usePrayerTimesSync(): void {
  useProfileCitySync();
  usePrayerDaysRefresh();
  useUpcomingHolyDays();
}
