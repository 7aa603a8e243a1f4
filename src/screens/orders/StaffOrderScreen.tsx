import FileText from 'lucide-react-native/icons/file-text';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ContactCard } from '../../components/ContactCard';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';
import type { Order } from '../../features/orders/order';
import { getRefundDeadline } from '../../features/orders/withdrawal';
import { useFormatDate } from '../../hooks/useFormatDate';
import type { ScreenProps } from '../../navigation/routes';
import { OrderSummaryCard } from './OrderCard';
import { OrderScreen } from './OrderScreen';
import { OrderTimeline } from './OrderTimeline';
import { StatusActions } from './StatusActions';

function WithdrawalBanner({ sentAt, note }: NonNullable<Order['withdrawal']>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const lines = [
    formatDate(sentAt, 'dayMonthTime'),
    note && `“${note}”`,
    t('orders.staff.refundDue', { date: formatDate(getRefundDeadline(sentAt), 'date') }),
  ];
  return (
    <Banner
      icon={Undo2}
      title={t('orders.staff.withdrawalReceived')}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}

function BuyerDetails({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { userId, fullName, address, city, phone, email } = order;
  if (fullName === null) {
    return <Banner tone="neutral" message={t('orders.buyerErased')} />;
  }
  return (
    <>
      {userId === null && <Banner tone="neutral" message={t('orders.staff.buyerDeleted')} />}
      <ContactCard name={fullName} lines={[address, city]} phone={phone} email={email} />
    </>
  );
}

export function StaffOrderScreen({ route, navigation }: ScreenProps<'StaffOrder'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  return (
    <OrderScreen orderId={orderId}>
      {(order) => (
        <>
          <OrderSummaryCard order={order} />
          {order.withdrawal && <WithdrawalBanner {...order.withdrawal} />}
          <OrderTimeline order={order} />
          <StatusActions order={order} />
          <SectionTitle title={t('orders.detail.recipient')} />
          <BuyerDetails order={order} />
          <Card hasRows background="controlBackground">
            <ListRow
              icon={FileText}
              title={t('orders.detail.contract')}
              onPress={() => navigation.navigate('OrderContract', { orderId })}
            />
          </Card>
        </>
      )}
    </OrderScreen>
  );
}
