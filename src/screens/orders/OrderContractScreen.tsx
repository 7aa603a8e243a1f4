import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useFormatDate } from '../../hooks/useFormatDate';
import type { ScreenProps } from '../../navigation/routes';
import { ContractParts } from './ContractParts';
import { OrderScreen } from './OrderScreen';

/** The stored text, in the language in which it was accepted. */
export function OrderContractScreen({ route }: ScreenProps<'OrderContract'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  return (
    <OrderScreen orderId={route.params.orderId} title={t('orders.detail.contract')}>
      {({ number, contract, contractAcceptedAt }) => (
        <>
          <Card>
            <DetailRow label={t('orders.payment.reference')} value={number} />
            <DetailRow
              label={t('orders.detail.acceptedAt')}
              value={formatDate(contractAcceptedAt, 'dateTime')}
            />
          </Card>
          <ContractParts contract={contract} />
          <Text color="secondaryText">{contract.acceptance}</Text>
        </>
      )}
    </OrderScreen>
  );
}
