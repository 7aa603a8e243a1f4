import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { getTextSize } from '../../features/reader/appearance';
import type { BookLocation } from '../../features/reader/bookFile';
import {
  pageEventSchema,
  parseMessage,
  type Note,
  type PageAppearance,
  type PageCause,
  type PageChapter,
  type PageCommand,
  type VisiblePage,
} from '../../features/reader/pageMessages';
import { readPageChapter, type OpenedBook } from '../../services/openBook';
import type { ReaderWebViewProps } from '../../services/readerWebView';
import { useServices } from '../useServices';
import { useReaderAppearance } from './useReaderAppearance';

interface PageListeners {
  onPageShown: (page: VisiblePage, cause: PageCause) => void;
  onCentrePress: () => void;
  onLinkPress: (location: BookLocation) => void;
  onNotePress: (note: Note) => void;
  onError: (error: Error) => void;
}

interface PageBridge {
  webViewProps: Pick<ReaderWebViewProps, 'onLoad' | 'onMessage'>;
  goTo: (location: BookLocation, cause: 'jump' | 'restore', highlightLength?: number) => void;
}

function usePageAppearance(): PageAppearance {
  const { theme, textSizeName } = useReaderAppearance();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      ...getTextSize(textSizeName, fontScale),
      textColor: theme.colors.text,
      linkColor: theme.colors.brandText,
      ruleColor: theme.colors.outline,
      highlightColor: theme.highlightColor,
    }),
    [theme, textSizeName, fontScale],
  );
}

/** Exchanges messages with the page in the WebView, and gives it the chapters that it asks for. */
export function usePageBridge(book: OpenedBook, listeners: PageListeners): PageBridge {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const appearance = usePageAppearance();
  const { chapterLengths, language, direction } = book.manifest;
  // Undefined until the page has loaded.
  const sendCommand = useRef<(command: PageCommand) => void>(undefined);
  // Where the page opens, also when its process has ended and it loads again.
  const currentLocation = useRef(book.startLocation);
  const startChapter = useRef<PageChapter>(undefined);

  // Read while the WebView starts. If that is late or fails, the page asks for the chapter.
  useEffect(() => {
    readPageChapter(fileStore, book, book.startLocation.chapterIndex).then(
      (chapter) => (startChapter.current = chapter),
      () => undefined,
    );
  }, [fileStore, book]);

  useEffect(() => {
    sendCommand.current?.({ type: 'setAppearance', appearance });
  }, [appearance]);

  function openPage(postMessage: (message: string) => void): void {
    sendCommand.current = (command) => postMessage(JSON.stringify(command));
    const labels = { previousPage: t('reader.previousPage'), nextPage: t('reader.nextPage') };
    if (startChapter.current) {
      sendCommand.current({ type: 'provideChapter', chapter: startChapter.current });
    }
    sendCommand.current({
      type: 'open',
      // The end-of-book page counts as a chapter.
      book: { chapterCount: chapterLengths.length + 1, language, direction, labels },
      appearance,
      location: currentLocation.current,
    });
  }

  function handleMessage(message: string): void {
    const event = parseMessage(pageEventSchema, message);
    switch (event?.type) {
      case 'chapterRequested':
        readPageChapter(fileStore, book, event.chapterIndex).then(
          (chapter) => sendCommand.current?.({ type: 'provideChapter', chapter }),
          listeners.onError,
        );
        break;
      case 'pageShown':
        currentLocation.current = event.page.anchor;
        listeners.onPageShown(event.page, event.cause);
        break;
      case 'centrePressed':
        listeners.onCentrePress();
        break;
      case 'linkPressed':
        if (event.location.chapterIndex < chapterLengths.length) {
          listeners.onLinkPress(event.location);
        }
        break;
      case 'notePressed':
        listeners.onNotePress(event.note);
        break;
      case 'failed':
        listeners.onError(new Error(`the reader's page failed: ${event.message}`));
        break;
    }
  }

  return {
    webViewProps: { onLoad: openPage, onMessage: handleMessage },
    goTo: (location, cause, highlightLength) => {
      currentLocation.current = location;
      sendCommand.current?.({ type: 'goTo', location, cause, highlightLength });
    },
  };
}
