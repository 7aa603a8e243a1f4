import { z } from 'zod';
import {
  foundationSettingsSchema,
  isFoundationComplete,
  type FoundationSettings,
} from '../foundation/foundationSettings';
import type { PaidBook } from '../library/book';

/** Raise it with any change to the contract's wording; releases that show the old one are refused. */
export const CONTRACT_VERSION = 1;

const LOW_STOCK_LIMIT = 5;

/** The seller's side of a contract. The app sends the one that it showed, for the server to compare. */
export const offerSchema = z.strictObject({
  contractVersion: z.int(),
  bookTitle: z.string(),
  bookAuthor: z.string(),
  priceTry: z.number(),
  seller: foundationSettingsSchema,
});

export type Offer = z.infer<typeof offerSchema>;

export function createOffer(book: PaidBook, settings: FoundationSettings): Offer {
  return offerSchema.parse({
    contractVersion: CONTRACT_VERSION,
    bookTitle: book.title,
    bookAuthor: book.author,
    priceTry: book.priceTry,
    seller: settings,
  });
}

/** Both offers come from `offerSchema`, which fixes the order of their keys. */
export function isSameOffer(first: Offer, second: Offer): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export type StockState = 'inStock' | 'lowStock' | 'soldOut';

export function getStockState(stock: number): StockState {
  if (stock <= 0) {
    return 'soldOut';
  }
  return stock <= LOW_STOCK_LIMIT ? 'lowStock' : 'inStock';
}

export type OrderBlocker = 'bookNotForSale' | 'orderingUnavailable' | 'bookSoldOut';

/** The error code that says why the book cannot be ordered, or null if it can. */
export function findOrderBlocker(
  book: PaidBook,
  settings: FoundationSettings,
): OrderBlocker | null {
  if (!book.active) {
    return 'bookNotForSale';
  }
  if (!isFoundationComplete(settings)) {
    return 'orderingUnavailable';
  }
  return getStockState(book.stock) === 'soldOut' ? 'bookSoldOut' : null;
}
