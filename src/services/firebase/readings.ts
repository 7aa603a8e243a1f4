import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import { groupReadingSchema, type GroupReading } from '../../features/readings/groupReading';
import type { FirebaseClient } from './client';
import { fetchDocument } from './reads';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

/** `active` readings are both open and joined. */
export type ReadingFilter = 'open' | 'joined' | 'ended' | 'active';

export interface ReadingListOptions {
  filter: ReadingFilter;
  userId: string;
  maxItemCount: number;
}

function getConstraints(filter: ReadingFilter, userId: string): QueryConstraint[] {
  const isOpen = where('status', '==', 'open');
  const isJoined = where('participantIds', 'array-contains', userId);
  const newestFirst = orderBy('createdAt', 'desc');
  return {
    open: [isOpen, newestFirst],
    joined: [isJoined, newestFirst],
    active: [isJoined, isOpen, newestFirst],
    ended: [where('status', 'in', ['completed', 'closed']), orderBy('endedAt', 'desc')],
  }[filter];
}

export function subscribeToReadings(
  client: FirebaseClient,
  { filter, userId, maxItemCount }: ReadingListOptions,
  observer: Observer<GroupReading[]>,
): Unsubscribe {
  const readingsQuery = query(
    collection(client.firestore, 'readings'),
    ...getConstraints(filter, userId),
    limit(maxItemCount),
  );
  return subscribeToQuery(readingsQuery, groupReadingSchema, observer);
}

export function subscribeToReading(
  client: FirebaseClient,
  readingId: string,
  observer: Observer<GroupReading | null>,
): Unsubscribe {
  const reference = doc(client.firestore, 'readings', readingId);
  return subscribeToDocument(reference, groupReadingSchema, observer);
}

export function fetchReading(
  client: FirebaseClient,
  readingId: string,
): Promise<GroupReading | null> {
  return fetchDocument(client, doc(client.firestore, 'readings', readingId), groupReadingSchema);
}
