import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isInQuietHours } from '../../features/notifications/notificationSettings';
import {
  DEFAULT_HOLY_DAY_REMINDERS,
  HOLY_DAY_REMINDERS,
} from '../../features/notifications/reminderTimes';
import { useNotificationPermissionPrompt } from '../../hooks/notifications/useNotificationPermissionPrompt';
import {
  changeHolyDayReminders,
  changeNotificationSettings,
  useNotificationSettingsStore,
} from '../../store/notificationSettingsStore';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { ToggleRow } from '../ListRow';
import { SectionTitle } from '../SectionTitle';
import { NotificationAccessBanner } from './NotificationAccessBanner';

interface HolyDayReminderTogglesProps {
  holyDayId: string;
}

export function HolyDayReminderToggles({ holyDayId }: HolyDayReminderTogglesProps): ReactElement {
  const { t } = useTranslation();
  const promptForPermission = useNotificationPermissionPrompt();
  const { settings, remindersByHolyDayId } = useNotificationSettingsStore();
  const reminders = remindersByHolyDayId[holyDayId] ?? DEFAULT_HOLY_DAY_REMINDERS;
  const enableAction = {
    label: t('notifications.holyDayToggles.enable'),
    onPress: () => changeNotificationSettings({ holyDay: true }),
  };

  return (
    <>
      <SectionTitle title={t('notifications.holyDayToggles.title')} />
      {settings.holyDay ? (
        <NotificationAccessBanner />
      ) : (
        <Banner
          icon={BellOff}
          message={t('notifications.holyDayToggles.typeOff')}
          actions={[enableAction]}
        />
      )}
      <Card hasRows>
        {HOLY_DAY_REMINDERS.map(({ name, time }) => (
          <ToggleRow
            key={name}
            title={t(`notifications.holyDayToggles.${name}`)}
            subtitle={t(
              `notifications.holyDayToggles.${isInQuietHours(settings, time) ? 'quietTime' : 'time'}`,
              { time },
            )}
            isOn={reminders[name]}
            isDisabled={!settings.holyDay}
            onChange={(isOn) => {
              changeHolyDayReminders(holyDayId, { [name]: isOn });
              if (isOn) {
                promptForPermission();
              }
            }}
          />
        ))}
      </Card>
    </>
  );
}
