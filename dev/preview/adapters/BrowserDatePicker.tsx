import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import type { NativeDatePickerProps } from '../../../src/services/nativeComponents';
import { fonts } from '../../../src/theme/typography';

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  onChange,
  isDark,
  label,
}: NativeDatePickerProps): ReactElement {
  const date = dayjs(value).format('YYYY-MM-DD');
  const time = dayjs(value).format('HH:mm');

  function handleInput(text: string): void {
    if (text) {
      onChange(new Date(mode === 'date' ? `${text}T${time}` : `${date}T${text}`));
    }
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? date : time}
      min={minimumDate && dayjs(minimumDate).format('YYYY-MM-DD')}
      onChange={(event) => handleInput(event.target.value)}
      style={{
        padding: 16,
        border: 0,
        borderRadius: 16,
        font: `19px ${fonts.heading}`,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
