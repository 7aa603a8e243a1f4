// Owner: notifications
export const notifications = {};

export const notificationsErrors = {};
