import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isAwaitingPayment } from '../../features/orders/order';
import { useFormatDate } from '../../hooks/useFormatDate';
import type { ScreenProps } from '../../navigation/routes';
import { OrderActions } from './OrderActions';
import { OrderSummaryCard } from './OrderCard';
import { OrderScreen } from './OrderScreen';
import { OrderTimeline } from './OrderTimeline';
import { PaymentCard } from './PaymentCard';
import { RecipientCard } from './RecipientCard';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <OrderScreen orderId={route.params.orderId}>
      {(order) => (
        <>
          <OrderSummaryCard order={order} />
          {order.withdrawal && (
            <Banner
              icon={Undo2}
              title={t('orders.withdrawal.received')}
              message={`${formatDate(order.withdrawal.sentAt, 'dayMonthTime')}\n${t('orders.withdrawal.nextSteps')}`}
            />
          )}
          {order.status === 'cancelled' && !order.withdrawal && (
            <Banner message={t('orders.detail.refund')} />
          )}
          <OrderTimeline order={order} />
          {isAwaitingPayment(order) && <PaymentCard order={order} />}
          <OrderActions order={order} />
          <RecipientCard order={order} />
        </>
      )}
    </OrderScreen>
  );
}
