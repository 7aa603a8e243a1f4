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
  where,
} from 'firebase/firestore';
import { adminFirestore } from '../../dev/admin';
import { createRulesUser } from '../../dev/testing/rulesContexts';

let owner;
let stranger;

const getReference = (user, sayingId = 'saying') =>
  doc(user.firestore, `favourites/${owner.id}_${sayingId}`);
const createFavourite = (user, changes = {}) =>
  setDoc(getReference(user, changes.sayingId), {
    userId: owner.id,
    sayingId: 'saying',
    createdAt: serverTimestamp(),
    ...changes,
  });
const listFavourites = (user) =>
  getDocs(query(collection(user.firestore, 'favourites'), where('userId', '==', owner.id)));

beforeAll(() => adminFirestore.doc('sayings/saying').set({ active: true }));

beforeEach(async () => {
  [owner, stranger] = await Promise.all([createRulesUser(), createRulesUser()]);
});

it('lets a user favourite a saying', () => assertSucceeds(createFavourite(owner)));

it("refuses a favourite in another user's name", () => assertFails(createFavourite(stranger)));

it("refuses a favourite under another user's document id", () =>
  assertFails(createFavourite(stranger, { userId: stranger.id })));

it('refuses a saying that does not exist', () =>
  assertFails(createFavourite(owner, { sayingId: 'missing' })));

it('refuses an unknown field', () => assertFails(createFavourite(owner, { note: 'text' })));

it("refuses a deleted account's old token", async () => {
  await adminFirestore.doc(`users/${owner.id}`).update({ status: 'deleted' });

  await assertFails(createFavourite(owner));
});

describe('a stored favourite', () => {
  beforeEach(() => createFavourite(owner));

  it('is listed by its owner', () => assertSucceeds(listFavourites(owner)));

  it('is not listed by another user', () => assertFails(listFavourites(stranger)));

  it('is not read by another user', () => assertFails(getDoc(getReference(stranger))));

  it('is deleted by its owner', () => assertSucceeds(deleteDoc(getReference(owner))));

  it('is not deleted by another user', () => assertFails(deleteDoc(getReference(stranger))));
});
