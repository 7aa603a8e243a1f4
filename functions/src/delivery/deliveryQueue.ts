import {
  GrpcStatus,
  Timestamp,
  type DocumentData,
  type DocumentReference,
} from 'firebase-admin/firestore';
import { warn, error as logError } from 'firebase-functions/logger';
import { MINUTE_MS } from '../../../src/features/common/dates';
import { firestore, type DocumentWriter } from '../common/database';

/** With the delays below, the last attempt comes about 68 hours after the first. */
export const MAX_ATTEMPT_COUNT = 12;
/** Longer than any one attempt, so that two attempts at one job never overlap. */
const FIRST_RETRY_DELAY_MS = 2 * MINUTE_MS;
const RETRY_PAGE_SIZE = 20;
/** Another attempt has claimed or finished the job since it was read. */
const LOST_CLAIM_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

export interface DeliveryJob {
  id: string;
  /** The user whom the job concerns; account deletion finds the job by it. */
  userId: string | null;
  payload: DocumentData;
}

/** A collection of jobs, each of which is deleted once `deliver` resolves. */
export interface DeliveryQueue {
  collectionName: string;
  deliver(job: DeliveryJob, now: number): Promise<void>;
}

/** Adds a job to the caller's commit, so a failed delivery cannot undo or delay that commit. */
export function enqueueJob(
  writer: DocumentWriter,
  collectionName: string,
  { id, userId, payload }: DeliveryJob,
): void {
  writer.set(firestore.collection(collectionName).doc(id), {
    userId,
    payload,
    attemptCount: 0,
    nextAttemptAt: Timestamp.fromMillis(0),
  });
}

/**
 * Schedules the next attempt before this one starts. A duplicate event then finds the job not
 * due, and an attempt that crashes is still retried.
 */
async function claimJob(
  reference: DocumentReference,
  now: number,
): Promise<{ job: DeliveryJob; attemptNumber: number } | null> {
  const snapshot = await reference.get();
  const data = snapshot.data();
  if (!data || data.nextAttemptAt.toMillis() > now) {
    return null;
  }
  const attemptNumber = data.attemptCount + 1;
  const nextAttemptAt = Timestamp.fromMillis(now + FIRST_RETRY_DELAY_MS * 2 ** data.attemptCount);
  try {
    await reference.update(
      { attemptCount: attemptNumber, nextAttemptAt },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    if (LOST_CLAIM_CODES.includes((error as { code: GrpcStatus }).code)) {
      return null;
    }
    throw error;
  }
  return { job: { id: reference.id, userId: data.userId, payload: data.payload }, attemptNumber };
}

/** Makes one attempt if the job is due. A job that fails its last attempt is dropped. */
export async function attemptDelivery(
  queue: DeliveryQueue,
  jobId: string,
  now: number,
): Promise<void> {
  const reference = firestore.collection(queue.collectionName).doc(jobId);
  const claim = await claimJob(reference, now);
  if (!claim) {
    return;
  }
  try {
    await queue.deliver(claim.job, now);
  } catch (error) {
    const failure = `${reference.path} failed attempt ${claim.attemptNumber} of ${MAX_ATTEMPT_COUNT}`;
    if (claim.attemptNumber < MAX_ATTEMPT_COUNT) {
      warn(failure, error);
      return;
    }
    logError(`${failure} and is dropped`, error);
  }
  await reference.delete();
}

/** Attempts every due job. An attempt moves its job out of the query, so paging needs no cursor. */
export async function retryDueJobs(queue: DeliveryQueue, getNow: () => number): Promise<void> {
  const dueJobs = firestore
    .collection(queue.collectionName)
    .where('nextAttemptAt', '<=', Timestamp.fromMillis(getNow()))
    .select()
    .limit(RETRY_PAGE_SIZE);
  let pageSize: number;
  do {
    const page = await dueJobs.get();
    await Promise.all(page.docs.map(({ id }) => attemptDelivery(queue, id, getNow())));
    pageSize = page.size;
  } while (pageSize === RETRY_PAGE_SIZE);
}
