import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  segments: { value: Value; label: string; labelStyle?: StyleProp<TextStyle> }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Segments are about equal, unless the longest label needs the room of the others.
  const minWidth = useIsNarrowScreen() ? undefined : (`${90 / segments.length}%` as const);
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.controlBackground }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const backgroundColor = isSelected ? colors.brand : 'transparent';
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, { minWidth, backgroundColor }]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'textOnBrand' : 'secondaryText'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={segment.labelStyle}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.pill },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
