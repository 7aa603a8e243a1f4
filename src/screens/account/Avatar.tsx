import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TONES, type Tone } from '../../components/tones';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme/layout';

interface AvatarProps {
  initials: string;
  size: number;
  tone: Tone;
}

export function Avatar({ initials, size, tone }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Text variant="title" color={foreground} allowFontScaling={false}>
        {initials}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
