import type {
  LocalNotification,
  PlannedNotification,
} from '../features/notifications/localNotification';
import type { NotificationType } from '../features/notifications/notificationSettings';

/** What the system lets the app do. Only Android withholds exact alarms or blocks one channel. */
export interface NotificationAccess {
  /** False before the first request too: Android does not tell that from a refusal. */
  isGranted: boolean;
  canScheduleExactly: boolean;
  blockedTypes: NotificationType[];
}

export interface LocalNotifications {
  getAccess(): Promise<NotificationAccess>;
  /** Resolves when the user has answered, or at once if the system no longer asks. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Creates or renames Android's channel for each type. A notification needs its channel. */
  setUpChannels(getName: (type: NotificationType) => string): Promise<void>;
  listScheduled(): Promise<Pick<PlannedNotification, 'id' | 'deliverAt'>[]>;
  /** Replaces any scheduled notification that has one of the ids. */
  schedule(notifications: PlannedNotification[]): Promise<void>;
  cancelScheduled(ids: string[]): Promise<void>;
  display(notification: LocalNotification): Promise<void>;
  /** Removes the scheduled and the displayed notifications of `types`. */
  removeAll(types: NotificationType[]): Promise<void>;
  /** Reports the path of each tapped notification, including one that started the app. */
  subscribeToPresses(listener: (path: string) => void): () => void;
  /** Call once, at start-up. Android runs `onDelivery` after each delivery to a closed app. */
  registerBackgroundHandler(onDelivery: () => Promise<void>): void;
}
