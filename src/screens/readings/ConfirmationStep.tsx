import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/layout';

interface ConfirmationStepProps {
  message: string;
  confirmLabel: string;
  isPending: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * Asks within the sheet that is already open, because iOS presents one at a time. Both buttons
 * are in the last row, so a double tap on the button that led here cannot confirm.
 */
export function ConfirmationStep({
  message,
  confirmLabel,
  isPending,
  onConfirm,
  onCancel,
}: ConfirmationStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <Row gap="sm" align="stretch">
        <Button
          isCompact
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isPending}
          onPress={onCancel}
          style={styles.button}
        />
        <Button
          isCompact
          variant="destructive"
          label={confirmLabel}
          isLoading={isPending}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.sm }, button: { flex: 1 } });
