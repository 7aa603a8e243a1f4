import type { CurrentUser } from '../account/userProfile';
import { AppError } from '../common/appError';
import type { FoundationSettings } from '../foundation/foundationSettings';
import type { PaidBook } from '../library/book';
import { formatPrice } from './money';
import { findOrderBlocker, isSameOffer, type Offer } from './offer';
import type { PlaceOrderInput } from './orderContracts';

export function assertVerifiedEmail(buyer: CurrentUser): void {
  if (!buyer.isEmailVerified) {
    throw new AppError('orderNeedsVerifiedEmail', `user ${buyer.id} has an unverified address`);
  }
}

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
