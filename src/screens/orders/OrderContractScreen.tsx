import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
          <Text color="secondaryText">
            {t('orders.detail.acceptedAt', {
              number,
              time: formatDate(contractAcceptedAt, 'dateTime'),
            })}
          </Text>
          <ContractParts contract={contract} />
          <Text color="secondaryText">{contract.acceptance}</Text>
        </>
      )}
    </OrderScreen>
  );
}
