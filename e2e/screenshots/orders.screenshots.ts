import { createAccount } from '../../dev/seed/accounts';
import { seedOrders } from '../../dev/seed/orders';
import { runSeeds } from '../../dev/seed/seedContext';
import { storeOrder, storePaidBook, storeSeller } from '../../dev/testing/orderFixtures';
import { buildTestLogin } from '../../dev/testing/testUsers';
import { testLogins } from '../../dev/testLogins';
import {
  acceptAndOrder,
  fillOrderForm,
  getOrderButton,
  openOrderForm,
  openStaffOrders,
  openStore,
  submitOrderForm,
} from '../support/checkout';
import { clickButton, getButton, getVisibleText } from '../support/locators';
import { test } from '../support/screenshotFixtures';

const FULL_HEIGHT = { isFullHeight: true };

test('store', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: '/library' });
  await openStore(device);
  await getVisibleText(device, t('orders.store.emptyTitle')).waitFor();
  await capture('store-empty');

  await runSeeds([seedOrders]);
  await getVisibleText(device, t('orders.store.soldOut')).waitFor();
  await capture('store');

  await clickButton(device.page, t('orders.store.soldOut'));
  await getVisibleText(device, t('errors.bookSoldOut')).waitFor();
  await capture('book-sold-out');
  await clickButton(device.page, t('common.back'));

  await clickButton(device.page, 'Süleyman Çelebi');
  await getVisibleText(device, t('orders.terms.delivery')).waitFor();
  await capture('book', FULL_HEIGHT);

  await storeSeller({ paymentInstructions: '' });
  await getVisibleText(device, t('errors.orderingUnavailable')).waitFor();
  await capture('book-unavailable');

  await device.open('/orders');
  await getVisibleText(device, t('orders.list.signInTitle')).waitFor();
  await capture('my-orders-guest');
});

test('checkout', async ({ openDevice, capture, t }) => {
  await Promise.all([storeSeller(), storePaidBook()]);
  const device = await openOrderForm(openDevice);
  await submitOrderForm(device);
  await getVisibleText(device, t('errors.invalidPhone')).waitFor();
  await capture('form-errors', FULL_HEIGHT);

  await fillOrderForm(device);
  await clickButton(device.page, t('orders.form.increaseQuantity'));
  await capture('form', FULL_HEIGHT);

  await submitOrderForm(device);
  await getOrderButton(device).waitFor();
  await capture('review', FULL_HEIGHT);

  await storePaidBook({ priceTry: 190 });
  await getVisibleText(device, /₺190/).waitFor();
  await getOrderButton(device).scrollIntoViewIfNeeded();
  await capture('review-price-changed');

  await acceptAndOrder(device);
  await getVisibleText(device, t('orders.payment.title')).waitFor();
  await capture('confirmation');
});

test('unverified buyer', async ({ openDevice, capture, t }) => {
  const user = buildTestLogin({ isEmailVerified: false, email: 'ali@example.com' });
  await Promise.all([storeSeller(), storePaidBook(), createAccount(user)]);
  const device = await openOrderForm(openDevice, user);
  await getVisibleText(device, t('account.verification.title')).waitFor();
  await capture('form-unverified');

  await device.open('/orders');
  await getVisibleText(device, t('orders.list.emptyTitle')).waitFor();
  await capture('my-orders-empty');
});

test('my orders', async ({ openDevice, capture, t }) => {
  const buyer = testLogins.user;
  await runSeeds([seedOrders]);
  await storeOrder({ buyer, status: 'cancelled', withdrawalNote: '' });
  const device = await openDevice({ user: buyer, path: '/orders' });
  const { page } = device;
  await getVisibleText(device, /-0005/).waitFor();
  await capture('my-orders');

  for (const status of ['cancelled', 'received', 'delivered', 'shipped'] as const) {
    await device.open('/orders');
    await clickButton(page, t(`orders.statuses.${status}`));
    await getVisibleText(device, t('orders.seller.contact')).waitFor();
    await capture(`order-${status}`, FULL_HEIGHT);
  }

  await clickButton(page, t('orders.withdrawal.title'));
  await getVisibleText(device, t('orders.withdrawal.send')).waitFor();
  await capture('withdrawal-sheet');
  await clickButton(page, t('orders.withdrawal.keepOrder'));

  await clickButton(page, t('orders.detail.contract'));
  await getVisibleText(device, 'Ön bilgilendirme formu').waitFor();
  await capture('contract');
  await clickButton(page, t('common.back'));

  await device.goOffline();
  await clickButton(page, t('orders.seller.contact'));
  await getVisibleText(device, 'vakif@example.com').waitFor();
  await capture('seller-sheet-offline');
});

test('loading and failure', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ user: testLogins.user, path: '/orders/unknown' });
  await getVisibleText(device, t('orders.detail.notFoundTitle')).waitFor();
  await capture('order-not-found');

  await device.stallConnections(['firestore']);
  await device.open('/orders');
  await device.page.getByRole('progressbar').first().waitFor();
  await capture('my-orders-loading');

  await device.goOffline();
  await getVisibleText(device, t('common.noConnection')).waitFor();
  await capture('my-orders-offline');
});

test('staff without orders', async ({ openDevice, capture, t }) => {
  const device = await openStaffOrders(openDevice);
  await getVisibleText(device, t('orders.staff.emptyTitle')).waitFor();
  await capture('staff-empty');
});

test('staff', async ({ openDevice, capture, t }) => {
  await runSeeds([seedOrders]);
  await storeOrder({
    buyer: testLogins.member,
    details: { fullName: 'Abdurrahman Muhammed Emin Karaosmanoğlu', quantity: 10 },
    withdrawalNote: '',
  });
  const device = await openStaffOrders(openDevice);
  const { page } = device;
  await getVisibleText(device, /-0005/).waitFor();
  await capture('staff-orders');

  await page.getByLabel(t('orders.staff.search')).fill('99');
  await getVisibleText(device, t('common.noResults')).waitFor();
  await capture('staff-no-results');

  await page.getByLabel(t('orders.staff.search')).fill('3');
  await clickButton(page, testLogins.secondUser.displayName);
  await getVisibleText(device, t('orders.detail.recipient')).waitFor();
  await capture('staff-order', FULL_HEIGHT);

  await clickButton(page, t('orders.staff.actions.shipped.label'));
  await clickButton(page, t('orders.staff.actions.shipped.confirm'));
  await getVisibleText(device, t('errors.invalidTrackingCode')).waitFor();
  await capture('staff-ship-sheet');
  await getButton(page, t('common.cancel')).click();

  await clickButton(page, t('orders.staff.actions.cancelled.label'));
  await getVisibleText(device, t('orders.staff.actions.cancelled.question')).waitFor();
  await capture('staff-cancel-sheet');
});
