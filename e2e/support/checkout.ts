import type { Locator } from '@playwright/test';
import { sampleBook, sampleDetails } from '../../dev/testing/orderSamples';
import { testLogins, type TestLogin } from '../../dev/testLogins';
import type { Device } from './device';
import type { OpenDevice } from './fixtures';
import { clickButton, getButton } from './locators';
import { openStaffArea } from './staffArea';

export async function openStore({ page, t }: Device): Promise<void> {
  await page.getByText(t('library.segments.store'), { exact: true }).click();
}

export async function openOrderForm(
  openDevice: OpenDevice,
  user: TestLogin = testLogins.user,
): Promise<Device> {
  const device = await openDevice({ user, path: '/library' });
  await openStore(device);
  await clickButton(device.page, sampleBook.title);
  await getButton(device.page, device.t('orders.store.order')).click();
  return device;
}

export function getOrderField(
  { page, t }: Device,
  name: 'fullName' | 'phone' | 'address' | 'city',
): Locator {
  return page.getByLabel(t(`orders.form.${name}`), { exact: true });
}

export async function fillOrderForm(device: Device): Promise<void> {
  await getOrderField(device, 'phone').fill('(0532) 123-4567');
  await getOrderField(device, 'address').fill(sampleDetails.address);
  await getOrderField(device, 'city').fill(sampleDetails.city);
}

export function submitOrderForm({ page, t }: Device): Promise<void> {
  return clickButton(page, t('orders.form.continue'));
}

/** Takes the test user to the contract for one copy of the sample book. */
export async function openOrderReview(openDevice: OpenDevice): Promise<Device> {
  const device = await openOrderForm(openDevice);
  await fillOrderForm(device);
  await submitOrderForm(device);
  await device.page.getByRole('checkbox').waitFor();
  return device;
}

export function getOrderButton({ page, t }: Device): Locator {
  return page.getByRole('button', { name: t('orders.review.submit') });
}

export async function acceptAndOrder(device: Device): Promise<void> {
  await device.page.getByRole('checkbox').click();
  await getOrderButton(device).click();
}

export async function openStaffOrders(openDevice: OpenDevice): Promise<Device> {
  const device = await openStaffArea(openDevice);
  await clickButton(device.page, device.t('staff.orders'));
  return device;
}
