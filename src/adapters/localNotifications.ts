// Owner: notifications
import type { LocalNotifications } from '../services/localNotifications';

export function createLocalNotifications(): LocalNotifications {
  return {};
}
