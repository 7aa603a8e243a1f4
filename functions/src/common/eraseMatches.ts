import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const ERASURE_PAGE_SIZE = 20;

/** `erase` must make its document stop matching `query`; that is how a rerun resumes. */
export async function eraseMatches(
  query: Query,
  erase: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const { docs } = await query.limit(ERASURE_PAGE_SIZE).get();
  // One at a time: concurrent transactions with queries abort each other and back off.
  for (const snapshot of docs) {
    await erase(snapshot);
  }
  if (docs.length === ERASURE_PAGE_SIZE) {
    await eraseMatches(query, erase);
  }
}
