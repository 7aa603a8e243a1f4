import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

it('denies staff a read of a path that the rules do not list', async () => {
  const staff = await createRulesUser({ isStaff: true });

  await assertFails(getDoc(doc(staff.firestore, 'unlisted/document')));
});

it('denies staff a write to a path that the rules do not list', async () => {
  const staff = await createRulesUser({ isStaff: true });

  await assertFails(setDoc(doc(staff.firestore, 'unlisted/document'), { ownerId: staff.id }));
});

it('allows a guest a read of a path that the rules list as public', async () => {
  const firestore = await createGuestFirestore();

  await assertSucceeds(getDoc(doc(firestore, 'foundationSettings/main')));
});
