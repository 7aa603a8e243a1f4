import { onCall } from 'firebase-functions/v2/https';
import { firestore } from '../../functions/src/common/database';
import { FUNCTIONS_REGION } from '../../src/features/common/callableContract';

/** The benchmarks' baseline: one transaction with one read and one write, and nothing else. */
export const runBareTransaction = onCall({ region: FUNCTIONS_REGION }, async () => {
  const reference = firestore.doc('counters/benchmark');
  await firestore.runTransaction(async (transaction) => {
    const counter = await transaction.get(reference);
    transaction.set(reference, { callCount: (counter.get('callCount') ?? 0) + 1 });
  });
  return null;
});

/** The benchmarks' baseline for a callable that touches no database. */
export const runEmptyCall = onCall({ region: FUNCTIONS_REGION }, () => null);
