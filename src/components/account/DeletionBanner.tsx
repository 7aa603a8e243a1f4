import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cancelAccountDeletionContract, getDeletionTime } from '../../features/account/deletion';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useCallable } from '../../hooks/useCallable';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useFormatDate } from '../../hooks/useFormatDate';
import { showToast } from '../../store/toastStore';
import { Banner } from '../Banner';

/** Draws nothing unless the user's account is waiting to be deleted. */
export function DeletionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const showError = useErrorToast();
  const requestedAt = useCurrentUser()?.deletionRequestedAt;
  const cancellation = useCallable(cancelAccountDeletionContract);

  function cancelDeletion(): void {
    cancellation.mutate(null, {
      onSuccess: () => showToast(t('account.deletion.cancelled')),
      onError: showError,
    });
  }

  if (!requestedAt) {
    return null;
  }
  const date = formatDate(getDeletionTime(requestedAt), 'date');
  return (
    <Banner
      tone="error"
      icon={CalendarClock}
      title={t('account.deletion.pending', { date })}
      actions={[{ label: t('account.deletion.cancel'), onPress: cancelDeletion }]}
      isBusy={cancellation.isPending}
    />
  );
}
