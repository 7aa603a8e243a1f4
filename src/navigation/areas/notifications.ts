import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenLoaders } from '../routes';

export type NotificationsRoutes = { Notifications: undefined; NotificationSettings: undefined };

export const notificationsScreens: ScreenLoaders<NotificationsRoutes> = {
  Notifications: () => NotificationsScreen,
  NotificationSettings: () => NotificationSettingsScreen,
};
