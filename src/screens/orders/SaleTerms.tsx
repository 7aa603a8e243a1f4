import Banknote from 'lucide-react-native/icons/banknote';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

interface TermProps {
  icon: IconGlyph;
  text: string;
  detail?: string;
}

function Term({ icon, text, detail }: TermProps): ReactElement {
  return (
    <Row gap="md" align="flex-start">
      <Icon glyph={icon} />
      <Column isFlexible gap="xs">
        <Text>{text}</Text>
        {!!detail && (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        )}
      </Column>
    </Row>
  );
}

/** The shipping limits and the payment method, which a buyer must see before the order form. */
export function SaleTerms({ paymentInstructions }: { paymentInstructions: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Column gap="lg">
        <Term icon={Truck} text={t('orders.terms.delivery')} />
        <Term icon={Banknote} text={t('orders.terms.payment')} detail={paymentInstructions} />
        <Term icon={Undo2} text={t('orders.terms.withdrawal')} />
      </Column>
    </Card>
  );
}
