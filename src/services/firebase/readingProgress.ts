import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import { readingProgressSchema, type ReadingProgress } from '../../features/reader/readingProgress';
import type { FirebaseClient } from './client';
import { parseDocument } from './reads';
import { runWriteTransaction } from './runWriteTransaction';
import { subscribeToQuery, type Observer } from './subscriptions';

const MAX_BOOK_COUNT = 200;

/** Follows the user's progress in the books that they read most recently. */
export function subscribeToProgress(
  client: FirebaseClient,
  userId: string,
  observer: Observer<ReadingProgress[]>,
): Unsubscribe {
  const progressQuery = query(
    collection(client.firestore, 'readingProgress'),
    where('userId', '==', userId),
    orderBy('updatedAt', 'desc'),
    limit(MAX_BOOK_COUNT),
  );
  return subscribeToQuery(progressQuery, readingProgressSchema, observer);
}

/** Writes `progress` unless the server's record is newer, and resolves to the one that is kept. */
export function uploadProgress(
  client: FirebaseClient,
  userId: string,
  progress: ReadingProgress,
): Promise<ReadingProgress> {
  const reference = doc(client.firestore, 'readingProgress', `${userId}_${progress.bookId}`);
  return runWriteTransaction(client, async (transaction) => {
    const snapshot = await transaction.get(reference);
    const serverProgress = snapshot.exists() && parseDocument(snapshot, readingProgressSchema);
    if (serverProgress && serverProgress.updatedAt >= progress.updatedAt) {
      return serverProgress;
    }
    const updatedAt = Timestamp.fromMillis(progress.updatedAt);
    transaction.set(reference, { ...progress, userId, updatedAt });
    return progress;
  });
}
