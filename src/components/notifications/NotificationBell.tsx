// Owner: notifications
export function NotificationBell(): null {
  return null;
}
