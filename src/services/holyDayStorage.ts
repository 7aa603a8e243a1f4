import { z } from 'zod';
import { holyDaySchema, type HolyDay } from '../features/holyDays/holyDay';
import type { DeviceStorage, StorageEntry } from './deviceStorage';

export const holyDaysEntry: StorageEntry<HolyDay[]> = {
  key: 'holyDays',
  version: 1,
  schema: z.array(holyDaySchema),
};

/** The active days that `useUpcomingHolyDays` last saved, in order of date. Some can be past. */
export function readSavedHolyDays(storage: DeviceStorage): HolyDay[] {
  const schema = z.object({ data: holyDaysEntry.schema, updatedAt: z.number() });
  return storage.read({ ...holyDaysEntry, schema })?.data ?? [];
}
