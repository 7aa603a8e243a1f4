// Owner: notifications
export type LocalNotifications = object;
