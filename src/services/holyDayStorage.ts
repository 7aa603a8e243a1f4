import { z } from 'zod';
import { holyDaySchema, type HolyDay } from '../features/holyDays/holyDay';
import { addUpdateTime, type DeviceStorage, type StorageEntry } from './deviceStorage';

export const HOLY_DAYS_ENTRY: StorageEntry<HolyDay[]> = {
  key: 'holyDays',
  version: 1,
  schema: z.array(holyDaySchema),
};

/** The active days that `useUpcomingHolyDays` last saved, in order of date. Some can be past. */
export function readSavedHolyDays(storage: DeviceStorage): HolyDay[] {
  return storage.read(addUpdateTime(HOLY_DAYS_ENTRY))?.data ?? [];
}
