import { useTranslation } from 'react-i18next';
import { showToast } from '../../store/toastStore';
import { useServices } from '../useServices';

interface SystemSettings {
  openNotificationSettings: () => void;
  openExactAlarmSettings: () => void;
}

/** Opens a page of the system's settings, or says how to get there if the phone has no such page. */
export function useSystemSettings(): SystemSettings {
  const { t } = useTranslation();
  const { localNotifications } = useServices();
  const showFailure = (): void => showToast(t('notifications.access.settingsNotOpened'));
  return {
    openNotificationSettings: () => void localNotifications.openSystemSettings().catch(showFailure),
    openExactAlarmSettings: () =>
      void localNotifications.openExactAlarmSettings().catch(showFailure),
  };
}
