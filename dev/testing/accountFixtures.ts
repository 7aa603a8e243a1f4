import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { DAY_MS } from '../../src/features/common/dates';
import { adminFirestore } from '../admin';
import { emulatorEnvironment } from '../emulatorEnvironment';
import { waitForMail } from '../mail/waitForMail';
import { PROJECT_ID } from '../settings';
import { waitUntil } from './waitUntil';

export async function readProfile(userId: string): Promise<DocumentData | undefined> {
  return (await adminFirestore.doc(`users/${userId}`).get()).data();
}

/** Leaves the profile as a deletion request made `dayCount` days ago would have. */
export async function backdateDeletionRequest(userId: string, dayCount: number): Promise<void> {
  await adminFirestore.doc(`users/${userId}`).update({
    status: 'pendingDeletion',
    deletionRequestedAt: Timestamp.fromMillis(Date.now() - dayCount * DAY_MS),
  });
}

export async function waitForSignInCode(email: string): Promise<string> {
  const { text } = await waitForMail(email, /giriş kodunuz|sign-in code/);
  return String(text.match(/\d{6}/));
}

interface EmailAction {
  email: string;
  requestType: 'VERIFY_EMAIL' | 'PASSWORD_RESET';
  oobCode: string;
}

/** The code in a link that Firebase would have mailed. The Auth emulator lists them instead. */
export function waitForEmailActionCode(
  email: string,
  requestType: EmailAction['requestType'],
): Promise<string> {
  const host = emulatorEnvironment.FIREBASE_AUTH_EMULATOR_HOST;
  return waitUntil(async () => {
    const response = await fetch(`http://${host}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
    const { oobCodes } = (await response.json()) as { oobCodes: EmailAction[] };
    const action = oobCodes.findLast(
      (candidate) => candidate.email === email && candidate.requestType === requestType,
    );
    if (!action) {
      throw new Error(`the Auth emulator has no ${requestType} code for ${email}`);
    }
    return action.oobCode;
  });
}

type Parent = Pick<typeof adminFirestore, 'listCollections'>;

/** Every document in the database, subcollections included, by path. */
export async function readAllDocuments(
  parent: Parent = adminFirestore,
): Promise<Record<string, DocumentData>> {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const trees = await Promise.all(
    references.flat().map(async (reference) => {
      const data = (await reference.get()).data();
      return { ...(data && { [reference.path]: data }), ...(await readAllDocuments(reference)) };
    }),
  );
  return Object.assign({}, ...trees);
}

export interface FeedbackOptions {
  text: string;
  sender?: { id: string; displayName: string; email: string };
  readingId?: string;
  createdAt?: number;
}

/** Writes feedback, or a report if it has a `readingId`, as `submitFeedback` would. */
export async function storeFeedback({
  text,
  sender,
  readingId,
  createdAt = Date.now(),
}: FeedbackOptions): Promise<void> {
  await adminFirestore.collection('feedback').add({
    kind: readingId ? 'report' : 'feedback',
    text,
    readingId: readingId ?? null,
    userId: sender?.id ?? null,
    sender: sender ? { displayName: sender.displayName, email: sender.email } : null,
    isResolved: false,
    createdAt: Timestamp.fromMillis(createdAt),
  });
}
