import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ToggleRow } from '../../components/ListRow';
import { Column, Row } from '../../components/Stack';
import type { QuietHours } from '../../features/notifications/notificationSettings';
import { listQuietHoursConflicts } from '../../features/notifications/quietHoursConflicts';
import { usePrayerDays } from '../../hooks/prayerTimes/usePrayerDays';
import {
  changeNotificationSettings,
  useNotificationSettingsStore,
} from '../../store/notificationSettingsStore';
import { spacing } from '../../theme/layout';
import { TimeField } from './TimeField';

const SUGGESTED_HOURS: QuietHours = { quietStart: '22:00', quietEnd: '06:00' };
const NO_HOURS: QuietHours = { quietStart: null, quietEnd: null };

function QuietHoursNotice(): ReactElement | null {
  const { t } = useTranslation();
  const settings = useNotificationSettingsStore((state) => state.settings);
  const conflicts = listQuietHoursConflicts(settings, usePrayerDays(), Date.now(), t);

  if (settings.quietStart === settings.quietEnd) {
    return <Banner message={t('notifications.quietHours.emptyRange')} />;
  }
  if (conflicts.length === 0) {
    return null;
  }
  const names = conflicts.map(({ label, time }) => `${label} (${time})`).join(', ');
  return (
    <Banner message={t('notifications.quietHours.conflict', { count: conflicts.length, names })} />
  );
}

export function QuietHoursCard(): ReactElement {
  const { t } = useTranslation();
  const { quietStart, quietEnd } = useNotificationSettingsStore((state) => state.settings);
  // A mistaken tap on the switch does not lose the chosen times.
  const [previousHours, setPreviousHours] = useState(SUGGESTED_HOURS);
  const isOn = quietStart !== null && quietEnd !== null;

  function toggleQuietHours(): void {
    if (isOn) {
      setPreviousHours({ quietStart, quietEnd });
    }
    changeNotificationSettings(isOn ? NO_HOURS : previousHours);
  }

  // Each change carries both times, so that a sync never joins halves of two ranges.
  return (
    <Card hasRows>
      <ToggleRow
        title={t('notifications.quietHours.title')}
        subtitle={t('notifications.quietHours.description')}
        isOn={isOn}
        onChange={toggleQuietHours}
      />
      {isOn && (
        <Column gap="md" style={styles.details}>
          <Row gap="md" align="stretch">
            <TimeField
              label={t('notifications.quietHours.start')}
              time={quietStart}
              onChange={(time) => changeNotificationSettings({ quietStart: time, quietEnd })}
            />
            <TimeField
              label={t('notifications.quietHours.end')}
              time={quietEnd}
              onChange={(time) => changeNotificationSettings({ quietStart, quietEnd: time })}
            />
          </Row>
          <QuietHoursNotice />
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
});
