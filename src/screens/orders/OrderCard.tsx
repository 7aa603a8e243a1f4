import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CoverCard } from '../../components/orders/CoverCard';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Order } from '../../features/orders/order';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import { useFormatDate } from '../../hooks/useFormatDate';
import { StatusBadge } from './StatusBadge';

function getCoverFields(order: Order): ComponentProps<typeof CoverCard>['book'] {
  return { title: order.bookTitle, author: '', coverKey: order.coverKey };
}

/** Heads an order's own screen. */
export function OrderSummaryCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (
    <CoverCard book={getCoverFields(order)}>
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="heading" style={styles.title}>
          {order.bookTitle}
        </Text>
        <StatusBadge status={order.status} />
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('orders.quantityWithDelivery', { quantity: order.quantity })}
      </Text>
      <Text variant="title">{formatPrice(order.totalTry)}</Text>
    </CoverCard>
  );
}

interface OrderListCardProps {
  order: Order;
  /** For staff, who look for the buyer first. */
  showsBuyer?: boolean;
  onPress: () => void;
}

export function OrderListCard({ order, showsBuyer, onPress }: OrderListCardProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const formatPrice = useFormatPrice();
  const heading = showsBuyer ? (order.fullName ?? t('orders.staff.erasedBuyer')) : order.bookTitle;
  return (
    <CoverCard book={getCoverFields(order)} onPress={onPress}>
      <Text variant="heading" numberOfLines={2}>
        {heading}
      </Text>
      <Text variant="caption" color="secondaryText">
        {showsBuyer && `${order.quantity} × ${order.bookTitle}\n`}
        {order.number} · {formatDate(order.contractAcceptedAt, 'dayMonth')}
      </Text>
      {order.withdrawal && (
        <Text variant="captionStrong" color="error">
          {t('orders.withdrawal.badge')}
        </Text>
      )}
      <Row isWrapping gap="xs" justify="space-between">
        <Text variant="title">{formatPrice(order.totalTry)}</Text>
        <StatusBadge status={order.status} />
      </Row>
    </CoverCard>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
