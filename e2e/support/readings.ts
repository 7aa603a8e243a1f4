import type { Locator } from '@playwright/test';
import type { SectionState } from '../../src/features/readings/section';
import type { Device } from './device';
import { getButton } from './locators';

/** A section's cell in the grid; with `state`, only while the section is in that state. */
export function getCell({ page, t }: Device, sectionNumber: number, state?: SectionState): Locator {
  const title = t('readings.sectionTitle', { sectionNumber });
  const stateLabel = state ? t(`readings.states.${state}`) : '';
  return page.locator(`[aria-label^="${title}, ${stateLabel}"]`).filter({ visible: true });
}

export function getSheet({ page }: Device): Locator {
  return page.getByRole('dialog');
}

export function getSheetButton(device: Device, name: string): Locator {
  return getButton(getSheet(device), name);
}

/** Opens a section's sheet and presses its buttons in order. */
export async function pressInSectionSheet(
  device: Device,
  sectionNumber: number,
  ...buttonNames: string[]
): Promise<void> {
  await getCell(device, sectionNumber).click();
  for (const buttonName of buttonNames) {
    await getSheetButton(device, buttonName).click();
  }
}

/** Opens the reading's menu and presses its buttons in order. */
export async function pressInReadingMenu(device: Device, ...buttonNames: string[]): Promise<void> {
  await device.page.getByRole('button', { name: device.t('common.more') }).click();
  for (const buttonName of buttonNames) {
    await getSheetButton(device, buttonName).click();
  }
}

export async function fillReadingForm(
  { page, t }: Device,
  { title, intention }: { title: string; intention: string },
): Promise<void> {
  await page.getByRole('textbox', { name: t('readings.form.title') }).fill(title);
  await page.getByRole('textbox', { name: t('readings.form.intention') }).fill(intention);
}

export async function assignSection(
  device: Device,
  sectionNumber: number,
  name: string,
): Promise<void> {
  const { t } = device;
  await pressInSectionSheet(device, sectionNumber, t('readings.section.assign'));
  await getSheet(device).getByRole('textbox').fill(name);
  await getSheetButton(device, t('readings.section.confirmAssign')).click();
}
