import { showToast } from '../store/toastStore';
import { useErrorMessage } from './useErrorMessage';

/** Returns a function that shows the translated sentence for any thrown value as a toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error));
}
