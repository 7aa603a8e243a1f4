import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { MINUTE_MS } from '../../features/common/dates';
import { getBarPosition, getSpacedPositions } from '../../features/prayerTimes/dayBar';
import { PRAYER_NAMES, type PrayerDay } from '../../features/prayerTimes/prayerDay';
import { useClock } from '../../hooks/useClock';
import { useTheme } from '../../hooks/useTheme';
import { darkTheme } from '../../theme/colors';
import { spacing } from '../../theme/layout';
import { PRAYER_ICONS } from './prayerIcons';

const HEIGHT = 22;
const CENTER_Y = HEIGHT / 2;
const TRACK = { y: CENTER_Y - 3, height: 6, rx: 3 };
const ICON_SIZE = 18;

// Fractions of the bar's width, which hold on a screen 320 points wide.
const MIN_ICON_GAP = 0.08;
const MARKER_INSET = 0.03;

function toPercent(position: number): `${number}%` {
  return `${Math.round(position * 1000) / 10}%`;
}

/** The six times spread across the day, with the present marked. The list below reads them out. */
export function DayBar({ day }: { day: PrayerDay }): ReactElement {
  const { colors } = useTheme();
  const position = useClock((now) => getBarPosition(day, now), MINUTE_MS);
  const markerX = toPercent(Math.min(1 - MARKER_INSET, Math.max(MARKER_INSET, position)));
  const iconPositions = getSpacedPositions(day, MIN_ICON_GAP);

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Rect {...TRACK} width="100%" fill={colors.textOnBrand} fillOpacity={0.24} />
        <Rect {...TRACK} width={markerX} fill={colors.secondaryTextOnBrand} />
        {PRAYER_NAMES.map((name) => (
          <Circle
            key={name}
            cx={toPercent(getBarPosition(day, day.instants[name]))}
            cy={CENTER_Y}
            r={5}
            fill={colors.textOnBrand}
          />
        ))}
        <Circle cx={markerX} cy={CENTER_Y} r={CENTER_Y} fill={colors.brand} />
        {/* The card is dark in both themes. */}
        <Circle cx={markerX} cy={CENTER_Y} r={7.5} fill={darkTheme.colors.accent} />
      </Svg>
      <View style={styles.icons}>
        {PRAYER_NAMES.map((name, index) => (
          <View key={name} style={[styles.icon, { left: toPercent(iconPositions[index] ?? 0) }]}>
            <Icon glyph={PRAYER_ICONS[name]} color="secondaryTextOnBrand" size={ICON_SIZE} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icons: { height: ICON_SIZE, marginTop: spacing.xs },
  icon: { position: 'absolute', marginLeft: -ICON_SIZE / 2 },
});
