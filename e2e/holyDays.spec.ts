import { adminFirestore } from '../dev/admin';
import { seedHolyDays } from '../dev/seed/holyDays';
import { runSeeds } from '../dev/seed/seedContext';
import { expect, test } from './support/fixtures';

const NEW_YEAR = { path: '/holy-days', time: '2027-01-01T12:00+03:00' };

const getCard = (page, name) => page.getByRole('button', { name });

test.beforeEach(() => runSeeds([seedHolyDays]));

test('lists upcoming days with both dates and the days remaining', async ({ openDevice }) => {
  const { page } = await openDevice(NEW_YEAR);

  await expect(getCard(page, /gün sonra/).first()).toHaveText(
    '4OcakMiraç Kandili26 Recep 14483 gün sonra',
  );
});

test("shows the list and a day's description offline", async ({ openDevice, t }) => {
  const device = await openDevice(NEW_YEAR);
  await expect(getCard(device.page, '14 Şaban 1448')).toBeVisible();
  await device.goOffline();
  await device.restart();

  await getCard(device.page, '14 Şaban 1448').click();

  await expect(device.page.getByText(t('holyDays.descriptions.berat'))).toBeVisible();
});

test('drops a day that staff retire', async ({ openDevice }) => {
  const { page } = await openDevice(NEW_YEAR);
  await expect(getCard(page, '14 Şaban 1448')).toBeVisible();

  await adminFirestore.doc('holyDays/1448-berat').update({ active: false });

  await expect(getCard(page, '14 Şaban 1448')).toBeHidden();
});

test('opens a link to a day that has passed', async ({ openDevice, t }) => {
  const { page } = await openDevice({ ...NEW_YEAR, path: '/holy-days/1448-mevlid' });

  await expect(page.getByText(t('holyDays.past'))).toBeVisible();
});
