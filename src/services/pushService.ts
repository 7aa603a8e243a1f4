// Owner: notifications
export type PushService = object;
