import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/common/appError';
import { FOUNDATION_SETTINGS_PATH } from '../../../src/features/foundation/foundationSettings';
import { bookSchema } from '../../../src/features/library/book';
import { createOffer } from '../../../src/features/orders/offer';
import type { PlaceOrderInput } from '../../../src/features/orders/orderContracts';
import {
  assertAvailable,
  assertOfferUnchanged,
  assertVerifiedEmail,
} from '../../../src/features/orders/orderChecks';
import { confirmCaller, type CallerAuth } from '../common/authorizeCaller';
import { firestore, parseDocument } from '../common/database';
import { queueMail } from '../mail/queueMail';
import { buildOrderDocument, ORDER_COUNTER_PATH } from './orderDocument';
import { assertBelowOrderLimit, queryUnconfirmedOrders } from './orderLimit';
import { buildContractMail, buildOrderNoticeMail } from './orderMails';
import { parseSellerSettings } from './parseSellerSettings';

type OrderSnapshots = Record<
  'order' | 'book' | 'settings' | 'counter' | 'profile',
  DocumentSnapshot
>;

async function readSnapshots(
  transaction: Transaction,
  { orderId, bookId }: PlaceOrderInput,
  buyerId: string,
): Promise<OrderSnapshots> {
  const [order, book, settings, counter, profile] = await transaction.getAll(
    firestore.doc(`orders/${orderId}`),
    firestore.doc(`books/${bookId}`),
    firestore.doc(FOUNDATION_SETTINGS_PATH),
    firestore.doc(ORDER_COUNTER_PATH),
    firestore.doc(`users/${buyerId}`),
  );
  return { order, book, settings, counter, profile } as OrderSnapshots;
}

/** Returns the order's number. Repeating a request returns the number of the first. */
async function createOrder(
  transaction: Transaction,
  input: PlaceOrderInput,
  callerAuth: CallerAuth,
): Promise<string> {
  const { orderId, bookId, details, language } = input;
  const [snapshots, unconfirmedOrders] = await Promise.all([
    readSnapshots(transaction, input, callerAuth.uid),
    queryUnconfirmedOrders(callerAuth.uid).get(),
  ]);
  // Confirmed in the transaction, or an order could be written after the account's erasure.
  const buyer = confirmCaller(callerAuth, snapshots.profile, 'user');
  assertVerifiedEmail(buyer);
  if (snapshots.order.exists) {
    if (snapshots.order.get('userId') !== buyer.id) {
      throw new AppError('permissionDenied', `order ${orderId} belongs to another user`);
    }
    return snapshots.order.get('number');
  }

  const book = parseDocument(snapshots.book, bookSchema);
  if (book.kind !== 'paid') {
    throw new AppError('bookNotForSale', `book ${bookId} must be paid, is ${book.kind}`);
  }
  const settings = parseSellerSettings(snapshots.settings);
  const offer = createOffer(book, settings);
  assertAvailable(book, settings, details.quantity);
  assertOfferUnchanged(offer, input);
  await assertBelowOrderLimit(transaction, unconfirmedOrders, snapshots.counter);

  const sequence = (snapshots.counter.get('lastSequence') ?? 0) + 1;
  const placedAt = Date.now();
  const order = buildOrderDocument({ buyer, book, offer, details, language, sequence, placedAt });
  transaction.create(snapshots.order.ref, order);
  transaction.update(snapshots.book.ref, { stock: book.stock - details.quantity });
  transaction.set(snapshots.counter.ref, { lastSequence: sequence });
  const buyerMail = { to: buyer.email, ...buildContractMail(order, placedAt) };
  queueMail(transaction, `orderContract-${orderId}`, buyerMail, buyer.id);
  const foundationMail = { to: settings.email, ...buildOrderNoticeMail(order, placedAt) };
  queueMail(transaction, `orderNotice-${orderId}`, foundationMail, buyer.id);
  return order.number;
}

export async function placeOrder(
  input: PlaceOrderInput,
  callerAuth: CallerAuth,
): Promise<{ orderNumber: string }> {
  const orderNumber = await firestore.runTransaction((transaction) =>
    createOrder(transaction, input, callerAuth),
  );
  return { orderNumber };
}
