// Owner: notifications
export function useNotificationSync(): void {}
