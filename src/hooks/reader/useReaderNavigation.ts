import { useReducer, useState } from 'react';
import { createStore } from 'zustand';
import type { BookLocation } from '../../features/reader/bookFile';
import { EMPTY_JUMP_HISTORY, updateJumpHistory } from '../../features/reader/jumpHistory';
import type { Note, VisiblePage } from '../../features/reader/pageMessages';
import { getLocationAtFraction } from '../../features/reader/position';
import { findLocation, type OpenedBook } from '../../services/openBook';
import type { ReaderWebViewProps } from '../../services/readerWebView';
import { useServices } from '../useServices';
import { useBookProgress, type PositionOffer } from './useBookProgress';
import { usePageBridge } from './usePageBridge';
import type { PageStore } from './useVisibleLocation';

interface ReaderListeners {
  onPageTurn: () => void;
  onCentrePress: () => void;
  onNotePress: (note: Note) => void;
  onError: (error: Error) => void;
}

export interface ReaderNavigation {
  webViewProps: Pick<ReaderWebViewProps, 'onLoad' | 'onMessage'>;
  pageStore: PageStore;
  jumpTo: (location: BookLocation, highlightLength?: number) => void;
  slideTo: (fraction: number) => void;
  /** Where `returnFromJump` leads. */
  jumpOrigin: BookLocation | undefined;
  returnFromJump: () => void;
  offer: PositionOffer | null;
  acceptOffer: () => void;
  declineOffer: () => void;
}

/** Every way of moving through an open book, with the progress that each move saves. */
export function useReaderNavigation(
  book: OpenedBook,
  userId: string | null,
  { onPageTurn, ...listeners }: ReaderListeners,
): ReaderNavigation {
  const { fileStore } = useServices();
  const [pageStore] = useState(() => createStore<VisiblePage | null>(() => null));
  const [history, updateHistory] = useReducer(updateJumpHistory, EMPTY_JUMP_HISTORY);
  const getOrigin = (): BookLocation => pageStore.getState()?.anchor ?? book.startLocation;
  const jumpOrigin = history.origins.at(-1);

  const { saveProgress, offer, clearOffer } = useBookProgress(book, userId, (position) => {
    findLocation(fileStore, book, position).then(
      (location) => goTo(location, 'restore'),
      listeners.onError,
    );
  });

  const { webViewProps, goTo } = usePageBridge(book, {
    ...listeners,
    onLinkPress: jumpTo,
    onPageShown: (shownPage, cause) => {
      pageStore.setState(shownPage, true);
      if (cause === 'turn' || cause === 'jump') {
        saveProgress(shownPage);
      }
      if (cause === 'turn') {
        onPageTurn();
      }
      if (cause === 'turn' && jumpOrigin) {
        updateHistory({ type: 'turn' });
      }
    },
  });

  function jumpTo(location: BookLocation, highlightLength?: number): void {
    updateHistory({ type: 'jump', origin: getOrigin() });
    goTo(location, 'jump', highlightLength);
  }

  return {
    webViewProps,
    pageStore,
    jumpTo,
    slideTo: (fraction) => {
      updateHistory({ type: 'slide', origin: getOrigin() });
      goTo(getLocationAtFraction(book.manifest.chapterLengths, fraction), 'jump');
    },
    jumpOrigin,
    returnFromJump: () => {
      if (jumpOrigin) {
        updateHistory({ type: 'return' });
        goTo(jumpOrigin, 'jump');
      }
    },
    offer,
    acceptOffer: () => {
      if (offer) {
        clearOffer();
        findLocation(fileStore, book, offer.position).then(jumpTo, listeners.onError);
      }
    },
    declineOffer: () => {
      const page = pageStore.getState();
      clearOffer();
      // Otherwise the declined position would still be the newest when the book is next opened.
      if (page && offer?.source === 'otherDevice') {
        saveProgress(page);
      }
    },
  };
}
