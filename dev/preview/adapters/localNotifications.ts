// Owner: notifications
import type { LocalNotifications } from '../../../src/services/localNotifications';

export function createBrowserLocalNotifications(): LocalNotifications {
  return {};
}
