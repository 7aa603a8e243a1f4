import { z } from 'zod';
import { prayerDaySchema, type PrayerDay } from '../features/prayerTimes/prayerDay';
import type { DeviceStorage, StorageEntry } from './deviceStorage';

const KEY_PREFIX = 'prayerDays/';

const savedDaysSchema = z.array(prayerDaySchema.extend({ fetchedAt: z.number() }));

export type SavedPrayerDays = z.infer<typeof savedDaysSchema>;

export function getPrayerDaysEntry(cityId: string): StorageEntry<SavedPrayerDays> {
  return { key: KEY_PREFIX + cityId, version: 1, schema: savedDaysSchema };
}

/** The city's saved days, in order of date. */
export function readSavedPrayerDays(storage: DeviceStorage, cityId: string): PrayerDay[] {
  return storage.read(getPrayerDaysEntry(cityId)) ?? [];
}
