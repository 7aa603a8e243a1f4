import { adminFirestore } from '../dev/admin';
import { FAKE_PUSH_TOKEN } from '../dev/fakes/fakePushService';
import { seedReadings } from '../dev/seed/readings';
import { buildSaying } from '../dev/testing/buildSaying';
import {
  buildNotificationPrefs,
  buildNotificationRecord,
} from '../dev/testing/notificationFixtures';
import { storeNotificationRecords } from '../dev/testing/storeNotificationRecords';
import { storeSayings } from '../dev/testing/storeSayings';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import {
  createSystemStorage,
  listDisplayedNotifications,
  listScheduledNotifications,
  pressNotification,
} from './support/notifications';

const { user } = testLogins;
const storage = createSystemStorage({ isGranted: true });
const prefsReference = adminFirestore.doc(`notificationPrefs/${user.id}`);
const record = buildNotificationRecord({ userId: user.id });

const buildRecords = (recordCount) =>
  Array.from({ length: recordCount }, (_, index) => ({
    ...record,
    id: `record-${index}`,
    event: { ...record.event, orderNumber: `2027-${index}.` },
    createdAt: record.createdAt - index,
  }));
const readPrefs = async () => (await prefsReference.get()).data();
const countUnreadRecords = async () =>
  (await adminFirestore.collection('notifications').where('isRead', '==', false).get()).size;
const listDisplayedIds = async (page) =>
  (await listDisplayedNotifications(page)).map(({ id }) => id);
const getOrderSwitch = (page) => page.getByRole('switch', { name: 'Siparişler' });

async function signOut({ page, t }) {
  await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  const signOutButtons = page.getByRole('button', { name: t('account.profile.signOut') });
  await signOutButtons.click();
  await page.getByText(t('account.profile.signOutTitle')).waitFor();
  await signOutButtons.last().click();
  await page
    .getByRole('button', { name: t('common.signIn') })
    .first()
    .waitFor();
}

test.describe('records', () => {
  test('displays a record once, across a restart', async ({ openDevice }) => {
    const device = await openDevice({ user, storage });
    await storeNotificationRecords([record]);
    await expect.poll(() => listDisplayedIds(device.page)).toEqual(['record']);

    await device.restart();
    await storeNotificationRecords([{ ...record, id: 'later', createdAt: Date.now() }]);

    await expect.poll(() => listDisplayedIds(device.page)).toEqual(['record', 'later']);
  });

  test('marks the bell until the record is opened', async ({ openDevice, t }) => {
    await storeNotificationRecords([record]);
    const { page } = await openDevice({ user });

    await page.getByRole('button', { name: t('notifications.titleWithUnread') }).click();
    await page.getByRole('button', { name: t('notifications.orderStatus.shipped') }).click();

    await expect(page).toHaveURL(/\/orders\/order$/);
    await page.getByRole('button', { name: t('common.back') }).click();
    await page.getByRole('button', { name: t('common.back') }).click();
    await expect(
      page.getByRole('button', { name: t('notifications.title'), exact: true }),
    ).toBeVisible();
  });

  test('marks a record read when its notification is tapped', async ({ openDevice }) => {
    await storeNotificationRecords([record]);
    const { page } = await openDevice({ user, storage });
    await expect.poll(() => listDisplayedIds(page)).toEqual(['record']);

    await pressNotification(page, 'record');

    await expect.poll(countUnreadRecords).toBe(0);
  });

  test('marks more than a page of records read at once', async ({ openDevice, t }) => {
    await storeNotificationRecords(buildRecords(25));
    const { page } = await openDevice({ user, path: '/notifications' });

    await page.getByRole('button', { name: t('notifications.inbox.markAllRead') }).click();

    await expect.poll(countUnreadRecords).toBe(0);
  });

  test('lists the saved records offline', async ({ openDevice, t }) => {
    await storeNotificationRecords([record]);
    const device = await openDevice({ user, path: '/notifications' });
    const recordTitle = device.page.getByText(t('notifications.orderStatus.shipped'));
    await recordTitle.waitFor();

    await device.goOffline();
    await device.restart();

    await expect(recordTitle).toBeVisible();
  });
});

test.describe('settings', () => {
  test("keeps a guest's settings across a restart", async ({ openDevice }) => {
    const device = await openDevice({ path: '/notifications/settings' });
    await getOrderSwitch(device.page).click();

    await device.restart();

    await expect(getOrderSwitch(device.page)).not.toBeChecked();
  });

  test("takes the account's settings on a new device", async ({ openDevice }) => {
    await prefsReference.set(buildNotificationPrefs(user.id, { order: false }));

    const { page } = await openDevice({ user, path: '/notifications/settings' });

    await expect(getOrderSwitch(page)).not.toBeChecked();
  });

  test('syncs a change made offline when the connection returns', async ({ openDevice }) => {
    const device = await openDevice({ user, path: '/notifications/settings' });
    await expect.poll(readPrefs).toMatchObject({ order: true, timezone: 'Europe/Istanbul' });
    await device.goOffline();
    await getOrderSwitch(device.page).click();

    await device.goOnline();

    await expect.poll(readPrefs).toMatchObject({ order: false });
  });
});

test.describe('sign-out', () => {
  test('removes the push token', async ({ openDevice }) => {
    const device = await openDevice({ user });
    await expect.poll(readPrefs).toMatchObject({ pushToken: FAKE_PUSH_TOKEN });

    await signOut(device);

    expect(await readPrefs()).not.toHaveProperty('pushToken');
  });

  test("leaves none of the user's favourites and notifications on the device", async ({
    openDevice,
    t,
  }) => {
    await Promise.all([seedReadings(), storeSayings([buildSaying(1)])]);
    const device = await openDevice({ user, storage });
    const { page } = device;
    const readDeviceData = () => page.evaluate(() => JSON.stringify(localStorage));
    const listScheduledTypes = async () =>
      (await listScheduledNotifications(page)).map(({ type }) => type);
    await page.getByRole('button', { name: t('sayings.addFavourite') }).click();
    await storeNotificationRecords([record]);
    await expect.poll(readDeviceData).toContain(`user/${user.id}/favourites`);
    await expect.poll(() => listDisplayedIds(page)).toContain('record');
    await expect.poll(listScheduledTypes).toContain('reading');

    await signOut(device);

    await expect.poll(readDeviceData).not.toMatch(/favourites|2027-0042|Haftalık hatim/);
    await page.getByRole('tab', { name: t('common.tabs.Home') }).click();
    await expect(page.getByRole('button', { name: t('sayings.addFavourite') })).toBeVisible();
    await expect(
      page.getByRole('button', { name: t('notifications.titleWithUnread') }),
    ).toBeHidden();
  });
});
