import { FunctionsError, httpsCallable } from 'firebase/functions';
import type { z } from 'zod';
import { AppError, type ErrorCode, type ErrorValues } from '../../features/common/appError';
import type { CallableContract } from '../../features/common/callableContract';
import { withTimeout } from '../../features/common/withTimeout';
import { assertOnline, REQUEST_TIMEOUT_MS, waitForAuthState, type FirebaseClient } from './client';
import { toAppError } from './errors';

// Longer than REQUEST_TIMEOUT_MS to allow for a function's cold start.
const CALL_TIMEOUT_MS = 15_000;

function toCallError(error: FunctionsError, contract: CallableContract): AppError {
  const message = `${contract.name} failed with ${error.code}: ${error.message}`;
  if (error.details) {
    const { code, values } = error.details as { code: ErrorCode; values: ErrorValues };
    return new AppError(code, message, values);
  }
  // The SDK reports a failed connection as "internal", and a function's crash as "INTERNAL".
  if (error.code === 'functions/deadline-exceeded' || error.message.startsWith('internal')) {
    // It does not say whether the connection failed before or after the request was sent.
    return new AppError(contract.isReadOnly ? 'unreachable' : 'unconfirmed', message);
  }
  return new AppError(error.code === 'functions/unavailable' ? 'unreachable' : 'unknown', message);
}

/** Calls a Cloud Function. Always settles, and rejects only with an `AppError`. */
export async function callFunction<Input extends z.ZodType, Output extends z.ZodType>(
  client: FirebaseClient,
  contract: CallableContract<Input, Output>,
  input: z.input<Input>,
): Promise<z.output<Output>> {
  assertOnline(client);
  try {
    // The SDK's timeout excludes its wait for a token, after which the call would still be sent.
    await waitForAuthState(client);
    if (client.auth.currentUser) {
      await withTimeout(client.auth.currentUser.getIdToken(), REQUEST_TIMEOUT_MS);
    }
    const callable = httpsCallable(client.functions, contract.name, { timeout: CALL_TIMEOUT_MS });
    const { data } = await callable(input);
    return contract.output.parse(data);
  } catch (error) {
    throw error instanceof FunctionsError ? toCallError(error, contract) : toAppError(error);
  }
}
