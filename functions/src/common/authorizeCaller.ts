import type { CallableRequest } from 'firebase-functions/v2/https';
import { userProfileSchema, type CurrentUser } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import type { Role } from '../../../src/features/common/callableContract';
import { firestore, parseDocument } from './database';

const ROLE_CLAIMS = { member: 'isMember', staff: 'isStaff' } as const;

/**
 * Returns the caller's profile, or throws if the caller lacks `role`. An ID token keeps a
 * revoked claim for up to an hour, so the profile must confirm the claim.
 */
export async function authorizeCaller(
  request: CallableRequest,
  role: Exclude<Role, 'guest'>,
): Promise<CurrentUser> {
  if (!request.auth) {
    throw new AppError('signInRequired', `role ${role} is required, received no ID token`);
  }
  const { uid, token } = request.auth;
  const snapshot = await firestore.doc(`users/${uid}`).get();
  if (!snapshot.exists || snapshot.get('status') === 'deleted') {
    throw new AppError('signInRequired', `user ${uid} has no active profile`);
  }
  const profile = parseDocument(snapshot, userProfileSchema);
  if (role !== 'user' && !(token[ROLE_CLAIMS[role]] === true && profile[ROLE_CLAIMS[role]])) {
    throw new AppError('permissionDenied', `role ${role} is required, user ${uid} lacks it`);
  }
  // A client can change its address in Auth, and mail goes to the one on the profile.
  const isEmailVerified = token.email_verified === true && token.email === profile.email;
  return { ...profile, isEmailVerified };
}
