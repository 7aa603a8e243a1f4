import { HOST, PORTS, PROJECT_ID } from './settings';

/** The environment variables that point the Admin SDK at the emulators. */
export const emulatorEnvironment = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${PORTS.auth}`,
  // Google's auth library otherwise looks for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
