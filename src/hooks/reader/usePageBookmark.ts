import { useStore } from 'zustand';
import { createPosition } from '../../features/reader/position';
import { isEndPage, isOnPage } from '../../features/reader/visiblePage';
import type { StoredBook } from '../../services/openBook';
import { useCreateBookmark, useDeleteBookmark, type LocatedBookmark } from './useBookmarks';
import type { PageStore } from './useVisibleLocation';

interface PageBookmarkOptions {
  book: StoredBook;
  userId: string | null;
  pageStore: PageStore;
  bookmarks: LocatedBookmark[] | undefined;
}

export interface PageBookmark {
  isBookmarked: boolean;
  canToggle: boolean;
  toggleBookmark: () => void;
  error: Error | null;
  clearError: () => void;
}

/** Whether the visible page holds a bookmark, and the action that adds or removes one. */
export function usePageBookmark({
  book: { download, manifest },
  userId,
  pageStore,
  bookmarks = [],
}: PageBookmarkOptions): PageBookmark {
  const creation = useCreateBookmark(userId, bookmarks.length);
  const deletion = useDeleteBookmark(userId);
  const mutations = [creation, deletion];
  const bookmark = useStore(
    pageStore,
    (page) => bookmarks.find(({ location }) => page && isOnPage(page, location))?.bookmark,
  );
  const isTextPage = useStore(pageStore, (page) => page !== null && !isEndPage(manifest, page));

  function toggleBookmark(): void {
    const page = pageStore.getState();
    if (bookmark) {
      deletion.mutate(bookmark);
    } else if (page) {
      const position = createPosition(manifest, page.anchor, page.excerpt);
      creation.mutate({ ...position, bookId: download.bookId, createdAt: Date.now() });
    }
  }

  return {
    isBookmarked: bookmark !== undefined,
    canToggle: isTextPage && !mutations.some(({ isPending }) => isPending),
    toggleBookmark,
    error: creation.error ?? deletion.error,
    clearError: () => mutations.forEach((mutation) => mutation.isError && mutation.reset()),
  };
}
