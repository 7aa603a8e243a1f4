import {
  collection,
  doc,
  query,
  serverTimestamp,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import { z } from 'zod';
import type { FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';
import { subscribeToAllPages, type Observer } from './subscriptions';

const favouriteSayingIdSchema = z
  .object({ sayingId: z.string() })
  .transform((favourite) => favourite.sayingId);

export function subscribeToFavouriteIds(
  client: FirebaseClient,
  userId: string,
  observer: Observer<string[]>,
): Unsubscribe {
  const favouritesQuery = query(
    collection(client.firestore, 'favourites'),
    where('userId', '==', userId),
  );
  return subscribeToAllPages(favouritesQuery, favouriteSayingIdSchema, observer);
}

export interface FavouriteChange {
  userId: string;
  sayingId: string;
  isFavourite: boolean;
}

export function setFavourite(
  client: FirebaseClient,
  { userId, sayingId, isFavourite }: FavouriteChange,
): Promise<void> {
  const reference = doc(client.firestore, 'favourites', `${userId}_${sayingId}`);
  return runWriteTransaction(client, async (transaction) => {
    const exists = (await transaction.get(reference)).exists();
    if (isFavourite && !exists) {
      transaction.set(reference, { userId, sayingId, createdAt: serverTimestamp() });
    } else if (!isFavourite && exists) {
      transaction.delete(reference);
    }
  });
}
