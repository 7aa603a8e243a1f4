import { useNavigation, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  /** The navigation that would discard typed text. Null closes the sheet. */
  blockedAction: NavigationAction | null;
  onClose: () => void;
}

export function DiscardSheet({ blockedAction, onClose }: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function discardChanges(): void {
    onClose();
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={discardChanges}
      onClose={onClose}
    />
  );
}
