import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { getInitials } from '../../../src/features/account/initials';
import type { createUserProfileContract } from '../../../src/features/account/registration';
import { AppError } from '../../../src/features/common/appError';
import { firestore } from '../common/database';
import { findAuthUser } from './authUsers';

/** Creates the caller's profile with its consent records. An existing profile stays as it is. */
export async function createProfile(
  userId: string | undefined,
  { displayName, noticeVersion, language }: z.output<typeof createUserProfileContract.input>,
): Promise<void> {
  // An ID token outlives a deleted sign-in.
  const authUser = userId ? await findAuthUser({ uid: userId }) : null;
  if (!authUser?.email) {
    throw new AppError('signInRequired', `userId ${userId} has no sign-in with an e-mail address`);
  }
  const reference = firestore.doc(`users/${authUser.uid}`);
  const consentRecord = { version: noticeVersion, recordedAt: FieldValue.serverTimestamp() };

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) {
      return;
    }
    transaction.create(reference, {
      email: authUser.email,
      displayName,
      initials: getInitials(displayName),
      phone: null,
      cityId: null,
      isMember: false,
      isStaff: false,
      status: 'active',
      deletionRequestedAt: null,
      createdAt: FieldValue.serverTimestamp(),
      language,
      noticeAcknowledgement: consentRecord,
      explicitConsent: consentRecord,
    });
  });
}
