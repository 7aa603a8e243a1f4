import { storeReading } from '../../dev/seed/readingDocuments';
import { buildSampleReadings, seedReadings } from '../../dev/seed/readings';
import { testLogins } from '../../dev/testLogins';
import {
  getCell,
  getSheet,
  getSheetButton,
  pressInReadingMenu,
  pressInSectionSheet,
} from '../support/readings';
import { expect, test } from '../support/screenshotFixtures';

const { user, member, staff } = testLogins;
const samples = buildSampleReadings();

test('guest', async ({ openDevice, t, capture }) => {
  const device = await openDevice({ path: '/readings' });
  await expect(device.page.getByText(t('readings.guest.message'))).toBeVisible();
  await capture('list-guest');

  await device.open('/readings/weekly');
  await expect(device.page.getByText(t('readings.guest.invitedMessage'))).toBeVisible();
  await capture('detail-guest');
});

test('lists', async ({ openDevice, t, capture }) => {
  const { page } = await openDevice({ user: member, path: '/readings' });
  await expect(page.getByText(t('readings.list.open.emptyTitle'))).toBeVisible();
  await capture('list-empty');

  await seedReadings();
  await expect(page.getByText('Berat Kandili hatmi')).toBeVisible();
  await capture('list-open');

  await page.getByRole('tab', { name: t('readings.list.joined.label') }).click();
  await expect(page.getByText('Berat Kandili hatmi')).toBeVisible();
  await capture('list-joined');

  await page.getByRole('tab', { name: t('readings.list.ended.label') }).click();
  await expect(page.getByText(t('readings.status.completed'))).toBeVisible();
  await capture('list-ended');

  await page.getByText(t('readings.status.completed')).click();
  await expect(page.getByText(t('readings.detail.completedMessage'))).toBeVisible();
  await capture('detail-completed');
});

test('participant', async ({ openDevice, t, capture }) => {
  const device = await openDevice({
    user,
    path: `/readings/${await storeReading(samples.weekly)}`,
  });
  await expect(getCell(device, 7)).toBeVisible();
  await capture('detail');

  await getCell(device, 14).click();
  await capture('section-free');
  await getSheetButton(device, t('common.cancel')).click();

  await getCell(device, 9).click();
  await capture('section-taken');
  await getSheetButton(device, t('common.close')).click();

  await getCell(device, 1).click();
  await capture('section-finished');
  await getSheetButton(device, t('common.cancel')).click();

  await getCell(device, 7).click();
  await capture('section-own');
  await getSheetButton(device, t('readings.section.release')).click();
  await capture('section-release');
  await getSheetButton(device, t('common.cancel')).click();

  await device.goOffline();
  await device.restart();
  await expect(device.page.getByText(t('common.offline')).first()).toBeVisible();
  await capture('detail-offline');

  await getCell(device, 14).click();
  await capture('section-offline');
  await getSheetButton(device, t('common.cancel')).click();

  await pressInReadingMenu(device, t('readings.menu.report'));
  await capture('report');
});

test('limit, with the longest text', async ({ openDevice, t, capture }) => {
  await storeReading({
    title: 'Merhum Hacı Abdurrahman Efendi ve bütün geçmişlerimiz için kırkıncı gün hatmi',
    intention: 'Vefat eden büyüklerimizin ruhuna, hastalarımızın şifasına. '.repeat(5).trim(),
    holdings: [{ holder: user, taken: [11, 24, 30] }],
  });
  const device = await openDevice({ user, path: '/readings' });
  const card = device.page.getByRole('button', { name: 'Merhum' });
  await expect(card).toBeVisible();
  await capture('list-long-text');

  await card.click();
  await expect(getCell(device, 3)).toBeVisible();
  await capture('detail-long-text', { isFullHeight: true });

  await getCell(device, 3).click();
  await expect(getSheet(device)).toContainText(t('errors.sectionLimitReached'));
  await capture('section-limit');
});

test('organiser', async ({ openDevice, t, capture }) => {
  const device = await openDevice({
    user: member,
    path: `/readings/${await storeReading(samples.weekly)}`,
  });
  const { page } = device;

  await getCell(device, 23).click();
  await expect(getSheet(device)).toContainText('Hatice Çelik');
  await capture('section-assigned');
  await getSheetButton(device, t('common.cancel')).click();

  await pressInSectionSheet(device, 14, t('readings.section.assign'));
  await capture('section-assign');
  await getSheetButton(device, t('common.cancel')).click();

  await pressInReadingMenu(device);
  await capture('menu');
  await getSheetButton(device, t('readings.menu.close')).click();
  await capture('menu-close');
  await getSheetButton(device, t('common.cancel')).click();

  await pressInReadingMenu(device, t('readings.menu.holders'));
  await expect(page.getByText('Emine Şahin')).toBeVisible();
  await capture('holders');
  await page.getByRole('button', { name: t('common.back') }).click();

  await pressInReadingMenu(device, t('readings.menu.edit'));
  await capture('form-edit');
});

test('new reading', async ({ openDevice, t, capture }) => {
  const { page } = await openDevice({ user: member, path: '/readings' });
  await page.getByRole('button', { name: t('readings.list.newReading') }).click();
  await capture('form');

  await page.getByRole('button', { name: t('readings.form.create') }).click();
  await expect(page.getByText(t('errors.invalidIntention'))).toBeVisible();
  await capture('form-errors');

  await page.getByRole('button', { name: t('common.chooseDate') }).click();
  await capture('form-due-date');
});

test('closed, erased and missing readings', async ({ openDevice, t, capture }) => {
  const readingId = await storeReading({
    title: '',
    intention: '',
    createdBy: null,
    status: 'closed',
  });
  const device = await openDevice({ user: staff, path: `/readings/${readingId}` });
  await expect(getCell(device, 1)).toBeVisible();
  await capture('detail-closed-erased');

  await pressInReadingMenu(device, t('readings.menu.remove'));
  await capture('menu-remove');
  await getSheetButton(device, t('common.cancel')).click();

  await pressInReadingMenu(device, t('readings.menu.holders'));
  await expect(device.page.getByText(t('readings.holders.emptyTitle'))).toBeVisible();
  await capture('holders-empty');

  await device.open('/readings/missing');
  await expect(device.page.getByText(t('readings.detail.notFoundTitle'))).toBeVisible();
  await capture('detail-not-found');
});

test('loading and failure', async ({ openDevice, t, capture }) => {
  const device = await openDevice({ user, path: '/profile' });
  await expect(device.page.getByText(user.displayName)).toBeVisible();
  await device.stallConnections(['firestore']);

  await device.open('/readings');
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await capture('list-loading');

  await device.open('/readings/weekly');
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await capture('detail-loading');

  await device.goOffline();
  await expect(device.page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await capture('detail-error');
});
