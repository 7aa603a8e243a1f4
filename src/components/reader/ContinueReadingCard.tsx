import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeBook } from '../../hooks/library/useFreeBooks';
import { useReadingProgress, useUnfinishedBookId } from '../../hooks/reader/useReadingProgress';
import { Card } from '../Card';
import { BookCover } from '../library/BookCover';
import { BookProgress } from '../library/BookProgress';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const COVER_WIDTH = 64;

interface BookProgressCardProps {
  bookId: string;
  /** Drawn in place of a book that is neither in the catalogue nor on the device. */
  fallback: ReactElement;
}

/** The unfinished book that was read last and is still available. Draws nothing if there is none. */
export function ContinueReadingCard({
  recencyIndex = 0,
}: {
  recencyIndex?: number;
}): ReactElement | null {
  const bookId = useUnfinishedBookId(recencyIndex);
  const fallback = <ContinueReadingCard recencyIndex={recencyIndex + 1} />;
  return bookId ? <BookProgressCard bookId={bookId} fallback={fallback} /> : null;
}

function BookProgressCard({ bookId, fallback }: BookProgressCardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useFreeBook(bookId).data;
  const fraction = useReadingProgress(bookId) ?? 0;
  if (!book) {
    return book === null ? fallback : null;
  }
  return (
    <Card onPress={() => navigation.navigate('Reader', { bookId })}>
      <Row gap="lg">
        <BookCover book={book} width={COVER_WIDTH} />
        <Column isFlexible gap="sm">
          <Column>
            <Text variant="caption" color="secondaryText">
              {t('reader.continueReading')}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {book.title}
            </Text>
          </Column>
          <BookProgress kind="reading" fraction={fraction} />
        </Column>
      </Row>
    </Card>
  );
}
