import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../theme/layout';
import { ErrorBanner } from './Banner';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Column } from './Stack';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: Error | null;
  onConfirm: () => void;
  onClose: () => void;
  /** Drawn between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending = false,
  error = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={title} isPending={isPending} onClose={onClose}>
      <Column gap="md" style={styles.body}>
        <Text color="secondaryText">{message}</Text>
        {children}
        <ErrorBanner error={error} />
      </Column>
      <Button
        variant={isDestructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t('common.cancel')}
        isDisabled={isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ body: { marginBottom: spacing.sm } });
