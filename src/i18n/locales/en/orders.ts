import type * as tr from '../tr/orders';

export const orders: typeof tr.orders = {};

export const ordersErrors: typeof tr.ordersErrors = {
  invalidPrice: 'Enter a price such as 19.90.',
  ambiguousPrice: 'This price can be read two ways. Include the kuruş, as in 1234.00 or 1.23.',
  priceOutOfRange: 'The price must be above zero and at most ₺100,000.',
};
