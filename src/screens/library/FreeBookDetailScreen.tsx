import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { BookDescription } from '../../components/library/BookDescription';
import { BookHeading, BookHeadingSkeleton } from '../../components/library/BookHeading';
import { BookProgress } from '../../components/library/BookProgress';
import { DownloadButton } from '../../components/library/DownloadButton';
import { DownloadNotice } from '../../components/library/DownloadNotice';
import { MissingBookState } from '../../components/library/MissingBookState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import type { FreeBook } from '../../features/library/book';
import { useBookDownload } from '../../hooks/library/useBookDownload';
import { useFormatFileSize } from '../../hooks/library/useFormatFileSize';
import { useFreeBook } from '../../hooks/library/useFreeBooks';
import { useReadingProgress } from '../../hooks/reader/useReadingProgress';
import type { ScreenProps } from '../../navigation/routes';
import { DeleteDownloadButton } from './DeleteDownloadButton';

function BookDetails({ book }: { book: FreeBook }): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const download = useBookDownload(book);
  const fractionRead = useReadingProgress(book.id);
  return (
    <>
      <DownloadNotice download={download} />
      <BookHeading book={book} />
      {fractionRead !== null && (
        <Card>
          <BookProgress kind="reading" fraction={fractionRead} />
        </Card>
      )}
      <BookDescription book={book} />
      <Card>
        {book.licence !== '' && <DetailRow label={t('library.licence')} value={book.licence} />}
        <DetailRow label={t('library.size')} value={formatFileSize(book.sizeBytes)} />
        <DetailRow label={t('library.version')} value={String(book.version)} />
      </Card>
    </>
  );
}

function MainAction({ book }: { book: FreeBook }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useBookDownload(book);
  const fractionRead = useReadingProgress(book.id);

  if (!download.isDownloaded || download.transfer?.status === 'running') {
    return <DownloadButton download={download} sizeBytes={book.sizeBytes} />;
  }
  const isInProgress = fractionRead !== null && fractionRead < 1;
  return (
    <Button
      icon={BookOpen}
      label={t(isInProgress ? 'library.continueReading' : 'library.read')}
      onPress={() => navigation.navigate('Reader', { bookId: book.id })}
    />
  );
}

export function FreeBookDetailScreen({ route }: ScreenProps<'FreeBookDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useFreeBook(route.params.bookId);
  return (
    <Screen
      header={
        <ScreenHeader title={t('library.detailTitle')}>
          {query.data && <DeleteDownloadButton book={query.data} />}
        </ScreenHeader>
      }
      footer={query.data && <MainAction book={query.data} />}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <BookHeadingSkeleton />
            <CardSkeleton />
          </>
        }
      >
        {(book) => (book ? <BookDetails book={book} /> : <MissingBookState />)}
      </QueryView>
    </Screen>
  );
}
