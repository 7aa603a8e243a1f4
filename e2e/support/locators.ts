import type { Locator, Page } from '@playwright/test';
import type { Device } from './device';

export function getButton(parent: Page | Locator, name: string | RegExp): Locator {
  return parent.getByRole('button', { name, exact: true });
}

/** Clicks the first button whose name contains `text`, such as a card or a row with a subtitle. */
export async function clickButton(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: text }).first().click();
}

/** Ignores the fields of the screens below the current one. */
export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Ignores the screens below the current one, which stay in the page. */
export function getVisibleText({ page }: Device, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}
