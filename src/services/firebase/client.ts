import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import { AppError } from '../../features/common/appError';
import { FUNCTIONS_REGION } from '../../features/common/callableContract';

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

/** An id chosen before a request is sent, so that repeating the request creates nothing new. */
export function createDocumentId(client: FirebaseClient): string {
  return doc(collection(client.firestore, 'ids')).id;
}
