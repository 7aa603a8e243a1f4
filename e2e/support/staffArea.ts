import type { Page } from '@playwright/test';
import { testLogins } from '../../dev/testLogins';
import type { Device } from './device';
import type { OpenDevice } from './fixtures';

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

/** Signs in as staff and opens the staff area from Profile. */
export async function openStaffArea(openDevice: OpenDevice): Promise<Device> {
  const device = await openDevice({ user: testLogins.staff, path: '/profile' });
  await clickButton(device.page, device.t('staff.title'));
  return device;
}
