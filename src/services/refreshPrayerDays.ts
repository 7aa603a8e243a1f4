import { DAY_MS } from '../features/common/dates';
import { getMonth, listCachedMonths } from '../features/prayerTimes/months';
import { getPrayerMonthContract } from '../features/prayerTimes/prayerTimesContracts';
import { callFunction } from './firebase/callFunction';
import { readSavedPrayerDays, savePrayerDays } from './prayerDayStorage';
import type { Services } from './services';

// A month is fetched again after this long, in case its zone's rules or the Hijri table changed.
const MAX_AGE_MS = 30 * DAY_MS;

/** Fetches and saves the months around `today` that are missing or old. */
export async function refreshPrayerDays(
  { firebase, storage }: Pick<Services, 'firebase' | 'storage'>,
  cityId: string,
  today: string,
): Promise<void> {
  const cachedMonths = listCachedMonths(today);
  const freshMonths = new Set(
    readSavedPrayerDays(storage, cityId)
      .filter((day) => Date.now() - day.fetchedAt < MAX_AGE_MS)
      .map((day) => getMonth(day.date)),
  );

  async function updateMonth(month: string): Promise<void> {
    if (!freshMonths.has(month)) {
      const days = await callFunction(firebase, getPrayerMonthContract, { cityId, month });
      const fetchedDays = days.map((day) => ({ ...day, fetchedAt: Date.now() }));
      await savePrayerDays(storage, cityId, fetchedDays, `${cachedMonths[0]}-01`);
    }
  }

  // The screen is waiting for the current month, so it goes first and alone.
  const currentMonth = getMonth(today);
  await updateMonth(currentMonth);
  await Promise.all(cachedMonths.filter((month) => month !== currentMonth).map(updateMonth));
}
