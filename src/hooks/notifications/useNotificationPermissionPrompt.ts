import { useExactAlarmPromptStore } from '../../store/exactAlarmPromptStore';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { useRequestNotificationPermission } from './useNotificationAccess';

/** Returns a function to call when the user has a reason to want notifications. It asks once. */
export function useNotificationPermissionPrompt(): () => void {
  const { mutateAsync: requestPermission, isPending } = useRequestNotificationPermission();

  async function promptForPermission(): Promise<void> {
    const { isGranted, canScheduleExactly } = await requestPermission();
    const { settings } = useNotificationSettingsStore.getState();
    useExactAlarmPromptStore.setState({
      isOpen: isGranted && !canScheduleExactly && settings.prayer,
    });
  }

  return () => {
    if (!isPending && !useNotificationSettingsStore.getState().hasRequestedPermission) {
      promptForPermission().catch((error) => console.warn('permission request failed', error));
    }
  };
}
