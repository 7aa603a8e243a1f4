import { z } from 'zod';
import { bookmarkSchema, getBookmarkId, type Bookmark } from '../features/reader/bookmark';
import type { DeviceStorage, StorageEntry } from './deviceStorage';

/** A guest's bookmarks in every book. They move to the account at sign-in. */
export const GUEST_BOOKMARKS_ENTRY: StorageEntry<Bookmark[]> = {
  key: 'guestBookmarks',
  version: 1,
  schema: z.array(bookmarkSchema),
};

export function readGuestBookmarks(storage: DeviceStorage): Bookmark[] {
  return storage.read(GUEST_BOOKMARKS_ENTRY) ?? [];
}

function readOtherBookmarks(storage: DeviceStorage, bookmark: Bookmark): Bookmark[] {
  const bookmarkId = getBookmarkId(bookmark);
  return readGuestBookmarks(storage).filter((other) => getBookmarkId(other) !== bookmarkId);
}

export function createGuestBookmark(storage: DeviceStorage, bookmark: Bookmark): Promise<void> {
  return storage.write(GUEST_BOOKMARKS_ENTRY, [bookmark, ...readOtherBookmarks(storage, bookmark)]);
}

export function deleteGuestBookmark(storage: DeviceStorage, bookmark: Bookmark): Promise<void> {
  return storage.write(GUEST_BOOKMARKS_ENTRY, readOtherBookmarks(storage, bookmark));
}
