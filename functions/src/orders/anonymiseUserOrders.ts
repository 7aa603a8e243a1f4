import type { DocumentReference } from 'firebase-admin/firestore';
import { anonymiseContract } from '../../../src/features/orders/salesContract';
import { orderSchema } from '../../../src/features/orders/order';
import { isFinalStatus } from '../../../src/features/orders/orderStatus';
import { firestore, parseDocument } from '../common/database';
import { eraseMatches } from '../common/eraseMatches';

/** What a delivery needs. A tracking code leads to the recipient in the carrier's records. */
export const ERASED_DELIVERY_FIELDS = {
  fullName: null,
  phone: null,
  address: null,
  city: null,
  trackingCode: null,
};

// A transaction, because staff may end the order between the read and the write.
async function anonymiseOrder(reference: DocumentReference): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const order = parseDocument(await transaction.get(reference), orderSchema);
    transaction.update(reference, {
      userId: null,
      email: null,
      contract: anonymiseContract(order.contract, order.language),
      ...(order.withdrawal && { 'withdrawal.note': '' }),
      ...(isFinalStatus(order.status) && ERASED_DELIVERY_FIELDS),
    });
  });
}

/**
 * Removes a deleted user from their orders, and can be rerun. An order still to be delivered
 * keeps its delivery fields; `changeOrderStatus` erases them when it ends.
 */
export async function anonymiseUserOrders(userId: string): Promise<void> {
  const orders = firestore.collection('orders').where('userId', '==', userId).select();
  await eraseMatches(orders, ({ ref }) => anonymiseOrder(ref));
}
