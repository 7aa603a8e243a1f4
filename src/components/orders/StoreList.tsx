import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PaidBook } from '../../features/library/book';
import { useCatalogue } from '../../hooks/orders/useCatalogue';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import { EmptyState } from '../EmptyState';
import { List } from '../List';
import { Row } from '../Stack';
import { Text } from '../Text';
import { CoverCard, CoverCardSkeleton } from './CoverCard';
import { StockBadge } from './StockBadge';

function StoreBookCard({ book }: { book: PaidBook }): ReactElement {
  const navigation = useNavigation();
  const formatPrice = useFormatPrice();
  return (
    <CoverCard book={book} onPress={() => navigation.navigate('StoreBook', { bookId: book.id })}>
      <Text variant="heading" numberOfLines={3}>
        {book.title}
      </Text>
      <Text variant="caption" color="secondaryText" numberOfLines={2}>
        {book.author}
      </Text>
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="title">{formatPrice(book.priceTry)}</Text>
        <StockBadge stock={book.stock} />
      </Row>
    </CoverCard>
  );
}

interface StoreListProps {
  /** The empty store's action. */
  onBrowseFreeBooks: () => void;
}

export function StoreList({ onBrowseFreeBooks }: StoreListProps): ReactElement {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  return (
    <List
      query={catalogue}
      renderItem={(book) => <StoreBookCard book={book} />}
      skeleton={<CoverCardSkeleton />}
      header={
        catalogue.data?.length ? (
          <Text variant="caption" color="secondaryText" align="center">
            {t('orders.store.priceNote')}
          </Text>
        ) : null
      }
      emptyState={
        <EmptyState
          icon={Store}
          title={t('orders.store.emptyTitle')}
          message={t('orders.store.emptyMessage')}
          action={{
            label: t('orders.store.browseFreeBooks'),
            onPress: onBrowseFreeBooks,
          }}
        />
      }
    />
  );
}
