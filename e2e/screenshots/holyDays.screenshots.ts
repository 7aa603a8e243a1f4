import { seedHolyDays } from '../../dev/seed/holyDays';
import { runSeeds } from '../../dev/seed/seedContext';
import { expect, test } from '../support/screenshotFixtures';

test('holy days', async ({ openDevice, t, capture }) => {
  const device = await openDevice({ path: '/holy-days', time: '2027-01-10T14:20+03:00' });
  const { page } = device;
  await expect(page.getByText(t('holyDays.emptyTitle'))).toBeVisible();
  await capture('empty');

  await runSeeds([seedHolyDays]);
  const berat = page.getByRole('button', { name: t('holyDays.names.berat') }).first();
  await expect(berat).toBeVisible();
  await capture('list');

  await berat.click();
  await expect(page.getByText(t('holyDays.descriptions.berat'))).toBeVisible();
  await capture('detail', { isFullHeight: true });

  await device.open('/holy-days/unknown');
  await expect(page.getByText(t('holyDays.notFoundTitle'))).toBeVisible();
  await capture('not-found');

  await device.goOffline();
  await device.open('/holy-days');
  await expect(berat).toBeVisible();
  await capture('offline');
});

test('loading', async ({ openDevice, capture }) => {
  const device = await openDevice({ path: null });
  await device.stallConnections(['firestore']);
  await device.open('/holy-days');
  await expect(device.page.getByRole('progressbar')).toBeVisible();
  await capture('loading');
});
