import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Order } from '../../features/orders/order';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import { useFoundationSettings } from '../../hooks/useFoundationSettings';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';

/** Shows the current instructions: the account in an older contract may have been closed. */
export function PaymentCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatPrice = useFormatPrice();
  const { data: settings } = useFoundationSettings();
  const instructions = settings?.paymentInstructions || t('orders.payment.seeContract');
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('orders.payment.title')}
      </Text>
      <Column gap="xs" style={[styles.figures, { backgroundColor: colors.brandTint }]}>
        <DetailRow label={t('orders.payment.amount')} value={formatPrice(order.totalTry)} />
        <DetailRow label={t('orders.payment.reference')} value={order.number} />
      </Column>
      {/* A line each, because iOS copies a selectable text only as a whole, and an IBAN is one line. */}
      <Column>
        {instructions.split('\n').map((line, index) => (
          <Text key={index} selectable>
            {line || ' '}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    marginVertical: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
});
