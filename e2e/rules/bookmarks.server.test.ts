import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { buildPosition } from '../../dev/testing/buildPosition';
import {
  createGuestFirestore,
  createRulesUser,
  type RulesUser,
} from '../../dev/testing/rulesContexts';

let owner: RulesUser;
let staff: RulesUser;

beforeEach(async () => {
  owner = await createRulesUser();
  staff = await createRulesUser({ isStaff: true });
});

const getReference = (firestore = owner.firestore) =>
  doc(firestore, `bookmarks/${owner.id}_book_1_0_0`);

function writeBookmark(overrides: object = {}, firestore = owner.firestore) {
  const bookmark = {
    ...buildPosition(),
    userId: owner.id,
    bookId: 'book',
    createdAt: serverTimestamp(),
  };
  return setDoc(getReference(firestore), { ...bookmark, ...overrides });
}

function listBookmarks({ firestore }: RulesUser) {
  return getDocs(query(collection(firestore, 'bookmarks'), where('userId', '==', owner.id)));
}

describe('the owner', () => {
  it('can read a bookmark that does not exist yet', async () => {
    await assertSucceeds(getDoc(getReference()));
  });

  it('can list their bookmarks', async () => {
    await assertSucceeds(listBookmarks(owner));
  });

  it('can create a bookmark', async () => {
    await assertSucceeds(writeBookmark());
  });

  it('can delete a bookmark', async () => {
    await writeBookmark();

    await assertSucceeds(deleteDoc(getReference()));
  });

  it('cannot change a bookmark', async () => {
    await writeBookmark();

    await assertFails(updateDoc(getReference(), { chapter: 2 }));
  });

  it('cannot create a bookmark once the account is deleted', async () => {
    await adminFirestore.doc(`users/${owner.id}`).update({ status: 'deleted' });

    await assertFails(writeBookmark());
  });

  it.each([
    ['another userId', { userId: 'other' }],
    ['the device’s time', { createdAt: new Date(1000) }],
    ['an offset above 1', { offset: 2 }],
    ['an unknown field', { note: '' }],
  ])('cannot create a bookmark with %s', async (_description, overrides) => {
    await assertFails(writeBookmark(overrides));
  });
});

describe('anyone else', () => {
  it('cannot read a bookmark', async () => {
    await writeBookmark();

    await assertFails(getDoc(getReference(staff.firestore)));
    await assertFails(getDoc(getReference(await createGuestFirestore())));
  });

  it('cannot list the bookmarks', async () => {
    await assertFails(listBookmarks(staff));
  });

  it('cannot create a bookmark under the owner’s id', async () => {
    await assertFails(writeBookmark({}, staff.firestore));
    await assertFails(writeBookmark({ userId: staff.id }, staff.firestore));
  });

  it('cannot delete a bookmark', async () => {
    await writeBookmark();

    await assertFails(deleteDoc(getReference(staff.firestore)));
  });
});
