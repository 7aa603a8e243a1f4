import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
  type Unsubscribe,
} from 'firebase/firestore';
import { orderSchema, type Order } from '../../features/orders/order';
import { parseOrderNumber } from '../../features/orders/orderNumber';
import type { OrderStatus } from '../../features/orders/orderStatus';
import type { FirebaseClient } from './client';
import { fetchPage, type Page, type PageCursor } from './reads';
import { subscribeToDocument, subscribeToQuery, type Observer } from './subscriptions';

export type StaffOrderFilter = OrderStatus | 'withdrawals';

export function subscribeToUserOrders(
  client: FirebaseClient,
  userId: string,
  maxOrderCount: number,
  observer: Observer<Order[]>,
): Unsubscribe {
  const ordersQuery = query(
    collection(client.firestore, 'orders'),
    where('userId', '==', userId),
    orderBy('sequence', 'desc'),
    limit(maxOrderCount),
  );
  return subscribeToQuery(ordersQuery, orderSchema, observer);
}

/** Reports null while the order does not exist. */
export function subscribeToOrder(
  client: FirebaseClient,
  orderId: string,
  observer: Observer<Order | null>,
): Unsubscribe {
  return subscribeToDocument(doc(client.firestore, 'orders', orderId), orderSchema, observer);
}

function fetchOrderPage(
  client: FirebaseClient,
  constraints: QueryConstraint[],
  cursor: PageCursor,
): Promise<Page<Order>> {
  const ordersQuery = query(collection(client.firestore, 'orders'), ...constraints);
  return fetchPage(client, ordersQuery, orderSchema, { cursor });
}

/** One page of every buyer's orders, newest first. */
export function fetchStaffOrders(
  client: FirebaseClient,
  filter: StaffOrderFilter,
  cursor: PageCursor,
): Promise<Page<Order>> {
  // Sorting by a field leaves out the documents that lack it.
  const constraints =
    filter === 'withdrawals'
      ? [orderBy('withdrawal.sentAt', 'desc')]
      : [where('status', '==', filter), orderBy('sequence', 'desc')];
  return fetchOrderPage(client, constraints, cursor);
}

export async function searchOrdersByNumber(
  client: FirebaseClient,
  text: string,
): Promise<Page<Order>> {
  const number = parseOrderNumber(text);
  return number
    ? fetchOrderPage(client, [where(number.field, '==', number.value)], null)
    : { items: [], nextCursor: null };
}
