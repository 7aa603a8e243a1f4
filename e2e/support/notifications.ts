import type { Page } from '@playwright/test';
import type { FakeSystemState } from '../../dev/fakes/fakeLocalNotifications';
import { SYSTEM_STATE_KEY } from '../../dev/preview/adapters/localNotifications';
import type {
  LocalNotification,
  PlannedNotification,
} from '../../src/features/notifications/localNotification';

/** `openDevice`'s `storage` for a phone whose notification system starts in `state`. */
export function createSystemStorage(state: Partial<FakeSystemState>): Record<string, unknown> {
  return { [SYSTEM_STATE_KEY]: state };
}

/** Grants the permission on an open device, as the phone's settings would. */
export async function grantNotifications(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await window.notificationSystem.openSystemSettings();
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

export function listScheduledNotifications(page: Page): Promise<PlannedNotification[]> {
  return page.evaluate(() => window.notificationSystem.getState().scheduled);
}

export function listDisplayedNotifications(page: Page): Promise<LocalNotification[]> {
  return page.evaluate(() => window.notificationSystem.getState().displayed);
}

export function pressNotification(page: Page, id: string): Promise<void> {
  return page.evaluate((notificationId) => window.notificationSystem.press(notificationId), id);
}
