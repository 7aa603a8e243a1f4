import {
  onAuthStateChanged,
  onIdTokenChanged,
  signOut,
  type IdTokenResult,
  type User,
} from 'firebase/auth';
import type { Unsubscribe } from 'firebase/firestore';
import {
  userProfileSchema,
  type CurrentUser,
  type UserProfile,
} from '../../features/account/userProfile';
import { AppError } from '../../features/common/appError';
import { logStorageError } from '../deviceStorage';
import { getAuthUser, sendAuthRequest } from './authentication';
import type { FirebaseClient } from './client';
import { fetchDocument } from './reads';
import { subscribeToDocument } from './subscriptions';
import { getProfileReference } from './users';

type SessionListener = (user: CurrentUser | null) => void;

/** A role counts only while both the profile and the ID token have it, as on the server. */
function createCurrentUser(profile: UserProfile, { claims }: IdTokenResult): CurrentUser {
  return {
    ...profile,
    isMember: profile.isMember && claims.isMember === true,
    isStaff: profile.isStaff && claims.isStaff === true,
    isEmailVerified: claims.email_verified === true,
  };
}

/** Refreshes a token that lacks a newly granted role or the address's verification. */
async function fetchCurrentToken(authUser: User, profile: UserProfile): Promise<IdTokenResult> {
  const cachedToken = await authUser.getIdTokenResult();
  const isTokenOutdated =
    (profile.isMember && !cachedToken.claims.isMember) ||
    (profile.isStaff && !cachedToken.claims.isStaff) ||
    (authUser.emailVerified && !cachedToken.claims.email_verified);
  return isTokenOutdated ? authUser.getIdTokenResult(true) : cachedToken;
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
  if (!profile) {
    return null;
  }
  const token = await sendAuthRequest(client, () => fetchCurrentToken(authUser, profile));
  return createCurrentUser(profile, token);
}

function subscribeToUser(
  client: FirebaseClient,
  authUser: User,
  onChange: SessionListener,
): Unsubscribe {
  let latestProfile: UserProfile | null = null;

  async function reportUser(
    profile: UserProfile,
    tokenRequest: Promise<IdTokenResult>,
  ): Promise<void> {
    // If the token cannot be refreshed, the last reported user remains current until the next change.
    const token = await tokenRequest.catch(() => null);
    if (token && profile === latestProfile) {
      onChange(createCurrentUser(profile, token));
    }
  }

  // A refresh here would raise this event again, without end if the claims lack the profile's role.
  function handleTokenChange(): void {
    if (latestProfile) {
      void reportUser(latestProfile, authUser.getIdTokenResult());
    }
  }

  function handleProfile(profile: UserProfile | null): void {
    if (profile?.status === 'deleted') {
      signOut(client.auth).catch(logStorageError);
      return;
    }
    latestProfile = profile;
    if (profile) {
      void reportUser(profile, fetchCurrentToken(authUser, profile));
    } else {
      onChange(null);
    }
  }

  const reference = getProfileReference(client, authUser.uid);
  const unsubscribeFromProfile = subscribeToDocument(reference, userProfileSchema, {
    onData: handleProfile,
    // While the server is unreachable, the session saved on the device remains current.
    onError: () => undefined,
  });
  const unsubscribeFromToken = onIdTokenChanged(client.auth, handleTokenChange);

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
