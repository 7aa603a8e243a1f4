import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
  type SnapshotMetadata,
  type Unsubscribe,
} from 'firebase/firestore';
import type { z } from 'zod';
import { AppError } from '../../features/common/appError';
import { toAppError } from './errors';
import {
  createPageQuery,
  parseDocument,
  parsePage,
  SYNC_PAGE_SIZE,
  type Page,
  type PageCursor,
} from './reads';

export interface Observer<Data> {
  /** Receives only what the server has confirmed. */
  onData: (data: Data) => void;
  /** After `unreachable` the subscription keeps trying, and calls `onData` when it recovers. */
  onError: (error: AppError) => void;
}

// A listener also reports `fromCache` briefly while it connects or reconnects.
const CONNECTION_TIMEOUT_MS = 6_000;

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/**
 * Offline, a listener reports no error, only snapshots with `fromCache`, and an empty one looks
 * like real data. This drops them and reports `unreachable` when they persist.
 */
function subscribeToServer<Snapshot extends { metadata: SnapshotMetadata }, Data>(
  listen: (onNext: (snapshot: Snapshot) => void, onError: (error: unknown) => void) => Unsubscribe,
  parseSnapshot: (snapshot: Snapshot) => Data,
  observer: Observer<Data>,
): Unsubscribe {
  let connectionTimer: ReturnType<typeof setTimeout> | undefined;

  function startConnectionTimer(): void {
    connectionTimer ??= setTimeout(() => {
      const message = `no server snapshot within ${CONNECTION_TIMEOUT_MS} ms`;
      observer.onError(new AppError('unreachable', message));
    }, CONNECTION_TIMEOUT_MS);
  }

  function stopConnectionTimer(): void {
    clearTimeout(connectionTimer);
    connectionTimer = undefined;
  }

  function handleError(error: unknown): void {
    stopConnectionTimer();
    observer.onError(toAppError(error));
  }

  function handleSnapshot(snapshot: Snapshot): void {
    if (snapshot.metadata.fromCache) {
      startConnectionTimer();
      return;
    }
    stopConnectionTimer();
    try {
      observer.onData(parseSnapshot(snapshot));
    } catch (error) {
      handleError(error);
    }
  }

  startConnectionTimer();
  const unsubscribe = listen(handleSnapshot, handleError);
  return () => {
    stopConnectionTimer();
    unsubscribe();
  };
}

/** Reports null while the document does not exist. */
export function subscribeToDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return subscribeToServer<DocumentSnapshot, Value | null>(
    (onNext, onError) => onSnapshot(reference, LISTEN_OPTIONS, onNext, onError),
    (snapshot) => (snapshot.exists() ? parseDocument(snapshot, schema) : null),
    observer,
  );
}

export function subscribeToQuery<Item>(
  itemsQuery: Query,
  schema: z.ZodType<Item>,
  observer: Observer<Item[]>,
): Unsubscribe {
  return subscribeToServer<QuerySnapshot, Item[]>(
    (onNext, onError) => onSnapshot(itemsQuery, LISTEN_OPTIONS, onNext, onError),
    ({ docs }) => docs.map((snapshot) => parseDocument(snapshot, schema)),
    observer,
  );
}

/**
 * Follows every match after `cursor`, with one listener per page, for a result that the device
 * keeps whole. `onData` receives all pages joined, never a part of them.
 */
export function subscribeToAllPages<Item>(
  orderedQuery: Query,
  schema: z.ZodType<Item>,
  { onData, onError }: Observer<Item[]>,
  cursor: PageCursor = null,
): Unsubscribe {
  const pageQuery = createPageQuery(orderedQuery, cursor, SYNC_PAGE_SIZE);
  let unsubscribeFromLaterPages: Unsubscribe | undefined;

  // A change can move the page's end, so the later pages start again from the new one.
  function handlePage({ items, nextCursor }: Page<Item>): void {
    unsubscribeFromLaterPages?.();
    if (!nextCursor) {
      onData(items);
      return;
    }
    const observer = { onData: (laterItems: Item[]) => onData([...items, ...laterItems]), onError };
    unsubscribeFromLaterPages = subscribeToAllPages(orderedQuery, schema, observer, nextCursor);
  }

  const unsubscribeFromPage = subscribeToServer<QuerySnapshot, Page<Item>>(
    (onNext, onListenError) => onSnapshot(pageQuery, LISTEN_OPTIONS, onNext, onListenError),
    (snapshot) => parsePage(snapshot, schema, SYNC_PAGE_SIZE),
    { onData: handlePage, onError },
  );
  return () => {
    unsubscribeFromPage();
    unsubscribeFromLaterPages?.();
  };
}
