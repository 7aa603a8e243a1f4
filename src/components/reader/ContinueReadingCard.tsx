import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeBook } from '../../hooks/library/useFreeBooks';
import { useCurrentBookId, useReadingProgress } from '../../hooks/reader/useReadingProgress';
import { Card } from '../Card';
import { BookCover } from '../library/BookCover';
import { BookProgress } from '../library/BookProgress';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

const COVER_WIDTH = 64;

/** The unfinished book that was read last. Draws nothing if there is none. */
export function ContinueReadingCard(): ReactElement | null {
  const bookId = useCurrentBookId();
  return bookId ? <BookProgressCard bookId={bookId} /> : null;
}

function BookProgressCard({ bookId }: { bookId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const book = useFreeBook(bookId).data;
  const fraction = useReadingProgress(bookId) ?? 0;
  if (!book) {
    return null;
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
