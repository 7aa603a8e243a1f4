import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { userProfileSchema, type UserProfile } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import type { Language } from '../../../src/features/common/schemas';
import { firestore, parseDocument } from '../common/database';
import { assertOtherStaffExists } from './roles';

/** The deletion job may have marked the account since the caller was authorized. */
async function readLiveProfile(
  transaction: Transaction,
  reference: DocumentReference,
): Promise<UserProfile> {
  const profile = parseDocument(await transaction.get(reference), userProfileSchema);
  if (profile.status === 'deleted') {
    throw new AppError('accountDeleted', `user ${profile.id} has status deleted`);
  }
  return profile;
}

/** Starts the waiting period. A repeated request keeps the first date. */
export async function scheduleDeletion(userId: string, language: Language): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    const profile = await readLiveProfile(transaction, reference);
    if (profile.status === 'pendingDeletion') {
      return;
    }
    if (profile.isStaff) {
      await assertOtherStaffExists(transaction, userId);
    }
    transaction.update(reference, {
      status: 'pendingDeletion',
      deletionRequestedAt: FieldValue.serverTimestamp(),
      language,
    });
  });
}

export async function cancelDeletion(userId: string): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    await readLiveProfile(transaction, reference);
    transaction.update(reference, { status: 'active', deletionRequestedAt: null });
  });
}
