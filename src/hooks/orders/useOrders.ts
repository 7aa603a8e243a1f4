import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { z } from 'zod';
import { orderSchema, type Order } from '../../features/orders/order';
import { getUserKey } from '../../services/deviceStorage';
import { subscribeToOrder, subscribeToUserOrders } from '../../services/firebase/orders';
import { useCurrentUser } from '../account/useCurrentUser';
import { useLiveList, type LiveListState } from '../useLiveList';
import { useLiveQuery, type LiveQueryState } from '../useLiveQuery';
import { useServices } from '../useServices';

const savedOrdersSchema = z.array(orderSchema);

function getUserOrdersQueryKey(userId: string | undefined): QueryKey {
  return ['userOrders', userId];
}

export function useUserOrders(userId: string): LiveListState<Order> {
  const { firebase } = useServices();
  return useLiveList({
    queryKey: getUserOrdersQueryKey(userId),
    subscribe: (maxOrderCount, observer) =>
      subscribeToUserOrders(firebase, userId, maxOrderCount, observer),
    savedEntry: { key: getUserKey(userId, 'orders'), version: 1, schema: savedOrdersSchema },
  });
}

/** Follows an order for its buyer or for staff; null while it does not exist. */
export function useOrder(orderId: string): LiveQueryState<Order | null> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const orderQuery = useLiveQuery<Order | null>({
    queryKey: ['order', orderId, user?.id],
    subscribe: user && ((observer) => subscribeToOrder(firebase, orderId, observer)),
  });
  // The list's copy shows at once, and offline.
  const userOrders = useQueryClient().getQueryData<Order[]>(getUserOrdersQueryKey(user?.id));
  const { data = userOrders?.find(({ id }) => id === orderId) } = orderQuery;
  return { ...orderQuery, data };
}
