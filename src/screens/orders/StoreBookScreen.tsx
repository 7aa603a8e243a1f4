import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BookDescription } from '../../components/library/BookDescription';
import { BookHeading } from '../../components/library/BookHeading';
import { StockBadge } from '../../components/orders/StockBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionTitle } from '../../components/SectionTitle';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { PaidBook } from '../../features/library/book';
import { findOrderBlocker } from '../../features/orders/offer';
import { useSignedInAction } from '../../hooks/account/useSignedInAction';
import { useFormatPrice } from '../../hooks/orders/useFormatPrice';
import type { ScreenProps } from '../../navigation/routes';
import { ListingLoader } from './ListingLoader';
import { SaleTerms } from './SaleTerms';
import { SellerCard } from './SellerCard';

function BookSummary({ book }: { book: PaidBook }): ReactElement {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  return (
    <>
      <BookHeading book={book} />
      <Card>
        <Row isWrapping gap="sm" justify="space-between">
          <Column>
            <Text variant="title">{formatPrice(book.priceTry)}</Text>
            <Text variant="caption" color="secondaryText">
              {t('orders.store.priceIncludes')}
            </Text>
          </Column>
          {book.active && <StockBadge stock={book.stock} />}
        </Row>
      </Card>
      <BookDescription book={book} />
    </>
  );
}

export function StoreBookScreen({ route, navigation }: ScreenProps<'StoreBook'>): ReactElement {
  const { bookId } = route.params;
  const { t } = useTranslation();
  const runSignedIn = useSignedInAction();
  const title = t('library.detailTitle');
  const openOrderForm = (): void => runSignedIn(() => navigation.navigate('OrderForm', { bookId }));

  return (
    <ListingLoader bookId={bookId} title={title}>
      {({ book, settings, connectionBanner }) => {
        const blocker = findOrderBlocker(book, settings);
        const footer = blocker ? (
          <Banner message={t(`errors.${blocker}`)} />
        ) : (
          <Button label={t('orders.store.order')} onPress={openOrderForm} />
        );
        return (
          <Screen header={<ScreenHeader title={title} />} footer={footer}>
            {connectionBanner}
            <BookSummary book={book} />
            <SectionTitle title={t('orders.terms.title')} />
            <SaleTerms paymentInstructions={settings.paymentInstructions} />
            <SectionTitle title={t('orders.seller.title')} />
            <SellerCard settings={settings} />
          </Screen>
        );
      }}
    </ListingLoader>
  );
}
