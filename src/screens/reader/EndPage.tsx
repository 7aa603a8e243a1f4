import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { BookCover } from '../../components/library/BookCover';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Book } from '../../features/library/book';
import { spacing } from '../../theme/layout';

const MIN_HEIGHT_WITH_COVER = 600;

interface EndPageProps {
  book: Book;
  onRestart: () => void;
}

/** Lies over an empty page. Only its buttons take touches, so that a swipe still turns back. */
export function EndPage({ book, onRestart }: EndPageProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={[StyleSheet.absoluteFill, styles.page]}>
      <Column gap="sm" align="center" style={styles.summary}>
        {height / fontScale >= MIN_HEIGHT_WITH_COVER && (
          <View style={styles.cover}>
            <BookCover book={book} width={120} />
          </View>
        )}
        <Text role="heading" variant="title" align="center">
          {t('reader.end.title')}
        </Text>
        <Text variant="serif" color="secondaryText" align="center" numberOfLines={3}>
          {[book.title, book.author].filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <Column gap="xs" style={styles.buttons}>
        <Button label={t('reader.end.close')} onPress={() => navigation.goBack()} />
        <Button variant="text" label={t('reader.end.restart')} onPress={onRestart} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.xxxl,
    pointerEvents: 'box-none',
  },
  summary: { pointerEvents: 'none' },
  // Not the full width: a tap near the page's edge must not close the book.
  buttons: { minWidth: 200 },
  cover: { marginBottom: spacing.lg },
});
