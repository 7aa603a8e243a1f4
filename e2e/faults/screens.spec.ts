import { storeSeller } from '../../dev/testing/orderFixtures';
import { sampleSeller } from '../../dev/testing/orderSamples';
import {
  createCityStorage,
  createPrayerDaysStorage,
  ISTANBUL,
} from '../../dev/testing/prayerTimes';
import { testLogins } from '../../dev/testLogins';
import { getTranslator } from '../../src/i18n/locales/translate';
import { fillOrderForm } from '../support/checkout';
import {
  createDevice,
  FAULTS,
  getControl,
  openScenario,
  runSteps,
  skipTimeoutsUntilVisible,
} from '../support/faults';
import {
  holyDay,
  inOrderReview,
  inReading,
  inStaffArea,
  inStore,
  saying,
  SEEDED_TEXT,
  seeds,
} from '../support/faultScenarios';
import { expect, test } from '../support/fixtures';
import { getVisibleText } from '../support/locators';
import { BOOK_ID } from '../support/readerBooks';
import { downloadAndRead } from '../support/readerDriver';

const t = getTranslator('tr');
const { user, member } = testLogins;

async function expectContentAfterRetry(device, content = SEEDED_TEXT) {
  const retryButton = getControl(device, t('common.retry'));
  await device.restoreConnections();
  // A live screen can recover by itself, which removes the button.
  await retryButton.evaluateAll(([button]) => button?.click());

  await expect(getVisibleText(device, content)).toBeVisible();
}

const SCREEN_CASES = {
  Home: { seed: seeds.saying, path: '/' },
  'the readings': { seed: seeds.reading, path: '/readings' },
  'a reading': inReading(),
  'the prayer times': {
    storage: createCityStorage(ISTANBUL.id),
    path: '/times',
    content: t('prayerTimes.names.sunrise'),
  },
  'a month of prayer times': {
    storage: createPrayerDaysStorage(ISTANBUL.id, ['2027-01']),
    time: '2027-01-10T14:20+03:00',
    path: '/times',
    taps: [t('prayerTimes.table.title'), t('prayerTimes.table.nextMonth')],
    content: /^28$/,
  },
  'the imsakiye': {
    storage: createPrayerDaysStorage(ISTANBUL.id, ['2027-02']),
    time: '2027-02-15T14:20+03:00',
    path: '/times',
    taps: [t('prayerTimes.ramadan.openImsakiye')],
    content: t('prayerTimes.ramadan.dayNumber', { day: 29 }),
  },
  'a city search': {
    path: '/times',
    taps: [t('prayerTimes.chooseCity')],
    inputs: { [t('prayerTimes.cityPicker.search')]: 'senden' },
    content: 'Bayern',
  },
  'the holy days': { seed: seeds.holyDay, path: '/holy-days' },
  'a holy day': { seed: seeds.holyDay, path: `/holy-days/${holyDay.id}` },
  'the sayings': { seed: seeds.saying, path: '/sayings' },
  'a saying': { seed: seeds.saying, path: `/sayings/${saying.id}` },
  'the free books': { seed: seeds.freeBook, path: '/library' },
  'a free book': { seed: seeds.freeBook, path: `/books/${BOOK_ID}` },
  'the reader of a book that is not downloaded': {
    seed: seeds.freeBook,
    path: `/books/${BOOK_ID}/read`,
  },
  'the recordings': {
    seed: seeds.recording,
    path: '/library',
    taps: [t('library.segments.audio')],
  },
  'the store': inStore(),
  'the orders': { seed: seeds.order, path: '/orders' },
  'an order': { path: '/orders/missing', content: t('orders.detail.notFoundTitle') },
  'the notifications': {
    seed: seeds.record,
    path: '/notifications',
    content: t('notifications.orderStatus.shipped'),
  },
  'the privacy notice': { seed: storeSeller, path: '/privacy', content: sampleSeller.name },
  'the staff’s orders': { ...inStaffArea(t('staff.orders')), seed: seeds.order },
  'the staff’s inbox': { ...inStaffArea(t('staff.inbox')), seed: seeds.feedback },
  'the staff’s sayings': { ...inStaffArea(t('staff.sayings.title')), seed: seeds.saying },
  'the staff’s holy days': { ...inStaffArea(t('staff.holyDays.title')), seed: seeds.holyDay },
  'the staff’s books': { ...inStaffArea(t('staff.books.title')), seed: seeds.store },
  'the staff’s recordings': {
    ...inStaffArea(t('staff.audioRecords.title')),
    seed: seeds.recording,
  },
  'a staff search': {
    ...inStaffArea(t('staff.sayings.title')),
    seed: seeds.saying,
    inputs: { [t('staff.sayings.search')]: SEEDED_TEXT },
  },
  'the foundation’s form': {
    ...inStaffArea(t('staff.foundation.title')),
    content: t('staff.foundation.introduction'),
  },
  'the members': { ...inStaffArea(t('staff.members')), content: member.email },
};

test.describe('during an outage, a screen offers a retry, and loads after it', () => {
  for (const [name, screen] of Object.entries(SCREEN_CASES)) {
    test(name, async ({ openDevice }) => {
      const device = await createDevice(openDevice, screen);

      for (const fault of FAULTS) {
        // The app is closed while the fault changes, or it could load in between.
        await device.open('about:blank');
        await device[fault]();
        await runSteps(device, screen);
        await skipTimeoutsUntilVisible(device, getControl(device, t('common.retry')));
      }

      await expectContentAfterRetry(device, screen.content);
    });
  }
});

/** Screens that only a loaded screen leads to. The outage starts before the tap on `openLabel`. */
const INNER_SCREEN_CASES = {
  'a reading’s holders': {
    ...inReading(t('common.more')),
    openLabel: t('readings.menu.holders'),
    content: member.displayName,
  },
  'a store book': { ...inStore(), openLabel: SEEDED_TEXT, content: t('orders.terms.title') },
  'the order form': {
    ...inStore(SEEDED_TEXT),
    openLabel: t('orders.store.order'),
    content: t('orders.form.address'),
  },
  'the order review': {
    ...inStore(SEEDED_TEXT, t('orders.store.order')),
    prepare: fillOrderForm,
    openLabel: t('orders.form.continue'),
    content: t('orders.review.submit'),
  },
  'the order confirmation': {
    ...inOrderReview(),
    servers: ['firestore'],
    openLabel: t('orders.review.submit'),
    content: t('orders.confirmation.number'),
  },
  'an order’s contract': {
    seed: seeds.order,
    path: '/orders',
    taps: [SEEDED_TEXT],
    openLabel: t('orders.detail.contract'),
    content: t('orders.detail.acceptedAt'),
  },
  'a staff order': {
    ...inStaffArea(t('staff.orders')),
    seed: seeds.order,
    openLabel: SEEDED_TEXT,
    content: t('orders.staff.actions.confirmed.label'),
  },
};

const LOCAL_SCREEN_CASES = {
  Profile: { path: '/profile', content: user.displayName },
  About: { path: '/profile', taps: [t('account.about.title')], content: 'GeoNames' },
  'the notification settings': {
    path: '/notifications/settings',
    content: t('notifications.types.order.title'),
  },
  'the provinces': { path: '/times', taps: [t('prayerTimes.chooseCity')], content: 'Adana' },
  'the staff’s menu': { ...inStaffArea(), content: t('staff.audioRecords.title') },
};

for (const fault of FAULTS) {
  test.describe(`after ${fault}`, () => {
    for (const [name, screen] of Object.entries(INNER_SCREEN_CASES)) {
      test(`${name} offers a retry, and loads after the outage`, async ({ openDevice }) => {
        const device = await openScenario(openDevice, screen);
        const openControl = getControl(device, screen.openLabel);
        await openControl.waitFor();

        await device[fault](screen.servers);
        await openControl.click();
        await skipTimeoutsUntilVisible(device, getControl(device, t('common.retry')));

        await expectContentAfterRetry(device, screen.content);
        await expect(getControl(device, t('common.retry'))).toBeHidden();
      });
    }

    for (const [name, screen] of Object.entries(LOCAL_SCREEN_CASES)) {
      test(`${name} opens without the server`, async ({ openDevice }) => {
        const device = await createDevice(openDevice, screen);
        await device[fault]();

        await runSteps(device, screen);

        await expect(getVisibleText(device, screen.content)).toBeVisible();
      });
    }

    test('a downloaded book opens without the server', async ({ openDevice }) => {
      const device = await openScenario(openDevice, { seed: seeds.freeBook, path: '/library' });
      const reader = await downloadAndRead(device);
      await device[fault]();

      await reader.restart();

      await reader.expectWord('c1w0');
    });
  });
}
