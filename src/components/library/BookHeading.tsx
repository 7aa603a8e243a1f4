import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Book } from '../../features/library/book';
import { spacing } from '../../theme/layout';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stack';
import { Text } from '../Text';
import { BookCover, BookCoverSkeleton } from './BookCover';

const COVER_WIDTH = 144;

/** A large cover over the title and author. */
export function BookHeading({ book }: { book: Book }): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.heading}>
      <BookCover book={book} width={COVER_WIDTH} />
      <Column gap="xs">
        <Text role="heading" variant="title" align="center">
          {book.title}
        </Text>
        <Text color="secondaryText" align="center">
          {book.author}
        </Text>
      </Column>
    </Column>
  );
}

export function BookHeadingSkeleton(): ReactElement {
  return (
    <Column gap="lg" align="center" style={styles.heading}>
      <BookCoverSkeleton width={COVER_WIDTH} />
      <Skeleton width="60%" height={22} />
      <Skeleton width="35%" />
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { paddingVertical: spacing.sm } });
