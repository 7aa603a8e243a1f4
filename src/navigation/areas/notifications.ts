// Owner: notifications
import type { ScreenLoaders } from '../routes';

export type NotificationsRoutes = { Notifications: undefined; NotificationSettings: undefined };

export const notificationsScreens: ScreenLoaders<NotificationsRoutes> = {};
