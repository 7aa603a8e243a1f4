import {
  collection,
  doc,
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
import { subscribeToAllPages, type Observer } from './subscriptions';

function getReference(
  client: FirebaseClient,
  userId: string,
  bookmark: Bookmark,
): DocumentReference {
  return doc(client.firestore, 'bookmarks', `${userId}_${getBookmarkId(bookmark)}`);
}

/** The reader marks each bookmarked page, offline too, so it follows all of a book's bookmarks. */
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
  );
  return subscribeToAllPages(bookmarksQuery, bookmarkSchema, observer);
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
