export const PROJECT_ID = 'demo-rahle';

export const HOST = '127.0.0.1';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  media: 9199,
  smtp: 2525,
  preview: 5173,
  metro: 8081,
} as const;

/** `FirebaseSettings` for the emulators, but for the persistence, which depends on the platform. */
export const EMULATOR_SETTINGS = {
  options: { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app-id' },
  emulators: {
    host: HOST,
    authPort: PORTS.auth,
    firestorePort: PORTS.firestore,
    functionsPort: PORTS.functions,
  },
};
