import { adminFirestore } from '../dev/admin';
import { seedReadings } from '../dev/seed/readings';
import { buildSaying } from '../dev/testing/buildSaying';
import { buildHolyDayOn } from '../dev/testing/notificationFixtures';
import { storeSayings } from '../dev/testing/storeSayings';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import {
  createPrayerStorage,
  createSystemStorage,
  listDisplayedNotifications,
  listScheduledNotifications,
  pressNotification,
} from './support/notifications';

const grantedStorage = createSystemStorage({ isGranted: true });

const listScheduledIds = async (page) =>
  (await listScheduledNotifications(page)).map(({ id }) => id);
const listDisplayedTitles = async (page) =>
  (await listDisplayedNotifications(page)).map(({ title }) => title);

/** The functions are down, so the saved times of 06:10 and 22:30 are not replaced. */
async function openSettingsAt(openDevice, time, options = {}) {
  const storage = { ...grantedStorage, ...createPrayerStorage('2027-06-10') };
  const device = await openDevice({ path: null, time, storage, ...options });
  await device.refuseConnections(['functions']);
  await device.open('/notifications/settings');
  return device;
}

test('acceptance 7: quiet hours from 22:00 to 06:00 drop night at 22:30 and keep imsak at 06:10', async ({
  openDevice,
  t,
}) => {
  const { page } = await openSettingsAt(openDevice, '2027-06-10T21:30+03:00');
  await expect.poll(() => listScheduledIds(page)).toContain('prayer/2027-06-10/night');

  await page.getByRole('switch', { name: t('notifications.quietHours.title') }).click();
  await expect(page.getByRole('button', { name: 'Başlangıç, 22:00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bitiş, 06:00' })).toBeVisible();
  await expect.poll(() => listScheduledIds(page)).not.toContain('prayer/2027-06-10/night');

  await page.clock.fastForward('08:38:00');
  expect(await listDisplayedTitles(page)).toEqual([]);

  await page.clock.fastForward('00:02:00');
  await expect.poll(() => listDisplayedTitles(page)).toEqual(['İmsak vakti']);
});

test('says when a chosen end of quiet hours covers imsak', async ({ openDevice, t }) => {
  const { page } = await openSettingsAt(openDevice, '2027-06-10T12:00+03:00');
  await page.getByRole('switch', { name: t('notifications.quietHours.title') }).click();

  await page.getByRole('button', { name: 'Bitiş, 06:00' }).click();
  await page.getByLabel('Bitiş', { exact: true }).last().fill('07:00');
  await page.getByRole('button', { name: t('common.done') }).click();

  await expect(page.getByText('İmsak (06:10)')).toBeVisible();
});

test("applies quiet hours in the phone's zone, not the city's", async ({ openDevice, t }) => {
  // In Berlin, İstanbul's night is at 21:30 and its imsak at 05:10.
  const { page } = await openSettingsAt(openDevice, '2027-06-10T21:30+03:00', {
    timezoneId: 'Europe/Berlin',
  });
  await expect.poll(() => listScheduledIds(page)).toContain('prayer/2027-06-11/imsak');

  await page.getByRole('switch', { name: t('notifications.quietHours.title') }).click();

  await expect.poll(() => listScheduledIds(page)).not.toContain('prayer/2027-06-11/imsak');
  expect(await listScheduledIds(page)).toContain('prayer/2027-06-10/night');
});

test('asks for the permission when a city is chosen, not at launch', async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: '/times' });
  await page.getByRole('button', { name: t('prayerTimes.chooseCity') }).click();
  expect(await page.evaluate(() => window.notificationSystem.getState().isGranted)).toBe(false);

  await page.getByRole('radio', { name: 'Adana' }).click();

  await expect
    .poll(async () => (await listScheduledNotifications(page))[0]?.body)
    .toContain('Adana');
});

test('opens the times from a tapped prayer notification', async ({ openDevice, t }) => {
  const { page } = await openSettingsAt(openDevice, '2027-06-10T13:10+03:00');
  await expect.poll(() => listScheduledIds(page)).toContain('prayer/2027-06-10/noon');
  await page.clock.fastForward('00:05:00');

  await pressNotification(page, 'prayer/2027-06-10/noon');

  await expect(page.getByRole('tab', { name: t('common.tabs.Times') })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test("opens a tapped notification's screen from a cold start, above the tabs", async ({
  openDevice,
  t,
}) => {
  const saying = buildSaying(1);
  await storeSayings([saying]);

  const { page } = await openDevice({
    storage: createSystemStorage({ launchPath: `/sayings/${saying.id}` }),
  });

  await expect(page).toHaveURL(new RegExp(`/sayings/${saying.id}$`));
  await page.getByRole('button', { name: t('common.back') }).click();
  await expect(page.getByRole('heading', { name: t('common.appName') })).toBeVisible();
});

test('plans for 08:00 the saying that Home shows', async ({ openDevice }) => {
  await storeSayings([1, 2, 3].map((index) => buildSaying(index, { text: `Metin ${index}` })));

  const { page } = await openDevice({ time: '2027-06-10T07:00+03:00', storage: grantedStorage });

  const homeText = await page.getByText(/^Metin \d$/).innerText();
  await expect
    .poll(async () => (await listScheduledNotifications(page))[0])
    .toMatchObject({
      deliverAt: Date.parse('2027-06-10T08:00+03:00'),
      body: expect.stringContaining(homeText),
    });
});

test("removes one of a holy day's reminders with its toggle", async ({ openDevice, t }) => {
  const { id, ...holyDay } = buildHolyDayOn('2027-08-13');
  await adminFirestore.doc(`holyDays/${id}`).set(holyDay);
  const { page } = await openDevice({
    path: `/holy-days/${id}`,
    time: '2027-06-10T12:00+03:00',
    storage: grantedStorage,
  });
  await expect.poll(() => listScheduledIds(page)).toHaveLength(3);

  await page.getByRole('switch', { name: t('notifications.holyDayToggles.dayBefore') }).click();

  await expect
    .poll(async () => (await listScheduledIds(page)).sort())
    .toEqual([`holyDay/${id}/morning`, `holyDay/${id}/weekBefore`]);
});

test('plans a reminder for a held section', async ({ openDevice }) => {
  await seedReadings();

  const { page } = await openDevice({ user: testLogins.user, storage: grantedStorage });

  await expect
    .poll(() => listScheduledNotifications(page))
    .toMatchObject([{ title: 'Haftalık hatim', body: 'Yarın son gün. Sizdeki cüz: 7.' }]);
});
