import type { ReactElement } from 'react';
import { formatCountdown } from '../../features/prayerTimes/prayerSchedule';
import { useClock } from '../../hooks/useClock';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { Text } from '../Text';

interface CountdownProps {
  instant: number;
  variant?: TextVariant;
  color?: ColorName;
}

/** The only component that renders each second. */
export function Countdown({
  instant,
  variant = 'countdown',
  color = 'textOnBrand',
}: CountdownProps): ReactElement {
  const remainingTime = useClock((now) => formatCountdown(instant - now), 1000);
  return (
    <Text role="timer" variant={variant} color={color} maxFontSizeMultiplier={1.2}>
      {remainingTime}
    </Text>
  );
}
