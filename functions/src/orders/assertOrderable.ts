import { AppError } from '../../../src/features/common/appError';
import type { FoundationSettings } from '../../../src/features/foundation/foundationSettings';
import type { PaidBook } from '../../../src/features/library/book';
import { formatPrice } from '../../../src/features/orders/money';
import { findOrderBlocker, isSameOffer, type Offer } from '../../../src/features/orders/offer';
import type { PlaceOrderInput } from '../../../src/features/orders/orderCallables';

export function assertAvailable(
  book: PaidBook,
  settings: FoundationSettings,
  quantity: number,
): void {
  const blocker = findOrderBlocker(book, settings);
  if (blocker) {
    throw new AppError(blocker, `book ${book.id} cannot be ordered: ${blocker}`);
  }
  if (quantity > book.stock) {
    const message = `quantity must be at most the stock of ${book.stock}, received ${quantity}`;
    throw new AppError('insufficientStock', message, { stock: book.stock });
  }
}

/** Throws unless the contract that the buyer saw is the one that `offer` gives. */
export function assertOfferUnchanged(
  offer: Offer,
  { shownOffer, language }: PlaceOrderInput,
): void {
  if (shownOffer.contractVersion !== offer.contractVersion) {
    const message = `contractVersion must be ${offer.contractVersion}, received ${shownOffer.contractVersion}`;
    throw new AppError('contractOutdated', message);
  }
  if (shownOffer.priceTry !== offer.priceTry) {
    const message = `priceTry must be ${offer.priceTry}, received ${shownOffer.priceTry}`;
    throw new AppError('priceChanged', message, { price: formatPrice(offer.priceTry, language) });
  }
  if (!isSameOffer(shownOffer, offer)) {
    throw new AppError('offerChanged', 'shownOffer differs from the current book or seller');
  }
}
