import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { z } from 'zod';
import { AppError } from '../../features/common/appError';
import type { BookLocation } from '../../features/reader/bookFile';
import {
  bookmarkSchema,
  getBookmarkId,
  MAX_BOOKMARK_COUNT,
  type Bookmark,
} from '../../features/reader/bookmark';
import { compareLocations, locatePosition } from '../../features/reader/position';
import { readChapterTexts } from '../../services/bookStorage';
import { getUserKey } from '../../services/deviceStorage';
import {
  createBookmark,
  deleteBookmark,
  subscribeToBookmarks,
} from '../../services/firebase/bookmarks';
import {
  createGuestBookmark,
  deleteGuestBookmark,
  GUEST_BOOKMARKS_ENTRY,
} from '../../services/guestBookmarks';
import type { StoredBook } from '../../services/openBook';
import type { QueryState } from '../queryState';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useStoredValue } from '../useStoredValue';
import { BOOK_QUERY_OPTIONS } from './useOpenedBook';

export interface LocatedBookmark {
  id: string;
  bookmark: Bookmark;
  location: BookLocation;
}

function useStoredBookmarks(bookId: string, userId: string | null): QueryState<Bookmark[]> {
  const { firebase } = useServices();
  const allGuestBookmarks = useStoredValue(GUEST_BOOKMARKS_ENTRY);
  const guestBookmarks = useMemo(
    () => allGuestBookmarks?.filter((bookmark) => bookmark.bookId === bookId) ?? [],
    [allGuestBookmarks, bookId],
  );
  const accountBookmarks = useLiveQuery<Bookmark[]>({
    queryKey: ['bookmarks', userId, bookId],
    subscribe: userId
      ? (observer) => subscribeToBookmarks(firebase, { userId, bookId }, observer)
      : null,
    savedEntry: userId
      ? {
          key: getUserKey(userId, `bookmarks/${bookId}`),
          version: 1,
          schema: z.array(bookmarkSchema),
        }
      : undefined,
  });
  return userId ? accountBookmarks : { ...accountBookmarks, data: guestBookmarks, error: null };
}

/** The book's bookmarks in reading order: the account's, or the device's for a guest. */
export function useBookmarks(
  { download, manifest }: StoredBook,
  userId: string | null,
): QueryState<LocatedBookmark[]> {
  const { fileStore } = useServices();
  const bookmarks = useStoredBookmarks(download.bookId, userId);
  const { data: chapterTexts } = useQuery({
    ...BOOK_QUERY_OPTIONS,
    queryKey: ['chapterTexts', download.localPath],
    queryFn: () => readChapterTexts(fileStore, download),
    enabled: bookmarks.data?.some(({ bookVersion }) => bookVersion !== download.version) ?? false,
  });
  const data = useMemo(
    () =>
      bookmarks.data
        ?.map((bookmark) => ({
          id: getBookmarkId(bookmark),
          bookmark,
          location: locatePosition(bookmark, manifest, chapterTexts ?? []),
        }))
        .sort((first, second) => compareLocations(first.location, second.location)),
    [bookmarks.data, manifest, chapterTexts],
  );
  return { ...bookmarks, data };
}

export function useCreateBookmark(
  userId: string | null,
  bookmarkCount: number,
): UseMutationResult<void, Error, Bookmark> {
  const { firebase, storage } = useServices();
  return useMutation({
    mutationFn: (bookmark: Bookmark) => {
      if (bookmarkCount >= MAX_BOOKMARK_COUNT) {
        const message = `book ${bookmark.bookId} already has ${bookmarkCount} bookmarks`;
        throw new AppError('tooManyBookmarks', message, { max: MAX_BOOKMARK_COUNT });
      }
      return userId
        ? createBookmark(firebase, userId, bookmark)
        : createGuestBookmark(storage, bookmark);
    },
  });
}

export function useDeleteBookmark(userId: string | null): UseMutationResult<void, Error, Bookmark> {
  const { firebase, storage } = useServices();
  return useMutation({
    mutationFn: (bookmark: Bookmark) =>
      userId ? deleteBookmark(firebase, userId, bookmark) : deleteGuestBookmark(storage, bookmark),
  });
}
