import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { emulatorEnvironment } from './emulatorEnvironment';
import { PROJECT_ID } from './settings';

// The Admin SDK takes the emulators' addresses only from the environment.
Object.assign(process.env, emulatorEnvironment);

// The default name stays free for the functions' own app, which a test may load as well.
const app = initializeApp({ projectId: PROJECT_ID }, 'dev');

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
