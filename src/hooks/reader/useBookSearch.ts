import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Download } from '../../features/library/download';
import { createSearchIndex, searchBook, type SearchResult } from '../../features/reader/search';
import { readChapterTexts } from '../../services/bookStorage';
import type { ListQueryState } from '../queryState';
import { useServices } from '../useServices';
import { BOOK_QUERY_OPTIONS } from './useOpenedBook';

const RESULT_PAGE_SIZE = 50;

/** The book's text is read and folded when `isEnabled` first becomes true. */
export function useBookSearch(
  download: Download,
  query: string,
  isEnabled: boolean,
): ListQueryState<SearchResult> {
  const { fileStore } = useServices();
  const {
    data: searchIndex,
    error,
    refetch,
  } = useQuery({
    ...BOOK_QUERY_OPTIONS,
    queryKey: ['bookSearchIndex', download.localPath],
    queryFn: async () => createSearchIndex(await readChapterTexts(fileStore, download)),
    enabled: isEnabled,
  });
  const [limit, setLimit] = useState({ query, resultCount: RESULT_PAGE_SIZE });
  const resultCount = limit.query === query ? limit.resultCount : RESULT_PAGE_SIZE;
  const results = useMemo(
    () => searchIndex && searchBook(searchIndex, query, resultCount),
    [searchIndex, query, resultCount],
  );
  return {
    data: results,
    error,
    refetch,
    hasMore: results?.length === resultCount,
    loadMore: () => setLimit({ query, resultCount: resultCount + RESULT_PAGE_SIZE }),
  };
}
