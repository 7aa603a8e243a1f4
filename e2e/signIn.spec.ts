import { applyActionCode, confirmPasswordReset } from 'firebase/auth';
import { adminAuth } from '../dev/admin';
import { createGuestClient } from '../dev/nodeClients';
import { createAccount } from '../dev/seed/accounts';
import { waitForEmailActionCode, waitForSignInCode } from '../dev/testing/accountFixtures';
import { buildTestLogin } from '../dev/testing/testUsers';
import { testLogins } from '../dev/testLogins';
import { openSignInOption, submitCredentials, tickConsentBoxes } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const { user } = testLogins;
const newcomer = { displayName: 'Fatma Şahin', email: 'fatma@example.com', password: 'uzun şifre' };

async function fillRegistrationForm(device, { displayName, email, password }) {
  const { page, t } = device;
  await openSignInOption(device, 'register');
  await getField(page, t('account.fields.displayName')).fill(displayName);
  await getField(page, t('account.fields.email')).fill(email);
  await getField(page, t('account.fields.password')).fill(password);
}

async function submitRegistration(device, details = newcomer) {
  await fillRegistrationForm(device, details);
  await tickConsentBoxes(device);
  await getButton(device.page, device.t('account.register.submit')).click();
}

async function expectSignedIn({ page, t }, { displayName }) {
  await expect(getButton(page, t('account.profile.edit'))).toBeVisible();
  await expect(page.getByText(displayName)).toBeVisible();
}

test.describe('registration', () => {
  test('signs the newcomer in and returns to the first screen', async ({ openDevice }) => {
    const device = await openDevice({ path: '/profile' });

    await submitRegistration(device);

    await expectSignedIn(device, newcomer);
  });

  test('needs the acknowledgement and the consent, both unticked', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await fillRegistrationForm(device, newcomer);

    await getButton(device.page, t('account.register.submit')).click();

    await expect(device.page.getByText(t('errors.noticeNotAcknowledged'))).toBeVisible();
    await expect(device.page.getByText(t('errors.consentRequired'))).toBeVisible();
  });

  test('says that an address is taken', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });

    await submitRegistration(device, { ...newcomer, email: user.email });

    await expect(device.page.getByText(t('errors.emailInUse'))).toBeVisible();
  });

  test('succeeds on a retry after the profile was not created', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await device.refuseConnections(['functions']);
    await submitRegistration(device);
    await expect(device.page.getByText(t('errors.unconfirmed'))).toBeVisible();
    await device.restoreConnections();

    await getButton(device.page, t('account.register.submit')).click();

    await expectSignedIn(device, newcomer);
  });

  test('completes at the next sign-in after an interruption', async ({ openDevice, t }) => {
    await adminAuth.createUser(newcomer);
    const device = await openDevice({ path: '/profile' });
    await getButton(device.page, t('common.signIn')).click();
    await submitCredentials(device, newcomer);

    await tickConsentBoxes(device);
    await getButton(device.page, t('account.register.completeSubmit')).click();

    await expectSignedIn(device, newcomer);
  });

  test('asks for verification until the mailed link is opened', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await submitRegistration(device);
    const checkButton = getButton(device.page, t('account.verification.check'));
    await checkButton.click();
    await expect(device.page.getByText(t('account.verification.notVerified'))).toBeVisible();
    const actionCode = await waitForEmailActionCode(newcomer.email, 'VERIFY_EMAIL');

    await applyActionCode(createGuestClient().auth, actionCode);
    await checkButton.click();

    await expect(checkButton).toBeHidden();
  });
});

test.describe('sign-in', () => {
  test('accepts an address typed with capitals and spaces', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await getButton(device.page, t('common.signIn')).click();

    await submitCredentials(device, { ...user, email: ' User@Example.com ' });

    await expectSignedIn(device, user);
  });

  test('gives the reason for a wrong password', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await getButton(device.page, t('common.signIn')).click();

    await submitCredentials(device, { ...user, password: 'wrong-password' });

    await expect(device.page.getByText(t('errors.wrongCredentials'))).toBeVisible();
  });

  test('works with a code sent by e-mail', async ({ openDevice, t }) => {
    const login = buildTestLogin();
    await createAccount(login);
    const device = await openDevice({ path: '/profile' });
    const { page } = device;
    await openSignInOption(device, 'withCode');
    await getField(page, t('account.fields.email')).fill(login.email);
    await getButton(page, t('account.signInCode.send')).click();

    await getField(page, t('account.signInCode.code')).fill(await waitForSignInCode(login.email));
    await getButton(page, t('common.signIn')).click();

    await expectSignedIn(device, login);
  });

  test('keeps the code’s screen open after a back press during the request', async ({
    openDevice,
    t,
  }) => {
    const login = buildTestLogin();
    await createAccount(login);
    const device = await openDevice({ path: '/profile' });
    const { page } = device;
    await openSignInOption(device, 'withCode');
    await getField(page, t('account.fields.email')).fill(login.email);
    await device.stallConnections(['functions']);
    await getButton(page, t('account.signInCode.send')).click();

    await getButton(page, t('common.back')).click();
    await device.restoreConnections();
    await waitForSignInCode(login.email);

    await expect(getField(page, t('account.signInCode.code'))).toBeVisible();
  });

  test('works with the new password after a reset', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await openSignInOption(device, 'forgotPassword');
    await getField(device.page, t('account.fields.email')).fill(user.email);
    await getButton(device.page, t('account.resetPassword.submit')).click();
    const actionCode = await waitForEmailActionCode(user.email, 'PASSWORD_RESET');
    await confirmPasswordReset(createGuestClient().auth, actionCode, 'yeni şifrem');
    await getButton(device.page, t('account.resetPassword.backToSignIn')).click();

    await submitCredentials(device, { ...user, password: 'yeni şifrem' });

    await expectSignedIn(device, user);
  });

  test('does not reveal an unknown address at a password reset', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await openSignInOption(device, 'forgotPassword');
    await getField(device.page, t('account.fields.email')).fill('unknown@example.com');

    await getButton(device.page, t('account.resetPassword.submit')).click();

    await expect(device.page.getByText(t('account.resetPassword.sentTitle'))).toBeVisible();
  });
});

test.describe('the session', () => {
  test('survives a restart offline', async ({ openDevice }) => {
    const device = await openDevice({ user, path: '/profile' });
    await expectSignedIn(device, user);

    await device.goOffline();
    await device.restart();

    await expectSignedIn(device, user);
  });

  test('leaves nothing of the user on the device after sign-out', async ({ openDevice, t }) => {
    const { page } = await openDevice({ user, path: '/readings' });
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readStorage).toContain(`user/${user.id}/`);
    await page.getByRole('tab', { name: t('common.tabs.Profile') }).click();

    await getButton(page, t('account.profile.signOut')).click();
    await getButton(page.getByRole('dialog'), t('account.profile.signOut')).click();

    await expect(page.getByText(t('account.profile.guestTitle'))).toBeVisible();
    await expect.poll(readStorage).not.toContain(user.id);
  });
});
