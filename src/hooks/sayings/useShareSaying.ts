import { formatSaying } from '../../features/sayings/formatSaying';
import type { Saying } from '../../features/sayings/saying';
import { showToast } from '../../store/toastStore';
import { useErrorMessage } from '../useErrorMessage';
import { useServices } from '../useServices';

export function useShareSaying(): (saying: Saying) => void {
  const { shareDialog } = useServices();
  const getErrorMessage = useErrorMessage();
  return (saying) => {
    shareDialog.shareText(formatSaying(saying)).catch((error) => showToast(getErrorMessage(error)));
  };
}
