import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { radii, spacing } from '../theme/layout';
import { Column } from './Stack';
import { Text } from './Text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  useAnnouncement(error);
  if (!error && !hint) {
    return null;
  }
  return (
    <Text
      role={error ? 'alert' : undefined}
      variant="caption"
      color={error ? 'error' : 'secondaryText'}
      style={styles.caption}
    >
      {error ?? hint}
    </Text>
  );
}

export interface FieldLabels extends FieldMessageProps {
  label: string;
}

interface FieldProps extends FieldLabels {
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, box and message that every kind of input shares. */
export function Field({ label, error, hint, isFocused, children }: FieldProps): ReactElement {
  const { colors } = useTheme();
  const focusColor = isFocused ? colors.brandText : colors.controlBackground;
  const boxStyle = {
    backgroundColor: colors.controlBackground,
    borderColor: error ? colors.error : focusColor,
  };
  return (
    <Column gap="xs">
      <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.caption}>
        {label}
      </Text>
      <View style={[styles.box, boxStyle]}>{children}</View>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  caption: { marginHorizontal: spacing.xs },
  box: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radii.field,
  },
});
