// Owner: orders
export const orders = {};

export const ordersErrors = {};
