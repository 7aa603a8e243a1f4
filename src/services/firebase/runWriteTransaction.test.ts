import { FirebaseError } from 'firebase/app';
import { runTransaction } from 'firebase/firestore';
import { REQUEST_TIMEOUT_MS } from './client';
import { runWriteTransaction } from './runWriteTransaction';

jest.mock('firebase/firestore', () => ({ runTransaction: jest.fn() }));

const client = { isOnline: () => true };
const commit = jest.fn();
const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  jest.useFakeTimers();
  commit.mockReset();
  runTransaction.mockImplementation(async (_firestore, update) => {
    const result = await update({});
    await commit();
    return result;
  });
});

afterEach(() => jest.useRealTimers());

async function getErrorAfterTimeout(write) {
  const settledWrite = write.catch((error) => error);
  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);
  return settledWrite;
}

it('refuses a write while the device is offline', async () => {
  const write = runWriteTransaction({ isOnline: () => false }, async () => {});

  await expect(write).rejects.toMatchObject({ code: 'offline' });
});

it('reports a stalled read as unreachable', async () => {
  const error = await getErrorAfterTimeout(runWriteTransaction(client, createPendingPromise));

  expect(error.code).toBe('unreachable');
});

it('sends no commit when the read answers after the timeout', async () => {
  const readLate = () => new Promise((resolve) => setTimeout(resolve, REQUEST_TIMEOUT_MS + 1));

  await getErrorAfterTimeout(runWriteTransaction(client, readLate));

  expect(commit).not.toHaveBeenCalled();
});

it('reports a commit without an answer as unconfirmed', async () => {
  commit.mockImplementation(createPendingPromise);

  const error = await getErrorAfterTimeout(runWriteTransaction(client, async () => {}));

  expect(error.code).toBe('unconfirmed');
});

it('reruns the transaction after a lost race', async () => {
  commit.mockRejectedValueOnce(new FirebaseError('permission-denied', 'denied'));

  await expect(runWriteTransaction(client, async () => 'written')).resolves.toBe('written');
});

it('reports a write that the rules keep refusing', async () => {
  commit.mockRejectedValue(new FirebaseError('permission-denied', 'denied'));

  const write = runWriteTransaction(client, async () => {});

  await expect(write).rejects.toMatchObject({ code: 'permissionDenied' });
});
