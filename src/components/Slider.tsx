import NativeSlider from '@react-native-community/slider';
import { useRef, type ReactElement } from 'react';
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
  const isSliding = useRef(false);

  // A screen reader's adjustment changes the value without starting or completing a slide.
  function handleValueChange(value: number): void {
    (isSliding.current ? onDrag : onRelease)(value);
  }

  function handleSlidingComplete(value: number): void {
    isSliding.current = false;
    onRelease(value);
  }

  return (
    <NativeSlider
      // Only React Native's own components translate `aria-label`.
      accessibilityLabel={label}
      value={fraction}
      onSlidingStart={() => {
        isSliding.current = true;
      }}
      onValueChange={handleValueChange}
      onSlidingComplete={handleSlidingComplete}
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
