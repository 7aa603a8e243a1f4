import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE_MS } from '../../features/common/dates';
import { filterBySearch, foldForSearch } from '../../features/common/text';
import { fetchAllPages, fetchPage } from '../../services/firebase/reads';
import { createContentQuery, type ContentCollection } from '../../services/firebase/staffContent';
import type { ListQueryState } from '../queryState';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useServices';

/**
 * A collection, a page at a time. Firestore has no text search, so the first search reads the
 * whole collection once and later ones filter that copy. Both are cached under its name.
 */
export function useContentList<Item>(
  content: ContentCollection<Item>,
  searchText: string,
  getSearchableText: (item: Item) => string,
): ListQueryState<Item> {
  const { firebase, storage } = useServices();
  const searchQuery = useDebouncedValue(searchText.trim());
  const isSearching = searchQuery !== '';

  const pages = usePagedQuery([content.name, 'staffPages'], (cursor) =>
    fetchPage(firebase, createContentQuery(firebase, content), content.schema, { cursor }),
  );
  const {
    data: allItems,
    error,
    refetch,
  } = useQuery({
    queryKey: [content.name, 'staffSearch'],
    queryFn: () =>
      content.fetchAll?.(firebase, storage) ??
      fetchAllPages(firebase, createContentQuery(firebase, content), content.schema),
    enabled: isSearching,
    staleTime: 5 * MINUTE_MS,
  });
  const foldedTextByItem = useMemo(
    () => new Map(allItems?.map((item) => [item, foldForSearch(getSearchableText(item))])),
    [allItems, getSearchableText],
  );
  const matches = useMemo(
    () =>
      allItems && filterBySearch(allItems, searchQuery, (item) => foldedTextByItem.get(item) ?? ''),
    [allItems, searchQuery, foldedTextByItem],
  );

  return isSearching ? { data: matches, error, refetch } : pages;
}
