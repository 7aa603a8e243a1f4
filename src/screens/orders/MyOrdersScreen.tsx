import { useNavigation } from '@react-navigation/native';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { CoverCardSkeleton } from '../../components/orders/CoverCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useUserOrders } from '../../hooks/orders/useOrders';
import { BuyerGate } from './BuyerGate';
import { OrderListCard } from './OrderCard';

function UserOrderList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orders = useUserOrders(userId);
  const openStore = (): void =>
    navigation.navigate('Tabs', { screen: 'Library', params: { segment: 'store' } }, { pop: true });
  return (
    <List
      query={orders}
      renderItem={(order) => (
        <OrderListCard
          order={order}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
      )}
      skeleton={<CoverCardSkeleton />}
      emptyState={
        <EmptyState
          icon={Package}
          title={t('orders.list.emptyTitle')}
          message={t('orders.list.emptyMessage')}
          action={{ label: t('orders.list.openStore'), onPress: openStore }}
        />
      }
    />
  );
}

export function MyOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('orders.list.title');
  return (
    <BuyerGate title={title}>
      {(user) => (
        <Screen hasList header={<ScreenHeader title={title} />}>
          <UserOrderList userId={user.id} />
        </Screen>
      )}
    </BuyerGate>
  );
}
