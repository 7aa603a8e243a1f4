import type { TextInputProps } from 'react-native';

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export const PHONE_INPUT_PROPS = { inputMode: 'tel', autoComplete: 'tel' } satisfies TextInputProps;

/** Moves on to the next field without closing the keyboard. */
export function createNextFieldProps(focusNextField: () => void): TextInputProps {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function createLastFieldProps(submitForm: () => void): TextInputProps {
  return { enterKeyHint: 'done', onSubmitEditing: () => submitForm() };
}
