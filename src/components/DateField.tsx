import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { getLocalDate } from '../features/common/dates';
import { useToday } from '../hooks/useClock';
import { useFormatDate } from '../hooks/useFormatDate';
import { spacing } from '../theme/layout';
import { DatePickerSheet } from './DatePickerSheet';
import { Field, type FieldLabels } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Dates are `YYYY-MM-DD`. */
export interface DateFieldProps extends FieldLabels {
  value: string | null;
  onChange: (date: string | null) => void;
  minimumDate?: string;
  isClearable?: boolean;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  isClearable = false,
  ...labels
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const valueText = value ? formatDate(value, 'dateWeekday') : t('common.chooseDate');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  return (
    <Field {...labels} isFocused={isPickerOpen}>
      <Touchable
        aria-label={`${labels.label}: ${valueText}`}
        onPress={openPicker}
        style={styles.value}
      >
        <Icon glyph={Calendar} color="secondaryText" size={20} />
        <Text color={value ? 'text' : 'secondaryText'} style={styles.valueText}>
          {valueText}
        </Text>
      </Touchable>
      {isClearable && !!value && (
        <IconButton
          icon={X}
          label={t('common.removeDate')}
          color="secondaryText"
          background={null}
          onPress={() => onChange(null)}
        />
      )}
      <DatePickerSheet
        isOpen={isPickerOpen}
        title={labels.label}
        mode="date"
        initialValue={dayjs(value || today).toDate()}
        minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
        onConfirm={(date) => onChange(getLocalDate(date.getTime()))}
        onClose={() => setIsPickerOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
  },
  valueText: { flex: 1 },
});
