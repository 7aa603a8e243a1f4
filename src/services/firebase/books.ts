import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import { bookSchema, type Book } from '../../features/library/book';
import type { FirebaseClient } from './client';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

interface CatalogueQuery<Item extends Book> {
  kind: Item['kind'];
  schema: z.ZodType<Item>;
  maxItemCount: number;
}

/** The active books of one kind, newest first. */
export function subscribeToCatalogue<Item extends Book>(
  { firestore }: FirebaseClient,
  { kind, schema, maxItemCount }: CatalogueQuery<Item>,
  observer: Observer<Item[]>,
): Unsubscribe {
  const booksQuery = query(
    collection(firestore, 'books'),
    where('kind', '==', kind),
    where('active', '==', true),
    orderBy('createdAt', 'desc'),
    limit(maxItemCount),
  );
  return subscribeToQuery(booksQuery, schema, observer);
}

export function subscribeToBook(
  { firestore }: FirebaseClient,
  bookId: string,
  observer: Observer<Book | null>,
): Unsubscribe {
  return subscribeToDocument(doc(firestore, 'books', bookId), bookSchema, observer);
}
