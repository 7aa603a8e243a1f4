import { z } from 'zod';
import type { Position } from '../features/reader/position';
import {
  findProgress,
  mergeProgress,
  readingProgressSchema,
  type ReadingProgress,
} from '../features/reader/readingProgress';
import {
  getUserKey,
  logStorageError,
  type DeviceStorage,
  type StorageEntry,
} from './deviceStorage';

type ProgressEntry = StorageEntry<ReadingProgress[]>;

const schema = z.array(readingProgressSchema);

/** What the server has not confirmed. It outlives sign-out; a null `userId` is the guest. */
function getUnsyncedEntry(userId: string | null): ProgressEntry {
  return { key: `unsyncedProgress/${userId ?? 'guest'}`, version: 1, schema };
}

function getSyncedEntry(userId: string): ProgressEntry {
  return { key: getUserKey(userId, 'readingProgress'), version: 1, schema };
}

export function readUnsyncedProgress(
  storage: DeviceStorage,
  userId: string | null,
): ReadingProgress[] {
  return storage.read(getUnsyncedEntry(userId)) ?? [];
}

export function readSyncedProgress(
  storage: DeviceStorage,
  userId: string | null,
): ReadingProgress[] {
  return userId === null ? [] : (storage.read(getSyncedEntry(userId)) ?? []);
}

/** The newest position in each book that this device knows of, newest first. */
export function readProgress(storage: DeviceStorage, userId: string | null): ReadingProgress[] {
  return mergeProgress(readUnsyncedProgress(storage, userId), readSyncedProgress(storage, userId));
}

/** An empty entry is removed, because its key alone would tell who has used the device. */
function writeUnsyncedProgress(
  storage: DeviceStorage,
  userId: string | null,
  records: ReadingProgress[],
): void {
  const entry = getUnsyncedEntry(userId);
  const change = records.length > 0 ? storage.write(entry, records) : storage.remove([entry.key]);
  change.catch(logStorageError);
}

function addUnsyncedProgress(
  storage: DeviceStorage,
  userId: string | null,
  progress: ReadingProgress,
): void {
  const otherBooks = readUnsyncedProgress(storage, userId).filter(
    ({ bookId }) => bookId !== progress.bookId,
  );
  writeUnsyncedProgress(storage, userId, [progress, ...otherBooks]);
}

/** Records a navigation by the user, and returns the record. */
export function savePosition(
  storage: DeviceStorage,
  { userId, bookId }: { userId: string | null; bookId: string },
  position: Position,
): ReadingProgress {
  const getUpdateTime = (records: ReadingProgress[]): number =>
    findProgress(records, bookId)?.updatedAt ?? 0;
  // With a slow clock, a navigation must still follow every one that this device has seen.
  const isClockBehind = Date.now() <= getUpdateTime(readSyncedProgress(storage, userId));
  const updatedAt = isClockBehind ? getUpdateTime(readProgress(storage, userId)) + 1 : Date.now();
  const progress = { ...position, bookId, updatedAt };
  addUnsyncedProgress(storage, userId, progress);
  return progress;
}

/** Stores what the server holds, and drops the unsynced records that it supersedes. */
export function saveSyncedProgress(
  storage: DeviceStorage,
  userId: string,
  serverRecords: ReadingProgress[],
): void {
  const syncedRecords = mergeProgress(readSyncedProgress(storage, userId), serverRecords);
  storage.write(getSyncedEntry(userId), syncedRecords).catch(logStorageError);
  const unsyncedRecords = readUnsyncedProgress(storage, userId).filter(
    ({ bookId, updatedAt }) => updatedAt > (findProgress(syncedRecords, bookId)?.updatedAt ?? 0),
  );
  writeUnsyncedProgress(storage, userId, unsyncedRecords);
}

export function removeGuestProgress(storage: DeviceStorage, bookId: string): void {
  const otherBooks = readUnsyncedProgress(storage, null).filter(
    (progress) => progress.bookId !== bookId,
  );
  writeUnsyncedProgress(storage, null, otherBooks);
}

/** Moves the guest's progress to the account, in the books in which the account has none. */
export function transferGuestProgress(storage: DeviceStorage, userId: string): void {
  const accountRecords = readProgress(storage, userId);
  for (const progress of readUnsyncedProgress(storage, null)) {
    if (!findProgress(accountRecords, progress.bookId)) {
      addUnsyncedProgress(storage, userId, progress);
      removeGuestProgress(storage, progress.bookId);
    }
  }
}
