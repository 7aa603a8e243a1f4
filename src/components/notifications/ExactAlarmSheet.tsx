import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSystemSettings } from '../../hooks/notifications/useSystemSettings';
import { useExactAlarmPromptStore } from '../../store/exactAlarmPromptStore';
import { ConfirmSheet } from '../ConfirmSheet';

function closeSheet(): void {
  useExactAlarmPromptStore.setState({ isOpen: false });
}

/** Follows the first permission request on a phone that withholds exact alarms. */
export function ExactAlarmSheet(): ReactElement {
  const { t } = useTranslation();
  const systemSettings = useSystemSettings();
  const { isOpen } = useExactAlarmPromptStore();

  function openSettings(): void {
    closeSheet();
    systemSettings.openExactAlarmSettings();
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('notifications.exactAlarms.title')}
      message={t('notifications.exactAlarms.message')}
      confirmLabel={t('notifications.exactAlarms.openSettings')}
      cancelLabel={t('notifications.exactAlarms.later')}
      onConfirm={openSettings}
      onClose={closeSheet}
    />
  );
}
