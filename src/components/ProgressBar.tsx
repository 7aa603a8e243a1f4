import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { radii } from '../theme/layout';

interface ProgressBarProps {
  /** From 0 to 1. The caller also states it in text, which is what screen readers get. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ fraction, color = 'brandText' }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.progressTrack }]}>
      <View
        style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill },
  fill: { height: '100%', borderRadius: radii.pill },
});
