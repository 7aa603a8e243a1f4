import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { FoundationSettings } from '../../features/foundation/foundationSettings';
import { paidBookSchema, type PaidBook } from '../../features/library/book';
import { subscribeToBook, subscribeToCatalogue } from '../../services/firebase/books';
import type { QueryState } from '../queryState';
import { useFoundationSettings } from '../useFoundationSettings';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';

const CATALOGUE_QUERY_KEY = ['paidBooks'];
const CATALOGUE_ENTRY = { key: 'paidBooks', version: 1, schema: z.array(paidBookSchema) };

export interface Listing {
  book: PaidBook;
  settings: FoundationSettings;
}

export function useCatalogue(): LiveListState<PaidBook> {
  const { firebase } = useServices();
  return useLiveList({
    queryKey: CATALOGUE_QUERY_KEY,
    subscribe: (maxItemCount, observer) =>
      subscribeToCatalogue(
        firebase,
        { kind: 'paid', schema: paidBookSchema, maxItemCount },
        observer,
      ),
    savedEntry: CATALOGUE_ENTRY,
  });
}

/** A book with its seller, both live; null if there is no such book. */
export function useListing(bookId: string): QueryState<Listing | null> {
  const { firebase } = useServices();
  const settingsQuery = useFoundationSettings();
  const bookQuery = useLiveQuery<PaidBook | null>({
    queryKey: ['paidBook', bookId],
    subscribe: ({ onData, onError }) =>
      subscribeToBook(firebase, bookId, {
        onData: (book) => onData(book?.kind === 'paid' ? book : null),
        onError,
      }),
  });
  // The catalogue's copy shows at once, and offline.
  const catalogue = useQueryClient().getQueryData<PaidBook[]>(CATALOGUE_QUERY_KEY);
  const { data: book = catalogue?.find(({ id }) => id === bookId) } = bookQuery;
  const settings = settingsQuery.data;

  return {
    data: book && settings && { book, settings },
    error: bookQuery.error ?? settingsQuery.error,
    refetch: () => {
      bookQuery.refetch();
      settingsQuery.refetch();
    },
  };
}
