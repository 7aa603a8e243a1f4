import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { Banner, ErrorBanner } from '../../components/Banner';
import { ErrorState } from '../../components/ErrorState';
import { BookDownloadPrompt } from '../../components/library/BookDownloadPrompt';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { hasErrorCode } from '../../features/common/appError';
import type { Download } from '../../features/library/download';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useDownload } from '../../hooks/library/useDownloads';
import { useOpenedBook } from '../../hooks/reader/useOpenedBook';
import { useReaderAppearance } from '../../hooks/reader/useReaderAppearance';
import { useReadingProgress } from '../../hooks/reader/useReadingProgress';
import { ThemeContext } from '../../hooks/useTheme';
import type { ScreenProps } from '../../navigation/routes';
import { BookReader } from './BookReader';

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>): ReactElement {
  const { bookId } = route.params;
  const { theme } = useReaderAppearance();
  const download = useDownload(bookId);
  const userId = useCurrentUser()?.id ?? null;

  // From iOS 26, a swipe anywhere on a screen goes back; here it must turn the page.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <View testID="reader" style={[styles.screen, { backgroundColor: theme.pageColor }]}>
        {download ? (
          <DownloadedBook
            key={`${download.localPath}/${userId}`}
            download={download}
            userId={userId}
          />
        ) : (
          <MissingDownload bookId={bookId} />
        )}
      </View>
    </ThemeContext>
  );
}

/** For a book that is opened by a link, or from progress made on another device. */
function MissingDownload({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const isStarted = useReadingProgress(bookId) !== null;
  return (
    <Screen header={<ScreenHeader title={t('library.detailTitle')} />}>
      {isStarted && <Banner tone="brand" message={t('reader.notDownloaded')} />}
      <BookDownloadPrompt bookId={bookId} />
    </Screen>
  );
}

interface DownloadedBookProps {
  download: Download;
  userId: string | null;
}

/** Replaces the reader after a failure, so that a retry opens the book at its saved position. */
function DownloadedBook({ download, userId }: DownloadedBookProps): ReactElement {
  const [error, setError] = useState<Error | null>(null);
  if (!error) {
    return <BookLoader download={download} userId={userId} onError={setError} />;
  }
  return (
    <Screen header={<ScreenHeader title={download.book.title} />}>
      {hasErrorCode(error, 'downloadDamaged') ? (
        <>
          <ErrorBanner error={error} />
          <BookDownloadPrompt bookId={download.bookId} />
        </>
      ) : (
        <ErrorState error={error} onRetry={() => setError(null)} />
      )}
    </Screen>
  );
}

interface BookLoaderProps extends DownloadedBookProps {
  onError: (error: Error) => void;
}

/** Opening reads one small file, so the blank page serves as the loading state. */
function BookLoader({ download, userId, onError }: BookLoaderProps): ReactElement | undefined {
  const { data: book, error } = useOpenedBook(download, userId);
  useEffect(() => {
    if (error) {
      onError(error);
    }
  }, [error, onError]);
  return book && <BookReader book={book} userId={userId} onError={onError} />;
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
