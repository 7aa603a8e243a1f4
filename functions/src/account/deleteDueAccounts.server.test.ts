import { createAccount } from '../../../dev/seed/accounts';
import { backdateDeletionRequest, readProfile } from '../../../dev/testing/accountFixtures';
import { resetData } from '../../../dev/testing/resetData';
import { buildTestLogin, createTestUser } from '../../../dev/testing/testUsers';
import {
  cancelAccountDeletionContract,
  requestAccountDeletionContract,
} from '../../../src/features/account/deletion';
import { DAY_MS } from '../../../src/features/common/dates';
import { callFunction } from '../../../src/services/firebase/callFunction';
import { auth, firestore } from '../common/database';
import { findAuthUser } from './authUsers';
import { ACCOUNT_PAGE_SIZE, deleteDueAccounts } from './deleteDueAccounts';
import { cancelDeletion } from './deletionRequests';
import { markAccountDeleted } from './eraseAccount';

jest.mock('firebase-functions/logger');

const KEPT = { status: 'active', hasEmail: true, hasSignIn: true };
const WAITING = { ...KEPT, status: 'pendingDeletion' };
const ERASED = { status: 'deleted', hasEmail: false, hasSignIn: false };

const requestDeletion = ({ client }) =>
  callFunction(client, requestAccountDeletionContract, { language: 'tr' });

async function readAccountState(userId) {
  const { status, email } = await readProfile(userId);
  return { status, hasEmail: email !== '', hasSignIn: !!(await findAuthUser({ uid: userId })) };
}

async function createDueAccount() {
  const login = buildTestLogin();
  await createAccount(login);
  await backdateDeletionRequest(login.id, 30);
  return login.id;
}

beforeEach(resetData);
afterEach(() => jest.restoreAllMocks());

describe('a deletion request', () => {
  it.each([
    [29, WAITING],
    [30, ERASED],
  ])('after %i days leaves the account as %j', async (dayCount, expectedState) => {
    const user = await createTestUser();
    await requestDeletion(user);

    await deleteDueAccounts(Date.now() + dayCount * DAY_MS);

    expect(await readAccountState(user.id)).toEqual(expectedState);
  });

  it('has no effect once cancelled', async () => {
    const user = await createTestUser();
    await requestDeletion(user);
    await callFunction(user.client, cancelAccountDeletionContract, null);

    await deleteDueAccounts(Date.now() + 31 * DAY_MS);

    expect(await readAccountState(user.id)).toEqual(KEPT);
  });

  it('keeps its first date when repeated', async () => {
    const user = await createTestUser();
    await backdateDeletionRequest(user.id, 5);
    const { deletionRequestedAt } = await readProfile(user.id);

    await requestDeletion(user);

    expect(await readProfile(user.id)).toMatchObject({ deletionRequestedAt });
  });

  it('is refused for the last staff account', async () => {
    const staff = await createTestUser({ isStaff: true });

    await expect(requestDeletion(staff)).rejects.toMatchObject({ code: 'lastStaffAccount' });
  });
});

describe('the job', () => {
  it('deletes more accounts than fit on a page', async () => {
    const userIds = await Promise.all(
      Array.from({ length: ACCOUNT_PAGE_SIZE + 1 }, createDueAccount),
    );

    await deleteDueAccounts(Date.now());

    expect(await Promise.all(userIds.map(readAccountState))).toEqual(userIds.map(() => ERASED));
  });

  it('finishes the other accounts when one fails', async () => {
    const userIds = await Promise.all([createDueAccount(), createDueAccount(), createDueAccount()]);
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

    await expect(deleteDueAccounts(Date.now())).rejects.toThrow('deletion failed for users');

    const states = await Promise.all(userIds.map(readAccountState));
    expect(states.filter(({ hasEmail }) => !hasEmail)).toEqual([ERASED, ERASED]);
  });
});

describe('a cancellation racing the job', () => {
  it('is refused once the account is marked', async () => {
    const userId = await createDueAccount();
    await markAccountDeleted(userId, () => true);

    await expect(cancelDeletion(userId)).rejects.toMatchObject({ code: 'accountDeleted' });
  });

  it('wins if it lands between the job’s query and its mark', async () => {
    const userId = await createDueAccount();
    const runTransaction = firestore.runTransaction.bind(firestore);
    jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (markAccount) => {
      await cancelDeletion(userId);
      return runTransaction(markAccount);
    });

    await deleteDueAccounts(Date.now());

    expect(await readAccountState(userId)).toEqual(KEPT);
  });

  it('ends wholly one way or the other', async () => {
    const userIds = await Promise.all(Array.from({ length: 8 }, createDueAccount));

    const [, cancellations] = await Promise.all([
      deleteDueAccounts(Date.now()),
      Promise.allSettled(userIds.map(cancelDeletion)),
    ]);

    expect(await Promise.all(userIds.map(readAccountState))).toEqual(
      cancellations.map(({ status }) => (status === 'fulfilled' ? KEPT : ERASED)),
    );
  });
});
