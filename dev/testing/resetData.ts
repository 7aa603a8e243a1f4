import { emulatorEnvironment } from '../emulatorEnvironment';
import { PROJECT_ID } from '../settings';
import { waitUntil } from './waitUntil';

const { FIREBASE_AUTH_EMULATOR_HOST, FIRESTORE_EMULATOR_HOST } = emulatorEnvironment;
const PROJECT_PATH = `emulator/v1/projects/${PROJECT_ID}`;
const DOCUMENTS_URL = `http://${FIRESTORE_EMULATOR_HOST}/${PROJECT_PATH}/databases/(default)/documents`;

// After a benchmark, a closed page's backlog of snapshots can block the emulator for minutes.
const LOCK_TIMEOUT_MS = 240_000;

async function deleteResource(url: string): Promise<void> {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) {
    throw new Error(`DELETE ${url} returned status ${response.status}`);
  }
}

/** Deletes every document and account in the emulators. */
export async function resetData(): Promise<void> {
  if (process.env.RAHLE_TEST_BACKEND !== 'running') {
    throw new Error(
      'RAHLE_TEST_BACKEND is not "running", so the emulators may hold development data. ' +
        'Run this test through its npm script.',
    );
  }
  await deleteResource(`http://${FIREBASE_AUTH_EMULATOR_HOST}/${PROJECT_PATH}/accounts`);
  // The emulator refuses while a trigger from the previous test holds a lock.
  await waitUntil(() => deleteResource(DOCUMENTS_URL), LOCK_TIMEOUT_MS);
}
