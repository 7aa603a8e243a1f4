import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
} from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { buildProgress } from '../../dev/testing/buildPosition';
import {
  createGuestFirestore,
  createRulesUser,
  type RulesUser,
} from '../../dev/testing/rulesContexts';

const MINUTE_MS = 60_000;

let owner: RulesUser;
let staff: RulesUser;

beforeEach(async () => {
  owner = await createRulesUser();
  staff = await createRulesUser({ isStaff: true });
});

const getReference = (firestore = owner.firestore) =>
  doc(firestore, `readingProgress/${owner.id}_book`);

function writeProgress(overrides: object = {}, firestore = owner.firestore) {
  const progress = { ...buildProgress(), userId: owner.id, updatedAt: new Date(), ...overrides };
  return setDoc(getReference(firestore), progress);
}

function listProgress({ firestore }: RulesUser) {
  return getDocs(query(collection(firestore, 'readingProgress'), where('userId', '==', owner.id)));
}

describe('reading', () => {
  it('allows the owner to read a document that does not exist yet', async () => {
    await assertSucceeds(getDoc(getReference()));
  });

  it('allows the owner to list their documents', async () => {
    await assertSucceeds(listProgress(owner));
  });

  it('denies anyone else a document, even staff', async () => {
    await writeProgress();

    await assertFails(getDoc(getReference(staff.firestore)));
    await assertFails(getDoc(getReference(await createGuestFirestore())));
  });

  it('denies anyone else the list', async () => {
    await assertFails(listProgress(staff));
  });
});

describe('writing', () => {
  it('allows the owner a first position', async () => {
    await assertSucceeds(writeProgress());
  });

  it('allows a newer position, also one earlier in the book', async () => {
    await writeProgress({ chapter: 5, updatedAt: new Date(1000) });

    await assertSucceeds(writeProgress({ chapter: 1, updatedAt: new Date(2000) }));
  });

  it.each([1000, 2000])('denies updatedAt %d over a stored 2000', async (updatedAt) => {
    await writeProgress({ updatedAt: new Date(2000) });

    await assertFails(writeProgress({ chapter: 1, updatedAt: new Date(updatedAt) }));
  });

  it('allows a clock that is five minutes fast', async () => {
    await assertSucceeds(writeProgress({ updatedAt: new Date(Date.now() + 5 * MINUTE_MS) }));
  });

  it('denies a timestamp an hour in the future', async () => {
    await assertFails(writeProgress({ updatedAt: new Date(Date.now() + 60 * MINUTE_MS) }));
  });

  it('denies a write in the owner’s name by anyone else', async () => {
    await assertFails(writeProgress({}, staff.firestore));
    await assertFails(writeProgress({}, await createGuestFirestore()));
  });

  it('denies another user the owner’s document id', async () => {
    await assertFails(writeProgress({ userId: staff.id }, staff.firestore));
  });

  it('denies a deleted account', async () => {
    await adminFirestore.doc(`users/${owner.id}`).update({ status: 'deleted' });

    await assertFails(writeProgress());
  });

  it('denies deletion', async () => {
    await writeProgress();

    await assertFails(deleteDoc(getReference()));
  });

  it.each([
    ['an offset above 1', { offset: 1.1 }],
    ['a negative fraction', { fraction: -0.1 }],
    ['a negative chapter', { chapter: -1 }],
    ['a fractional chapter', { chapter: 1.5 }],
    ['an excerpt of 121 characters', { excerpt: 'a'.repeat(121) }],
    ['a bookId that differs from the document id', { bookId: 'other' }],
    ['a number as updatedAt', { updatedAt: 1000 }],
    ['an unknown field', { note: '' }],
  ])('denies %s', async (_description, overrides) => {
    await assertFails(writeProgress(overrides));
  });

  it('allows an excerpt of 120 Arabic letters', async () => {
    await assertSucceeds(writeProgress({ excerpt: 'ك'.repeat(120) }));
  });
});
