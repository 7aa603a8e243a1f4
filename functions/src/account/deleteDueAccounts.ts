import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { DELETION_DELAY_MS, getDeletionTime } from '../../../src/features/account/deletion';
import { firestore } from '../common/database';
import { eraseAccount, markAccountDeleted } from './eraseAccount';

export const ACCOUNT_PAGE_SIZE = 10;

/** Runs `action` for each profile, a page at a time, and returns the ids for which it failed. */
async function processAccounts(
  profilesQuery: Query,
  action: (userId: string) => Promise<void>,
): Promise<string[]> {
  const failedUserIds: string[] = [];
  const pageQuery = profilesQuery.limit(ACCOUNT_PAGE_SIZE);
  let { docs } = await pageQuery.get();
  while (docs.length > 0) {
    await Promise.all(
      docs.map(({ id }) =>
        action(id).catch((error: unknown) => {
          logError(`deletion of user ${id} failed`, error);
          failedUserIds.push(id);
        }),
      ),
    );
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
  return failedUserIds;
}

/**
 * Marks the accounts whose waiting period has ended, then erases every marked account, including
 * those that an earlier run left unfinished. Rejects at the end if any account failed.
 */
export async function deleteDueAccounts(now: number): Promise<void> {
  const users = firestore.collection('users');
  const dueAccounts = users
    .where('status', '==', 'pendingDeletion')
    .where('deletionRequestedAt', '<=', new Date(now - DELETION_DELAY_MS));

  // The user may have cancelled, or cancelled and asked again, since the query ran.
  const isStillDue = (profile: DocumentSnapshot): boolean =>
    profile.get('status') === 'pendingDeletion' &&
    getDeletionTime(profile.get('deletionRequestedAt').toMillis()) <= now;

  const failedUserIds = [
    ...(await processAccounts(dueAccounts, (userId) => markAccountDeleted(userId, isStillDue))),
    ...(await processAccounts(users.where('isErasurePending', '==', true), eraseAccount)),
  ];
  if (failedUserIds.length > 0) {
    throw new Error(`deletion failed for users ${failedUserIds.join(', ')}; the next run retries`);
  }
}
