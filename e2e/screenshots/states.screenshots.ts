// The loading and failed states that the areas' own scripts do not reach.
import { buildSaying } from '../../dev/testing/buildSaying';
import { createPrayerDaysStorage, ISTANBUL } from '../../dev/testing/prayerTimes';
import { storeSayings } from '../../dev/testing/storeSayings';
import { testLogins } from '../../dev/testLogins';
import { createDevice, getControl, runSteps, skipTimeoutsUntilVisible } from '../support/faults';
import { getVisibleText } from '../support/locators';
import { test } from '../support/screenshotFixtures';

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
