import { Timestamp } from 'firebase-admin/firestore';
import { adminAuth, adminFirestore } from '../../../dev/admin';
import { readReceivedMail } from '../../../dev/mail/mailbox';
import { waitForMail } from '../../../dev/mail/waitForMail';
import { createAccount, createTestLogins } from '../../../dev/seed/accounts';
import { storeReading } from '../../../dev/seed/readingDocuments';
import { callAs } from '../../../dev/seed/seedContext';
import {
  backdateDeletionRequest,
  readAllDocuments,
  readProfile,
  storeFeedback,
} from '../../../dev/testing/accountFixtures';
import { storeOrder, storePaidBook, storeSeller } from '../../../dev/testing/orderFixtures';
import { resetData } from '../../../dev/testing/resetData';
import { buildTestLogin, createTestUser } from '../../../dev/testing/testUsers';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { testLogins } from '../../../dev/testLogins';
import { changeOrderStatusContract } from '../../../src/features/orders/orderContracts';
import { saveProfileDetails } from '../../../src/services/firebase/users';
import { deleteDueAccounts } from './deleteDueAccounts';
import { DELETION_PAGE_SIZE } from './deleteDocuments';
import { eraseAccountOfDeletedSignIn, ERASURE_STEPS, markAccountDeleted } from './eraseAccount';

const PERSON = {
  displayName: 'Hayrunnisa Özgüven',
  phone: '05559876543',
  address: 'Erguvan Sokak No: 77, Meram',
  intention: 'Rahmetli babam Şemsettin için.',
};
const CONFIRMATION_SUBJECT = /hesabınız silindi/;

/** An account that is due for deletion and has data in every collection that can hold some. */
async function createAccountWithData() {
  const { displayName, phone, address, intention } = PERSON;
  const user = buildTestLogin({ displayName, isMember: true });
  const userId = user.id;
  await Promise.all([createTestLogins(), createAccount(user), storeSeller(), storePaidBook()]);
  await adminFirestore.doc(`users/${userId}`).update({ phone });

  const holdings = [
    { holder: user, taken: [1], finished: [2] },
    { holder: testLogins.user, taken: [3] },
  ];
  await storeReading({ id: 'joined', holdings });
  await storeReading({ id: 'created', createdBy: userId, title: displayName, intention, holdings });

  const order = { buyer: user, details: { fullName: displayName, phone, address }, placedAt: 0 };
  await storeOrder({ ...order, status: 'delivered', withdrawalNote: `${displayName}, ${phone}` });
  const shippedOrderId = await storeOrder({ ...order, status: 'shipped' });

  await storeFeedback({ sender: user, text: `Beni ${phone} numarasından arayın.` });
  await adminFirestore.doc(`notificationPrefs/${userId}`).set({ pushToken: 'token' });
  for (const name of [
    'favourites',
    'readingProgress',
    'bookmarks',
    'notifications',
    'signInCodes',
  ]) {
    await adminFirestore.doc(`${name}/${userId}_item`).set({ userId });
    await adminFirestore.doc(`${name}/other_item`).set({ userId: testLogins.user.id });
  }
  await backdateDeletionRequest(userId, 30);
  return { user, shippedOrderId };
}

async function waitForConfirmation({ email }) {
  await waitForMail(email, CONFIRMATION_SUBJECT);
  await waitUntil(async () => (await adminFirestore.collection('mailQueue').get()).empty);
}

const endOrder = (orderId) =>
  callAs('staff', changeOrderStatusContract, { orderId, status: 'delivered' });

/** The paths of the documents whose path or content mentions the user. */
async function findTraces({ id, email }) {
  const needles = [id, email, ...Object.values(PERSON), 'HÖ'];
  return Object.entries(await readAllDocuments())
    .filter((entry) => needles.some((needle) => JSON.stringify(entry).includes(needle)))
    .map(([path]) => path);
}

/** The database's content without what differs between runs: times and random ids. */
async function describeDatabase() {
  const omitTimes = (key, value) => (value instanceof Timestamp || /At$/.test(key) ? 0 : value);
  return Object.entries(await readAllDocuments())
    .map(([path, data]) => `${path.split('/')[0]} ${JSON.stringify(data, omitTimes)}`)
    .sort();
}

beforeEach(resetData);

describe('after the job', () => {
  it('leaves no trace of the user but the marker, once their orders have ended', async () => {
    const { user, shippedOrderId } = await createAccountWithData();

    await deleteDueAccounts(Date.now());
    await endOrder(shippedOrderId);
    await waitForConfirmation(user);

    expect(await findTraces(user)).toEqual([`users/${user.id}`]);
  });

  it('keeps the address only on the order that is still to be delivered', async () => {
    const { user, shippedOrderId } = await createAccountWithData();

    await deleteDueAccounts(Date.now());
    await waitForConfirmation(user);

    expect(await findTraces(user)).toEqual([`orders/${shippedOrderId}`, `users/${user.id}`]);
  });

  it('keeps nothing personal in the marker', async () => {
    const { user } = await createAccountWithData();

    await deleteDueAccounts(Date.now());

    expect(await readProfile(user.id)).toEqual({
      status: 'deleted',
      email: '',
      displayName: '',
      initials: '',
      phone: null,
      cityId: null,
      isMember: false,
      isStaff: false,
      createdAt: expect.any(Timestamp),
      deletionRequestedAt: expect.any(Timestamp),
    });
  });

  it('keeps other users’ documents', async () => {
    await createAccountWithData();

    await deleteDueAccounts(Date.now());

    expect(Object.keys(await readAllDocuments())).toEqual(
      expect.arrayContaining(['favourites/other_item', 'readings/created/sections/3']),
    );
  });

  it('has deleted more documents than fit on a page', async () => {
    const { id: userId } = await createTestUser();
    const bookmarks = adminFirestore.collection('bookmarks');
    const batch = adminFirestore.batch();
    for (let index = 0; index <= DELETION_PAGE_SIZE; index++) {
      batch.create(bookmarks.doc(), { userId });
    }
    await batch.commit();
    await backdateDeletionRequest(userId, 30);

    await deleteDueAccounts(Date.now());

    expect((await bookmarks.get()).size).toBe(0);
  });
});

it('refuses the old token’s writes from the moment the account is marked', async () => {
  const user = await createTestUser();

  await markAccountDeleted(user.id, () => true);

  await expect(
    saveProfileDetails(user.client, { displayName: 'Ali Kaya', phone: null }),
  ).rejects.toMatchObject({ code: 'permissionDenied' });
});

it('erases the account of a sign-in that is deleted directly in Auth', async () => {
  const { user, shippedOrderId } = await createAccountWithData();

  await adminAuth.deleteUser(user.id);

  await waitForConfirmation(user);
  expect(await findTraces(user)).toEqual([`orders/${shippedOrderId}`, `users/${user.id}`]);
});

it('finishes an erasure that an earlier attempt at the Auth event only marked', async () => {
  const { user, shippedOrderId } = await createAccountWithData();
  await markAccountDeleted(user.id, () => true, 'deletedSignIn');

  await adminAuth.deleteUser(user.id);

  await waitForConfirmation(user);
  expect(await findTraces(user)).toEqual([`orders/${shippedOrderId}`, `users/${user.id}`]);
});

it('ignores a late deletion event for a sign-in that exists again', async () => {
  const user = await createTestUser();

  await eraseAccountOfDeletedSignIn(user.id);

  expect((await readProfile(user.id)).status).toBe('active');
});

describe('a job that is interrupted and rerun', () => {
  let uninterruptedResult;

  beforeAll(async () => {
    await resetData();
    const { user } = await createAccountWithData();
    await deleteDueAccounts(Date.now());
    await waitForConfirmation(user);
    uninterruptedResult = await describeDatabase();
  });

  it.each([...ERASURE_STEPS.keys(), ERASURE_STEPS.length])(
    'gives the same result and one confirmation after %i completed steps',
    async (completedStepCount) => {
      const { user } = await createAccountWithData();
      await markAccountDeleted(user.id, () => true);
      for (const runStep of ERASURE_STEPS.slice(0, completedStepCount)) {
        await runStep(user.id);
      }

      await deleteDueAccounts(Date.now());

      await waitForConfirmation(user);
      expect(await describeDatabase()).toEqual(uninterruptedResult);
      expect(await readReceivedMail(user.email)).toHaveLength(1);
    },
  );
});
