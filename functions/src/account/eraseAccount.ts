import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { languageSchema } from '../../../src/features/common/schemas';
import { getTranslator } from '../../../src/i18n/locales/translate';
import { auth, firestore } from '../common/database';
import { queueMail } from '../mail/queueMail';
import { anonymiseUserOrders } from '../orders/anonymiseUserOrders';
import { eraseUserFromReadings } from '../readings/eraseUserFromReadings';
import { findAuthUser } from './authUsers';
import { deleteDocuments } from './deleteDocuments';

/** Collections whose documents belong to the user in their `userId` field. */
const PERSONAL_COLLECTIONS = [
  'favourites',
  'readingProgress',
  'bookmarks',
  'notifications',
  'feedback',
  'signInCodes',
  'pushQueue',
  'mailQueue',
];

/**
 * Marks the account deleted if `canDelete` holds for its profile.
 * From this commit on, the account's tokens write nothing and the erasure cannot be cancelled.
 */
export async function markAccountDeleted(
  userId: string,
  canDelete: (profile: DocumentSnapshot) => boolean,
  erasureCause: 'request' | 'deletedSignIn' = 'request',
): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(reference);
    if (!profile.exists || profile.get('status') === 'deleted' || !canDelete(profile)) {
      return;
    }
    transaction.update(reference, {
      status: 'deleted',
      isErasurePending: true,
      erasureCause,
      isMember: false,
      isStaff: false,
    });
  });
}

async function deletePersonalDocuments(userId: string): Promise<void> {
  await Promise.all([
    firestore.doc(`notificationPrefs/${userId}`).delete(),
    ...PERSONAL_COLLECTIONS.map((name) =>
      deleteDocuments(firestore.collection(name).where('userId', '==', userId)),
    ),
  ]);
}

async function deleteSignIn(userId: string): Promise<void> {
  if (await findAuthUser({ uid: userId })) {
    await auth.deleteUser(userId);
  }
}

/** One commit queues the confirmation and drops its address, so it is queued exactly once. */
async function replaceProfileWithMarker(userId: string): Promise<void> {
  const reference = firestore.doc(`users/${userId}`);
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(reference);
    if (!profile.get('isErasurePending')) {
      return;
    }
    const t = getTranslator(languageSchema.default('tr').parse(profile.get('language')));
    queueMail(transaction, `accountDeleted-${userId}`, {
      to: profile.get('email'),
      subject: t('account.deletion.mailSubject'),
      text: t('account.deletion.mailText'),
    });
    // The marker keeps the profile's shape, so that an app which is still open can parse it.
    transaction.set(reference, {
      email: '',
      displayName: '',
      initials: '',
      phone: null,
      cityId: null,
      isMember: false,
      isStaff: false,
      status: 'deleted',
      deletionRequestedAt: profile.get('deletionRequestedAt'),
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

/** Each step is idempotent, so an interrupted erasure simply starts again. */
export const ERASURE_STEPS: ((userId: string) => Promise<void>)[] = [
  eraseUserFromReadings,
  anonymiseUserOrders,
  deletePersonalDocuments,
  deleteSignIn,
  replaceProfileWithMarker,
];

/** Erases an account that `markAccountDeleted` has marked. */
export async function eraseAccount(userId: string): Promise<void> {
  for (const runStep of ERASURE_STEPS) {
    await runStep(userId);
  }
}

/** Follows a deletion in Auth. A retry of the event finishes an erasure that failed. */
export async function eraseAccountOfDeletedSignIn(userId: string): Promise<void> {
  // The event can arrive late, after an import has restored the sign-in under the same id.
  if (await findAuthUser({ uid: userId })) {
    return;
  }
  await markAccountDeleted(userId, () => true, 'deletedSignIn');
  const profile = await firestore.doc(`users/${userId}`).get();
  // The scheduled job deletes sign-ins too, and finishes those erasures itself.
  if (profile.get('erasureCause') === 'deletedSignIn') {
    await eraseAccount(userId);
  }
}
