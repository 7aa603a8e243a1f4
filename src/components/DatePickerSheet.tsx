import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../hooks/useLanguage';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';

// Both locales have a 24-hour clock and put the day first, like the rest of the app.
const PICKER_LOCALES = { tr: 'tr-TR', en: 'en-GB' };

interface DatePickerSheetProps {
  isOpen: boolean;
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  minimumDate?: Date;
  onConfirm: (value: Date) => void;
  onClose: () => void;
}

export function DatePickerSheet({
  isOpen,
  title,
  mode,
  initialValue,
  minimumDate,
  onConfirm,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { NativeDatePicker } = useServices();
  const { isDark } = useTheme();
  const language = useLanguage();
  const [pickedValue, setPickedValue] = useState<Date | null>(null);
  // The native pickers show `minimumDate` for an earlier value, and report no change.
  const startValue = minimumDate && initialValue < minimumDate ? minimumDate : initialValue;
  const value = pickedValue ?? startValue;

  function closeSheet(): void {
    setPickedValue(null);
    onClose();
  }

  function confirmValue(): void {
    onConfirm(value);
    closeSheet();
  }

  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSheet}>
      <Column align="center">
        <NativeDatePicker
          mode={mode}
          value={value}
          minimumDate={minimumDate}
          onChange={setPickedValue}
          locale={PICKER_LOCALES[language]}
          isDark={isDark}
          label={title}
        />
      </Column>
      <Button label={t('common.done')} onPress={confirmValue} />
      <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
    </Sheet>
  );
}
