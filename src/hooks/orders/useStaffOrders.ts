import type { Order } from '../../features/orders/order';
import {
  fetchStaffOrders,
  searchOrdersByNumber,
  type StaffOrderFilter,
} from '../../services/firebase/orders';
import { useCurrentUser } from '../account/useCurrentUser';
import type { ListQueryState } from '../queryState';
import { usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useServices';

export const STAFF_ORDERS_QUERY_KEY = ['staffOrders'];

/** A `searchText` that is not empty replaces `filter`, and finds an order in any status. */
export function useStaffOrders(
  filter: StaffOrderFilter,
  searchText: string,
): ListQueryState<Order> {
  const { firebase } = useServices();
  const user = useCurrentUser();
  return usePagedQuery([...STAFF_ORDERS_QUERY_KEY, user?.id, filter, searchText], (cursor) =>
    searchText === ''
      ? fetchStaffOrders(firebase, filter, cursor)
      : searchOrdersByNumber(firebase, searchText),
  );
}
