import { FirebaseError } from 'firebase/app';
import {
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  startAfter,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';
import { withTimeout } from '../../features/common/withTimeout';
import {
  assertOnline,
  reconnectFirestore,
  REQUEST_TIMEOUT_MS,
  type FirebaseClient,
} from './client';
import { toAppError } from './errors';

export const PAGE_SIZE = 20;

/** For a result that the device keeps whole. One page must arrive within a request's timeout. */
export const SYNC_PAGE_SIZE = 500;

export type PageCursor = DocumentSnapshot | null;

export interface Page<Item> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: PageCursor;
}

export function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export function createPageQuery(orderedQuery: Query, cursor: PageCursor, pageSize: number): Query {
  return query(orderedQuery, ...(cursor ? [startAfter(cursor)] : []), limit(pageSize));
}

export function parsePage<Item>(
  { docs }: QuerySnapshot,
  schema: z.ZodType<Item>,
  pageSize: number,
): Page<Item> {
  return {
    items: docs.map((snapshot) => parseDocument(snapshot, schema)),
    nextCursor: docs[pageSize - 1] ?? null,
  };
}

/** While Firestore backs off, it rejects a read without trying the server, which may be back. */
async function readWithReconnection<Snapshot>(
  client: FirebaseClient,
  read: () => Promise<Snapshot>,
): Promise<Snapshot> {
  const { lastReconnection } = client;
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof FirebaseError && error.code === 'unavailable')) {
      throw error;
    }
    // A reconnection fails every read in progress, so concurrent reads must share one.
    await (client.lastReconnection === lastReconnection
      ? reconnectFirestore(client)
      : client.lastReconnection);
    return read();
  }
}

// Offline, the plain `getDoc` and `getDocs` resolve from an empty cache instead of failing.
async function readFromServer<Snapshot>(
  client: FirebaseClient,
  read: () => Promise<Snapshot>,
): Promise<Snapshot> {
  assertOnline(client);
  try {
    return await withTimeout(readWithReconnection(client, read), REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw toAppError(error);
  }
}

/** Resolves to null if the document does not exist. */
export async function fetchDocument<Value>(
  client: FirebaseClient,
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const snapshot = await readFromServer(client, () => getDocFromServer(reference));
  return snapshot.exists() ? parseDocument(snapshot, schema) : null;
}

export async function fetchPage<Item>(
  client: FirebaseClient,
  orderedQuery: Query,
  schema: z.ZodType<Item>,
  { cursor, pageSize = PAGE_SIZE }: { cursor: PageCursor; pageSize?: number },
): Promise<Page<Item>> {
  const pageQuery = createPageQuery(orderedQuery, cursor, pageSize);
  const snapshot = await readFromServer(client, () => getDocsFromServer(pageQuery));
  return parsePage(snapshot, schema, pageSize);
}

/** Reads every match, page by page, for results that the device keeps whole. */
export async function fetchAllPages<Item>(
  client: FirebaseClient,
  orderedQuery: Query,
  schema: z.ZodType<Item>,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: PageCursor = null;
  do {
    const page: Page<Item> = await fetchPage(client, orderedQuery, schema, {
      cursor,
      pageSize: SYNC_PAGE_SIZE,
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
