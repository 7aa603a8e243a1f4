import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, SCREEN_MARGIN, spacing } from '../theme/layout';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconGlyph;
}

export function Chip({ label, isSelected, onPress, icon }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const foreground = isSelected ? 'textOnBrand' : 'secondaryText';
  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? colors.brand : colors.controlBackground },
      ]}
    >
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
      {icon && <Icon glyph={icon} color={foreground} size={16} />}
    </Touchable>
  );
}

/** A row of chips that scrolls from one edge of the screen to the other. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  rowContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
