import { storeReading } from '../dev/seed/readingDocuments';
import {
  backdateDeletionRequest,
  readProfile,
  storeFeedback,
} from '../dev/testing/accountFixtures';
import { storeSeller } from '../dev/testing/orderFixtures';
import { sampleSeller } from '../dev/testing/orderSamples';
import { testLogins } from '../dev/testLogins';
import { deleteDueAccounts } from '../functions/src/account/deleteDueAccounts';
import { DAY_MS } from '../src/features/common/dates';
import { openStaffScreen, openUserRoles, submitCredentials } from './support/account';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/locators';

const { user, member, staff } = testLogins;
const FEEDBACK_TEXT = 'Yazılar <b>biraz</b> daha büyük olabilir mi?';

async function requestDeletion({ page, t }) {
  await getButton(page, t('account.deletion.action')).click();
  await getButton(page, t('account.deletion.confirm')).click();
  await expect(getButton(page, t('account.deletion.cancel'))).toBeVisible();
}

async function toggleRole(device, email, role) {
  await openStaffScreen(device, 'members');
  await openUserRoles(device, email);
  await device.page.getByRole('switch', { name: device.t(`account.roles.${role}`) }).click();
  await getButton(device.page, device.t('common.save')).click();
}

test('acceptance 12: a deletion can be cancelled on day 5, and ends sign-in after 30 days', async ({
  openDevice,
  t,
}) => {
  const device = await openDevice({ user, path: '/profile' });
  const { page } = device;

  await requestDeletion(device);
  await backdateDeletionRequest(user.id, 5);
  await deleteDueAccounts(Date.now());
  await getButton(page, t('account.deletion.cancel')).click();
  await expect(getButton(page, t('account.deletion.cancel'))).toBeHidden();
  expect((await readProfile(user.id)).status).toBe('active');

  await requestDeletion(device);
  await deleteDueAccounts(Date.now() + 30 * DAY_MS);
  await getButton(page, t('common.signIn')).click();
  await submitCredentials(device, user);
  await expect(page.getByText(t('errors.wrongCredentials'))).toBeVisible();
});

test.describe('roles', () => {
  test('an open app offers "New reading" once staff grant membership', async ({
    openDevice,
    t,
  }) => {
    const { page } = await openDevice({ user, path: '/readings' });
    await expect(page.getByRole('tab', { name: t('readings.list.open.label') })).toBeVisible();
    const newReadingButton = getButton(page, t('readings.list.newReading')).first();
    await expect(newReadingButton).toBeHidden();

    await toggleRole(await openDevice({ user: staff, path: '/profile' }), user.email, 'member');

    await expect(newReadingButton).toBeVisible();
  });

  test('an open app drops "New reading" once staff revoke membership', async ({
    openDevice,
    t,
  }) => {
    const { page } = await openDevice({ user: member, path: '/readings' });
    const newReadingButton = getButton(page, t('readings.list.newReading')).first();
    await expect(newReadingButton).toBeVisible();

    await toggleRole(await openDevice({ user: staff, path: '/profile' }), member.email, 'member');

    await expect(newReadingButton).toBeHidden();
  });

  test('newly granted staff can read the inbox without signing out', async ({ openDevice }) => {
    await storeFeedback({ text: FEEDBACK_TEXT });
    const device = await openDevice({ user, path: '/profile' });
    await expect(device.page.getByText(user.displayName)).toBeVisible();

    await toggleRole(await openDevice({ user: staff, path: '/profile' }), user.email, 'staff');
    await openStaffScreen(device, 'inbox');

    await expect(device.page.getByText(FEEDBACK_TEXT)).toBeVisible();
  });

  test('the last staff account is told why it keeps its role', async ({ openDevice, t }) => {
    const device = await openDevice({ user: staff, path: '/profile' });

    await toggleRole(device, staff.email, 'staff');

    await expect(device.page.getByText(t('errors.lastStaffAccount'))).toBeVisible();
  });
});

test.describe('Profile', () => {
  test('shows an edited name and its initials', async ({ openDevice, t }) => {
    const { page } = await openDevice({ user, path: '/profile' });
    await getButton(page, t('account.profile.edit')).click();

    await getField(page, t('account.fields.displayName')).fill(' irem  ışık ');
    await getButton(page, t('common.save')).click();

    await expect(page.getByText('irem ışık')).toBeVisible();
    await expect(page.getByText('İI', { exact: true })).toBeVisible();
  });

  test('tells a non-member whom to ask', async ({ openDevice, t }) => {
    await storeSeller();
    const { page } = await openDevice({ user, path: '/profile' });

    await getButton(page, t('account.membership.title')).click();

    await expect(getButton(page, sampleSeller.email)).toBeVisible();
  });

  test('keeps a chosen language after a restart', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await device.page.getByRole('button', { name: t('account.language.title') }).click();
    await device.page.getByRole('radio', { name: 'English' }).click();

    await device.restart();

    await expect(device.page.getByText('Welcome')).toBeVisible();
  });

  test('shows a guest the privacy notice with its controller', async ({ openDevice, t }) => {
    await storeSeller();
    const { page } = await openDevice({ path: '/profile' });

    await getButton(page, t('account.privacy.title')).click();

    await expect(page.getByText(sampleSeller.address)).toBeVisible();
  });
});

test.describe('feedback', () => {
  async function sendFeedback({ page, t }) {
    await getButton(page, t('account.feedback.title')).click();
    await getField(page, t('account.feedback.label')).fill(FEEDBACK_TEXT);
    await getButton(page, t('account.feedback.submit')).click();
  }

  test('from a guest appears in the open inbox, as plain text', async ({ openDevice }) => {
    const staffDevice = await openDevice({ user: staff, path: '/profile' });
    await openStaffScreen(staffDevice, 'inbox');

    await sendFeedback(await openDevice({ path: '/profile' }));

    await expect(staffDevice.page.getByText(FEEDBACK_TEXT)).toBeVisible();
  });

  test('keeps its text when sending fails', async ({ openDevice, t }) => {
    const device = await openDevice({ path: '/profile' });
    await device.refuseConnections(['functions']);

    await sendFeedback(device);

    await expect(device.page.getByText(t('errors.unconfirmed'))).toBeVisible();
    await expect(getField(device.page, t('account.feedback.label'))).toHaveValue(FEEDBACK_TEXT);
  });

  test('moves to the other segment once marked done', async ({ openDevice, t }) => {
    await storeFeedback({ text: FEEDBACK_TEXT });
    const device = await openDevice({ user: staff, path: '/profile' });
    await openStaffScreen(device, 'inbox');

    await getButton(device.page, t('account.inbox.resolve')).click();

    await expect(device.page.getByText(t('account.inbox.open.emptyTitle'))).toBeVisible();
    await device.page.getByRole('tab', { name: t('account.inbox.resolved.label') }).click();
    await expect(device.page.getByText(FEEDBACK_TEXT)).toBeVisible();
  });

  test('that reports a reading leads staff to it', async ({ openDevice, t }) => {
    const readingId = await storeReading({ title: 'Şikâyet edilen hatim' });
    await storeFeedback({ text: '', sender: user, readingId });
    const device = await openDevice({ user: staff, path: '/profile' });
    await openStaffScreen(device, 'inbox');

    await getButton(device.page, t('account.inbox.openReading')).click();

    await expect(device.page.getByRole('heading', { name: 'Şikâyet edilen hatim' })).toBeVisible();
  });
});
