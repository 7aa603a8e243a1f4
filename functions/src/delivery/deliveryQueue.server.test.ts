import { commitDeferredJobs, DEFERRED_TIME } from '../../../dev/testing/commitDeferredJobs';
import { resetData } from '../../../dev/testing/resetData';
import { DAY_MS, MINUTE_MS } from '../../../src/features/common/dates';
import { firestore } from '../common/database';
import { attemptDelivery, enqueueJob, MAX_ATTEMPT_COUNT, retryDueJobs } from './deliveryQueue';

jest.mock('firebase-functions/logger');

const collectionName = 'testQueue';

const enqueueJobs = (jobCount) =>
  commitDeferredJobs((writer) => {
    for (let index = 0; index < jobCount; index++) {
      enqueueJob(writer, collectionName, { id: `job-${index}`, userId: null, payload: {} });
    }
  });
const countJobs = async () => (await firestore.collection(collectionName).get()).size;
const createFailingQueue = () => ({
  collectionName,
  deliver: jest.fn().mockRejectedValue(new Error('unreachable')),
});

beforeEach(resetData);

it('delivers once when an event arrives twice', async () => {
  const queue = { collectionName, deliver: jest.fn() };
  await enqueueJobs(1);

  await Promise.all([1, 2].map(() => attemptDelivery(queue, 'job-0', DEFERRED_TIME)));

  expect(queue.deliver).toHaveBeenCalledTimes(1);
});

it('doubles the delay after each failure', async () => {
  const queue = createFailingQueue();
  await enqueueJobs(1);

  for (let minute = 0; minute <= 15; minute++) {
    await retryDueJobs(queue, () => DEFERRED_TIME + minute * MINUTE_MS);
  }

  const attemptMinutes = queue.deliver.mock.calls.map(
    ([, now]) => (now - DEFERRED_TIME) / MINUTE_MS,
  );
  expect(attemptMinutes).toEqual([0, 2, 6, 14]);
});

it('drops a job that can never be delivered', async () => {
  const queue = createFailingQueue();
  await enqueueJobs(1);

  for (let runIndex = 0; runIndex <= MAX_ATTEMPT_COUNT; runIndex++) {
    await retryDueJobs(queue, () => DEFERRED_TIME + runIndex * 2 * DAY_MS);
  }

  expect(queue.deliver).toHaveBeenCalledTimes(MAX_ATTEMPT_COUNT);
  expect(await countJobs()).toBe(0);
});

it('delivers the jobs behind a full page of failing ones', async () => {
  const queue = createFailingQueue();
  queue.deliver.mockImplementation(async ({ id }) => {
    if (id !== 'job-9') {
      throw new Error('refused');
    }
  });
  await enqueueJobs(25);

  await retryDueJobs(queue, () => DEFERRED_TIME);

  expect(await countJobs()).toBe(24);
});
