// Owner: notifications
import type * as tr from '../tr/notifications';

export const notifications: typeof tr.notifications = {};

export const notificationsErrors: typeof tr.notificationsErrors = {};
