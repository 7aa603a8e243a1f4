import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { Order } from '../../features/orders/order';
import { formatPhone } from '../../features/orders/phone';

export function RecipientCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const phone = order.phone && formatPhone(order.phone);
  return (
    <>
      <SectionTitle title={t('orders.detail.recipient')} />
      <Card>
        <Text variant="bodyStrong">{order.fullName}</Text>
        <Text color="secondaryText">{[order.address, order.city, phone].join('\n')}</Text>
      </Card>
    </>
  );
}
