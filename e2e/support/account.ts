import type { Device } from './device';
import { getButton, getField } from './locators';

export async function submitCredentials(
  { page, t }: Device,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await getField(page, t('account.fields.email')).fill(email);
  await getField(page, t('account.fields.password')).fill(password);
  await getButton(page, t('common.signIn')).click();
}

export async function tickConsentBoxes({ page, t }: Device): Promise<void> {
  await page.getByRole('checkbox', { name: t('account.register.acknowledgement') }).click();
  await page.getByRole('checkbox', { name: t('account.register.consent') }).click();
}

/** Starts on the Profile tab of a guest. */
export async function openSignInOption(
  { page, t }: Device,
  option: 'register' | 'withCode' | 'forgotPassword',
): Promise<void> {
  await getButton(page, t('common.signIn')).click();
  await getButton(page, t(`account.signIn.${option}`)).click();
}

/** Starts on the Profile tab of staff. */
export async function openStaffScreen(
  { page, t }: Device,
  screen: 'members' | 'inbox',
): Promise<void> {
  await getButton(page, t('account.profile.staffArea')).click();
  await getButton(page, t(`staff.${screen}`)).click();
}

/** Starts on the Members screen, and opens the user's roles. */
export async function openUserRoles({ page, t }: Device, email: string): Promise<void> {
  await getField(page, t('account.members.search')).fill(email);
  await page.getByRole('button', { name: email }).click();
}
