import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateProfile,
  type User,
} from 'firebase/auth';
import type { Credentials, Registration } from '../../features/account/registration';
import { AppError, hasErrorCode, type ErrorCode } from '../../features/common/appError';
import type { Language } from '../../features/common/schemas';
import { withTimeout } from '../../features/common/withTimeout';
import { assertOnline, REQUEST_TIMEOUT_MS, waitForAuthState, type FirebaseClient } from './client';
import { toAppError } from './errors';

// With e-mail enumeration protection, Firebase sends the first code in place of the next two.
const ERROR_CODES_BY_AUTH_CODE: Record<string, ErrorCode> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-email': 'invalidEmail',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-token-expired': 'signInRequired',
};

/** Sends one request to Firebase Authentication. Always settles; rejects with an `AppError`. */
export async function sendAuthRequest<Result>(
  client: FirebaseClient,
  request: () => Promise<Result>,
): Promise<Result> {
  assertOnline(client);
  await waitForAuthState(client);
  try {
    return await withTimeout(request(), REQUEST_TIMEOUT_MS);
  } catch (error) {
    const code = error instanceof FirebaseError && ERROR_CODES_BY_AUTH_CODE[error.code];
    throw code ? new AppError(code, String(error)) : toAppError(error);
  }
}

export function getAuthUser(client: FirebaseClient): User {
  if (!client.auth.currentUser) {
    throw new AppError('signInRequired', 'auth.currentUser is null');
  }
  return client.auth.currentUser;
}

export async function signInWithPassword(
  client: FirebaseClient,
  { email, password }: Credentials,
): Promise<void> {
  await sendAuthRequest(client, () => signInWithEmailAndPassword(client.auth, email, password));
}

export async function signInWithToken(client: FirebaseClient, customToken: string): Promise<void> {
  await sendAuthRequest(client, () => signInWithCustomToken(client.auth, customToken));
}

/** Creates the sign-in. It keeps the name, which prefills the form after an interruption. */
export async function createAuthUser(
  client: FirebaseClient,
  { email, password, displayName }: Registration,
): Promise<void> {
  // An earlier attempt may have created the sign-in and then failed to create the profile.
  const isRetry = client.auth.currentUser?.email === email;
  const authenticate = isRetry ? signInWithEmailAndPassword : createUserWithEmailAndPassword;
  await sendAuthRequest(client, () => authenticate(client.auth, email, password));
  await sendAuthRequest(client, () => updateProfile(getAuthUser(client), { displayName }));
}

/** Resolves for an unknown address too, so that the screen does not reveal who has an account. */
export async function sendPasswordResetLink(
  client: FirebaseClient,
  email: string,
  language: Language,
): Promise<void> {
  client.auth.languageCode = language;
  try {
    await sendAuthRequest(client, () => sendPasswordResetEmail(client.auth, email));
  } catch (error) {
    if (!hasErrorCode(error, 'wrongCredentials')) {
      throw error;
    }
  }
}

export function sendVerificationLink(client: FirebaseClient, language: Language): Promise<void> {
  client.auth.languageCode = language;
  return sendAuthRequest(client, () => sendEmailVerification(getAuthUser(client)));
}

/** Asks whether the link has been opened. If so, the refreshed token updates the session. */
export function checkEmailVerification(client: FirebaseClient): Promise<boolean> {
  return sendAuthRequest(client, async () => {
    const authUser = getAuthUser(client);
    await authUser.reload();
    if (authUser.emailVerified) {
      await authUser.getIdToken(true);
    }
    return authUser.emailVerified;
  });
}
