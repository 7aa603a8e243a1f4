import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/v2/https';
import { userProfileSchema, type CurrentUser } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import type { Role } from '../../../src/features/common/callableContract';
import { firestore, parseDocument } from './database';

const ROLE_CLAIMS = { member: 'isMember', staff: 'isStaff' } as const;

type SignedInRole = Exclude<Role, 'guest'>;

/** The caller's verified ID token. It can outlive both a role and the account. */
export type CallerAuth = NonNullable<CallableRequest['auth']>;

export function requireCallerAuth(request: CallableRequest): CallerAuth {
  if (!request.auth) {
    throw new AppError('signInRequired', 'an ID token is required, received none');
  }
  return request.auth;
}

/** Returns the caller, or throws unless both the token and the profile in `snapshot` have `role`. */
export function confirmCaller(
  { uid, token }: CallerAuth,
  snapshot: DocumentSnapshot,
  role: SignedInRole,
): CurrentUser {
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

export async function authorizeCaller(
  request: CallableRequest,
  role: SignedInRole,
): Promise<CurrentUser> {
  const callerAuth = requireCallerAuth(request);
  return confirmCaller(callerAuth, await firestore.doc(`users/${callerAuth.uid}`).get(), role);
}
