import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/layout';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowLabels {
  title: string;
  subtitle?: string;
  icon?: IconGlyph;
}

interface ListRowProps extends RowLabels, Pick<PressableProps, 'role' | 'aria-checked'> {
  onPress: () => void;
  /** Replaces the chevron; null leaves the space empty. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A tappable row of a `Card` with `hasRows`. */
export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  trailing = <Icon glyph={ChevronRight} color="secondaryText" size={20} />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
      {...accessibilityProps}
    >
      {icon && <Icon glyph={icon} color={isDestructive ? 'error' : 'brandText'} />}
      <Column isFlexible>
        <Text variant={subtitle ? 'bodyStrong' : 'body'} color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </Column>
      {trailing}
    </Touchable>
  );
}

interface ToggleRowProps extends RowLabels {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one large target and one screen-reader stop. */
export function ToggleRow({ isOn, onChange, ...rowProps }: ToggleRowProps): ReactElement {
  const { colors } = useTheme();
  const trackStyle = {
    backgroundColor: isOn ? colors.brandText : colors.outline,
    alignItems: isOn ? 'flex-end' : 'flex-start',
  } as const;
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.switchTrack, trackStyle]}>
          <View style={[styles.switchThumb, { backgroundColor: colors.cardBackground }]} />
        </View>
      }
    />
  );
}

interface OptionRowProps extends RowLabels {
  isSelected: boolean;
  onPress: () => void;
}

/** One of several choices. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon glyph={Check} /> : null}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  disabled: { opacity: 0.45 },
  switchTrack: { width: 50, padding: 3, borderRadius: radii.pill },
  switchThumb: { width: 24, height: 24, borderRadius: radii.pill },
});
