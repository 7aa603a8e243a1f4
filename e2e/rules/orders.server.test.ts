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
import { storeOrder } from '../../dev/testing/orderFixtures';
import {
  createGuestFirestore,
  createRulesUser,
  type RulesUser,
} from '../../dev/testing/rulesContexts';
import { ORDER_COUNTER_PATH } from '../../functions/src/orders/orderDocument';

let users: Record<'buyer' | 'otherUser' | 'staff', RulesUser>;
let orderPath: string;

function listBuyerOrders({ firestore }: RulesUser) {
  return getDocs(query(collection(firestore, 'orders'), where('userId', '==', users.buyer.id)));
}

beforeAll(async () => {
  users = {
    buyer: await createRulesUser(),
    otherUser: await createRulesUser({ isMember: true }),
    staff: await createRulesUser({ isStaff: true }),
  };
  orderPath = `orders/${await storeOrder({ buyer: users.buyer })}`;
});

describe('reading', () => {
  it.each(['buyer', 'staff'] as const)('lets the %s read an order', async (name) => {
    await assertSucceeds(getDoc(doc(users[name].firestore, orderPath)));
  });

  it('lets the buyer list their own orders', async () => {
    await assertSucceeds(listBuyerOrders(users.buyer));
  });

  it('lets staff list every order', async () => {
    await assertSucceeds(getDocs(collection(users.staff.firestore, 'orders')));
  });

  it('lets a user follow an id that has no order yet', async () => {
    await assertSucceeds(getDoc(doc(users.buyer.firestore, 'orders/unused')));
  });

  it('denies one user another’s order', async () => {
    await assertFails(getDoc(doc(users.otherUser.firestore, orderPath)));
  });

  it('denies one user the list of another’s orders', async () => {
    await assertFails(listBuyerOrders(users.otherUser));
  });

  it('denies a buyer the list of every order', async () => {
    await assertFails(getDocs(collection(users.buyer.firestore, 'orders')));
  });

  it('denies a guest an order whose buyer was erased', async () => {
    await adminFirestore.doc('orders/erased').set({ userId: null });

    await assertFails(getDoc(doc(await createGuestFirestore(), 'orders/erased')));
  });

  it('denies staff whose role was revoked', async () => {
    const revokedStaff = await createRulesUser({ isStaff: true });
    await adminFirestore.doc(`users/${revokedStaff.id}`).update({ isStaff: false });

    await assertFails(getDoc(doc(revokedStaff.firestore, orderPath)));
  });
});

describe.each(['buyer', 'staff'] as const)('writing as the %s', (name) => {
  it('denies creating an order', async () => {
    const { firestore, id } = users[name];

    await assertFails(setDoc(doc(firestore, 'orders/forged'), { userId: id, totalTry: 1 }));
  });

  it.each([{ totalTry: 1 }, { status: 'delivered' }])('denies the change %j', async (change) => {
    await assertFails(updateDoc(doc(users[name].firestore, orderPath), change));
  });

  it('denies deleting an order', async () => {
    await assertFails(deleteDoc(doc(users[name].firestore, orderPath)));
  });

  it('denies changing the order counter', async () => {
    await assertFails(setDoc(doc(users[name].firestore, ORDER_COUNTER_PATH), { lastSequence: 0 }));
  });
});
