import { testLogins } from '../../dev/testLogins';
import type { Device } from './device';
import type { OpenDevice } from './fixtures';
import { clickButton } from './locators';

/** Signs in as staff and opens the staff area from Profile. */
export async function openStaffArea(openDevice: OpenDevice): Promise<Device> {
  const device = await openDevice({ user: testLogins.staff, path: '/profile' });
  await clickButton(device.page, device.t('staff.title'));
  return device;
}
