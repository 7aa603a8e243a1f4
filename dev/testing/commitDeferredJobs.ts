import { Timestamp } from 'firebase-admin/firestore';
import { firestore, type DocumentWriter } from '../../functions/src/common/database';

/** 12:00 in İstanbul, on a date that the emulator's clock has not reached. */
export const DEFERRED_TIME = Date.parse('2100-01-10T12:00+03:00');

/**
 * Commits what `write` queues, with each job first due at `DEFERRED_TIME`. The emulator's own
 * triggers then skip the jobs, and the test attempts them with its own senders and clock.
 */
export async function commitDeferredJobs(write: (writer: DocumentWriter) => void): Promise<void> {
  const batch = firestore.batch();
  const deferral = { nextAttemptAt: Timestamp.fromMillis(DEFERRED_TIME) };
  write({
    set: (reference, data) =>
      batch.set(reference, 'nextAttemptAt' in data ? { ...data, ...deferral } : data),
  });
  await batch.commit();
}
