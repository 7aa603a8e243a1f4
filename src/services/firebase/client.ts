import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  disableNetwork,
  doc,
  enableNetwork,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import { AppError } from '../../features/common/appError';
import { FUNCTIONS_REGION } from '../../features/common/callableContract';
import { withTimeout } from '../../features/common/withTimeout';

export interface FirebaseSettings {
  options: FirebaseOptions;
  authPersistence: Persistence;
  /** Distinguishes several clients in one process. */
  appName?: string;
  emulators?: { host: string; authPort: number; firestorePort: number; functionsPort: number };
}

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  isOnline: () => boolean;
  /** Set by `reconnectFirestore`. */
  lastReconnection?: Promise<unknown>;
}

export const REQUEST_TIMEOUT_MS = 10_000;

export function createFirebaseClient(
  { options, authPersistence, appName, emulators }: FirebaseSettings,
  isOnline: () => boolean,
): FirebaseClient {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence: authPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app, FUNCTIONS_REGION);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(firestore, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { auth, firestore, functions, isOnline };
}

export function assertOnline(client: FirebaseClient): void {
  if (!client.isOnline()) {
    throw new AppError('offline', 'the device has no network connection');
  }
}

/** At start-up, `auth.currentUser` is null until Auth's server answers, for up to a minute. */
export function waitForAuthState(client: FirebaseClient): Promise<void> {
  return withTimeout(client.auth.authStateReady(), REQUEST_TIMEOUT_MS);
}

/** Reopens Firestore's stream now. Left alone, it backs off for up to 90 s, or stays stalled. */
export async function reconnectFirestore(client: FirebaseClient): Promise<void> {
  if (client.isOnline()) {
    // Both are queued at once, so that no change of the network state falls between them.
    client.lastReconnection = Promise.all([
      disableNetwork(client.firestore),
      enableNetwork(client.firestore),
    ]);
    await client.lastReconnection;
  }
}

/** An id chosen before a request is sent, so that repeating the request creates nothing new. */
export function createDocumentId(client: FirebaseClient): string {
  return doc(collection(client.firestore, 'ids')).id;
}
