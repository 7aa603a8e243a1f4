import { FirebaseError } from 'firebase/app';
import { runTransaction, type Transaction } from 'firebase/firestore';
import { AppError } from '../../features/common/appError';
import { withTimeout } from '../../features/common/withTimeout';
import { assertOnline, REQUEST_TIMEOUT_MS, type FirebaseClient } from './client';
import { toAppError } from './errors';

const MAX_RERUN_COUNT = 3;

// The rules see the winner's write first, so a lost race can also be `permission-denied`.
const CONFLICT_CODES = ['aborted', 'failed-precondition', 'already-exists', 'permission-denied'];

function isConflict(error: unknown): boolean {
  return error instanceof FirebaseError && CONFLICT_CODES.includes(error.code);
}

/**
 * The only way that the app writes to Firestore. `setDoc` and its relatives queue while the
 * server is unreachable and commit later; a transaction does not.
 *
 * `update` must read before it writes: the read proves that the server is reachable. It is rerun
 * after a conflict, so that its reads can name the cause. Rejects with `unconfirmed` if the
 * commit was sent and got no answer; after any other `AppError`, nothing was written.
 */
export async function runWriteTransaction<Result>(
  client: FirebaseClient,
  update: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  assertOnline(client);
  let isAbandoned = false;
  let isCommitSent = false;

  async function prepareCommit(transaction: Transaction): Promise<Result> {
    const result = await update(transaction);
    if (isAbandoned) {
      throw new AppError('unreachable', `reads took longer than ${REQUEST_TIMEOUT_MS} ms`);
    }
    isCommitSent = true;
    return result;
  }

  async function runAttempt(rerunCount: number): Promise<Result> {
    isCommitSent = false;
    try {
      // The SDK's own retry waits about a second.
      return await runTransaction(client.firestore, prepareCommit, { maxAttempts: 1 });
    } catch (error) {
      if (isConflict(error) && rerunCount < MAX_RERUN_COUNT) {
        return runAttempt(rerunCount + 1);
      }
      throw error;
    }
  }

  try {
    return await withTimeout(runAttempt(0), REQUEST_TIMEOUT_MS);
  } catch (error) {
    isAbandoned = true;
    const appError = toAppError(error);
    const isUnconfirmed = isCommitSent && appError.code === 'unreachable';
    throw isUnconfirmed ? new AppError('unconfirmed', appError.message) : appError;
  }
}
