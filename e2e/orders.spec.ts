import { adminAuth } from '../dev/admin';
import { createAccount } from '../dev/seed/accounts';
import { countOrders, storeOrder, storePaidBook, storeSeller } from '../dev/testing/orderFixtures';
import { sampleBook, sampleDetails } from '../dev/testing/orderSamples';
import { buildTestLogin } from '../dev/testing/testUsers';
import { testLogins } from '../dev/testLogins';
import {
  acceptAndOrder,
  fillOrderForm,
  getOrderButton,
  getOrderField,
  openOrderForm,
  openOrderReview,
  openStaffOrders,
  openStore,
  submitOrderForm,
} from './support/checkout';
import { expect, test } from './support/fixtures';
import { clickButton, getVisibleText } from './support/locators';
import { listDisplayedNotifications, pressNotification } from './support/notifications';

const buyer = testLogins.user;

test.beforeEach(() => Promise.all([storeSeller(), storePaidBook()]));

test('acceptance 9: an order needs the contract, and its shipment notifies the buyer', async ({
  openDevice,
  t,
}) => {
  const device = await openOrderReview(openDevice);
  await expect(getOrderButton(device)).toBeDisabled();

  await acceptAndOrder(device);
  await expect(getVisibleText(device, t('orders.confirmation.title'))).toBeVisible();
  await expect(getVisibleText(device, /^TR00 0000/)).toBeVisible();
  await clickButton(device.page, t('common.back'));
  await clickButton(device.page, t('library.myOrders'));
  const orderCard = device.page.getByRole('button', { name: /\d{4}-0001/ });
  await expect(orderCard).toContainText(t('orders.statuses.received'));

  const { page: staffPage } = await openStaffOrders(openDevice);
  await clickButton(staffPage, buyer.displayName);
  await clickButton(staffPage, t('orders.staff.actions.confirmed.label'));
  await clickButton(staffPage, t('orders.staff.actions.confirmed.confirm'));
  await clickButton(staffPage, t('orders.staff.actions.shipped.label'));
  await staffPage.getByLabel(t('orders.staff.trackingCode')).fill('4021 7783');
  await clickButton(staffPage, t('orders.staff.actions.shipped.confirm'));

  await expect(orderCard).toContainText(t('orders.statuses.shipped'));
  await expect
    .poll(() => listDisplayedNotifications(device.page))
    .toContainEqual(expect.objectContaining({ title: 'Siparişiniz kargoya verildi' }));
});

test.describe('the store', () => {
  test('takes a guest through sign-in to the order form', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/library' });
    await openStore(device);
    await clickButton(device.page, sampleBook.title);

    await clickButton(device.page, t('orders.store.order'));
    await device.page.getByLabel('E-posta', { exact: true }).fill(buyer.email);
    await device.page.getByLabel('Şifre', { exact: true }).fill(buyer.password);
    await clickButton(device.page, t('common.signIn'));

    await expect(getOrderField(device, 'fullName')).toHaveValue(buyer.displayName);
  });

  test('says why ordering is unavailable without the seller’s details', async ({
    openDevice,
    t,
  }) => {
    await storeSeller({ returnCarrier: '' });
    const device = await openDevice({ path: '/library' });
    await openStore(device);

    await clickButton(device.page, sampleBook.title);

    await expect(getVisibleText(device, t('errors.orderingUnavailable'))).toBeVisible();
    await expect(device.page.getByRole('button', { name: t('orders.store.order') })).toBeHidden();
  });
});

test.describe('checkout', () => {
  test('keeps what was typed while the buyer verifies their address', async ({ openDevice, t }) => {
    const user = buildTestLogin({ isEmailVerified: false });
    await createAccount(user);
    const device = await openOrderForm(openDevice, user);
    await fillOrderForm(device);
    await submitOrderForm(device);
    await expect(getVisibleText(device, t('errors.orderNeedsVerifiedEmail'))).toBeVisible();

    await adminAuth.updateUser(user.id, { emailVerified: true });
    await clickButton(device.page, t('account.verification.check'));
    await expect(
      device.page.getByText(t('account.verification.title'), { exact: true }),
    ).toBeHidden();
    await submitOrderForm(device);
    await acceptAndOrder(device);

    await expect(getVisibleText(device, t('orders.confirmation.title'))).toBeVisible();
  });

  test('asks before discarding the form after a return from the contract', async ({
    openDevice,
    t,
  }) => {
    const device = await openOrderReview(openDevice);
    await clickButton(device.page, t('common.back'));
    await expect(getOrderField(device, 'address')).toHaveValue(sampleDetails.address);

    await clickButton(device.page, t('common.back'));

    await expect(getVisibleText(device, t('common.discardTitle'))).toBeVisible();
  });

  test('refuses and shows a price that changes while the order is being sent', async ({
    openDevice,
    t,
  }) => {
    const device = await openOrderReview(openDevice);
    await device.stallConnections(['functions']);
    await acceptAndOrder(device);

    await storePaidBook({ priceTry: 190 });
    await device.restoreConnections();

    const message = t('errors.priceChanged', { price: '₺190,00' });
    await expect(getVisibleText(device, message)).toBeVisible();
    await expect(getOrderButton(device)).toBeDisabled();
  });

  test('confirms an order whose reply was lost', async ({ openDevice, t }) => {
    const device = await openOrderReview(openDevice);
    await device.page.route('**/placeOrder', async (route) => {
      await route.fetch();
      await route.abort();
    });

    await acceptAndOrder(device);

    await expect(getVisibleText(device, t('orders.confirmation.title'))).toBeVisible();
    expect(await countOrders()).toBe(1);
  });

  test('stays open while the order is being sent', async ({ openDevice, t }) => {
    const device = await openOrderReview(openDevice);
    await device.stallConnections(['functions']);
    await acceptAndOrder(device);

    await clickButton(device.page, t('common.back'));
    await device.restoreConnections();

    await expect(getVisibleText(device, t('orders.confirmation.title'))).toBeVisible();
  });

  test('asks before a tapped notification discards the address', async ({ openDevice, t }) => {
    const device = await openOrderReview(openDevice);
    await device.page.evaluate(() => window.notificationSystem.requestPermission());
    await device.page.evaluate(() =>
      window.notificationSystem.display({
        id: 'noon',
        type: 'prayer',
        title: '',
        body: '',
        path: '/times',
      }),
    );

    await pressNotification(device.page, 'noon');

    await expect(device.page.getByText(t('common.discardTitle'))).toBeVisible();
  });

  test('places the order on a second try after the server was down', async ({ openDevice, t }) => {
    const device = await openOrderReview(openDevice);
    await device.refuseConnections(['functions']);
    await acceptAndOrder(device);
    await expect(device.page.getByRole('alert')).toBeVisible();

    await device.restoreConnections();
    await getOrderButton(device).click();

    await expect(getVisibleText(device, t('orders.confirmation.title'))).toBeVisible();
  });
});

test.describe('an order', () => {
  test('opens offline with its tracking code', async ({ openDevice }) => {
    await storeOrder({ buyer, status: 'shipped' });
    const device = await openDevice({ user: buyer, path: '/orders' });
    await expect(getVisibleText(device, /-0001/)).toBeVisible();

    await device.goOffline();
    await device.restart();
    await clickButton(device.page, sampleBook.title);

    await expect(getVisibleText(device, '4021 7783')).toBeVisible();
  });

  test('shows markup in its contract as text', async ({ openDevice, t }) => {
    const fullName = '<b>Ali</b> <img src=x>';
    const orderId = await storeOrder({ buyer, details: { fullName } });
    const device = await openDevice({ user: buyer, path: `/orders/${orderId}` });

    await clickButton(device.page, t('orders.detail.contract'));

    await expect(getVisibleText(device, `${fullName} ${sampleDetails.address}`)).toBeVisible();
  });

  test('takes a withdrawal notice, which staff then see', async ({ openDevice, t }) => {
    const orderId = await storeOrder({ buyer, status: 'shipped' });
    const device = await openDevice({ user: buyer, path: `/orders/${orderId}` });

    await clickButton(device.page, t('orders.withdrawal.title'));
    await device.page.getByRole('textbox').fill('Hediye geldi.');
    await clickButton(device.page, t('orders.withdrawal.send'));

    await expect(getVisibleText(device, t('orders.withdrawal.nextSteps'))).toBeVisible();
    const staffDevice = await openStaffOrders(openDevice);
    await clickButton(staffDevice.page, t('orders.staff.withdrawals'));
    await clickButton(staffDevice.page, sampleDetails.fullName);
    await expect(getVisibleText(staffDevice, 'Hediye geldi.')).toBeVisible();
  });
});

test.describe('staff', () => {
  test('find an order in any status by its number', async ({ openDevice, t }) => {
    await storeOrder({ buyer });
    await storeOrder({ buyer, status: 'delivered' });
    const { page } = await openStaffOrders(openDevice);

    await page.getByLabel(t('orders.staff.search')).fill('2');

    await expect(page.getByRole('button', { name: sampleDetails.fullName })).toHaveText([/-0002/]);
  });

  test('are offered only the legal next step', async ({ openDevice, t }) => {
    await storeOrder({ buyer, status: 'shipped' });
    const { page } = await openStaffOrders(openDevice);
    await clickButton(page, t('orders.statuses.shipped'));

    await clickButton(page, sampleDetails.fullName);

    const labels = Object.values(t('orders.staff.actions', { returnObjects: true })).map(
      ({ label }) => label,
    );
    await expect(page.getByRole('button', { name: new RegExp(labels.join('|')) })).toHaveText([
      t('orders.staff.actions.delivered.label'),
    ]);
  });

  test('see a cancelled order leave the list that they return to', async ({ openDevice, t }) => {
    await storeOrder({ buyer });
    const device = await openStaffOrders(openDevice);
    await clickButton(device.page, sampleDetails.fullName);

    await clickButton(device.page, t('orders.staff.actions.cancelled.label'));
    await clickButton(device.page, t('orders.staff.actions.cancelled.confirm'));
    await expect(getVisibleText(device, t('orders.staff.statusChanged'))).toBeVisible();
    await clickButton(device.page, t('common.back'));

    await expect(getVisibleText(device, t('orders.staff.emptyTitle'))).toBeVisible();
  });
});
