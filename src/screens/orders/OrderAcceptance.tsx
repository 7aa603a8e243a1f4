import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Checkbox } from '../../components/Checkbox';
import { isSameOffer, type Offer } from '../../features/orders/offer';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';

interface OrderAcceptanceProps {
  /** The current offer. An acceptance covers one offer, so a change clears the box. */
  offer: Offer;
  /** The price when the order form opened. */
  openingPriceTry: number;
  label: string;
  error: Error | null;
  isPending: boolean;
  onOrder: () => void;
}

export function OrderAcceptance({
  offer,
  openingPriceTry,
  label,
  error,
  isPending,
  onOrder,
}: OrderAcceptanceProps): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const [acceptedOffer, setAcceptedOffer] = useState<Offer | null>(null);
  const isAccepted = acceptedOffer !== null && isSameOffer(acceptedOffer, offer);

  function describeChange(): string | null {
    if (offer.priceTry !== openingPriceTry) {
      return t('orders.review.priceChanged', {
        oldPrice: formatPrice(openingPriceTry),
        newPrice: formatPrice(offer.priceTry),
      });
    }
    return acceptedOffer && !isAccepted ? t('orders.review.offerChanged') : null;
  }

  const change = describeChange();
  return (
    <>
      {change !== null && <Banner message={change} />}
      <Checkbox
        label={label}
        isChecked={isAccepted}
        onChange={(isChecked) => setAcceptedOffer(isChecked ? offer : null)}
      />
      <ErrorBanner error={error} />
      <Button
        label={t('orders.review.submit')}
        isDisabled={!isAccepted}
        isLoading={isPending}
        onPress={onOrder}
      />
    </>
  );
}
