import { adminFirestore } from '../../../dev/admin';
import {
  readOrder,
  readStock,
  storeOrder,
  storePaidBook,
} from '../../../dev/testing/orderFixtures';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import { changeOrderStatusContract } from '../../../src/features/orders/orderContracts';
import { ORDER_STATUSES, type OrderStatus } from '../../../src/features/orders/orderStatus';
import { callFunction } from '../../../src/services/firebase/callFunction';

const LEGAL_TRANSITIONS: [OrderStatus, OrderStatus][] = [
  ['received', 'confirmed'],
  ['confirmed', 'shipped'],
  ['shipped', 'delivered'],
  ['received', 'cancelled'],
  ['confirmed', 'cancelled'],
];

const ILLEGAL_TRANSITIONS = ORDER_STATUSES.flatMap((from) =>
  ORDER_STATUSES.map((to) => [from, to] as const),
).filter(([from, to]) => !LEGAL_TRANSITIONS.some((pair) => pair[0] === from && pair[1] === to));

let buyer: TestUser;
let staff: TestUser;

function changeStatus(orderId: string, status: OrderStatus, trackingCode = 'AB 1234') {
  const input = status === 'shipped' ? { orderId, status, trackingCode } : { orderId, status };
  return callFunction(staff.client, changeOrderStatusContract, input);
}

async function readNotifications(orderId: string) {
  const query = adminFirestore.collection('notifications').where('event.orderId', '==', orderId);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

beforeAll(async () => {
  [buyer, staff] = await Promise.all([createTestUser(), createTestUser({ isStaff: true })]);
});

it.each(LEGAL_TRANSITIONS)('changes %s to %s', async (from, to) => {
  const orderId = await storeOrder({ buyer, status: from });

  await changeStatus(orderId, to);

  const order = await readOrder(orderId);
  expect(order).toMatchObject({ status: to, statusTimes: { [to]: expect.any(Number) } });
});

it.each(LEGAL_TRANSITIONS)('notifies the buyer of a change from %s to %s', async (from, to) => {
  const orderId = await storeOrder({ buyer, status: from });

  await changeStatus(orderId, to);

  const order = await readOrder(orderId);
  expect(await readNotifications(orderId)).toMatchObject([
    { userId: buyer.id, event: { orderNumber: order.number, status: to } },
  ]);
});

it.each(ILLEGAL_TRANSITIONS)('refuses to change %s to %s', async (from, to) => {
  const orderId = await storeOrder({ buyer, status: from });

  const call = changeStatus(orderId, to);

  await expect(call).rejects.toMatchObject({ code: 'illegalOrderTransition' });
  expect((await readOrder(orderId)).status).toBe(from);
});

it('refuses the buyer', async () => {
  const orderId = await storeOrder({ buyer });

  const call = callFunction(buyer.client, changeOrderStatusContract, {
    orderId,
    status: 'confirmed',
  });

  await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('stores the tracking code of a shipment', async () => {
  const orderId = await storeOrder({ buyer, status: 'confirmed' });

  await changeStatus(orderId, 'shipped', '  YK  555 ');

  expect((await readOrder(orderId)).trackingCode).toBe('YK 555');
});

it('refuses a shipment without a tracking code', async () => {
  const orderId = await storeOrder({ buyer, status: 'confirmed' });

  const call = changeStatus(orderId, 'shipped', ' ');

  await expect(call).rejects.toMatchObject({ code: 'invalidInput' });
});

it('returns the stock once when two cancellations arrive together', async () => {
  const book = await storePaidBook({ stock: 5 });
  const orderId = await storeOrder({ buyer, book, details: { quantity: 3 } });

  await Promise.allSettled([
    changeStatus(orderId, 'cancelled'),
    changeStatus(orderId, 'cancelled'),
  ]);

  expect(await readStock(book.id)).toBe(8);
});

it('writes no notification for a buyer whose erasure is under way', async () => {
  const deletedBuyer = await createTestUser();
  const orderId = await storeOrder({ buyer: deletedBuyer });
  await adminFirestore.doc(`users/${deletedBuyer.id}`).update({ status: 'deleted' });

  await changeStatus(orderId, 'confirmed');

  expect(await readNotifications(orderId)).toEqual([]);
});
