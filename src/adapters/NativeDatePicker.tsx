import type { ReactElement } from 'react';
import DatePicker from 'react-native-date-picker';
import type { NativeDatePickerProps } from '../services/nativeComponents';

export function NativeDatePicker({
  mode,
  value,
  minimumDate,
  onChange,
  locale,
  isDark,
  label,
}: NativeDatePickerProps): ReactElement {
  return (
    <DatePicker
      mode={mode}
      date={value}
      minimumDate={minimumDate}
      onDateChange={onChange}
      locale={locale}
      is24hourSource="locale"
      theme={isDark ? 'dark' : 'light'}
      accessibilityLabel={label}
    />
  );
}
