import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import type { Tone } from '../../components/tones';
import type { OrderStatus } from '../../features/orders/orderStatus';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  received: 'accent',
  confirmed: 'brand',
  shipped: 'brand',
  delivered: 'neutral',
  cancelled: 'error',
};

export function StatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`orders.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
