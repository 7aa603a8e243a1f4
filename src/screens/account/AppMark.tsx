import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const SIZE = 56;

/** The book stand of assets/appIcon.svg, for a `brand` background. */
export function AppMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="29 31 50 50" style={styles.mark}>
      <G fill="none" stroke={colors.accentFill} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M33,46 L68,75 M75,46 L40,75" strokeWidth={6} />
        <Path d="M38,37.5 Q48,43.5 54,52.5 Q60,43.5 70,37.5" strokeWidth={4.5} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({ mark: { flexShrink: 0 } });
