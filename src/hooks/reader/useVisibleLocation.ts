import { useStore, type StoreApi } from 'zustand';
import type { BookLocation } from '../../features/reader/bookFile';
import type { VisiblePage } from '../../features/reader/pageMessages';
import { START_LOCATION } from '../../features/reader/position';

/**
 * Null until the first page is on screen. It is a store, so that a page turn renders only the
 * components whose selection changes.
 */
export type PageStore = StoreApi<VisiblePage | null>;

export function useVisibleLocation(pageStore: PageStore): BookLocation {
  return useStore(pageStore, (page) => page?.anchor ?? START_LOCATION);
}
