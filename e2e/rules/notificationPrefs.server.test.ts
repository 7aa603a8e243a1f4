import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, setDoc } from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { buildNotificationPrefs } from '../../dev/testing/notificationFixtures';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

let owner;
let staff;

const getReference = (firestore) => doc(firestore, `notificationPrefs/${owner.id}`);
const writePrefs = (firestore, changes) =>
  setDoc(getReference(firestore), buildNotificationPrefs(owner.id, changes));

beforeEach(async () => {
  [owner, staff] = await Promise.all([createRulesUser(), createRulesUser({ isStaff: true })]);
});

it('lets the owner create and update the settings', async () => {
  await assertSucceeds(writePrefs(owner.firestore));
  await assertSucceeds(
    writePrefs(owner.firestore, { quietStart: '22:00', quietEnd: '06:00', pushToken: 'token' }),
  );
});

it('lets the owner read them', () => assertSucceeds(getDoc(getReference(owner.firestore))));

it("refuses another user's write, even staff's", () => assertFails(writePrefs(staff.firestore)));

it("refuses another user's read", () => assertFails(getDoc(getReference(staff.firestore))));

it('refuses a listing', () =>
  assertFails(getDocs(collection(staff.firestore, 'notificationPrefs'))));

it("refuses a guest's write", async () => assertFails(writePrefs(await createGuestFirestore())));

it("refuses a deleted account's old token", async () => {
  await adminFirestore.doc(`users/${owner.id}`).update({ status: 'deleted' });

  await assertFails(writePrefs(owner.firestore));
});

it.each([
  ["another user's id", { userId: 'other' }],
  ['a toggle that is not a boolean', { prayer: 'yes' }],
  ['a start without an end', { quietStart: '22:00' }],
  ['an impossible time', { quietStart: '24:00', quietEnd: '06:00' }],
  ['an unknown language', { language: 'de' }],
  ['an empty zone', { timezone: '' }],
  ['an oversized token', { pushToken: 'x'.repeat(4097) }],
  ['an unknown field', { isStaff: true }],
])('refuses %s', (_, changes) => assertFails(writePrefs(owner.firestore, changes)));
