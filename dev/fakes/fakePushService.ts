import type { NotificationEvent } from '../../src/features/notifications/notificationRecord';
import type { PushPayload, PushService } from '../../src/features/notifications/pushService';

export const FAKE_PUSH_TOKEN = 'fake-push-token';

export interface FakePushService extends PushService {
  /** The sends that succeeded, oldest first. */
  sends: { userId: string; type: NotificationEvent['type']; payload: PushPayload }[];
  failNextSends(count: number): void;
  delaySends(delayMs: number): void;
}

/** Records sends in memory and delivers nothing. */
export function createFakePushService(): FakePushService {
  const sends: FakePushService['sends'] = [];
  const tokenListeners = new Set<(token: string) => void>();
  let remainingFailureCount = 0;
  let sendDelayMs = 0;

  return {
    sends,
    failNextSends(count) {
      remainingFailureCount = count;
    },
    delaySends(delayMs) {
      sendDelayMs = delayMs;
    },
    async register() {
      tokenListeners.forEach((listener) => listener(FAKE_PUSH_TOKEN));
    },
    onToken(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    async send(userId, type, payload) {
      await new Promise<void>((resolve) => setTimeout(resolve, sendDelayMs));
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`push ${payload.notificationId} failed, as failNextSends requested`);
      }
      sends.push({ userId, type, payload });
    },
  };
}
