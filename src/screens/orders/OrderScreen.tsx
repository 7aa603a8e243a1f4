import { useNavigation } from '@react-navigation/native';
import PackageX from 'lucide-react-native/icons/package-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { CoverCardSkeleton } from '../../components/orders/CoverCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { CardSkeleton } from '../../components/Skeleton';
import type { Order } from '../../features/orders/order';
import { useOrder } from '../../hooks/orders/useOrders';
import { BuyerGate } from './BuyerGate';

interface OrderScreenProps {
  orderId: string;
  /** Defaults to the order's number. */
  title?: string;
  footer?: ReactNode;
  /** A new order can reach the subscription after the reply, so it is loading, never missing. */
  isJustPlaced?: boolean;
  children: (order: Order) => ReactNode;
}

/** A screen about one live order, with its guest, loading, failed and missing states. */
export function OrderScreen({
  orderId,
  title,
  footer,
  isJustPlaced = false,
  children,
}: OrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orderQuery = useOrder(orderId);
  const data = isJustPlaced ? (orderQuery.data ?? undefined) : orderQuery.data;
  const number = data?.number;
  const screenTitle = title ?? (number ? t('orders.title', { number }) : t('orders.detail.title'));
  const skeleton = (
    <>
      <CoverCardSkeleton />
      <CardSkeleton />
    </>
  );
  const missingState = (
    <EmptyState
      icon={PackageX}
      title={t('orders.detail.notFoundTitle')}
      message={t('orders.detail.notFoundMessage')}
      action={{
        label: t('orders.list.title'),
        onPress: () => navigation.navigate('MyOrders', undefined, { pop: true }),
      }}
    />
  );

  return (
    <BuyerGate title={screenTitle}>
      {() => (
        <Screen header={<ScreenHeader title={screenTitle} />} footer={footer}>
          <QueryView query={{ ...orderQuery, data }} skeleton={skeleton}>
            {(order) => (order ? children(order) : missingState)}
          </QueryView>
        </Screen>
      )}
    </BuyerGate>
  );
}
