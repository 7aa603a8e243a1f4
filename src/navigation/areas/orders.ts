import type { OrderDetails } from '../../features/orders/orderForms';
import { MyOrdersScreen } from '../../screens/orders/MyOrdersScreen';
import { OrderConfirmationScreen } from '../../screens/orders/OrderConfirmationScreen';
import { OrderContractScreen } from '../../screens/orders/OrderContractScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrderFormScreen } from '../../screens/orders/OrderFormScreen';
import { OrderReviewScreen } from '../../screens/orders/OrderReviewScreen';
import { StaffOrderScreen } from '../../screens/orders/StaffOrderScreen';
import { StaffOrdersScreen } from '../../screens/orders/StaffOrdersScreen';
import { StoreBookScreen } from '../../screens/orders/StoreBookScreen';
import type { ScreenLoaders } from '../routes';

export type OrdersRoutes = {
  StoreBook: { bookId: string };
  OrderForm: { bookId: string };
  OrderReview: { orderId: string; bookId: string; details: OrderDetails; openingPriceTry: number };
  OrderConfirmation: { orderId: string };
  MyOrders: undefined;
  OrderDetail: { orderId: string };
  OrderContract: { orderId: string };
  StaffOrders: undefined;
  StaffOrder: { orderId: string };
};

export const ordersScreens: ScreenLoaders<OrdersRoutes> = {
  StoreBook: () => StoreBookScreen,
  OrderForm: () => OrderFormScreen,
  OrderReview: () => OrderReviewScreen,
  OrderConfirmation: () => OrderConfirmationScreen,
  MyOrders: () => MyOrdersScreen,
  OrderDetail: () => OrderDetailScreen,
  OrderContract: () => OrderContractScreen,
  StaffOrders: () => StaffOrdersScreen,
  StaffOrder: () => StaffOrderScreen,
};
