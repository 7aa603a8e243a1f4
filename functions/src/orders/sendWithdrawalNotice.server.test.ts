import { waitForMail } from '../../../dev/mail/waitForMail';
import { readOrder, storeOrder, storeSeller } from '../../../dev/testing/orderFixtures';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import { DAY_MS } from '../../../src/features/common/dates';
import { sendWithdrawalNoticeContract } from '../../../src/features/orders/orderContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

let buyer: TestUser;

function sendNotice(orderId: string, note = '') {
  return callFunction(buyer.client, sendWithdrawalNoticeContract, { orderId, note });
}

beforeEach(async () => {
  [buyer] = await Promise.all([createTestUser(), storeSeller()]);
});

it('records the notice and leaves the status to staff', async () => {
  const orderId = await storeOrder({ buyer, status: 'confirmed' });

  await sendNotice(orderId, 'Vazgeçtim.');

  const order = await readOrder(orderId);
  expect(order).toMatchObject({ status: 'confirmed', withdrawal: { note: 'Vazgeçtim.' } });
});

it('acknowledges the notice by e-mail', async () => {
  const orderId = await storeOrder({ buyer });

  await sendNotice(orderId);

  expect((await waitForMail(buyer.email)).subject).toMatch(/^Cayma bildiriminiz alındı/);
});

it('tells the foundation by e-mail', async () => {
  const email = `foundation-${buyer.email}`;
  await storeSeller({ email });
  const orderId = await storeOrder({ buyer });

  await sendNotice(orderId);

  expect((await waitForMail(email)).subject).toMatch(/^Cayma bildirimi:/);
});

it('keeps the first notice when it is repeated', async () => {
  const orderId = await storeOrder({ buyer, withdrawalNote: 'İlk not' });
  const { withdrawal } = await readOrder(orderId);

  await sendNotice(orderId, 'İkinci not');

  expect((await readOrder(orderId)).withdrawal).toEqual(withdrawal);
});

it('refuses another user’s order', async () => {
  const orderId = await storeOrder({ buyer: { id: 'other', email: 'other@example.com' } });

  await expect(sendNotice(orderId)).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('refuses a notice after the withdrawal period', async () => {
  const placedAt = Date.now() - 30 * DAY_MS;
  const orderId = await storeOrder({ buyer, status: 'delivered', placedAt });

  await expect(sendNotice(orderId)).rejects.toMatchObject({ code: 'withdrawalPeriodEnded' });
});
