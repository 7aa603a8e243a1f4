import { collection, limit, orderBy, query, where, type Unsubscribe } from 'firebase/firestore';
import { feedbackSchema, type Feedback } from '../../features/account/feedback';
import type { FirebaseClient } from './client';
import { subscribeToQuery, type Observer } from './subscriptions';

/** Newest first. */
export function subscribeToFeedback(
  client: FirebaseClient,
  { isResolved, maxItemCount }: { isResolved: boolean; maxItemCount: number },
  observer: Observer<Feedback[]>,
): Unsubscribe {
  const feedbackQuery = query(
    collection(client.firestore, 'feedback'),
    where('isResolved', '==', isResolved),
    orderBy('createdAt', 'desc'),
    limit(maxItemCount),
  );
  return subscribeToQuery(feedbackQuery, feedbackSchema, observer);
}
