import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createFirebaseClient, type FirebaseClient } from '../src/services/firebase/client';
import { EMULATOR_SETTINGS } from './settings';
import type { TestLogin } from './testLogins';

/** The app's own Firebase client, in Node, signed out. Each one has its own connections. */
export function createGuestClient(): FirebaseClient {
  return createFirebaseClient(
    { ...EMULATOR_SETTINGS, authPersistence: inMemoryPersistence, appName: randomUUID() },
    () => true,
  );
}

export async function createSignedInClient({
  email,
  password,
}: Pick<TestLogin, 'email' | 'password'>): Promise<FirebaseClient> {
  const client = createGuestClient();
  await signInWithEmailAndPassword(client.auth, email, password);
  return client;
}

export async function closeClients(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
