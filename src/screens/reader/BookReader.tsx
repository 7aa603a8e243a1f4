import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { READER_PAGE_HTML } from '../../assets/generated/readerPage';
import { ErrorBanner } from '../../components/Banner';
import type { BookLocation } from '../../features/reader/bookFile';
import type { Note } from '../../features/reader/pageMessages';
import { START_LOCATION } from '../../features/reader/position';
import { isEndPage } from '../../features/reader/visiblePage';
import { useBookmarks } from '../../hooks/reader/useBookmarks';
import { usePageBookmark } from '../../hooks/reader/usePageBookmark';
import { useReaderAppearance } from '../../hooks/reader/useReaderAppearance';
import { useReaderNavigation } from '../../hooks/reader/useReaderNavigation';
import { useServices } from '../../hooks/useServices';
import type { OpenedBook } from '../../services/openBook';
import { SCREEN_MARGIN, spacing } from '../../theme/layout';
import { AppearanceSheet } from './AppearanceSheet';
import { ContentsPanel } from './ContentsPanel';
import { ControlPanel } from './ControlPanel';
import { EndPage } from './EndPage';
import { NoteSheet } from './NoteSheet';
import { OfferBanner } from './OfferBanner';
import { PageFooter } from './PageFooter';
import { PageHeader } from './PageHeader';
import { ReturnButton } from './ReturnButton';
import { SearchPanel } from './SearchPanel';

interface BookReaderProps {
  book: OpenedBook;
  userId: string | null;
  onError: (error: Error) => void;
}

/** The page between its header and footer. The controls lie over it, so that it never resizes. */
export function BookReader({ book, userId, onError }: BookReaderProps): ReactElement {
  const { ReaderWebView } = useServices();
  const { theme } = useReaderAppearance();
  const insets = useSafeAreaInsets();
  // A book that has not been started opens with its controls, so that the user learns of them.
  const [hasControls, setHasControls] = useState(!book.startProgress);
  const [overlay, setOverlay] = useState<'contents' | 'search' | 'appearance' | null>(null);
  const [note, setNote] = useState<Note | null>(null);
  const closeOverlay = (): void => setOverlay(null);

  const navigation = useReaderNavigation(book, userId, {
    onPageTurn: hideControls,
    onCentrePress: () => (hasControls ? hideControls() : setHasControls(true)),
    onNotePress: setNote,
    onError,
  });
  const { pageStore, offer, jumpOrigin } = navigation;
  const bookmarks = useBookmarks(book, userId);
  const pageBookmark = usePageBookmark({ book, userId, pageStore, bookmarks: bookmarks.data });
  const { manifest } = book;
  const isPageShown = useStore(pageStore, (page) => page !== null);
  const isAtEnd = useStore(pageStore, (page) => page !== null && isEndPage(manifest, page));
  const hasNotice = isPageShown && Boolean(pageBookmark.error ?? offer);

  function hideControls(): void {
    setHasControls(false);
    pageBookmark.clearError();
  }

  function jumpTo(location: BookLocation, highlightLength?: number): void {
    closeOverlay();
    hideControls();
    navigation.jumpTo(location, highlightLength);
  }

  const returnButton = jumpOrigin && (
    <ReturnButton manifest={manifest} origin={jumpOrigin} onPress={navigation.returnFromJump} />
  );

  return (
    <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <PageHeader
        title={book.download.book.title}
        hasControls={hasControls}
        pageBookmark={pageBookmark}
        onShowControls={() => setHasControls(true)}
        onSearch={() => setOverlay('search')}
      />
      <View style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}>
        <ReaderWebView html={READER_PAGE_HTML} {...navigation.webViewProps} />
        {isAtEnd && <EndPage book={book.download.book} onRestart={() => jumpTo(START_LOCATION)} />}
      </View>
      <PageFooter
        manifest={manifest}
        pageStore={pageStore}
        isEmpty={hasControls}
        returnButton={returnButton}
      />

      <View style={styles.controls}>
        {hasNotice && (
          <View
            style={[
              styles.notices,
              { backgroundColor: theme.pageColor, boxShadow: `0 -8px 12px 4px ${theme.pageColor}` },
              !hasControls && { marginBottom: insets.bottom },
            ]}
          >
            <ErrorBanner error={pageBookmark.error} />
            {offer && (
              <OfferBanner
                manifest={manifest}
                offer={offer}
                onAccept={navigation.acceptOffer}
                onDecline={navigation.declineOffer}
              />
            )}
          </View>
        )}
        {hasControls && isPageShown && (
          <ControlPanel
            manifest={manifest}
            pageStore={pageStore}
            returnButton={returnButton}
            onSlide={navigation.slideTo}
            onOpenContents={() => setOverlay('contents')}
            onOpenAppearance={() => {
              hideControls();
              setOverlay('appearance');
            }}
          />
        )}
      </View>

      {/* Mounted after the first page, which need not wait for them. */}
      {isPageShown && (
        <>
          <ContentsPanel
            isOpen={overlay === 'contents'}
            manifest={manifest}
            pageStore={pageStore}
            bookmarks={bookmarks}
            userId={userId}
            onSelect={jumpTo}
            onClose={closeOverlay}
          />
          <SearchPanel
            isOpen={overlay === 'search'}
            book={book}
            onSelect={jumpTo}
            onClose={closeOverlay}
          />
          <AppearanceSheet isOpen={overlay === 'appearance'} onClose={closeOverlay} />
          <NoteSheet note={note} onClose={() => setNote(null)} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  controls: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  notices: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.md,
  },
});
