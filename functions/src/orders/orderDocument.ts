import { Timestamp } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Language } from '../../../src/features/common/schemas';
import type { PaidBook } from '../../../src/features/library/book';
import { buildContract } from '../../../src/features/orders/salesContract';
import { calculateTotal } from '../../../src/features/orders/money';
import type { Offer } from '../../../src/features/orders/offer';
import { ORDER_SCHEMA_VERSION, type orderSchema } from '../../../src/features/orders/order';
import type { OrderDetails } from '../../../src/features/orders/orderForms';
import { formatOrderNumber } from '../../../src/features/orders/orderNumber';

/** Holds `lastSequence`, the running part of the latest order number. */
export const ORDER_COUNTER_PATH = 'counters/orders';

export type OrderDocument = Omit<z.input<typeof orderSchema>, 'id'> & { schemaVersion: number };

export interface NewOrder {
  buyer: { id: string; email: string };
  book: PaidBook;
  offer: Offer;
  details: OrderDetails;
  language: Language;
  sequence: number;
  placedAt: number;
}

export function buildOrderDocument({
  buyer,
  book,
  offer,
  details,
  language,
  sequence,
  placedAt,
}: NewOrder): OrderDocument {
  const timestamp = Timestamp.fromMillis(placedAt);
  return {
    schemaVersion: ORDER_SCHEMA_VERSION,
    number: formatOrderNumber(sequence, placedAt),
    sequence,
    userId: buyer.id,
    email: buyer.email,
    language,
    ...details,
    bookId: book.id,
    bookTitle: book.title,
    coverKey: book.coverKey,
    totalTry: calculateTotal(offer.priceTry, details.quantity),
    contract: buildContract({ offer, details, email: buyer.email, language }),
    contractAcceptedAt: timestamp,
    status: 'received',
    statusTimes: { received: timestamp },
    trackingCode: null,
    withdrawal: null,
    updatedAt: timestamp,
  };
}
