import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import type { ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  background?: ColorName;
  /** For `ListRow` and `ToggleRow` children, which bring their own padding. */
  hasRows?: boolean;
  /** Makes the card one button. Screen readers cannot reach a control nested inside it. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  background = 'cardBackground',
  hasRows = false,
  onPress,
  label,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    hasRows ? styles.rows : styles.content,
    { backgroundColor: colors[background] },
    style,
  ];
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card },
  content: { padding: spacing.xl, gap: spacing.sm },
  rows: { paddingVertical: spacing.sm },
});
