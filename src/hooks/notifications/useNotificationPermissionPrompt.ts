import { create } from 'zustand';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { useRequestNotificationPermission } from './useNotificationAccess';

/** Android 14 withholds exact alarms by default, and has no dialog that asks for them. */
export const useExactAlarmPromptStore = create(() => ({ isOpen: false }));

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
