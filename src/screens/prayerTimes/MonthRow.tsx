import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
} from '../../features/prayerTimes/prayerDay';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme/layout';
import { ROW_INSET } from './DayTable';

const DAY_COLUMN_WIDTH = 40;

interface MonthColumnsProps {
  dayCell: ReactNode;
  renderCell: (name: PrayerName) => ReactNode;
}

function MonthColumns({ dayCell, renderCell }: MonthColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // On a narrow screen, the six times take two lines of three.
  const cellStyle = useIsNarrowScreen() ? styles.wideCell : styles.cell;
  return (
    <Row>
      <Column align="center" style={{ width: DAY_COLUMN_WIDTH * fontScale }}>
        {dayCell}
      </Column>
      <Row isFlexible isWrapping>
        {PRAYER_NAMES.map((name) => (
          <Column key={name} align="center" style={cellStyle}>
            {renderCell(name)}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

/** Hidden from screen readers, because each row names its times. */
export function MonthHeadings(): ReactElement {
  const { t } = useTranslation();
  const renderHeading = (label: string): ReactElement => (
    <Text variant="label" color="secondaryText" numberOfLines={1}>
      {label}
    </Text>
  );
  return (
    <View aria-hidden style={styles.headings}>
      <MonthColumns
        dayCell={renderHeading(t('prayerTimes.table.day'))}
        renderCell={(name) => renderHeading(t(`prayerTimes.table.headings.${name}`))}
      />
    </View>
  );
}

export function MonthRow({ day, isToday }: { day: PrayerDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const color = isToday ? 'brandText' : 'text';
  const label = [
    isToday ? t('prayerTimes.today') : formatDate(day.date, 'dayMonthWeekday'),
    ...PRAYER_NAMES.map((name) => `${t(`prayerTimes.names.${name}`)} ${day.times[name]}`),
  ].join(', ');

  return (
    <View accessible role="listitem" aria-label={label} style={styles.row}>
      <MonthColumns
        dayCell={
          <>
            <Text variant="captionStrong" color={color}>
              {formatDate(day.date, 'day')}
            </Text>
            <Text variant="label" color={isToday ? color : 'secondaryText'}>
              {formatDate(day.date, 'shortWeekday')}
            </Text>
          </>
        }
        renderCell={(name) => (
          <Text variant={isToday ? 'captionStrong' : 'caption'} color={color} style={styles.time}>
            {day.times[name]}
          </Text>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: ROW_INSET },
  row: { paddingVertical: spacing.sm },
  cell: { flex: 1 },
  wideCell: { width: '33%' },
  time: { fontVariant: ['tabular-nums'], letterSpacing: -0.3 },
});
