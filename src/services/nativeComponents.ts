import type { ReactNode } from 'react';

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export interface NativeSheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet, not when `isOpen` becomes false. */
  onClose: () => void;
  /** False ignores a swipe, a tap outside and Android's back button. */
  isDismissible: boolean;
  isDimmed: boolean;
  backgroundColor: string;
  grabberColor: string;
  closeLabel: string;
  children: ReactNode;
}

export interface NativeDatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  onChange: (value: Date) => void;
  locale: string;
  isDark: boolean;
  label: string;
}
