import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  type DocumentReference,
  type Unsubscribe,
} from 'firebase/firestore';
import { bookmarkSchema, getBookmarkId, type Bookmark } from '../../features/reader/bookmark';
import type { FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';
import { subscribeToQuery, type Observer } from './subscriptions';

/** Every page must know whether it is bookmarked, so a book's bookmarks are read together. */
export const MAX_BOOKMARK_COUNT = 500;

function getReference(
  client: FirebaseClient,
  userId: string,
  bookmark: Bookmark,
): DocumentReference {
  return doc(client.firestore, 'bookmarks', `${userId}_${getBookmarkId(bookmark)}`);
}

export function subscribeToBookmarks(
  client: FirebaseClient,
  { userId, bookId }: { userId: string; bookId: string },
  observer: Observer<Bookmark[]>,
): Unsubscribe {
  const bookmarksQuery = query(
    collection(client.firestore, 'bookmarks'),
    where('userId', '==', userId),
    where('bookId', '==', bookId),
    orderBy('createdAt', 'desc'),
    limit(MAX_BOOKMARK_COUNT),
  );
  return subscribeToQuery(bookmarksQuery, bookmarkSchema, observer);
}

export function createBookmark(
  client: FirebaseClient,
  userId: string,
  bookmark: Bookmark,
): Promise<void> {
  const reference = getReference(client, userId, bookmark);
  return runWriteTransaction(client, async (transaction) => {
    if (!(await transaction.get(reference)).exists()) {
      transaction.set(reference, { ...bookmark, userId, createdAt: serverTimestamp() });
    }
  });
}

export function deleteBookmark(
  client: FirebaseClient,
  userId: string,
  bookmark: Bookmark,
): Promise<void> {
  const reference = getReference(client, userId, bookmark);
  return runWriteTransaction(client, async (transaction) => {
    if ((await transaction.get(reference)).exists()) {
      transaction.delete(reference);
    }
  });
}
