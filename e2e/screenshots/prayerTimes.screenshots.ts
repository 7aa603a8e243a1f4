import { seedHolyDays } from '../../dev/seed/holyDays';
import { runSeeds } from '../../dev/seed/seedContext';
import { createCityStorage, ISTANBUL, TROMSO } from '../../dev/testing/prayerTimes';
import { expect, test } from '../support/screenshotFixtures';

const time = '2027-01-10T14:20+03:00';
const storage = createCityStorage(ISTANBUL.id);

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('choosing a city', async ({ openDevice, t, capture }) => {
  const device = await openDevice({ path: '/times', time, permissions: [] });
  const { page } = device;
  await expect(page.getByText(t('prayerTimes.locationNote'))).toBeVisible();
  await capture('no-city');

  await pressButton(page, t('prayerTimes.useMyLocation'));
  await expect(page.getByText(t('errors.locationDenied'))).toBeVisible();
  await capture('picker-denied');

  await page.getByRole('searchbox').fill('senden');
  await expect(page.getByText('Bayern')).toBeVisible();
  await capture('picker-search');

  await page.getByRole('searchbox').fill('qqqq');
  await expect(page.getByText(t('common.noResults'))).toBeVisible();
  await capture('picker-no-results');

  await device.goOffline();
  await page.getByRole('searchbox').fill('ka');
  await expect(page.getByText(t('prayerTimes.cityPicker.searchUnavailable'))).toBeVisible();
  await capture('picker-offline');

  await page.getByRole('radio').first().click();
  await expect(page.getByText(t('prayerTimes.unavailableMessage'))).toBeVisible();
  await capture('unavailable');
});

test('the day and the month', async ({ openDevice, t, capture }) => {
  await runSeeds([seedHolyDays]);
  const device = await openDevice({ path: null, time, storage });
  const { page } = device;
  await device.stallConnections(['functions']);
  await device.open('/times');
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await capture('loading');

  await device.restoreConnections();
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('times');

  await device.open('/');
  await expect(page.getByText(t('holyDays.names.berat'))).toBeVisible();
  await capture('home');

  await device.open('/times');
  await pressButton(page, t('prayerTimes.table.title'));
  await expect(page.getByRole('listitem', { name: t('prayerTimes.today') })).toBeVisible();
  await capture('month');

  await device.goOffline();
  await pressButton(page, t('prayerTimes.table.previousMonth'));
  await pressButton(page, t('prayerTimes.table.previousMonth'));
  await expect(page.getByRole('heading', { name: t('common.noConnection') })).toBeVisible();
  await capture('month-offline');
});

test('the polar night', async ({ openDevice, capture }) => {
  const { page } = await openDevice({
    path: '/times',
    time: '2026-12-21T23:00+01:00',
    storage: createCityStorage(TROMSO.id),
  });
  await expect(page.getByRole('timer')).toBeVisible();
  await capture('times-polar');
});

test('Ramadan', async ({ openDevice, t, capture }) => {
  const { page } = await openDevice({ path: '/times', time: '2027-02-15T14:20+03:00', storage });
  await expect(page.getByText(t('prayerTimes.until.iftar'))).toBeVisible();
  await capture('ramadan', { isFullHeight: true });

  await pressButton(page, t('prayerTimes.ramadan.openImsakiye'));
  await expect(
    page.getByText(t('prayerTimes.ramadan.dayNumber', { day: 29 }), { exact: true }),
  ).toBeAttached();
  await capture('imsakiye');

  await page.getByText(t('prayerTimes.today')).click();
  await expect(page.getByText(t('prayerTimes.ramadan.greeting'))).toBeVisible();
  await capture('share-sheet');

  const download = page.waitForEvent('download');
  await pressButton(page, t('common.share'));
  await (await download).saveAs(`screenshots/prayerTimes/${test.info().project.name}/card.png`);
});
