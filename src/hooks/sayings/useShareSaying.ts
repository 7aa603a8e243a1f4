import { formatSaying } from '../../features/sayings/formatSaying';
import type { Saying } from '../../features/sayings/saying';
import { useErrorToast } from '../useErrorToast';
import { useServices } from '../useServices';

export function useShareSaying(): (saying: Saying) => void {
  const { shareDialog } = useServices();
  const showError = useErrorToast();
  return (saying) => {
    shareDialog.shareText(formatSaying(saying)).catch(showError);
  };
}
