import { collection, orderBy, query } from 'firebase/firestore';
import { adminFirestore } from '../../../dev/admin';
import { createGuestClient } from '../../../dev/nodeClients';
import { buildSayings } from '../../../dev/testing/buildSaying';
import { resetData } from '../../../dev/testing/resetData';
import { storeSayings } from '../../../dev/testing/storeSayings';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { sayingSchema } from '../../features/sayings/saying';
import { SYNC_PAGE_SIZE } from './reads';
import { subscribeToAllPages } from './subscriptions';

let unsubscribe;

beforeEach(resetData);
afterEach(() => unsubscribe());

/** Resolves to the ids of each result so far, once there is one. */
async function followSayings(sayingCount) {
  await storeSayings(buildSayings(sayingCount));
  const results = [];
  const sayingsQuery = query(
    collection(createGuestClient().firestore, 'sayings'),
    orderBy('updatedAt'),
  );
  unsubscribe = subscribeToAllPages(sayingsQuery, sayingSchema, {
    onData: (sayings) => results.push(sayings.map(({ id }) => id)),
    onError: (error) => results.push(error),
  });
  await waitUntil(() => results.length > 0);
  return results;
}

describe('subscribeToAllPages', () => {
  it.each([0, SYNC_PAGE_SIZE, SYNC_PAGE_SIZE + 2])(
    'reports all of %i documents in its first result',
    async (sayingCount) => {
      const [ids] = await followSayings(sayingCount);

      expect(new Set(ids).size).toBe(sayingCount);
    },
  );

  it.each([
    ['first', 0],
    ['second', SYNC_PAGE_SIZE + 1],
  ])('follows a deletion on the %s page', async (_pageName, index) => {
    const results = await followSayings(SYNC_PAGE_SIZE + 2);
    const [ids] = results;

    await adminFirestore.doc(`sayings/${ids[index]}`).delete();

    await waitUntil(() => results.length > 1);
    expect(results.at(-1)).toEqual(ids.filter((id) => id !== ids[index]));
  });
});
