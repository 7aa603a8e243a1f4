import { useQuery } from '@tanstack/react-query';
import type { Download } from '../../features/library/download';
import { findProgress } from '../../features/reader/readingProgress';
import { openBook, type OpenedBook } from '../../services/openBook';
import { readProgress } from '../../services/progressStorage';
import type { QueryState } from '../queryState';
import { useServices } from '../useServices';

/** A download's files never change, and are not kept in memory after the reader closes. */
export const BOOK_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0, structuralSharing: false };

export function useOpenedBook(download: Download, userId: string | null): QueryState<OpenedBook> {
  const { fileStore, storage } = useServices();
  return useQuery({
    ...BOOK_QUERY_OPTIONS,
    queryKey: ['openedBook', download.localPath, userId],
    queryFn: () =>
      openBook(fileStore, download, findProgress(readProgress(storage, userId), download.bookId)),
  });
}
