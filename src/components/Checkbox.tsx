import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { MIN_TOUCH_SIZE, radii, spacing } from '../theme/layout';
import { FieldMessage } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  error?: string;
}

export function Checkbox({ label, isChecked, onChange, error }: CheckboxProps): ReactElement {
  const { colors } = useTheme();
  const boxStyle = isChecked
    ? { backgroundColor: colors.brandText, borderColor: colors.brandText }
    : { borderColor: error ? colors.error : colors.outline };
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.row}
      >
        <View style={[styles.box, boxStyle]}>
          {isChecked && <Icon glyph={Check} color="cardBackground" size={16} />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.small,
  },
  label: { flex: 1 },
});
