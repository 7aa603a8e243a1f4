import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { readProfile } from '../../dev/testing/accountFixtures';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

const getProfile = (caller, userId = caller.id) => doc(caller.firestore, 'users', userId);

describe('reading', () => {
  it('allows the owner', async () => {
    const user = await createRulesUser();

    await assertSucceeds(getDoc(getProfile(user)));
  });

  it('denies a guest', async () => {
    const user = await createRulesUser();

    await assertFails(getDoc(getProfile({ firestore: await createGuestFirestore() }, user.id)));
  });

  it('denies another user, even staff', async () => {
    const [user, staff] = await Promise.all([
      createRulesUser(),
      createRulesUser({ isStaff: true }),
    ]);

    await assertFails(getDoc(getProfile(staff, user.id)));
  });

  it('denies listing the users', async () => {
    const staff = await createRulesUser({ isStaff: true });

    await assertFails(getDocs(collection(staff.firestore, 'users')));
  });
});

describe('writing', () => {
  it.each([
    { displayName: 'İsmail Işık', initials: 'İI' },
    { displayName: 'عائشة', initials: 'ع' },
    { phone: '+905321234567' },
    { phone: null },
    { cityId: '745044' },
  ])('allows the owner to set %j', async (change) => {
    const user = await createRulesUser();

    await assertSucceeds(updateDoc(getProfile(user), change));
  });

  it.each([
    { isMember: true },
    { isStaff: true },
    { displayName: 'Ali Kaya', isStaff: true },
    { status: 'pendingDeletion' },
    { deletionRequestedAt: new Date(0) },
    { email: 'other@example.com' },
    { explicitConsent: { version: 2 } },
    { isErasurePending: true },
  ])('denies the owner the server’s fields: %j', async (change) => {
    const user = await createRulesUser();

    await assertFails(updateDoc(getProfile(user), change));
  });

  it.each([
    ['an empty name', { displayName: '' }],
    ['a 61-character name', { displayName: 'a'.repeat(61) }],
    ['a word as initials', { initials: 'Ali Veli' }],
    ['digits as initials', { initials: '12' }],
    ['a 9-digit phone', { phone: '532123456' }],
    ['a number as the city', { cityId: 34 }],
  ])('denies %s', async (_, change) => {
    const user = await createRulesUser();

    await assertFails(updateDoc(getProfile(user), change));
  });

  it('denies another user, even staff', async () => {
    const [user, staff] = await Promise.all([
      createRulesUser(),
      createRulesUser({ isStaff: true }),
    ]);

    await assertFails(updateDoc(getProfile(staff, user.id), { displayName: 'Ali Kaya' }));
  });

  it('denies creating one’s own profile', async () => {
    const user = await createRulesUser();
    const { createdAt, ...profile } = await readProfile(user.id);
    await adminFirestore.doc(`users/${user.id}`).delete();

    await assertFails(setDoc(getProfile(user), profile));
  });

  it('denies deleting one’s own profile', async () => {
    const user = await createRulesUser();

    await assertFails(deleteDoc(getProfile(user)));
  });

  it('denies the old token of a deleted account', async () => {
    const user = await createRulesUser();
    await adminFirestore.doc(`users/${user.id}`).update({ status: 'deleted' });

    await assertFails(updateDoc(getProfile(user), { displayName: 'Ali Kaya' }));
  });
});

describe.each(['signInCodes', 'signInCodeRequests', 'rateLimits'])('%s', (collectionName) => {
  it('cannot be read, even by staff', async () => {
    const staff = await createRulesUser({ isStaff: true });

    await assertFails(getDocs(collection(staff.firestore, collectionName)));
  });

  it('cannot be written, even by staff', async () => {
    const staff = await createRulesUser({ isStaff: true });

    await assertFails(setDoc(doc(staff.firestore, collectionName, 'id'), { userId: staff.id }));
  });
});
