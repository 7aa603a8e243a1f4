export type { PushClient as PushService } from '../features/notifications/pushService';
