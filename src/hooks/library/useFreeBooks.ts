import { useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { freeBookSchema, type Book, type FreeBook } from '../../features/library/book';
import { subscribeToBook, subscribeToCatalogue } from '../../services/firebase/books';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useDownload, useDownloads } from './useDownloads';

const CATALOGUE_KEY = ['freeBooks'];

/** The catalogue, followed by any downloaded book that it does not list. */
export function useFreeBooks(): LiveListState<FreeBook> {
  const { firebase } = useServices();
  const catalogue = useLiveList<FreeBook>({
    queryKey: CATALOGUE_KEY,
    subscribe: (maxItemCount, observer) =>
      subscribeToCatalogue(
        firebase,
        { kind: 'free', schema: freeBookSchema, maxItemCount },
        observer,
      ),
    savedEntry: { key: 'freeBooks', version: 1, schema: z.array(freeBookSchema) },
  });
  const listedBooks = catalogue.data ?? [];
  const unlistedBooks = useDownloads()
    .map((download) => download.book)
    .filter((book) => !listedBooks.some(({ id }) => id === book.id));

  return unlistedBooks.length === 0
    ? catalogue
    : { ...catalogue, data: [...listedBooks, ...unlistedBooks] };
}

/**
 * Null if the book is neither in the catalogue nor on the device. A downloaded book that has left
 * the catalogue has `active: false`. The list's entry stands in until the server answers.
 */
export function useFreeBook(bookId: string): LiveQueryState<FreeBook | null> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const downloadedBook = useDownload(bookId)?.book;
  const query = useLiveQuery<Book | null>({
    queryKey: ['freeBook', bookId],
    subscribe: (observer) => subscribeToBook(firebase, bookId, observer),
  });

  if (query.data === undefined) {
    const listedBook = queryClient
      .getQueryData<FreeBook[]>(CATALOGUE_KEY)
      ?.find(({ id }) => id === bookId);
    return { ...query, data: listedBook ?? downloadedBook };
  }
  if (query.data?.kind === 'free' && query.data.active) {
    return { ...query, data: query.data };
  }
  return { ...query, data: downloadedBook ? { ...downloadedBook, active: false } : null };
}
