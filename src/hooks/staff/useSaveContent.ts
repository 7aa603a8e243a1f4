import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { CallableContract } from '../../features/common/callableContract';
import { showToast } from '../../store/toastStore';
import { useCallable } from '../useCallable';
import { useCloseForm } from '../useCloseForm';

/** Saves a staff form, re-reads the queries under `collectionName`, and returns to the list. */
export function useSaveContent<Input extends z.ZodType>(
  contract: CallableContract<Input>,
  collectionName: string,
): (input: z.input<Input>) => Promise<void> {
  const { t } = useTranslation();
  const closeForm = useCloseForm();
  const { mutateAsync } = useCallable(contract, [collectionName]);
  return async (input) => {
    await mutateAsync(input);
    showToast(t('common.saved'));
    closeForm();
  };
}
