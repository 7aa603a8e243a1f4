// Owner: orders
import type * as tr from '../tr/orders';

export const orders: typeof tr.orders = {};

export const ordersErrors: typeof tr.ordersErrors = {};
