import NativeSlider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE } from '../theme/layout';

interface SliderProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  onDrag: (fraction: number) => void;
  onRelease: (fraction: number) => void;
  isInverted?: boolean;
}

export function Slider({
  label,
  fraction,
  onDrag,
  onRelease,
  isInverted,
}: SliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      value={fraction}
      onValueChange={onDrag}
      onSlidingComplete={onRelease}
      inverted={isInverted}
      tapToSeek
      thumbSize={22}
      thumbTintColor={colors.brandText}
      minimumTrackTintColor={colors.brandText}
      maximumTrackTintColor={colors.progressTrack}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: MIN_TOUCH_SIZE } });
