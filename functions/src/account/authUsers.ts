import type { UserIdentifier, UserRecord } from 'firebase-admin/auth';
import { auth } from '../common/database';

/** Resolves to null for an unknown user, where `getUser` and `getUserByEmail` throw. */
export async function findAuthUser(identifier: UserIdentifier): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** A client can change its address in Auth, so the verified one must be the one on the profile. */
export function hasVerifiedEmail(authUser: UserRecord | null, profileEmail: string): boolean {
  return authUser?.emailVerified === true && authUser.email === profileEmail;
}
