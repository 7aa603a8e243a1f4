import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import type { CallableContract } from '../features/common/callableContract';
import { callFunction } from '../services/firebase/callFunction';
import { useServices } from './useServices';

/**
 * A mutation that calls a Cloud Function. The queries under `affectedQueryKey` are re-read
 * after a failure too, because an unconfirmed call may have run.
 */
export function useCallable<Input extends z.ZodType, Output extends z.ZodType>(
  contract: CallableContract<Input, Output>,
  affectedQueryKey?: QueryKey,
): UseMutationResult<z.output<Output>, Error, z.input<Input>> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: z.input<Input>) => callFunction(firebase, contract, input),
    onSettled: () => {
      if (affectedQueryKey) {
        void queryClient.invalidateQueries({ queryKey: affectedQueryKey });
      }
    },
  });
}
