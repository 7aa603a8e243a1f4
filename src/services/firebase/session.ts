import { onAuthStateChanged, onIdTokenChanged, signOut, type User } from 'firebase/auth';
import type { Unsubscribe } from 'firebase/firestore';
import {
  userProfileSchema,
  type CurrentUser,
  type UserProfile,
} from '../../features/account/userProfile';
import { AppError } from '../../features/common/appError';
import { getAuthUser, sendAuthRequest } from './authentication';
import type { FirebaseClient } from './client';
import { fetchDocument } from './reads';
import { subscribeToDocument } from './subscriptions';
import { getProfileReference } from './users';

type SessionListener = (user: CurrentUser | null) => void;

/**
 * The server needs a role in both the profile and the ID token, so the token is refreshed
 * before a newly granted role is reported.
 */
async function resolveCurrentUser(authUser: User, profile: UserProfile): Promise<CurrentUser> {
  const cachedToken = await authUser.getIdTokenResult();
  const isTokenOutdated =
    (profile.isMember && !cachedToken.claims.isMember) ||
    (profile.isStaff && !cachedToken.claims.isStaff) ||
    (authUser.emailVerified && !cachedToken.claims.email_verified);
  const { claims } = isTokenOutdated ? await authUser.getIdTokenResult(true) : cachedToken;
  return {
    ...profile,
    isMember: profile.isMember && claims.isMember === true,
    isStaff: profile.isStaff && claims.isStaff === true,
    isEmailVerified: claims.email_verified === true,
  };
}

/** Reads the user who has just signed in. Null means that their registration is incomplete. */
export async function fetchCurrentUser(client: FirebaseClient): Promise<CurrentUser | null> {
  const authUser = getAuthUser(client);
  const reference = getProfileReference(client, authUser.uid);
  const profile = await fetchDocument(client, reference, userProfileSchema);
  if (profile?.status === 'deleted') {
    await signOut(client.auth);
    throw new AppError('accountDeleted', `user ${authUser.uid} has status deleted`);
  }
  return profile && sendAuthRequest(client, () => resolveCurrentUser(authUser, profile));
}

function subscribeToUser(
  client: FirebaseClient,
  authUser: User,
  onChange: SessionListener,
): Unsubscribe {
  let latestProfile: UserProfile | null = null;

  async function reportUser(): Promise<void> {
    const profile = latestProfile;
    // If the token cannot be refreshed, the last reported user stands until the next change.
    const user = profile && (await resolveCurrentUser(authUser, profile).catch(() => null));
    if (user && profile === latestProfile) {
      onChange(user);
    }
  }

  function handleProfile(profile: UserProfile | null): void {
    if (profile?.status === 'deleted') {
      void signOut(client.auth);
      return;
    }
    latestProfile = profile;
    if (profile) {
      void reportUser();
    } else {
      onChange(null);
    }
  }

  const reference = getProfileReference(client, authUser.uid);
  const unsubscribeFromProfile = subscribeToDocument(reference, userProfileSchema, {
    onData: handleProfile,
    // While the server is unreachable, the session saved on the device stands.
    onError: () => undefined,
  });
  const unsubscribeFromToken = onIdTokenChanged(client.auth, () => void reportUser());

  return () => {
    latestProfile = null;
    unsubscribeFromProfile();
    unsubscribeFromToken();
  };
}

/** Reports the signed-in user at each change, and null for a guest. Silent while offline. */
export function subscribeToSession(client: FirebaseClient, onChange: SessionListener): Unsubscribe {
  let unsubscribeFromUser: Unsubscribe | null = null;

  const unsubscribeFromAuth = onAuthStateChanged(client.auth, (authUser) => {
    unsubscribeFromUser?.();
    unsubscribeFromUser = authUser && subscribeToUser(client, authUser, onChange);
    if (!authUser) {
      onChange(null);
    }
  });

  return () => {
    unsubscribeFromAuth();
    unsubscribeFromUser?.();
  };
}
