import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DatePickerSheet } from '../../components/DatePickerSheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getLocalInstant, getLocalTimeOfDay } from '../../features/notifications/reminderTimes';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/layout';

/** The picker needs a date. No zone changes its clocks on this one, so it has every time. */
const PICKER_DATE = '2025-01-15';

interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  time: string;
  onChange: (time: string) => void;
}

export function TimeField({ label, time, onChange }: TimeFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${label}, ${time}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.field, { backgroundColor: colors.controlBackground }]}
      >
        <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <Text variant="figure" maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
      </Touchable>
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={label}
        mode="time"
        initialValue={new Date(getLocalInstant(PICKER_DATE, time))}
        onConfirm={(value) => onChange(getLocalTimeOfDay(value.getTime()))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
});
