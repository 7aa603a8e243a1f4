import { adminFirestore } from '../../dev/admin';
import { buildHolyDayOn, buildNotificationRecord } from '../../dev/testing/notificationFixtures';
import { storeNotificationRecords } from '../../dev/testing/storeNotificationRecords';
import { testLogins } from '../../dev/testLogins';
import { DAY_MS, HOUR_MS } from '../../src/features/common/dates';
import { createPrayerStorage, createSystemStorage } from '../support/notifications';
import { test } from '../support/screenshotFixtures';

const { user } = testLogins;
const time = '2027-01-10T14:20+03:00';

test('settings', async ({ openDevice, capture, t }) => {
  const { id, ...holyDay } = buildHolyDayOn('2027-01-22');
  await adminFirestore.doc(`holyDays/${id}`).set(holyDay);
  const storage = {
    ...createSystemStorage({ isGranted: true }),
    ...createPrayerStorage('2027-01-01', 90),
  };
  const device = await openDevice({ path: '/notifications/settings', time, storage });
  const { page } = device;
  await page.getByRole('switch', { name: t('notifications.types.dailySaying.title') }).click();
  await page.getByRole('switch', { name: t('notifications.quietHours.title') }).click();
  await page.getByRole('button', { name: `${t('notifications.quietHours.end')}, 06:00` }).click();
  await page.locator('input[type=time]').fill('07:30');
  await capture('time-picker');

  await page.getByRole('button', { name: t('common.done') }).click();
  await capture('settings', { isFullHeight: true });

  await device.open(`/holy-days/${id}`);
  await page.getByRole('switch').first().waitFor();
  await capture('holy-day-toggles', { isFullHeight: true });

  await device.open('/notifications/settings');
  await page.getByRole('switch', { name: t('notifications.types.holyDay.title') }).click();
  await device.open(`/holy-days/${id}`);
  await page.getByRole('switch').first().waitFor();
  await capture('holy-day-type-off', { isFullHeight: true });
});

test('permission refused', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice({
    path: '/notifications/settings',
    storage: createSystemStorage({ willGrantPermission: false }),
  });
  const allowButton = page.getByRole('button', { name: t('notifications.access.allow') });
  await allowButton.waitFor();
  await capture('first-run', { isFullHeight: true });

  await allowButton.click();
  await page.getByText(t('notifications.access.blocked')).waitFor();
  await capture('blocked');
});

test('exact alarms and a channel withheld', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice({
    path: '/notifications/settings',
    storage: createSystemStorage({ canScheduleExactly: false, blockedTypes: ['order'] }),
  });
  await page.getByRole('button', { name: t('notifications.access.allow') }).click();
  await page.getByText(t('notifications.exactAlarms.title')).waitFor();
  await capture('exact-alarm-sheet');

  await page.getByRole('button', { name: t('notifications.exactAlarms.later') }).click();
  await page.getByRole('button', { name: t('notifications.test.send') }).click();
  await page.getByText(t('notifications.test.sent')).waitFor();
  await capture('partly-blocked-with-test', { isFullHeight: true });
});

test('inbox', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ user, path: '/notifications' });
  const { page } = device;
  await page.getByText(t('notifications.inbox.emptyTitle')).waitFor();
  await capture('inbox-empty');

  const shipped = buildNotificationRecord({ userId: user.id });
  await storeNotificationRecords([
    shipped,
    {
      ...shipped,
      id: 'completed',
      event: { type: 'reading', readingId: 'weekly', readingTitle: 'Haftalık hatim' },
      createdAt: Date.now() - 5 * HOUR_MS,
    },
    {
      ...shipped,
      id: 'confirmed',
      event: { ...shipped.event, status: 'confirmed' },
      isRead: true,
      createdAt: Date.now() - 20 * DAY_MS,
    },
  ]);
  await page.getByText(t('notifications.orderStatus.confirmed')).waitFor();
  await capture('inbox');

  await device.goOffline();
  await page.getByText(t('common.offline')).last().waitFor();
  await capture('inbox-offline');

  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('notifications.titleWithUnread') }).waitFor();
  await capture('bell');
});

test('inbox of a guest', async ({ openDevice, capture, t }) => {
  const { page } = await openDevice({ path: '/notifications' });
  await page.getByText(t('notifications.inbox.guestTitle')).waitFor();
  await capture('inbox-guest');
});

test('inbox without a server', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ user });
  const { page } = device;
  await page.waitForFunction((userId) => localStorage.session?.includes(userId), user.id);
  await device.stallConnections();
  await page.evaluate((userId) => localStorage.removeItem(`user/${userId}/notifications`), user.id);
  await device.open('/notifications');
  await page.getByRole('progressbar').last().waitFor();
  await capture('inbox-loading');

  await page
    .getByRole('button', { name: t('common.retry') })
    .last()
    .waitFor();
  await capture('inbox-failed');
});
