import { Timestamp } from 'firebase-admin/firestore';
import { getInitials } from '../../src/features/account/initials';
import type { UserProfile } from '../../src/features/account/userProfile';
import { adminAuth, adminFirestore } from '../admin';
import { testLogins, type TestLogin } from '../testLogins';

export async function createProfile(login: TestLogin): Promise<void> {
  const { id, email, displayName, isMember, isStaff } = login;
  await adminFirestore.doc(`users/${id}`).set({
    email,
    displayName,
    initials: getInitials(displayName),
    phone: null,
    cityId: null,
    isMember,
    isStaff,
    status: 'active',
    deletionRequestedAt: null,
    createdAt: Timestamp.now(),
  } satisfies Record<Exclude<keyof UserProfile, 'id'>, unknown>);
}

/** Creates the sign-in, its role claims and its profile. */
export async function createAccount(login: TestLogin): Promise<void> {
  const { id, email, password, displayName, isMember, isStaff, isEmailVerified } = login;
  await adminAuth.createUser({
    uid: id,
    email,
    password,
    displayName,
    emailVerified: isEmailVerified,
  });
  await adminAuth.setCustomUserClaims(id, { isMember, isStaff });
  await createProfile(login);
}

export async function createTestLogins(): Promise<void> {
  await Promise.all(Object.values(testLogins).map(createAccount));
}
