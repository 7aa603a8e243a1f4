import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { spacing } from '../theme/layout';
import { fonts, typography } from '../theme/typography';
import { Field, type FieldLabels } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldLabels, Omit<TextInputProps, 'style'> {
  /** Hides the text, with a button to show it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={isPassword && !isRevealed}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.brandText}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        {...inputProps}
      />
      {isPassword && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          color="secondaryText"
          background={null}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // A line height would push single-line text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    fontFamily: fonts.body,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 120, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
