import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
} from '../../features/prayerTimes/prayerDay';
import { getCurrentPrayerName, type PrayerTime } from '../../features/prayerTimes/prayerSchedule';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';
import { PRAYER_ICONS } from './prayerIcons';

const STATE_COLORS = { past: 'secondaryText', current: 'brandText', upcoming: 'text' } as const;

interface PrayerRowProps {
  name: PrayerName;
  time: string;
  state: keyof typeof STATE_COLORS;
}

function PrayerRow({ name, time, state }: PrayerRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = STATE_COLORS[state];
  const isCurrent = state === 'current';
  return (
    <Row
      accessible
      role="listitem"
      gap="md"
      style={[styles.row, isCurrent && { backgroundColor: colors.brandTint }]}
    >
      <Icon glyph={PRAYER_ICONS[name]} color={color} />
      <Row isFlexible isWrapping justify="space-between">
        <Text variant={isCurrent ? 'bodyStrong' : 'body'} color={color}>
          {t(`prayerTimes.names.${name}`)}
        </Text>
        {isCurrent && (
          <Text variant="captionStrong" color={color}>
            {t('prayerTimes.current')}
          </Text>
        )}
      </Row>
      <Text variant="figure" color={color}>
        {time}
      </Text>
    </Row>
  );
}

interface PrayerListProps {
  day: PrayerDay;
  nextPrayer: PrayerTime | undefined;
}

export function PrayerList({ day, nextPrayer }: PrayerListProps): ReactElement {
  function getState(name: PrayerName): PrayerRowProps['state'] {
    if (name === getCurrentPrayerName(nextPrayer)) {
      return 'current';
    }
    return nextPrayer && day.instants[name] >= nextPrayer.instant ? 'upcoming' : 'past';
  }
  return (
    <Card hasRows>
      {PRAYER_NAMES.map((name) => (
        <PrayerRow key={name} name={name} time={day.times[name]} state={getState(name)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    marginHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
});
