import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../common/database';

export const DELETION_PAGE_SIZE = 300;

/** Deletes every match, a page per commit. */
export async function deleteDocuments(query: Query): Promise<void> {
  const pageQuery = query.select().limit(DELETION_PAGE_SIZE);
  for (let page = await pageQuery.get(); !page.empty; page = await pageQuery.get()) {
    const batch = firestore.batch();
    page.docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}

const EXPIRING_COLLECTIONS = ['rateLimits', 'signInCodes', 'signInCodeRequests'];

export async function deleteExpiredDocuments(now: number): Promise<void> {
  await Promise.all(
    EXPIRING_COLLECTIONS.map((name) =>
      deleteDocuments(firestore.collection(name).where('expiresAt', '<=', new Date(now))),
    ),
  );
}
