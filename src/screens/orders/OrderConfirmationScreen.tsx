import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNotificationPermissionPrompt } from '../../hooks/notifications/useNotificationPermissionPrompt';
import type { ScreenProps } from '../../navigation/routes';
import { OrderScreen } from './OrderScreen';
import { PaymentCard } from './PaymentCard';

export function OrderConfirmationScreen({
  route,
  navigation,
}: ScreenProps<'OrderConfirmation'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const promptForNotifications = useEffectEvent(useNotificationPermissionPrompt());
  useEffect(() => promptForNotifications(), []);

  const footer = (
    <Button
      label={t('orders.confirmation.viewOrder')}
      onPress={() => navigation.replace('OrderDetail', { orderId })}
    />
  );
  return (
    <OrderScreen
      orderId={orderId}
      title={t('orders.confirmation.title')}
      footer={footer}
      isJustPlaced
    >
      {(order) => (
        <>
          <Card background="brand">
            <Row gap="md">
              <Column isFlexible>
                <Text variant="caption" color="secondaryTextOnBrand">
                  {t('orders.confirmation.number')}
                </Text>
                <Text
                  selectable
                  variant="largeTitle"
                  color="textOnBrand"
                  maxFontSizeMultiplier={1.2}
                >
                  {order.number}
                </Text>
              </Column>
              <Icon glyph={CircleCheck} color="textOnBrand" size={40} />
            </Row>
            <Text color="secondaryTextOnBrand">
              {t('orders.confirmation.mailNotice', { email: order.email })}
            </Text>
          </Card>
          <PaymentCard order={order} />
          <Banner tone="brand" message={t('orders.payment.nextStep')} />
        </>
      )}
    </OrderScreen>
  );
}
