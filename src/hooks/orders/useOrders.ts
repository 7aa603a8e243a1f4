import { z } from 'zod';
import { orderSchema, type Order } from '../../features/orders/order';
import { addUpdateTime, getUserKey, type StorageEntry } from '../../services/deviceStorage';
import { subscribeToOrder, subscribeToUserOrders } from '../../services/firebase/orders';
import { useCurrentUser } from '../account/useCurrentUser';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';

const savedOrdersSchema = z.array(orderSchema);

function getOrdersEntry(userId: string): StorageEntry<Order[]> {
  return { key: getUserKey(userId, 'orders'), version: 1, schema: savedOrdersSchema };
}

export function useUserOrders(userId: string): LiveListState<Order> {
  const { firebase } = useServices();
  return useLiveList({
    queryKey: ['userOrders', userId],
    subscribe: (maxOrderCount, observer) =>
      subscribeToUserOrders(firebase, userId, maxOrderCount, observer),
    savedEntry: getOrdersEntry(userId),
  });
}

/** Follows an order for its buyer or for staff; null while it does not exist. */
export function useOrder(orderId: string): LiveQueryState<Order | null> {
  const { firebase, storage } = useServices();
  const user = useCurrentUser();
  const orderQuery = useLiveQuery<Order | null>({
    queryKey: ['order', orderId, user?.id],
    subscribe: user && ((observer) => subscribeToOrder(firebase, orderId, observer)),
  });
  // The list's saved copy shows at once, and offline.
  const userOrders = user && storage.read(addUpdateTime(getOrdersEntry(user.id)))?.data;
  const { data = userOrders?.find(({ id }) => id === orderId) } = orderQuery;
  return { ...orderQuery, data };
}
