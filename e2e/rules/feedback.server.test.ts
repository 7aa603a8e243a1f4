import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDocs, setDoc } from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

const listFeedback = (firestore) => getDocs(collection(firestore, 'feedback'));

it('allows staff to read', async () => {
  const staff = await createRulesUser({ isStaff: true });

  await assertSucceeds(listFeedback(staff.firestore));
});

it('denies a guest a read', async () => {
  await assertFails(listFeedback(await createGuestFirestore()));
});

it('denies a member a read', async () => {
  const member = await createRulesUser({ isMember: true });

  await assertFails(listFeedback(member.firestore));
});

it('denies the old token of revoked staff a read', async () => {
  const staff = await createRulesUser({ isStaff: true });
  await adminFirestore.doc(`users/${staff.id}`).update({ isStaff: false });

  await assertFails(listFeedback(staff.firestore));
});

it('denies a direct write, even by staff', async () => {
  const staff = await createRulesUser({ isStaff: true });

  await assertFails(
    setDoc(doc(staff.firestore, 'feedback/id'), { userId: staff.id, text: 'Selam' }),
  );
});
