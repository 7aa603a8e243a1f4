import sharp from 'sharp';
import { adminFirestore } from '../dev/admin';
import { createCityStorage, ISTANBUL } from '../dev/testing/prayerTimes';
import { testLogins } from '../dev/testLogins';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';

const JANUARY = { path: '/times', time: '2027-01-10T14:20+03:00' };
const RAMADAN = { path: '/times', time: '2027-02-10T14:20+03:00' };
const ISTANBUL_TIMES = [/06:51/, /08:22/, /13:16/, /15:40/, /18:01/, /19:27/];
const storage = createCityStorage(ISTANBUL.id);

const getCityButton = (page, name) => getButton(page, new RegExp(`${name}, şehri değiştir`));
const getProfile = () => adminFirestore.doc(`users/${testLogins.user.id}`);

async function waitForSavedDate(page, date) {
  await page.waitForFunction((text) => localStorage['prayerDays/tr-34']?.includes(text), date);
}

test('acceptance 1: denying location and picking a city shows six times and a countdown', async ({
  openDevice,
  t,
}) => {
  const { page } = await openDevice({ ...JANUARY, permissions: [] });

  await getButton(page, t('prayerTimes.useMyLocation')).click();
  await expect(page.getByText(t('errors.locationDenied'))).toBeVisible();
  await page.getByRole('searchbox').fill('ıstanbul');
  await page.getByRole('radio').first().click();

  await expect(page.getByRole('listitem')).toHaveText(ISTANBUL_TIMES);
  await expect(page.getByRole('timer')).toHaveText(/^01:19:\d\d$/);
});

test("acceptance 2: the day's times are shown from the cache in airplane mode", async ({
  openDevice,
}) => {
  const device = await openDevice({ ...JANUARY, storage });
  await expect(device.page.getByRole('listitem')).toHaveCount(6);

  await device.goOffline();
  await device.restart();

  await expect(device.page.getByRole('listitem')).toHaveText(ISTANBUL_TIMES);
});

test('shows saved times while the server does not answer', async ({ openDevice }) => {
  const device = await openDevice({ ...JANUARY, storage });
  await waitForSavedDate(device.page, '2027-03-31');

  await device.stallConnections();
  await device.page.clock.setSystemTime('2027-03-10T12:00+03:00');
  await device.restart();

  await expect(device.page.getByRole('listitem')).toHaveCount(6);
});

test('loads the times when the connection returns', async ({ openDevice, t }) => {
  const device = await openDevice({ ...JANUARY, storage, path: null });
  await device.goOffline();
  await device.open('/times');
  await expect(device.page.getByText(t('prayerTimes.unavailableOffline'))).toBeVisible();

  await device.goOnline();

  await expect(device.page.getByRole('listitem')).toHaveText(ISTANBUL_TIMES);
});

test("a phone in Berlin that shows İstanbul counts to İstanbul's instant", async ({
  openDevice,
}) => {
  const time = '2027-01-10T12:20+01:00';

  const { page } = await openDevice({ path: '/times', time, storage, timezoneId: 'Europe/Berlin' });

  await expect(page.getByRole('timer')).toHaveText(/^01:19:\d\d$/);
});

test('uses the location to choose a city, and stores only the city', async ({ openDevice, t }) => {
  const geolocation = { latitude: 50.92127, longitude: 6.95828 };
  const { page } = await openDevice({ ...JANUARY, geolocation, permissions: ['geolocation'] });

  await getButton(page, t('prayerTimes.useMyLocation')).click();

  await expect(getCityButton(page, 'Köln')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('50.92');
});

test('finds a city abroad and shows its country', async ({ openDevice }) => {
  const { page } = await openDevice({ ...JANUARY, storage });
  await getCityButton(page, 'İstanbul').click();

  await page.getByRole('searchbox').fill('munchen');
  await page.getByRole('radio', { name: 'Münih Almanya' }).click();

  await expect(getCityButton(page, 'Münih')).toBeVisible();
});

test('searches the provinces offline', async ({ openDevice, t }) => {
  const device = await openDevice(JANUARY);
  await getButton(device.page, t('prayerTimes.chooseCity')).click();
  await device.goOffline();

  await device.page.getByRole('searchbox').fill('igdir');

  await expect(device.page.getByRole('radio')).toHaveText([/Iğdır/]);
});

test("saves a signed-in user's choice to the profile", async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: '/times', user: testLogins.user });

  await getButton(page, t('prayerTimes.chooseCity')).click();
  await page.getByRole('radio', { name: 'Adana' }).click();

  await expect.poll(async () => (await getProfile().get()).get('cityId')).toBe('tr-01');
});

test("takes the profile's city on a new device", async ({ openDevice }) => {
  await getProfile().update({ cityId: 'gn-2886242' });

  const { page } = await openDevice({ path: '/times', user: testLogins.user });

  await expect(getCityButton(page, 'Köln')).toBeVisible();
});

test('pages the month table past the cache', async ({ openDevice, t }) => {
  const { page } = await openDevice({ ...JANUARY, storage });
  await getButton(page, t('prayerTimes.table.title')).click();

  await getButton(page, t('prayerTimes.table.nextMonth')).click({ clickCount: 3, delay: 20 });

  await expect(page.getByRole('listitem', { name: /Nisan/ })).toHaveCount(30);
});

test('lists the whole of Ramadan across both months', async ({ openDevice, t }) => {
  const { page } = await openDevice({ path: '/times', time: '2027-03-05T12:00+03:00', storage });

  await getButton(page, t('prayerTimes.ramadan.openImsakiye')).click();

  const rows = getButton(page, /^\d+\. gün/);
  await expect(rows).toHaveCount(29);
  await expect(rows.first()).toHaveAccessibleName(/^1. gün, 8 Şubat/);
  await expect(rows.last()).toHaveAccessibleName(/^29. gün, 8 Mart/);
});

test("shares a Ramadan day's card as an image", async ({ openDevice, t }) => {
  const { page } = await openDevice({ ...RAMADAN, storage });
  await getButton(page, t('prayerTimes.ramadan.openImsakiye')).click();
  await getButton(page, /^5\. gün/).click();
  await expect(page.getByText('12 Şubat 2027 Cuma · Ramazan’ın 5. günü')).toBeVisible();

  const download = page.waitForEvent('download');
  await getButton(page, /^Paylaş$/).click();

  const image = await sharp(await (await download).path()).metadata();
  expect(image).toMatchObject({ format: 'png', width: 1050 });
});
