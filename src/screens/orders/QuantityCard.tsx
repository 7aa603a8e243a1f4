import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { CoverCard } from '../../components/orders/CoverCard';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { PaidBook } from '../../features/library/book';
import { calculateTotal } from '../../features/orders/money';
import { MAX_QUANTITY } from '../../features/orders/orderForms';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';

interface QuantityCardProps {
  book: PaidBook;
  quantity: number;
  onChange: (quantity: number) => void;
}

/** The book being ordered, with a stepper that stops at its stock. */
export function QuantityCard({ book, quantity, onChange }: QuantityCardProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (
    <CoverCard book={book}>
      <Text variant="heading">{book.title}</Text>
      <Row isWrapping gap="xs" justify="space-between">
        <Text accessibilityLiveRegion="polite" variant="title">
          {formatPrice(calculateTotal(book.priceTry, quantity))}
        </Text>
        <Row>
          <IconButton
            icon={Minus}
            label={t('orders.form.decreaseQuantity')}
            isDisabled={quantity <= 1}
            onPress={() => onChange(quantity - 1)}
          />
          <Text
            aria-label={t('orders.form.quantity', { quantity })}
            variant="figure"
            align="center"
            style={styles.quantity}
          >
            {quantity}
          </Text>
          <IconButton
            icon={Plus}
            label={t('orders.form.increaseQuantity')}
            isDisabled={quantity >= Math.min(MAX_QUANTITY, book.stock)}
            onPress={() => onChange(quantity + 1)}
          />
        </Row>
      </Row>
      <Text variant="caption" color="secondaryText">
        {t('orders.quantityWithDelivery', { quantity })}
      </Text>
    </CoverCard>
  );
}

const styles = StyleSheet.create({ quantity: { minWidth: 32 } });
