import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Phone from 'lucide-react-native/icons/phone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Sheet } from '../../components/Sheet';
import { CardSkeleton } from '../../components/Skeleton';
import { MINUTE_MS } from '../../features/common/dates';
import type { Order } from '../../features/orders/order';
import { findWithdrawalBlocker, getWithdrawalDeadline } from '../../features/orders/withdrawal';
import { useClock } from '../../hooks/useClock';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { SellerCard } from './SellerCard';
import { WithdrawalSheet } from './WithdrawalSheet';

function WithdrawalRow({ order, onPress }: { order: Order; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const deadline = getWithdrawalDeadline(order);
  const deadlineText = deadline
    ? t('orders.withdrawal.deadline', { date: formatDate(deadline, 'date') })
    : undefined;
  return (
    <ListRow
      icon={Undo2}
      title={t('orders.withdrawal.title')}
      subtitle={deadlineText}
      onPress={onPress}
    />
  );
}

/** What a buyer can do with an order. */
export function OrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useFoundationSettings();
  const withdrawalBlocker = useClock((now) => findWithdrawalBlocker(order, now), MINUTE_MS);
  const [openSheet, setOpenSheet] = useState<'seller' | 'withdrawal' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Card hasRows background="controlBackground">
        <ListRow
          icon={FileText}
          title={t('orders.detail.contract')}
          onPress={() => navigation.navigate('OrderContract', { orderId: order.id })}
        />
        <ListRow
          icon={Phone}
          title={t('orders.seller.contact')}
          onPress={() => setOpenSheet('seller')}
        />
        {!order.withdrawal && !withdrawalBlocker && (
          <WithdrawalRow order={order} onPress={() => setOpenSheet('withdrawal')} />
        )}
      </Card>
      {!order.withdrawal && withdrawalBlocker === 'withdrawalPeriodEnded' && (
        <Banner tone="neutral" message={t('errors.withdrawalPeriodEnded')} />
      )}
      <Sheet isOpen={openSheet === 'seller'} title={t('orders.seller.title')} onClose={closeSheet}>
        <QueryView query={settings} skeleton={<CardSkeleton />}>
          {(seller) => <SellerCard settings={seller} />}
        </QueryView>
      </Sheet>
      <WithdrawalSheet
        orderId={order.id}
        isOpen={openSheet === 'withdrawal'}
        onClose={closeSheet}
      />
    </>
  );
}
