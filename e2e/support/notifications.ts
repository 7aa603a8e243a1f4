import type { Page } from '@playwright/test';
import type { FakeSystemState } from '../../dev/fakes/fakeLocalNotifications';
import { SYSTEM_STATE_KEY } from '../../dev/preview/adapters/localNotifications';
import { buildPrayerDays } from '../../dev/testing/notificationFixtures';
import { createCityStorage } from '../../dev/testing/prayerTimes';
import type {
  LocalNotification,
  PlannedNotification,
} from '../../src/features/notifications/localNotification';

/** `openDevice`'s `storage` for a phone whose notification system starts in `state`. */
export function createSystemStorage(state: Partial<FakeSystemState>): Record<string, unknown> {
  return { [SYSTEM_STATE_KEY]: state };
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

/** `openDevice`'s `storage` for İstanbul with saved days: imsak at 06:10 and night at 22:30. */
export function createPrayerStorage(firstDate: string, dayCount = 30): Record<string, unknown> {
  const days = buildPrayerDays(firstDate, dayCount, (date, time) =>
    Date.parse(`${date}T${time}+03:00`),
  );
  return {
    ...createCityStorage('tr-34'),
    'prayerDays/tr-34': { version: 1, value: days },
  };
}
