import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { BookCover, BookCoverSkeleton } from '../../components/library/BookCover';
import { BookProgress } from '../../components/library/BookProgress';
import { DownloadNotice } from '../../components/library/DownloadNotice';
import { Skeleton } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { FreeBook } from '../../features/library/book';
import { useBookDownload, type BookDownload } from '../../hooks/library/useBookDownload';
import { useFormatFileSize } from '../../hooks/library/useFormatFileSize';
import { useReadingProgress } from '../../hooks/reader/useReadingProgress';
import { spacing } from '../../theme/layout';

interface CardPartProps {
  book: FreeBook;
  download: BookDownload;
}

function BookStatus({ book, download: { transfer, isDownloaded } }: CardPartProps): ReactElement {
  const { t } = useTranslation();
  const formatFileSize = useFormatFileSize();
  const fractionRead = useReadingProgress(book.id);

  if (transfer?.status === 'running') {
    return <BookProgress kind="downloading" fraction={transfer.fraction} />;
  }
  if (fractionRead !== null) {
    return <BookProgress kind="reading" fraction={fractionRead} />;
  }
  const availability = isDownloaded ? t('library.downloaded') : formatFileSize(book.sizeBytes);
  return (
    <Text variant="caption" color="secondaryText" numberOfLines={2}>
      {[availability, book.licence].filter(Boolean).join(' · ')}
    </Text>
  );
}

function BookActionButton({ book, download }: CardPartProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function getAction(): ComponentProps<typeof IconButton> {
    if (download.transfer?.status === 'running') {
      return { icon: X, label: t('library.cancelDownload'), onPress: download.transfer.cancel };
    }
    if (download.isDownloaded) {
      const openReader = (): void => navigation.navigate('Reader', { bookId: book.id });
      return { icon: BookOpen, label: t('library.read'), onPress: openReader };
    }
    return { icon: Download, label: t('library.download'), onPress: download.start };
  }

  const { label, ...action } = getAction();
  return (
    <IconButton
      {...action}
      label={t('library.actionLabel', { action: label, title: book.title })}
    />
  );
}

export function FreeBookCard({ book }: { book: FreeBook }): ReactElement {
  const navigation = useNavigation();
  const download = useBookDownload(book);
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Touchable
          onPress={() => navigation.navigate('FreeBookDetail', { bookId: book.id })}
          style={styles.summary}
        >
          <BookCover book={book} />
          <Column gap="md" isFlexible>
            <Column>
              <Text
                variant="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {book.title}
              </Text>
              <Text variant="caption" color="secondaryText" numberOfLines={2} style={styles.label}>
                {book.author}
              </Text>
            </Column>
            <BookStatus book={book} download={download} />
          </Column>
        </Touchable>
        <BookActionButton book={book} download={download} />
      </Row>
      <DownloadNotice download={download} />
    </Card>
  );
}

export function FreeBookCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <BookCoverSkeleton />
        <Column gap="md" isFlexible>
          <Skeleton width="70%" height={20} />
          <Skeleton width="45%" />
          <Skeleton width="30%" />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: spacing.md },
  // An Arabic title would otherwise align right, away from its cover.
  label: { textAlign: 'left' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
