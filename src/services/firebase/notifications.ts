import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import {
  notificationRecordSchema,
  type NotificationRecord,
} from '../../features/notifications/notificationRecord';
import type { FirebaseClient } from './client';
import { fetchAllPages } from './reads';
import { runWriteTransaction } from './runWriteTransaction';
import { subscribeToQuery, type Observer } from './subscriptions';

/** Follows the user's records, newest first. */
export function subscribeToNotifications(
  client: FirebaseClient,
  userId: string,
  maxItemCount: number,
  observer: Observer<NotificationRecord[]>,
): () => void {
  const recordsQuery = query(
    collection(client.firestore, 'notifications'),
    where('userId', '==', userId),
    orderBy('createdAt', 'desc'),
    limit(maxItemCount),
  );
  return subscribeToQuery(recordsQuery, notificationRecordSchema, observer);
}

export async function markNotificationsRead(client: FirebaseClient, ids: string[]): Promise<void> {
  const references = ids.map((id) => doc(client.firestore, 'notifications', id));
  const [firstReference] = references;
  if (!firstReference) {
    return;
  }
  await runWriteTransaction(client, async (transaction) => {
    // One read proves that the server is reachable.
    await transaction.get(firstReference);
    references.forEach((reference) => transaction.update(reference, { isRead: true }));
  });
}

/** Includes the records that the inbox has not loaded. */
export async function markAllNotificationsRead(
  client: FirebaseClient,
  userId: string,
): Promise<void> {
  const unreadQuery = query(
    collection(client.firestore, 'notifications'),
    where('userId', '==', userId),
    where('isRead', '==', false),
  );
  const records = await fetchAllPages(client, unreadQuery, notificationRecordSchema);
  await markNotificationsRead(
    client,
    records.map(({ id }) => id),
  );
}
