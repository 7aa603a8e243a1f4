import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/layout';
import { Card } from '../Card';
import { BookCover, BookCoverSkeleton } from '../library/BookCover';
import { Skeleton } from '../Skeleton';
import { Column } from '../Stack';

interface CoverCardProps {
  book: ComponentProps<typeof BookCover>['book'];
  onPress?: () => void;
  children: ReactNode;
}

/** A book's cover with a few lines beside it. */
export function CoverCard({ book, onPress, children }: CoverCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <BookCover book={book} />
      <Column isFlexible gap="xs">
        {children}
      </Column>
    </Card>
  );
}

export function CoverCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <BookCoverSkeleton />
      <Column isFlexible gap="md">
        <Skeleton width="70%" height={20} />
        <Skeleton width="50%" />
        <Skeleton width="35%" height={20} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: 14 },
});
