import { seedHolyDays } from '../../dev/seed/holyDays';
import { seedReadings } from '../../dev/seed/readings';
import { seedSayings } from '../../dev/seed/sayings';
import { runSeeds } from '../../dev/seed/seedContext';
import { createCityStorage } from '../../dev/testing/prayerTimes';
import { testLogins } from '../../dev/testLogins';
import { test } from '../support/screenshotFixtures';

test('first run without a network', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: null });
  await device.goOffline();
  await device.open();
  await device.page.getByText(t('errors.offline')).first().waitFor();
  await capture('first-run-offline');
});

test('loading', async ({ openDevice, capture }) => {
  const device = await openDevice({ path: null, storage: createCityStorage('tr-34') });
  await device.stallConnections();
  await device.open();
  await device.page.getByRole('progressbar').first().waitFor();
  await capture('loading');
});

test('first run', async ({ openDevice, capture, t }) => {
  await runSeeds([seedSayings, seedHolyDays]);
  const { page } = await openDevice();
  await page.getByRole('button', { name: t('sayings.addFavourite') }).waitFor();
  await page.getByRole('progressbar').last().waitFor({ state: 'detached' });
  await capture('first-run');
});

test('signed in, with a city and a reading', async ({ openDevice, capture, t }) => {
  await runSeeds([seedSayings, seedHolyDays, seedReadings]);
  const device = await openDevice({ user: testLogins.user, storage: createCityStorage('tr-34') });
  await device.page.getByRole('button', { name: t('sayings.addFavourite') }).waitFor();
  await device.page.getByRole('progressbar').last().waitFor({ state: 'detached' });
  await capture('signed-in');
});
