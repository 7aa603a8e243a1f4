import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text as NativeText, View } from 'react-native';
import type { RamadanDay } from '../../features/prayerTimes/ramadan';
import { useCityName } from '../../hooks/prayerTimes/useCity';
import { useFormatDate } from '../../hooks/useFormatDate';
import { lightTheme } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { CARD_COLORS, CARD_HEIGHT, CARD_WIDTH, ShareCardArtwork } from './ShareCardArtwork';

const { colors } = lightTheme;

/** Positions and sizes are in the artwork's units. */
const LINES = {
  greeting: { top: 118, size: 23, fontFamily: fonts.serifStrong, color: CARD_COLORS.light },
  city: { top: 256, size: 28, fontFamily: fonts.display, color: colors.brandText },
  date: { top: 296, size: 13, fontFamily: fonts.body, color: colors.secondaryText },
  label: { top: 10, size: 14, fontFamily: fonts.bodyStrong, color: colors.accent },
  time: { top: 26, size: 35, fontFamily: fonts.display, color: colors.brandText },
  signature: { top: 419, size: 12, fontFamily: fonts.heading, color: colors.secondaryText },
};
const TIME_BOX = { top: 328, width: 152, height: 82, margin: 22, radius: 18 };

interface ShareCardProps {
  day: RamadanDay;
  width: number;
}

/** A 4:5 picture of one Ramadan day. It scales as a whole and ignores the system's text size. */
export function ShareCard({ day, width }: ShareCardProps): ReactElement {
  const { t } = useTranslation();
  const cityName = useCityName();
  const formatDate = useFormatDate();
  const scale = width / CARD_WIDTH;

  function renderLine(line: keyof typeof LINES, text: string): ReactElement {
    const { top, size, ...font } = LINES[line];
    return (
      <NativeText
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={[styles.line, font, { top: top * scale, fontSize: size * scale }]}
      >
        {text}
      </NativeText>
    );
  }

  function renderTime(side: 'left' | 'right', label: string, time: string): ReactElement {
    const frame = {
      [side]: TIME_BOX.margin * scale,
      top: TIME_BOX.top * scale,
      width: TIME_BOX.width * scale,
      height: TIME_BOX.height * scale,
      borderRadius: TIME_BOX.radius * scale,
    };
    return (
      <View style={[styles.timeBox, frame]}>
        {renderLine('label', label)}
        {renderLine('time', time)}
      </View>
    );
  }

  const dayLabel = t('prayerTimes.ramadan.day', { day: day.dayNumber });
  return (
    <View accessible style={[styles.card, { width, height: Math.round(CARD_HEIGHT * scale) }]}>
      <ShareCardArtwork />
      {renderLine('greeting', t('prayerTimes.ramadan.greeting'))}
      {renderLine('city', cityName)}
      {renderLine('date', `${formatDate(day.date, 'dateWeekday')} · ${dayLabel}`)}
      {renderTime('left', t('prayerTimes.names.imsak'), day.times.imsak)}
      {renderTime('right', t('prayerTimes.ramadan.iftar'), day.times.evening)}
      {renderLine('signature', t('common.appName'))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: CARD_COLORS.ground },
  line: {
    position: 'absolute',
    left: '4%',
    right: '4%',
    textAlign: 'center',
    includeFontPadding: false,
  },
  timeBox: { position: 'absolute', backgroundColor: colors.accentTint },
});
