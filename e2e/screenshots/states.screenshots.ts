// The loading and failed states that the areas' own scripts do not reach.
import { storeReading } from '../../dev/seed/readingDocuments';
import { buildSaying } from '../../dev/testing/buildSaying';
import { createPrayerDaysStorage, ISTANBUL } from '../../dev/testing/prayerTimes';
import { multiplyDocuments } from '../../dev/testing/storeDocuments';
import { storeSayings } from '../../dev/testing/storeSayings';
import { testLogins } from '../../dev/testLogins';
import { PAGE_SIZE } from '../../src/services/firebase/reads';
import {
  createDevice,
  getControl,
  runSteps,
  skipTimeoutsUntilVisible,
  openScenario,
} from '../support/faults';
import { getVisibleText } from '../support/locators';
import { expect, test } from '../support/screenshotFixtures';

const inStaffArea = (tapKey) => ({
  login: testLogins.staff,
  path: '/profile',
  tapKeys: ['staff.title', tapKey],
});
const inRamadan = (...tapKeys) => ({
  storage: createPrayerDaysStorage(ISTANBUL.id, ['2027-02']),
  time: '2027-02-15T14:20+03:00',
  path: '/times',
  tapKeys,
});

const SCREENS = {
  store: { path: '/library', tapKeys: ['library.segments.store'] },
  recordings: { path: '/library', tapKeys: ['library.segments.audio'] },
  reader: { path: '/books/book/read' },
  order: { path: '/orders/order' },
  saying: { path: '/sayings/saying' },
  'holy-day': { path: '/holy-days/day' },
  privacy: { path: '/privacy' },
  month: inRamadan('prayerTimes.table.title', 'prayerTimes.table.nextMonth'),
  imsakiye: inRamadan('prayerTimes.ramadan.openImsakiye'),
  'staff-orders': inStaffArea('staff.orders'),
  'staff-inbox': inStaffArea('staff.inbox'),
  'staff-content': inStaffArea('staff.holyDays.title'),
  'staff-foundation': inStaffArea('staff.foundation.title'),
};

for (const [name, { tapKeys = [], ...screen }] of Object.entries(SCREENS)) {
  test(`${name} while the server does not answer`, async ({ openDevice, capture, t }) => {
    const device = await createDevice(openDevice, screen);
    await device.stallConnections();
    await runSteps(device, { ...screen, taps: tapKeys.map((key) => t(key)) });
    await device.page.getByRole('heading').first().waitFor();
    await capture(`${name}-loading`);

    await skipTimeoutsUntilVisible(device, getControl(device, t('common.retry')));
    await capture(`${name}-failed`);
  });
}

test('a screen that throws', async ({ openDevice, capture, t }) => {
  await storeSayings([buildSaying(1)]);
  const device = await openDevice({ path: '/sayings' });
  await getVisibleText(device, 'Deneme metni').waitFor();
  await device.page.evaluate(() => delete String.prototype.normalize);

  await device.page.getByRole('searchbox').fill('metin');

  await getControl(device, t('common.retry')).waitFor();
  await capture('crash');
});

test('a next page that fails', async ({ openDevice, capture, t }) => {
  await storeReading();
  await multiplyDocuments('readings', PAGE_SIZE + 1);
  const device = await openScenario(openDevice, { path: '/readings' });
  await getVisibleText(device, 'Haftalık hatim').hover();
  await device.refuseConnections(['firestore']);

  await expect(async () => {
    await device.page.mouse.wheel(0, 8000);
    await device.page.clock.fastForward('00:10');
    await expect(getControl(device, t('common.retry'))).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ timeout: 15_000 });
  await capture('next-page-failed');
});

test('a sheet during its request', async ({ openDevice, capture, t }) => {
  const device = await openScenario(openDevice, {
    path: '/profile',
    taps: [t('account.deletion.action')],
  });
  await device.stallConnections(['functions']);

  await getControl(device, t('account.deletion.confirm')).click();

  await expect(getControl(device, t('common.cancel'))).toBeDisabled();
  await getControl(device, t('common.cancel')).scrollIntoViewIfNeeded();
  await capture('sheet-pending');
});
