import Package from 'lucide-react-native/icons/package';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { NoResultsState } from '../../components/NoResultsState';
import { CoverCardSkeleton } from '../../components/orders/CoverCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useStaffOrders } from '../../hooks/orders/useStaffOrders';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/routes';
import type { StaffOrderFilter } from '../../services/firebase/orders';
import { OrderListCard } from './OrderCard';

// Those that need action come first, where a narrow screen shows them without scrolling.
const FILTERS: StaffOrderFilter[] = [
  'received',
  'confirmed',
  'withdrawals',
  'shipped',
  'delivered',
  'cancelled',
];

export function StaffOrdersScreen({ navigation }: ScreenProps<'StaffOrders'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<StaffOrderFilter>('received');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const orders = useStaffOrders(filter, searchText);

  const header = (
    <>
      <ScreenHeader title={t('orders.staff.title')} />
      <SearchField
        label={t('orders.staff.search')}
        inputMode="numeric"
        value={typedText}
        onChangeText={setTypedText}
      />
      {searchText === '' && (
        <ChipRow>
          {FILTERS.map((option) => (
            <Chip
              key={option}
              label={t(
                option === 'withdrawals' ? 'orders.staff.withdrawals' : `orders.statuses.${option}`,
              )}
              isSelected={option === filter}
              onPress={() => setFilter(option)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  const emptyState =
    searchText === '' ? (
      <EmptyState
        icon={Package}
        title={t('orders.staff.emptyTitle')}
        message={t('orders.staff.emptyMessage')}
      />
    ) : (
      <NoResultsState onClear={() => setTypedText('')} />
    );

  return (
    <Screen hasList header={header}>
      <List
        query={orders}
        scrollResetKey={`${filter}/${searchText}`}
        renderItem={(order) => (
          <OrderListCard
            order={order}
            showsBuyer
            onPress={() => navigation.navigate('StaffOrder', { orderId: order.id })}
          />
        )}
        skeleton={<CoverCardSkeleton />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
