import type { NotificationContent } from './notificationContent';
import type { NotificationType } from './notificationSettings';

export interface LocalNotification extends NotificationContent {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  type: NotificationType;
}

export interface PlannedNotification extends LocalNotification {
  /** Epoch milliseconds. */
  deliverAt: number;
}
