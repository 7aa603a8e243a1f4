import {
  collection,
  doc,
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
import { subscribeToAllPages, type Observer } from './subscriptions';

/** Follows the user's progress in every book that they have started. */
export function subscribeToProgress(
  client: FirebaseClient,
  userId: string,
  observer: Observer<ReadingProgress[]>,
): Unsubscribe {
  const progressQuery = query(
    collection(client.firestore, 'readingProgress'),
    where('userId', '==', userId),
    orderBy('updatedAt', 'desc'),
  );
  return subscribeToAllPages(progressQuery, readingProgressSchema, observer);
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
