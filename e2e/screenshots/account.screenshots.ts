import { adminAuth } from '../../dev/admin';
import { createAccount } from '../../dev/seed/accounts';
import { backdateDeletionRequest, storeFeedback } from '../../dev/testing/accountFixtures';
import { storeSeller } from '../../dev/testing/orderFixtures';
import { buildTestLogin } from '../../dev/testing/testUsers';
import { testLogins } from '../../dev/testLogins';
import {
  openSignInOption,
  openStaffScreen,
  openUserRoles,
  submitCredentials,
} from '../support/account';
import { getButton, getField } from '../support/locators';
import { expect, test } from '../support/screenshotFixtures';

const { user, secondUser, staff } = testLogins;
const FULL_HEIGHT = { isFullHeight: true };

const unverifiedUser = buildTestLogin({
  displayName: 'Abdurrahman Muhammed Emin Karamustafaoğulları',
  email: 'abdurrahman.karamustafaogullari@example.com',
  isEmailVerified: false,
});

test('a guest’s screens', async ({ openDevice, capture, t }) => {
  await storeSeller();
  const { page } = await openDevice({ path: '/profile' });
  const goBack = () => getButton(page, t('common.back')).click();
  await expect(page.getByText(t('account.profile.guestTitle'))).toBeVisible();
  await capture('profile-guest');

  await getButton(page, t('account.about.title')).click();
  await expect(page.getByText('Örnek Vakfı')).toBeVisible();
  await capture('about', FULL_HEIGHT);
  await goBack();

  await getButton(page, t('account.privacy.title')).click();
  await capture('privacy-notice');
  await goBack();

  await page.getByRole('button', { name: t('account.language.title') }).click();
  await capture('language');
  await page.keyboard.press('Escape');

  await getButton(page, t('account.feedback.title')).click();
  await capture('feedback');
  await getButton(page, t('account.feedback.submit')).click();
  await expect(page.getByText(t('errors.feedbackLength'))).toBeVisible();
  await capture('feedback-invalid');
});

test('sign-in and recovery', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: '/profile' });
  const { page } = device;
  await getButton(page, t('common.signIn')).click();
  await capture('sign-in');
  await submitCredentials(device, { ...user, password: 'wrong-password' });
  await expect(page.getByText(t('errors.wrongCredentials'))).toBeVisible();
  await capture('sign-in-refused');

  await getButton(page, t('account.signIn.forgotPassword')).click();
  await capture('reset-password');
  await getButton(page, t('account.resetPassword.submit')).click();
  await expect(page.getByText(t('account.resetPassword.sentTitle'))).toBeVisible();
  await capture('reset-password-sent');
  await getButton(page, t('account.resetPassword.backToSignIn')).click();

  await getButton(page, t('account.signIn.withCode')).click();
  await capture('code-request');
  await getButton(page, t('account.signInCode.send')).click();
  await expect(getField(page, t('account.signInCode.code'))).toBeVisible();
  await capture('code-entry');
});

test('registration', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ path: '/profile' });
  const { page } = device;
  await openSignInOption(device, 'register');
  await capture('register', FULL_HEIGHT);
  await getButton(page, t('account.register.submit')).click();
  await expect(page.getByText(t('errors.consentRequired'))).toBeVisible();
  await capture('register-invalid', FULL_HEIGHT);

  const newcomer = { displayName: 'Fatma Şahin', email: 'fatma@example.com', password: '12345678' };
  await adminAuth.createUser(newcomer);
  await getButton(page, t('common.back')).click();
  await submitCredentials(device, newcomer);
  await expect(page.getByText(t('account.register.completeTitle'))).toBeVisible();
  await capture('register-interrupted');
});

test('a user’s profile', async ({ openDevice, capture, t }) => {
  await storeSeller();
  const { page } = await openDevice({ user, path: '/profile' });
  await expect(page.getByText(user.displayName)).toBeVisible();
  await capture('profile-user', FULL_HEIGHT);

  await getButton(page, t('account.membership.title')).click();
  await expect(page.getByText('vakif@example.com')).toBeVisible();
  await capture('membership');
  await page.keyboard.press('Escape');

  await getButton(page, t('account.profile.signOut')).click();
  await capture('sign-out');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('account.deletion.action')).click();
  await capture('deletion');
  await getButton(page, t('common.cancel')).click();

  await getButton(page, t('account.profile.edit')).click();
  await capture('edit-profile');
});

test('a profile with a long name and both banners', async ({ openDevice, capture, t }) => {
  await createAccount(unverifiedUser);
  await backdateDeletionRequest(unverifiedUser.id, 5);
  const { page } = await openDevice({ user: unverifiedUser, path: '/profile' });
  await expect(getButton(page, t('account.deletion.cancel'))).toBeVisible();
  await capture('profile-banners');
});

test('members', async ({ openDevice, capture, t }) => {
  await createAccount(unverifiedUser);
  await createAccount(
    buildTestLogin({
      displayName: 'Hüseyin Çelik',
      email: 'huseyin@example.com',
      isMember: true,
      isStaff: true,
    }),
  );
  const device = await openDevice({ user: staff, path: '/profile' });
  const { page } = device;
  await expect(page.getByText(staff.displayName)).toBeVisible();
  await capture('profile-staff');

  await device.stallConnections(['functions']);
  await openStaffScreen(device, 'members');
  await capture('members-loading');
  await device.restoreConnections();
  await expect(page.getByText('Hüseyin Çelik')).toBeVisible();
  await capture('members');

  await openUserRoles(device, user.email);
  await page.getByRole('switch', { name: t('account.roles.member') }).click();
  await capture('members-roles');
  await page.keyboard.press('Escape');

  await openUserRoles(device, unverifiedUser.email);
  await capture('members-unverified');
  await page.keyboard.press('Escape');

  await getField(page, t('account.members.search')).fill('unknown@');
  await expect(page.getByText(t('account.members.notFoundTitle'))).toBeVisible();
  await capture('members-not-found');

  await device.goOffline();
  await getField(page, t('account.members.search')).fill('ayse');
  await expect(page.getByText(t('errors.offline'))).toBeVisible();
  await capture('members-offline');
});

test('inbox', async ({ openDevice, capture, t }) => {
  const device = await openDevice({ user: staff, path: '/profile' });
  await openStaffScreen(device, 'inbox');
  await expect(device.page.getByText(t('account.inbox.open.emptyTitle'))).toBeVisible();
  await capture('inbox-empty');

  await storeFeedback({ text: 'Sabah namazı bildirimi çok işime yarıyor. Emeğinize sağlık.' });
  await storeFeedback({ sender: user, text: 'Kitaplıkta çocuklar için de eser bulunabilir mi?' });
  await storeFeedback({
    sender: secondUser,
    text: 'Niyette telefon numarası var.',
    readingId: 'id',
  });
  await expect(getButton(device.page, t('account.inbox.openReading'))).toBeVisible();
  await capture('inbox');

  await device.goOffline();
  await expect(device.page.getByText(t('common.offline')).last()).toBeVisible();
  await capture('inbox-offline');
});

test('resolved inbox', async ({ openDevice, capture, t }) => {
  await storeFeedback({ sender: user, text: 'Kitaplıkta çocuklar için de eser bulunabilir mi?' });
  const device = await openDevice({ user: staff, path: '/profile' });
  const { page } = device;
  await openStaffScreen(device, 'inbox');
  await getButton(page, t('account.inbox.resolve')).click();
  await expect(page.getByText(t('account.inbox.open.emptyTitle'))).toBeVisible();

  await page.getByText(t('account.inbox.resolved.label'), { exact: true }).click();
  await expect(getButton(page, t('account.inbox.reopen'))).toBeVisible();
  await capture('inbox-resolved');
});
