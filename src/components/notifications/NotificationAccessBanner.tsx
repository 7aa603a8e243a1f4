import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationAccess } from '../../hooks/notifications/useNotificationAccess';
import { useNotificationPermissionPrompt } from '../../hooks/notifications/useNotificationPermissionPrompt';
import { useSystemSettings } from '../../hooks/notifications/useSystemSettings';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { Banner } from '../Banner';

/** Says what the system withholds, with the way to allow it. Draws nothing if all is allowed. */
export function NotificationAccessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const systemSettings = useSystemSettings();
  const access = useNotificationAccess();
  const promptForPermission = useNotificationPermissionPrompt();
  const { settings, hasRequestedPermission } = useNotificationSettingsStore();

  if (!access) {
    return null;
  }
  const openSettingsAction = {
    label: t('notifications.access.openSettings'),
    onPress: systemSettings.openNotificationSettings,
  };
  if (!access.isGranted) {
    const allowAction = { label: t('notifications.access.allow'), onPress: promptForPermission };
    return (
      <Banner
        icon={BellOff}
        message={t(`notifications.access.${hasRequestedPermission ? 'blocked' : 'notRequested'}`)}
        actions={[hasRequestedPermission ? openSettingsAction : allowAction]}
      />
    );
  }

  const blockedNames = access.blockedTypes
    .filter((type) => settings[type])
    .map((type) => t(`notifications.types.${type}.title`));
  return (
    <>
      {blockedNames.length > 0 && (
        <Banner
          icon={BellOff}
          message={t('notifications.access.typesBlocked', { names: blockedNames.join(', ') })}
          actions={[openSettingsAction]}
        />
      )}
      {!access.canScheduleExactly && (
        <Banner
          icon={AlarmClockOff}
          message={t('notifications.exactAlarms.message')}
          actions={[
            {
              label: t('notifications.exactAlarms.openSettings'),
              onPress: systemSettings.openExactAlarmSettings,
            },
          ]}
        />
      )}
    </>
  );
}
