import { z } from 'zod';
import { prayerDaySchema } from '../features/prayerTimes/prayerDay';
import type { DeviceStorage, StorageEntry } from './deviceStorage';

const KEY_PREFIX = 'prayerDays/';

const savedDaysSchema = z.array(prayerDaySchema.extend({ fetchedAt: z.number() }));

export type SavedPrayerDays = z.infer<typeof savedDaysSchema>;

export function getPrayerDaysEntry(cityId: string): StorageEntry<SavedPrayerDays> {
  return { key: KEY_PREFIX + cityId, version: 1, schema: savedDaysSchema };
}

/** The city's saved days, in order of date. */
export function readSavedPrayerDays(storage: DeviceStorage, cityId: string): SavedPrayerDays {
  return storage.read(getPrayerDaysEntry(cityId)) ?? [];
}

/** Replaces the saved days of `days`' dates, and drops the days before `firstKeptDate`. */
export function savePrayerDays(
  storage: DeviceStorage,
  cityId: string,
  days: SavedPrayerDays,
  firstKeptDate: string,
): Promise<void> {
  const entry = getPrayerDaysEntry(cityId);
  const daysByDate = new Map(
    [...(storage.read(entry) ?? []), ...days].map((day) => [day.date, day]),
  );
  const keptDays = [...daysByDate.values()]
    .filter((day) => day.date >= firstKeptDate)
    .sort((first, second) => first.startsAt - second.startsAt);
  return storage.write(entry, keptDays);
}

export async function removeOtherCitiesDays(storage: DeviceStorage, cityId: string): Promise<void> {
  const otherKeys = storage.listKeys(KEY_PREFIX).filter((key) => key !== KEY_PREFIX + cityId);
  if (otherKeys.length > 0) {
    await storage.remove(otherKeys);
  }
}
