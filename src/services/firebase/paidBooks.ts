import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import { bookSchema, paidBookSchema, type PaidBook } from '../../features/library/book';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

/** The store's catalogue, newest first. */
export function subscribeToPaidBooks(
  client: FirebaseClient,
  maxBookCount: number,
  observer: Observer<PaidBook[]>,
): Unsubscribe {
  const booksQuery = query(
    collection(client.firestore, 'books'),
    where('kind', '==', 'paid'),
    where('active', '==', true),
    orderBy('createdAt', 'desc'),
    limit(maxBookCount),
  );
  return subscribeToQuery(booksQuery, paidBookSchema, observer);
}

/** Reports null if the book does not exist or is not a paid one. */
export function subscribeToPaidBook(
  client: FirebaseClient,
  bookId: string,
  { onData, onError }: Observer<PaidBook | null>,
): Unsubscribe {
  return subscribeToDocument(doc(client.firestore, 'books', bookId), bookSchema, {
    onData: (book) => onData(book?.kind === 'paid' ? book : null),
    onError,
  });
}
