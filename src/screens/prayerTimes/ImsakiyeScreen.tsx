import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type TextStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { QueryBanner } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listRamadanDays, type RamadanDay } from '../../features/prayerTimes/ramadan';
import { useCityName } from '../../hooks/prayerTimes/useCity';
import { usePrayerDays } from '../../hooks/prayerTimes/usePrayerDays';
import { usePrayerDaysRefresh } from '../../hooks/prayerTimes/usePrayerDaysRefresh';
import { useFormatDate } from '../../hooks/useFormatDate';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { DayTable, ROW_INSET } from './DayTable';
import { ShareCardSheet } from './ShareCardSheet';

const ICON_SIZE = 18;
const TIME_COLUMN_WIDTH = 60;
const TIME_COLUMN_SHARE = 0.185;
const MAX_TIME_SCALE = 1.2;

function useTimeColumnStyle(): TextStyle {
  const { width, fontScale } = useWindowDimensions();
  const textWidth = TIME_COLUMN_WIDTH * Math.min(fontScale, MAX_TIME_SCALE);
  return { minWidth: Math.max(textWidth, width * TIME_COLUMN_SHARE), flexShrink: 0 };
}

function ImsakiyeHeadings(): ReactElement {
  const { t } = useTranslation();
  const columnStyle = useTimeColumnStyle();
  const textProps = {
    variant: 'captionStrong',
    color: 'secondaryText',
    maxFontSizeMultiplier: MAX_TIME_SCALE,
  } as const;
  return (
    <Row aria-hidden gap="sm" style={styles.headings}>
      <Column isFlexible>
        <Text {...textProps}>{t('prayerTimes.table.day')}</Text>
      </Column>
      <Text {...textProps} style={columnStyle}>
        {t('prayerTimes.names.imsak')}
      </Text>
      <Text {...textProps} style={columnStyle}>
        {t('prayerTimes.ramadan.iftar')}
      </Text>
    </Row>
  );
}

interface ImsakiyeRowProps {
  day: RamadanDay;
  isToday: boolean;
  onPress: () => void;
}

function ImsakiyeRow({ day, isToday, onPress }: ImsakiyeRowProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const columnStyle = useTimeColumnStyle();
  const color = isToday ? 'brandText' : 'text';
  const timeProps = { variant: 'figure', color, maxFontSizeMultiplier: MAX_TIME_SCALE } as const;
  const label = t('prayerTimes.ramadan.rowLabel', {
    day: day.dayNumber,
    date: formatDate(day.date, 'dayMonthWeekday'),
    imsak: day.times.imsak,
    iftar: day.times.evening,
  });
  const shortDate = formatDate(day.date, 'shortDate');

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.row}>
      <Column isFlexible>
        <Text variant="bodyStrong" color={color}>
          {t('prayerTimes.ramadan.dayNumber', { day: day.dayNumber })}
        </Text>
        <Text variant="caption" color={isToday ? color : 'secondaryText'}>
          {isToday ? t('prayerTimes.today') : shortDate}
        </Text>
      </Column>
      <Text {...timeProps} style={columnStyle}>
        {day.times.imsak}
      </Text>
      <Text {...timeProps} style={columnStyle}>
        {day.times.evening}
      </Text>
      <Icon glyph={Share2} size={ICON_SIZE} />
    </Touchable>
  );
}

export function ImsakiyeScreen(): ReactElement {
  const { t } = useTranslation();
  const cityName = useCityName();
  const savedDays = usePrayerDays();
  const refresh = usePrayerDaysRefresh();
  const [sharedDay, setSharedDay] = useState<RamadanDay | null>(null);
  const days = listRamadanDays(savedDays);
  // With the day after its last one saved, no day of Ramadan is missing.
  const isComplete = days[0]?.dayNumber === 1 && days.at(-1)?.date !== savedDays.at(-1)?.date;

  const header = (
    <>
      <ScreenHeader title={t('prayerTimes.ramadan.imsakiye')} />
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
        <Text variant="captionStrong" color="brandText">
          {cityName}
        </Text>
        {` · ${t('prayerTimes.ramadan.hint')}`}
      </Text>
      {!isComplete && <QueryBanner query={{ ...refresh, data: days }} />}
      <ImsakiyeHeadings />
    </>
  );

  return (
    <Screen header={header} hasList>
      <DayTable
        days={days}
        renderRow={(day, isToday) => (
          <ImsakiyeRow day={day} isToday={isToday} onPress={() => setSharedDay(day)} />
        )}
      />
      <ShareCardSheet day={sharedDay} onClose={() => setSharedDay(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: {
    paddingLeft: ROW_INSET + spacing.md,
    paddingRight: ROW_INSET + spacing.md + ICON_SIZE + spacing.sm,
  },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
});
