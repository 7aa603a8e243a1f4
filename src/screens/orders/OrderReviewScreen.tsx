import { CommonActions } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { buildContract } from '../../features/orders/salesContract';
import { createOffer } from '../../features/orders/offer';
import { placeOrderContract } from '../../features/orders/orderContracts';
import { useOrder } from '../../hooks/orders/useOrders';
import { useCallable } from '../../hooks/useCallable';
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { BuyerGate } from './BuyerGate';
import { ContractParts } from './ContractParts';
import { ListingLoader, type LoadedListing } from './ListingLoader';
import { OrderAcceptance } from './OrderAcceptance';
import { OrderReviewGuard } from './OrderReviewGuard';

export function OrderReviewScreen({ route, navigation }: ScreenProps<'OrderReview'>): ReactElement {
  const { orderId, bookId, details, openingPriceTry } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const placement = useCallable(placeOrderContract);
  // Following the order also reveals one whose call timed out and still ran.
  const { data: order } = useOrder(orderId);
  const isPlaced = placement.isSuccess || Boolean(order);
  const title = t('orders.review.title');

  // Drops the book, the form and this screen, so that going back cannot order again.
  useEffect(() => {
    if (isPlaced) {
      navigation.dispatch((state) =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [...state.routes.slice(0, 1), { name: 'OrderConfirmation', params: { orderId } }],
        }),
      );
    }
  }, [isPlaced, navigation, orderId]);

  function renderContract(listing: LoadedListing, email: string): ReactElement {
    const offer = createOffer(listing.book, listing.settings);
    const contract = buildContract({ offer, details, email, language });
    const input = { orderId, bookId, details, shownOffer: offer, language };
    return (
      <Screen header={<ScreenHeader title={title} />}>
        {listing.connectionBanner}
        <Text color="secondaryText">{t('orders.review.introduction')}</Text>
        <ContractParts contract={contract} />
        <OrderAcceptance
          offer={offer}
          openingPriceTry={openingPriceTry}
          label={contract.acceptance}
          error={placement.error}
          isPending={placement.isPending}
          onOrder={() => placement.mutate({ ...input, isContractAccepted: true })}
        />
        {!isPlaced && <OrderReviewGuard isSending={placement.isPending} />}
      </Screen>
    );
  }

  return (
    <BuyerGate title={title}>
      {(buyer) => (
        <ListingLoader bookId={bookId} title={title}>
          {(listing) => renderContract(listing, buyer.email)}
        </ListingLoader>
      )}
    </BuyerGate>
  );
}
