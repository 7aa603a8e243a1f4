import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/common/appError';
import { orderSchema, type Order } from '../../../src/features/orders/order';
import type { ChangeOrderStatusInput } from '../../../src/features/orders/orderContracts';
import { canChangeStatus, isFinalStatus } from '../../../src/features/orders/orderStatus';
import { firestore, parseDocument } from '../common/database';
import { queueNotification } from '../notifications/queueNotification';
import { ERASED_DELIVERY_FIELDS } from './anonymiseUserOrders';

/** Null from the moment that the buyer is marked deleted, which precedes the order's erasure. */
async function findActiveBuyerId(transaction: Transaction, order: Order): Promise<string | null> {
  if (order.userId === null) {
    return null;
  }
  const profile = await transaction.get(firestore.doc(`users/${order.userId}`));
  return profile.exists && profile.get('status') !== 'deleted' ? order.userId : null;
}

async function returnStock(transaction: Transaction, order: Order): Promise<void> {
  const book = await transaction.get(firestore.doc(`books/${order.bookId}`));
  if (book.get('kind') === 'paid') {
    transaction.update(book.ref, { stock: FieldValue.increment(order.quantity) });
  }
}

export async function changeOrderStatus(input: ChangeOrderStatusInput): Promise<null> {
  const { orderId, status } = input;
  const reference = firestore.doc(`orders/${orderId}`);

  await firestore.runTransaction(async (transaction) => {
    const order = parseDocument(await transaction.get(reference), orderSchema);
    if (!canChangeStatus(order.status, status)) {
      const message = `order ${orderId} cannot change from ${order.status} to ${status}`;
      throw new AppError('illegalOrderTransition', message);
    }
    const buyerId = await findActiveBuyerId(transaction, order);
    if (status === 'cancelled') {
      await returnStock(transaction, order);
    }

    transaction.update(reference, {
      status,
      [`statusTimes.${status}`]: FieldValue.serverTimestamp(),
      updatedAt: FieldValue.serverTimestamp(),
      ...(input.status === 'shipped' && { trackingCode: input.trackingCode }),
      ...(buyerId === null && isFinalStatus(status) && ERASED_DELIVERY_FIELDS),
    });
    if (buyerId !== null) {
      queueNotification(transaction, {
        id: `order-${orderId}-${status}`,
        userId: buyerId,
        event: { type: 'order', orderId, orderNumber: order.number, status },
      });
    }
  });
  return null;
}
