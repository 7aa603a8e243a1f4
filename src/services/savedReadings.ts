import { z } from 'zod';
import {
  groupReadingSchema,
  toActiveReading,
  type ActiveReading,
  type GroupReading,
} from '../features/readings/groupReading';
import { sectionSchema, type Section } from '../features/readings/section';
import { addUpdateTime, getUserKey, type DeviceStorage, type StorageEntry } from './deviceStorage';
import type { ReadingFilter } from './firebase/readings';

export const MAX_SAVED_READING_COUNT = 20;

export function getReadingListEntry(
  userId: string,
  filter: ReadingFilter,
): StorageEntry<GroupReading[]> {
  const key = getUserKey(userId, `readingLists/${filter}`);
  return { key, version: 1, schema: z.array(groupReadingSchema) };
}

/** What `useActiveReadings` last received, for code that runs outside React. */
export function readSavedActiveReadings(storage: DeviceStorage, userId: string): ActiveReading[] {
  const readings = storage.read(addUpdateTime(getReadingListEntry(userId, 'active')))?.data ?? [];
  return readings.map((reading) => toActiveReading(reading, userId));
}

export function getReadingEntry(
  userId: string,
  readingId: string,
): StorageEntry<GroupReading | null> {
  const key = getUserKey(userId, `readings/${readingId}`);
  return { key, version: 1, schema: groupReadingSchema.nullable() };
}

export function getSectionsEntry(userId: string, readingId: string): StorageEntry<Section[]> {
  const key = getUserKey(userId, `readings/${readingId}/sections`);
  return { key, version: 1, schema: z.array(sectionSchema) };
}

/** Marks a reading as the most recently opened, and evicts the saved grids beyond the limit. */
export async function recordOpenedReading(
  storage: DeviceStorage,
  userId: string,
  readingId: string,
): Promise<void> {
  const key = getUserKey(userId, 'openedReadingIds');
  const entry = { key, version: 1, schema: z.array(z.string()) };
  const readingIds = [...new Set([readingId, ...(storage.read(entry) ?? [])])];
  const evictedKeys = readingIds
    .slice(MAX_SAVED_READING_COUNT)
    .flatMap((id) => [getReadingEntry(userId, id).key, getSectionsEntry(userId, id).key]);
  await storage.write(entry, readingIds.slice(0, MAX_SAVED_READING_COUNT));
  await storage.remove(evictedKeys);
}
