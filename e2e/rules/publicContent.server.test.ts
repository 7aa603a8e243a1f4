import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, setDoc } from 'firebase/firestore';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

describe.each(['sayings', 'holyDays', 'books', 'audioRecords', 'foundationSettings'])(
  '%s',
  (collectionName) => {
    it('is read by a guest', async () => {
      await assertSucceeds(getDocs(collection(await createGuestFirestore(), collectionName)));
    });

    it('is not written directly, even by staff', async () => {
      const staff = await createRulesUser({ isStaff: true });

      await assertFails(setDoc(doc(staff.firestore, collectionName, 'main'), { active: true }));
    });

    it('is not deleted directly, even by staff', async () => {
      const staff = await createRulesUser({ isStaff: true });

      await assertFails(deleteDoc(doc(staff.firestore, collectionName, 'main')));
    });
  },
);
