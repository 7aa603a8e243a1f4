import type { DocumentSnapshot, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/features/common/appError';
import { firestore } from '../common/database';

const MAX_UNCONFIRMED_ORDER_COUNT = 3;

export function queryUnconfirmedOrders(buyerId: string): Query {
  return firestore
    .collection('orders')
    .where('userId', '==', buyerId)
    .where('status', '==', 'received')
    .select()
    .limit(MAX_UNCONFIRMED_ORDER_COUNT);
}

/**
 * `earlyResult` is read beside the transaction, which saves a round trip. Every new order writes
 * `counter`, which the transaction has locked, so the result is complete unless that write is later.
 */
export async function assertBelowOrderLimit(
  transaction: Transaction,
  earlyResult: QuerySnapshot,
  counter: DocumentSnapshot,
): Promise<void> {
  const isStale = counter.updateTime !== undefined && counter.updateTime >= earlyResult.readTime;
  const { size } = isStale ? await transaction.get(earlyResult.query) : earlyResult;
  const limit = MAX_UNCONFIRMED_ORDER_COUNT;
  if (size >= limit) {
    const message = `the buyer already has ${limit} unconfirmed orders`;
    throw new AppError('tooManyUnconfirmedOrders', message, { limit });
  }
}
