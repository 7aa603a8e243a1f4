import { adminAuth } from '../../dev/admin';
import { createAccount } from '../../dev/seed/accounts';
import { waitForSignInCode } from '../../dev/testing/accountFixtures';
import { buildTestLogin, createTestUser } from '../../dev/testing/testUsers';
import { testLogins } from '../../dev/testLogins';
import { getTranslator } from '../../src/i18n/locales/translate';
import { REQUEST_TIMEOUT_MS } from '../../src/services/firebase/client';
import { submitCredentials, tickConsentBoxes } from '../support/account';
import {
  createDevice,
  expectInputsKept,
  FAULTS,
  getControl,
  openScenario,
  readFieldValues,
  runSteps,
  submitUnderFault,
} from '../support/faults';
import { TYPED_TEXT } from '../support/faultScenarios';
import { expect, test } from '../support/fixtures';
import { getField, getVisibleText } from '../support/locators';

const t = getTranslator('tr');
const { user } = testLogins;

const newcomer = { displayName: TYPED_TEXT, email: 'new@example.com', password: 'uzun şifre' };

function inSignIn(...taps) {
  return { login: null, path: '/profile', taps: [t('common.signIn'), ...taps] };
}

function inUnverifiedProfile() {
  const login = buildTestLogin({ isEmailVerified: false });
  return { seed: () => createAccount(login), login, path: '/profile' };
}

async function enterSignInCode(openDevice) {
  const { email } = await createTestUser();
  const device = await openScenario(openDevice, {
    ...inSignIn(t('account.signIn.withCode')),
    inputs: { [t('account.fields.email')]: email },
  });
  await getControl(device, t('account.signInCode.send')).click();
  const code = await waitForSignInCode(email);
  await getField(device.page, t('account.signInCode.code')).fill(code);
  return { device, email, code };
}

const AUTH_CASES = {
  'a sign-in': {
    ...inSignIn(),
    inputs: {
      [t('account.fields.email')]: user.email,
      [t('account.fields.password')]: user.password,
    },
    submitLabel: t('common.signIn'),
    result: t('account.profile.signOut'),
  },
  'a registration': {
    ...inSignIn(t('account.signIn.register')),
    inputs: {
      [t('account.fields.displayName')]: newcomer.displayName,
      [t('account.fields.email')]: newcomer.email,
      [t('account.fields.password')]: newcomer.password,
    },
    prepare: tickConsentBoxes,
    submitLabel: t('account.register.submit'),
    result: t('account.profile.signOut'),
  },
  'a password reset': {
    ...inSignIn(t('account.signIn.forgotPassword')),
    inputs: { [t('account.fields.email')]: user.email },
    submitLabel: t('account.resetPassword.submit'),
    result: t('account.resetPassword.sentTitle'),
  },
  'a verification check': {
    ...inUnverifiedProfile(),
    submitLabel: t('account.verification.check'),
    result: t('account.verification.notVerified'),
  },
  'a verification link': {
    ...inUnverifiedProfile(),
    submitLabel: t('account.verification.resend'),
    result: t('account.verification.resent'),
  },
};

for (const fault of FAULTS) {
  test.describe(`after ${fault}`, () => {
    for (const [name, request] of Object.entries(AUTH_CASES)) {
      test(`${name} succeeds at a second attempt`, async ({ openDevice }) => {
        const device = await openScenario(openDevice, request);
        const submitButton = getControl(device, request.submitLabel);

        await submitUnderFault(device, submitButton, fault, 'auth');
        await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
        await expectInputsKept(device, request);
        await device.restoreConnections();
        await submitButton.click();

        await expect(getVisibleText(device, request.result)).toBeVisible();
      });
    }

    test('an interrupted registration completes at a second attempt', async ({ openDevice }) => {
      const device = await openScenario(openDevice, {
        ...inSignIn(),
        seed: () => adminAuth.createUser(newcomer),
        prepare: (signInDevice) => submitCredentials(signInDevice, newcomer),
      });
      await tickConsentBoxes(device);
      const submitButton = getControl(device, t('account.register.completeSubmit'));

      await submitUnderFault(device, submitButton, fault, 'functions');
      await expect(getVisibleText(device, t('errors.unconfirmed'))).toBeVisible();
      await device.restoreConnections();
      await submitButton.click();

      await expect(getControl(device, t('account.profile.signOut'))).toBeVisible();
    });

    test('a sign-in code is sent at a second attempt', async ({ openDevice }) => {
      const { email } = await createTestUser();
      const device = await openScenario(openDevice, {
        ...inSignIn(t('account.signIn.withCode')),
        inputs: { [t('account.fields.email')]: email },
      });
      const submitButton = getControl(device, t('account.signInCode.send'));

      await submitUnderFault(device, submitButton, fault, 'functions');
      await expect(getVisibleText(device, t('errors.unconfirmed'))).toBeVisible();
      await device.restoreConnections();
      await submitButton.click();

      await expect(getField(device.page, t('account.signInCode.code'))).toBeVisible();
    });

    test('of Auth, a sign-in code stays usable', async ({ openDevice }) => {
      const { device } = await enterSignInCode(openDevice);
      const submitButton = getControl(device, t('common.signIn'));

      await submitUnderFault(device, submitButton, fault, 'auth');
      await getVisibleText(device, t('errors.unreachable')).waitFor();
      await device.restoreConnections();
      await submitButton.click();

      await expect(getControl(device, t('account.profile.signOut'))).toBeVisible();
    });

    // A redemption that runs after its timeout uses up the first code.
    test('of the functions, a new sign-in code works', async ({ openDevice }) => {
      const { device, email, code } = await enterSignInCode(openDevice);
      const submitButton = getControl(device, t('common.signIn'));
      await submitUnderFault(device, submitButton, fault, 'functions');
      await getVisibleText(device, t('errors.unconfirmed')).waitFor();
      await device.restoreConnections();

      await getControl(device, t('account.signInCode.resend')).click();
      await getVisibleText(device, t('account.signInCode.resent')).waitFor();
      await expect.poll(() => waitForSignInCode(email)).not.toBe(code);
      await getField(device.page, t('account.signInCode.code')).fill(
        await waitForSignInCode(email),
      );
      await submitButton.click();

      await expect(getControl(device, t('account.profile.signOut'))).toBeVisible();
    });

    test('a user can sign out', async ({ openDevice }) => {
      const signOutLabel = t('account.profile.signOut');
      const device = await openScenario(openDevice, { path: '/profile', taps: [signOutLabel] });
      // The settings sync only once Auth has started.
      await expect.poll(() => readFieldValues('notificationPrefs', 'userId')).toEqual([user.id]);
      await device[fault]();

      await getControl(device, signOutLabel).click();

      await expect(getVisibleText(device, t('account.profile.guestTitle'))).toBeVisible();
    });
  });
}

test('a sign-out gives up while Auth has been stalled since the start', async ({ openDevice }) => {
  const signOutLabel = t('account.profile.signOut');
  const scenario = { path: '/profile', taps: [signOutLabel, signOutLabel] };
  const device = await createDevice(openDevice, scenario);
  await device.stallConnections(['auth']);
  await runSteps(device, scenario);

  await device.page.clock.fastForward(REQUEST_TIMEOUT_MS);

  await expect(getVisibleText(device, t('errors.unreachable'))).toBeVisible();
});
