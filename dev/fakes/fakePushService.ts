// Owner: notifications
import type { PushService } from '../../src/services/pushService';

export function createFakePushService(): PushService {
  return {};
}
