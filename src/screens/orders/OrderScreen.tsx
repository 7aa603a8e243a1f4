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
  children: (order: Order) => ReactNode;
}

/** A screen about one live order, with its guest, loading, failed and missing states. */
export function OrderScreen({ orderId, title, footer, children }: OrderScreenProps): ReactElement {
  const { t } = useTranslation();
  const orderQuery = useOrder(orderId);
  const number = orderQuery.data?.number;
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
      message={t('errors.notFound')}
    />
  );

  return (
    <BuyerGate title={screenTitle}>
      {() => (
        <Screen header={<ScreenHeader title={screenTitle} />} footer={footer}>
          <QueryView query={orderQuery} skeleton={skeleton}>
            {(order) => (order ? children(order) : missingState)}
          </QueryView>
        </Screen>
      )}
    </BuyerGate>
  );
}
