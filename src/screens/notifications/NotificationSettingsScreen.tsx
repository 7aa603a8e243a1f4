import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { NotificationAccessBanner } from '../../components/notifications/NotificationAccessBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import {
  NOTIFICATION_TYPES,
  type NotificationType,
} from '../../features/notifications/notificationSettings';
import { DAILY_SAYING_TIME } from '../../features/notifications/reminderTimes';
import { useNotificationPermissionPrompt } from '../../hooks/notifications/useNotificationPermissionPrompt';
import { useSendTestNotification } from '../../hooks/notifications/useSendTestNotification';
import { useErrorToast } from '../../hooks/useErrorToast';
import type { ScreenProps } from '../../navigation/routes';
import { useCityStore } from '../../store/cityStore';
import {
  changeNotificationSettings,
  useNotificationSettingsStore,
} from '../../store/notificationSettingsStore';
import { showToast } from '../../store/toastStore';
import { QuietHoursCard } from './QuietHoursCard';

export function NotificationSettingsScreen({
  navigation,
}: ScreenProps<'NotificationSettings'>): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const settings = useNotificationSettingsStore((state) => state.settings);
  const hasCity = useCityStore(({ city }) => city !== null);
  const promptForPermission = useNotificationPermissionPrompt();
  const testNotification = useSendTestNotification();

  function toggleType(type: NotificationType, isOn: boolean): void {
    changeNotificationSettings({ [type]: isOn });
    if (isOn) {
      promptForPermission();
    }
  }

  function sendTestNotification(): void {
    testNotification.mutate(undefined, {
      onSuccess: () => showToast(t('notifications.test.sent')),
      onError: showError,
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('notifications.settingsTitle')} />}>
      <NotificationAccessBanner />
      <Card hasRows>
        {NOTIFICATION_TYPES.map((type) => (
          <ToggleRow
            key={type}
            title={t(`notifications.types.${type}.title`)}
            subtitle={t(`notifications.types.${type}.description`, { time: DAILY_SAYING_TIME })}
            isOn={settings[type]}
            onChange={(isOn) => toggleType(type, isOn)}
          />
        ))}
      </Card>
      {settings.prayer && !hasCity && (
        <Banner
          tone="neutral"
          message={t('notifications.prayer.cityRequired')}
          actions={[
            {
              label: t('notifications.prayer.chooseCity'),
              onPress: () => navigation.navigate('CityPicker'),
            },
          ]}
        />
      )}
      <QuietHoursCard />
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('notifications.test.send')}
        isLoading={testNotification.isPending}
        onPress={sendTestNotification}
      />
    </Screen>
  );
}
