import { adminFirestore } from '../../../dev/admin';
import { readOrder, storeOrder } from '../../../dev/testing/orderFixtures';
import { sampleDetails } from '../../../dev/testing/orderSamples';
import { resetData } from '../../../dev/testing/resetData';
import { formatPhone } from '../../../src/features/orders/phone';
import { anonymiseUserOrders } from './anonymiseUserOrders';
import { changeOrderStatus } from './changeOrderStatus';

const buyer = { id: 'deleted-buyer', email: 'deleted@example.com' };
const { fullName, phone, address, city } = sampleDetails;

async function findPersonalData() {
  const { docs } = await adminFirestore.collection('orders').get();
  const storedText = JSON.stringify(docs.map((snapshot) => snapshot.data()));
  const personalData = [buyer.id, buyer.email, fullName, phone, formatPhone(phone), address, city];
  return personalData.filter((value) => storedText.includes(value));
}

beforeEach(resetData);

it.each(['delivered', 'cancelled'] as const)(
  'removes the buyer from a %s order, its contract and its withdrawal notice',
  async (status) => {
    await storeOrder({ buyer, status, withdrawalNote: `Beni arayın: ${phone}` });

    await anonymiseUserOrders(buyer.id);

    expect(await findPersonalData()).toEqual([]);
  },
);

it('keeps the sale and its accepted terms', async () => {
  const orderId = await storeOrder({ buyer, status: 'delivered' });
  const { number, totalTry, contract, contractAcceptedAt } = await readOrder(orderId);

  await anonymiseUserOrders(buyer.id);

  const order = await readOrder(orderId);
  expect(order).toMatchObject({ number, totalTry, contractAcceptedAt });
  expect(order.contract.parts.slice(1)).toEqual(contract.parts.slice(1));
});

it('keeps only the delivery fields of an order that is still to be delivered', async () => {
  await storeOrder({ buyer, status: 'confirmed' });

  await anonymiseUserOrders(buyer.id);

  expect(await findPersonalData()).toEqual([fullName, phone, address, city]);
});

it.each([
  ['shipped', 'delivered'],
  ['confirmed', 'cancelled'],
] as const)('erases those fields when a %s order becomes %s', async (status, finalStatus) => {
  const orderId = await storeOrder({ buyer, status });
  await anonymiseUserOrders(buyer.id);

  await changeOrderStatus({ orderId, status: finalStatus });

  expect(await findPersonalData()).toEqual([]);
});

it('reaches orders beyond the first page', async () => {
  for (let index = 0; index < 21; index++) {
    await storeOrder({ buyer, status: 'delivered' });
  }

  await anonymiseUserOrders(buyer.id);

  expect(await findPersonalData()).toEqual([]);
});

it('changes nothing when it is rerun', async () => {
  const orderId = await storeOrder({ buyer, status: 'shipped' });
  await anonymiseUserOrders(buyer.id);
  const firstResult = await readOrder(orderId);

  await anonymiseUserOrders(buyer.id);

  expect(await readOrder(orderId)).toEqual(firstResult);
});

it('leaves other users’ orders alone', async () => {
  const orderId = await storeOrder({ buyer: { id: 'other', email: 'other@example.com' } });
  const order = await readOrder(orderId);

  await anonymiseUserOrders(buyer.id);

  expect(await readOrder(orderId)).toEqual(order);
});
