import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';
import { storeReading } from '../../dev/seed/readingDocuments';
import { createGuestFirestore, createRulesUser } from '../../dev/testing/rulesContexts';

describe('readings', () => {
  it('allows a signed-in user to list readings', async () => {
    const user = await createRulesUser();

    await assertSucceeds(getDocs(collection(user.firestore, 'readings')));
  });

  it('denies a guest a reading', async () => {
    const readingId = await storeReading();
    const firestore = await createGuestFirestore();

    await assertFails(getDoc(doc(firestore, 'readings', readingId)));
  });

  it('denies a member creating a reading directly', async () => {
    const member = await createRulesUser({ isMember: true });
    const reading = { title: 'Hatim', createdBy: member.id, status: 'open' };

    await assertFails(setDoc(doc(member.firestore, 'readings/new'), reading));
  });

  it.each([{ status: 'completed' }, { title: 'Yeni ad' }, { sectionStates: [] }])(
    'denies the creator the direct update %j',
    async (changes) => {
      const member = await createRulesUser({ isMember: true });
      const readingId = await storeReading({ createdBy: member.id });

      await assertFails(updateDoc(doc(member.firestore, 'readings', readingId), changes));
    },
  );

  it('denies staff deleting a reading directly', async () => {
    const staff = await createRulesUser({ isStaff: true });
    const readingId = await storeReading();

    await assertFails(deleteDoc(doc(staff.firestore, 'readings', readingId)));
  });
});

describe('assignees', () => {
  it('denies the creator reading a name', async () => {
    const member = await createRulesUser({ isMember: true });
    const readingId = await storeReading({ createdBy: member.id });

    await assertFails(getDoc(doc(member.firestore, `readings/${readingId}/assignees/1`)));
  });

  it('denies the creator writing a name', async () => {
    const member = await createRulesUser({ isMember: true });
    const readingId = await storeReading({ createdBy: member.id });
    const reference = doc(member.firestore, `readings/${readingId}/assignees/1`);

    await assertFails(setDoc(reference, { name: 'Hatice Çelik' }));
  });
});
