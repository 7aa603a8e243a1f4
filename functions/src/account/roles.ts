import type { Transaction } from 'firebase-admin/firestore';
import type { Roles } from '../../../src/features/account/roles';
import { userProfileSchema, type UserProfile } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import { auth, firestore, parseDocument } from '../common/database';
import { findAuthUser, hasVerifiedEmail } from './authUsers';

/** Reads in the transaction, so that two staff cannot remove each other at once. */
export async function assertOtherStaffExists(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const activeStaff = await transaction.get(
    firestore
      .collection('users')
      .where('isStaff', '==', true)
      .where('status', '==', 'active')
      .limit(2),
  );
  if (activeStaff.docs.every(({ id }) => id === userId)) {
    throw new AppError('lastStaffAccount', `user ${userId} is the last active staff account`);
  }
}

function assertNotDeleted({ id, status }: UserProfile): void {
  if (status === 'deleted') {
    throw new AppError('notFound', `user ${id} has status deleted`);
  }
}

/**
 * A role counts only while both the claim and the profile have it. New claims are set first, so
 * that an app which sees the profile change finds them; old ones go once the profile has changed.
 */
export async function applyRoles(userId: string, changes: Partial<Roles>): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  const profile = parseDocument(await reference.get(), userProfileSchema);
  assertNotDeleted(profile);

  const isGrantingRole =
    (changes.isMember && !profile.isMember) || (changes.isStaff && !profile.isStaff);
  if (isGrantingRole && !hasVerifiedEmail(await findAuthUser({ uid: userId }), profile.email)) {
    throw new AppError('roleNeedsVerifiedEmail', `user ${userId} has no verified address`);
  }

  await auth.setCustomUserClaims(userId, {
    isMember: changes.isMember || profile.isMember,
    isStaff: changes.isStaff || profile.isStaff,
  });
  const roles = await firestore.runTransaction(async (transaction) => {
    const currentProfile = parseDocument(await transaction.get(reference), userProfileSchema);
    assertNotDeleted(currentProfile);
    const { isMember = currentProfile.isMember, isStaff = currentProfile.isStaff } = changes;
    if (currentProfile.isStaff && !isStaff) {
      await assertOtherStaffExists(transaction, userId);
    }
    transaction.update(reference, { isMember, isStaff });
    return { isMember, isStaff };
  });
  await auth.setCustomUserClaims(userId, roles);
}

/** Makes an account staff without a staff caller; only `npm run staff:grant` uses it. */
export async function grantStaffByEmail(email: string): Promise<void> {
  const authUser = await findAuthUser({ email });
  if (!authUser) {
    throw new AppError('notFound', `no account has the address ${email}; register it in the app`);
  }
  await applyRoles(authUser.uid, { isStaff: true });
}
