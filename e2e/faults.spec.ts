import { readProfile, waitForSignInCode } from '../dev/testing/accountFixtures';
import { createTestUser } from '../dev/testing/testUsers';
import { testLogins } from '../dev/testLogins';
import { getTranslator } from '../src/i18n/locales/translate';
import { getMiniPlayer, getRecordingCard } from './support/audio';
import {
  CALL_CASES,
  SCREEN_CASES,
  SEEDED_TEXT,
  seeds,
  TRANSACTION_CASES,
} from './support/faultCases';
import {
  createDevice,
  expectInputsKept,
  FAULTS,
  getControl,
  openScenario,
  readFieldValues,
  runSteps,
  skipTimeoutsUntilVisible,
  submitUnderFault,
} from './support/faults';
import { expect, test } from './support/fixtures';
import { getBookButton } from './support/library';
import { getField, getVisibleText } from './support/locators';

const t = getTranslator('tr');
const { user, member } = testLogins;

test.describe('during an outage, a screen offers a retry, and loads after it', () => {
  for (const [name, screen] of Object.entries(SCREEN_CASES)) {
    test(name, async ({ openDevice }) => {
      const device = await createDevice(openDevice, screen);
      const retryButton = getControl(device, t('common.retry'));

      for (const fault of FAULTS) {
        // The app is closed while the fault changes, or it could load in between.
        await device.open('about:blank');
        await device[fault]();
        await runSteps(device, screen);
        await skipTimeoutsUntilVisible(device, retryButton);
      }
      await device.restoreConnections();
      // A live screen can recover by itself, which removes the button.
      await retryButton.evaluateAll(([button]) => button?.click());

      await expect(getVisibleText(device, screen.content ?? SEEDED_TEXT)).toBeVisible();
    });
  }
});

test.describe('a call that is refused, and then lands after its timeout, is stored once', () => {
  for (const [name, call] of Object.entries(CALL_CASES)) {
    test(name, async ({ openDevice }) => {
      const device = await openScenario(openDevice, call);
      const submitButton = getControl(device, call.submitLabel);

      await submitUnderFault(device, submitButton, 'refuseConnections', 'functions');
      await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
      await submitUnderFault(device, submitButton, 'stallConnections', 'functions');
      await expect(getVisibleText(device, t('errors.unconfirmed'))).toBeVisible();
      await expectInputsKept(device, call);
      await device.restoreConnections();
      await expect.poll(call.read).toEqual(call.expected);

      if (call.result) {
        await expect(getVisibleText(device, call.result)).toBeVisible();
      } else {
        await submitButton.click();
        await expect(submitButton).toBeHidden();
      }
      expect(await call.read()).toEqual(call.expected);
    });
  }
});

for (const fault of FAULTS) {
  test.describe(`after ${fault}`, () => {
    for (const [name, write] of Object.entries(TRANSACTION_CASES)) {
      test(`${name} is stored only by a second attempt`, async ({ openDevice }) => {
        const device = await openScenario(openDevice, write);
        const submitButton = getControl(device, write.submitLabel);

        await submitUnderFault(device, submitButton, fault, 'firestore');
        await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
        await expectInputsKept(device, write);
        await device.restoreConnections();
        await submitButton.click({ trial: true });
        expect(await write.read()).not.toEqual(write.expected);
        await submitButton.click();

        await expect.poll(write.read).toEqual(write.expected);
      });
    }

    test('a password reset succeeds at a second attempt', async ({ openDevice }) => {
      const device = await openScenario(openDevice, {
        login: null,
        path: '/profile',
        taps: [t('common.signIn'), t('account.signIn.forgotPassword')],
        inputs: { [t('account.fields.email')]: user.email },
      });
      const submitButton = getControl(device, t('account.resetPassword.submit'));

      await submitUnderFault(device, submitButton, fault, 'auth');
      await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
      await device.restoreConnections();
      await submitButton.click();

      await expect(getVisibleText(device, t('account.resetPassword.sentTitle'))).toBeVisible();
    });

    test('a reading’s holders load at a retry', async ({ openDevice }) => {
      const device = await openScenario(openDevice, {
        ...SCREEN_CASES['a reading'],
        taps: [t('common.more')],
      });

      await submitUnderFault(
        device,
        getControl(device, t('readings.menu.holders')),
        fault,
        'functions',
      );
      await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
      await device.restoreConnections();
      await getControl(device, t('common.retry')).click();

      await expect(getVisibleText(device, member.displayName)).toBeVisible();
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

test('a sign-in code stays usable after Auth refused the connection', async ({ openDevice }) => {
  const { email } = await createTestUser();
  const device = await openScenario(openDevice, {
    login: null,
    path: '/profile',
    taps: [t('common.signIn'), t('account.signIn.withCode')],
    inputs: { [t('account.fields.email')]: email },
  });
  await getControl(device, t('account.signInCode.send')).click();
  await getField(device.page, t('account.signInCode.code')).fill(await waitForSignInCode(email));
  const submitButton = getControl(device, t('common.signIn'));
  await submitUnderFault(device, submitButton, 'refuseConnections', 'auth');
  await getVisibleText(device, t('errors.unreachable')).waitFor();

  await device.restoreConnections();
  await submitButton.click();

  await expect(getControl(device, t('account.profile.signOut'))).toBeVisible();
});

test('a stalled recording stops loading', async ({ openDevice }) => {
  const device = await openScenario(openDevice, SCREEN_CASES['the recordings']);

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
  const device = await openScenario(openDevice, SCREEN_CASES.Home);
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
