import { calculatePrayerMonth } from '../../functions/src/prayerTimes/calculatePrayerMonth';
import { getCity } from '../../functions/src/prayerTimes/cityIndex';
import type { SavedPrayerDays } from '../../src/services/prayerDayStorage';

export const ISTANBUL = getCity('tr-34');
export const COLOGNE = getCity('gn-2886242');
export const TROMSO = getCity('gn-3133895');

/** What a device holds after fetching `months` of a city at `fetchedAt`. */
export function createSavedDays(
  cityId: string,
  months: string[],
  fetchedAt = Date.now(),
): SavedPrayerDays {
  return months
    .flatMap((month) => calculatePrayerMonth(getCity(cityId), month))
    .map((day) => ({ ...day, fetchedAt }));
}

/** The `storage` option of `openDevice`, for a device on which `cityId` has been chosen. */
export function createCityStorage(cityId: string): Record<string, unknown> {
  return { city: { version: 1, value: { city: getCity(cityId), syncedUserId: null } } };
}

/** The same, with `months` of that city saved. */
export function createPrayerDaysStorage(cityId: string, months: string[]): Record<string, unknown> {
  return {
    ...createCityStorage(cityId),
    [`prayerDays/${cityId}`]: { version: 1, value: createSavedDays(cityId, months) },
  };
}
