import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import {
  buildOrderDocument,
  ORDER_COUNTER_PATH,
  type OrderDocument,
} from '../../functions/src/orders/orderDocument';
import { DAY_MS, HOUR_MS } from '../../src/features/common/dates';
import {
  FOUNDATION_SETTINGS_PATH,
  type FoundationSettings,
} from '../../src/features/foundation/foundationSettings';
import type { PaidBook } from '../../src/features/library/book';
import { createOffer } from '../../src/features/orders/offer';
import { orderSchema, type Order } from '../../src/features/orders/order';
import type { PlaceOrderInput } from '../../src/features/orders/orderContracts';
import type { OrderDetails } from '../../src/features/orders/orderForms';
import type { OrderStatus } from '../../src/features/orders/orderStatus';
import { adminFirestore } from '../admin';
import { sampleBook, sampleDetails, sampleSeller } from './orderSamples';

const STATUS_HISTORIES: Record<OrderStatus, OrderStatus[]> = {
  received: ['received'],
  confirmed: ['received', 'confirmed'],
  shipped: ['received', 'confirmed', 'shipped'],
  delivered: ['received', 'confirmed', 'shipped', 'delivered'],
  cancelled: ['received', 'cancelled'],
};

const STATUS_INTERVAL_MS = 22.7 * HOUR_MS;

export interface OrderOptions {
  buyer: { id: string; email: string };
  book?: PaidBook;
  details?: Partial<OrderDetails>;
  status?: OrderStatus;
  /** Each later status follows about a day after the one before. */
  placedAt?: number;
  withdrawalNote?: string;
}

export async function storeSeller(overrides?: Partial<FoundationSettings>): Promise<void> {
  await adminFirestore.doc(FOUNDATION_SETTINGS_PATH).set({ ...sampleSeller, ...overrides });
}

export async function storePaidBook(overrides?: Partial<PaidBook>): Promise<PaidBook> {
  const book = { ...sampleBook, ...overrides };
  const { id, createdAt, updatedAt, ...fields } = book;
  await adminFirestore.doc(`books/${id}`).set({
    ...fields,
    createdAt: Timestamp.fromMillis(createdAt),
    updatedAt: Timestamp.fromMillis(updatedAt),
  });
  return book;
}

/** The request that the app sends after showing `book` and the sample seller. */
export function buildPlaceOrderInput(
  book: PaidBook,
  details?: Partial<OrderDetails>,
): PlaceOrderInput {
  return {
    orderId: randomUUID(),
    bookId: book.id,
    details: { ...sampleDetails, ...details },
    shownOffer: createOffer(book, sampleSeller),
    language: 'tr',
    isContractAccepted: true,
  };
}

export function buildSampleOrder(
  sequence: number,
  {
    buyer,
    book = sampleBook,
    details,
    status = 'received',
    placedAt = Date.now() - 4 * DAY_MS,
    withdrawalNote,
  }: OrderOptions,
): OrderDocument {
  const history = STATUS_HISTORIES[status];
  const getStepTime = (index: number): Timestamp =>
    Timestamp.fromMillis(Math.round(placedAt + index * STATUS_INTERVAL_MS));
  return {
    ...buildOrderDocument({
      buyer,
      book,
      offer: createOffer(book, sampleSeller),
      details: { ...sampleDetails, ...details },
      language: 'tr',
      sequence,
      placedAt,
    }),
    status,
    statusTimes: Object.fromEntries(history.map((step, index) => [step, getStepTime(index)])),
    trackingCode: history.includes('shipped') ? '4021 7783' : null,
    withdrawal:
      withdrawalNote === undefined
        ? null
        : { sentAt: getStepTime(history.length - 0.5), note: withdrawalNote },
  };
}

/** Writes an order in any state, without reserving stock or sending mail. Returns its id. */
export async function storeOrder(options: OrderOptions): Promise<string> {
  const counter = adminFirestore.doc(ORDER_COUNTER_PATH);
  const order = adminFirestore.collection('orders').doc();
  await adminFirestore.runTransaction(async (transaction) => {
    const sequence = ((await transaction.get(counter)).get('lastSequence') ?? 0) + 1;
    transaction.set(counter, { lastSequence: sequence });
    transaction.set(order, buildSampleOrder(sequence, options));
  });
  return order.id;
}

export async function readOrder(orderId: string): Promise<Order> {
  const snapshot = await adminFirestore.doc(`orders/${orderId}`).get();
  return orderSchema.parse({ ...snapshot.data(), id: orderId });
}

export async function countOrders(): Promise<number> {
  return (await adminFirestore.collection('orders').count().get()).data().count;
}

export async function readStock(bookId: string): Promise<number> {
  return (await adminFirestore.doc(`books/${bookId}`).get()).get('stock');
}
