import { storeReading } from '../../dev/seed/readingDocuments';
import { readProfile } from '../../dev/testing/accountFixtures';
import { testLogins } from '../../dev/testLogins';
import { getTranslator } from '../../src/i18n/locales/translate';
import { PAGE_SIZE } from '../../src/services/firebase/reads';
import { getMiniPlayer, getRecordingCard } from '../support/audio';
import {
  FAULTS,
  getControl,
  openScenario,
  readFieldValues,
  runSteps,
  submitUnderFault,
} from '../support/faults';
import { SEEDED_TEXT, seeds } from '../support/faultScenarios';
import { expect, test } from '../support/fixtures';
import { getBookButton } from '../support/library';
import { getVisibleText } from '../support/locators';
import { downloadAndRead } from '../support/readerDriver';

const t = getTranslator('tr');
const { user } = testLogins;

for (const fault of FAULTS) {
  test.describe(`after ${fault}`, () => {
    test('the nearest city is found at a second attempt', async ({ openDevice }) => {
      const device = await openScenario(openDevice, {
        path: '/times',
        taps: [t('prayerTimes.chooseCity')],
      });
      await device.context.grantPermissions(['geolocation']);
      await device.context.setGeolocation({ latitude: 41.01, longitude: 28.97 });
      const locateButton = getControl(device, t('prayerTimes.useMyLocation'));

      await submitUnderFault(device, locateButton, fault, 'functions');
      await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
      await device.restoreConnections();
      await locateButton.click();

      await expect(device.page.getByRole('timer')).toBeVisible();
    });

    test('reading progress uploads after the outage', async ({ openDevice }) => {
      const device = await openScenario(openDevice, { seed: seeds.freeBook, path: '/library' });
      const reader = await downloadAndRead(device);
      await device[fault]();
      await reader.openChapter('Bölüm 3');
      await reader.expectWord('c3w0');
      await device.page.clock.fastForward('01:00');

      await device.restoreConnections();

      await expect(async () => {
        await device.page.clock.fastForward('00:30');
        await expect
          .poll(() => readFieldValues('readingProgress', 'chapter'), { timeout: 1000 })
          .toEqual([2]);
      }).toPass({ timeout: 15_000 });
    });

    test('a download succeeds at a second attempt', async ({ openDevice }) => {
      const device = await openScenario(openDevice, { seed: seeds.freeBook, path: '/library' });

      await submitUnderFault(
        device,
        getBookButton(device, 'download', SEEDED_TEXT),
        fault,
        'media',
      );
      await expect(getVisibleText(device, t('errors.downloadInterrupted'))).toBeVisible();
      await device.restoreConnections();
      await getControl(device, t('common.retry')).click();

      await expect(getBookButton(device, 'read', SEEDED_TEXT)).toBeVisible();
    });
  });
}

test('a stalled recording stops loading', async ({ openDevice }) => {
  const device = await openScenario(openDevice, {
    seed: seeds.recording,
    path: '/library',
    taps: [t('library.segments.audio')],
  });

  await submitUnderFault(
    device,
    getRecordingCard(device, SEEDED_TEXT),
    'stallConnections',
    'media',
  );

  await expect(getMiniPlayer(device, SEEDED_TEXT)).toContainText(t('audio.statuses.failed'));
});

test('a city and a setting chosen during a long outage sync after it', async ({ openDevice }) => {
  const device = await openScenario(openDevice, { path: '/notifications/settings' });
  const readOrderSettings = () => readFieldValues('notificationPrefs', 'order');
  await expect.poll(readOrderSettings).toEqual([true]);
  await device.refuseConnections(['firestore']);
  await device.page.getByRole('switch', { name: t('notifications.types.order.title') }).click();
  await runSteps(device, { path: '/times', taps: [t('prayerTimes.chooseCity')] });
  await device.page.getByRole('radio', { name: 'Adana' }).click();
  for (let minute = 0; minute < 8; minute++) {
    await device.page.clock.fastForward('01:00');
  }

  await device.restoreConnections();

  await expect(async () => {
    await device.page.clock.fastForward('00:05');
    expect(await readOrderSettings()).toEqual([false]);
    expect(await readProfile(user.id)).toMatchObject({ cityId: 'tr-01' });
  }).toPass({ intervals: [200], timeout: 15_000 });
});

test('Home loads after every entry of the app’s storage is damaged', async ({ openDevice }) => {
  const device = await openScenario(openDevice, { seed: seeds.saying, path: '/' });
  await getVisibleText(device, SEEDED_TEXT).waitFor();
  await device.page.addInitScript(() => {
    for (const [key, json] of Object.entries(localStorage)) {
      if (json.startsWith('{"version"')) {
        localStorage.setItem(key, json.slice(0, -2));
      }
    }
  });

  await device.restart();

  await expect(getVisibleText(device, SEEDED_TEXT)).toBeVisible();
});

test('a next page that fails offers a retry at the end of the list', async ({ openDevice }) => {
  const device = await openScenario(openDevice, {
    seed: () =>
      Promise.all(
        Array.from({ length: PAGE_SIZE + 1 }, () => storeReading({ title: SEEDED_TEXT })),
      ),
    path: '/readings',
  });
  await getVisibleText(device, SEEDED_TEXT).hover();
  const retryButton = getControl(device, t('common.retry'));
  await device.refuseConnections(['firestore']);

  await expect(async () => {
    await device.page.mouse.wheel(0, 4000);
    await device.page.clock.fastForward('00:10');
    await expect(retryButton).toBeInViewport({ timeout: 200 });
    await expect(device.page.getByText(SEEDED_TEXT).last()).toBeInViewport({ timeout: 200 });
  }).toPass({ timeout: 15_000 });
});
