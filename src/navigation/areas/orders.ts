// Owner: orders
import type { ScreenLoaders } from '../routes';

export type OrdersRoutes = {
  MyOrders: undefined;
  OrderDetail: { orderId: string };
  StaffOrders: undefined;
};

export const ordersScreens: ScreenLoaders<OrdersRoutes> = {};
