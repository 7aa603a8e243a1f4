import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VerifyEmailBanner } from '../../components/account/VerifyEmailBanner';
import { Banner } from '../../components/Banner';
import { FormTextField } from '../../components/FormFields';
import { FormScreen } from '../../components/FormScreen';
import {
  createLastFieldProps,
  createNextFieldProps,
  NAME_INPUT_PROPS,
  PHONE_INPUT_PROPS,
} from '../../components/inputProps';
import type { CurrentUser } from '../../features/account/userProfile';
import { assertAvailable, assertVerifiedEmail } from '../../features/orders/orderChecks';
import { orderDetailsSchema, type OrderDetails } from '../../features/orders/orderForms';
import { useDocumentId } from '../../hooks/useDocumentId';
import type { ScreenProps } from '../../navigation/routes';
import { BuyerGate } from './BuyerGate';
import { ListingLoader, type LoadedListing } from './ListingLoader';
import { QuantityCard } from './QuantityCard';

interface OrderFormProps extends LoadedListing {
  buyer: CurrentUser;
}

function OrderForm({ book, settings, connectionBanner, buyer }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const orderId = useDocumentId();
  const [openingPriceTry] = useState(book.priceTry);
  const form = useForm({
    resolver: zodResolver(orderDetailsSchema),
    defaultValues: {
      quantity: 1,
      fullName: buyer.displayName,
      phone: buyer.phone ?? '',
      address: '',
      city: '',
    },
  });
  const { control, reset, setFocus } = form;
  const { field: quantity } = useController({ control, name: 'quantity' });

  // Back from the contract, the form counts as unsubmitted, so leaving it asks first again.
  useFocusEffect(
    useCallback(() => reset(undefined, { keepValues: true, keepDirty: true }), [reset]),
  );

  async function openContract(details: OrderDetails): Promise<void> {
    assertVerifiedEmail(buyer);
    assertAvailable(book, settings, details.quantity);
    navigation.navigate('OrderReview', { orderId, bookId: book.id, details, openingPriceTry });
  }

  return (
    <FormScreen
      title={t('orders.form.title')}
      form={form}
      submitLabel={t('orders.form.continue')}
      onSubmit={openContract}
    >
      {(submitForm) => (
        <>
          {connectionBanner}
          <VerifyEmailBanner />
          <QuantityCard book={book} quantity={quantity.value} onChange={quantity.onChange} />
          <Banner
            tone="brand"
            message={`${t('orders.terms.delivery')} ${t('orders.terms.payment')}`}
          />
          <FormTextField
            control={control}
            name="fullName"
            label={t('orders.form.fullName')}
            {...NAME_INPUT_PROPS}
            {...createNextFieldProps(() => setFocus('phone'))}
          />
          <FormTextField
            control={control}
            name="phone"
            label={t('orders.form.phone')}
            hint={t('orders.form.phoneHint')}
            {...PHONE_INPUT_PROPS}
          />
          <FormTextField
            control={control}
            name="address"
            label={t('orders.form.address')}
            hint={t('orders.form.addressHint')}
            autoComplete="street-address"
            autoCapitalize="words"
            multiline
          />
          <FormTextField
            control={control}
            name="city"
            label={t('orders.form.city')}
            autoComplete="postal-address-region"
            textContentType="addressState"
            autoCapitalize="words"
            {...createLastFieldProps(submitForm)}
          />
        </>
      )}
    </FormScreen>
  );
}

export function OrderFormScreen({ route }: ScreenProps<'OrderForm'>): ReactElement {
  const { t } = useTranslation();
  const title = t('orders.form.title');
  return (
    <BuyerGate title={title}>
      {(buyer) => (
        <ListingLoader bookId={route.params.bookId} title={title}>
          {(listing) => <OrderForm {...listing} buyer={buyer} />}
        </ListingLoader>
      )}
    </BuyerGate>
  );
}
