import type { NotificationContent } from './notificationContent';
import type { NotificationEvent } from './notificationRecord';

export interface PushPayload extends NotificationContent {
  /** The id of the record in `notifications`. It stays the same when a send is retried. */
  notificationId: string;
  pushToken: string;
}

/** Delivery to a closed app. A vendor's implementation has a half on each side. */
export interface PushService {
  /** Asks the vendor for this device's token, which arrives through `onToken`. */
  register(): Promise<void>;
  /** Calls `listener` with each new token. Returns a function that unsubscribes. */
  onToken(listener: (token: string) => void): () => void;
  /** A rejected send is retried. */
  send(userId: string, type: NotificationEvent['type'], payload: PushPayload): Promise<void>;
}

/** The half that runs in the app. */
export type PushClient = Pick<PushService, 'register' | 'onToken'>;

/** The half that runs in the functions. */
export type PushSender = Pick<PushService, 'send'>;
