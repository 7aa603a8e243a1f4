import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { buildNotificationRecord } from '../../dev/testing/notificationFixtures';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';
import { storeNotificationRecords } from '../../dev/testing/storeNotificationRecords';

let recipient;
let staff;

const getReference = (firestore) => doc(firestore, 'notifications/record');
const listRecords = (firestore) =>
  getDocs(query(collection(firestore, 'notifications'), where('userId', '==', recipient.id)));
const markRead = (firestore, changes) =>
  updateDoc(getReference(firestore), { isRead: true, ...changes });

beforeEach(async () => {
  [recipient, staff] = await Promise.all([createRulesUser(), createRulesUser({ isStaff: true })]);
  await storeNotificationRecords([buildNotificationRecord({ userId: recipient.id })]);
});

it('lets the recipient list their records', () => assertSucceeds(listRecords(recipient.firestore)));

it('lets the recipient mark one read', () => assertSucceeds(markRead(recipient.firestore)));

it("refuses another user's listing, even staff's", () => assertFails(listRecords(staff.firestore)));

it("refuses a guest's read", async () =>
  assertFails(getDoc(getReference(await createGuestFirestore()))));

it("refuses another user's mark", () => assertFails(markRead(staff.firestore)));

it.each([{ 'event.status': 'delivered' }, { userId: 'other' }, { isRead: 'yes' }])(
  'refuses the change %j',
  (changes) => assertFails(markRead(recipient.firestore, changes)),
);

it("refuses a deleted account's old token", async () => {
  await adminFirestore.doc(`users/${recipient.id}`).update({ status: 'deleted' });

  await assertFails(markRead(recipient.firestore));
});

it('refuses a record that a client creates', () =>
  assertFails(
    setDoc(
      doc(recipient.firestore, 'notifications/forged'),
      buildNotificationRecord({ userId: recipient.id }),
    ),
  ));

it('refuses a deletion', () => assertFails(deleteDoc(getReference(recipient.firestore))));

it.each(['mailQueue', 'pushQueue'])('keeps %s from every client', async (collectionName) => {
  await assertFails(getDocs(collection(staff.firestore, collectionName)));
  await assertFails(setDoc(doc(staff.firestore, collectionName, 'job'), { userId: staff.id }));
});
