// Owner: notifications
export function useNotificationPermissionPrompt(): () => void {
  return () => {};
}
