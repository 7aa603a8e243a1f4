import { FieldValue, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { firestore } from '../common/database';
import { eraseMatches } from '../common/eraseMatches';
import {
  getAssigneesReference,
  getNotificationsQuery,
  getSectionsReference,
} from './readingDocuments';
import { refreshReadingSummary } from './refreshReadingSummary';

async function eraseParticipant(participant: QueryDocumentSnapshot, userId: string): Promise<void> {
  const [, readingId = ''] = participant.ref.path.split('/');
  const sectionsQuery = getSectionsReference(readingId).where('takenBy', '==', userId);
  await firestore.runTransaction(async (transaction) => {
    for (const section of (await transaction.get(sectionsQuery)).docs) {
      if (section.get('state') === 'finished') {
        transaction.update(section.ref, { takenBy: null, initials: null });
      } else {
        transaction.delete(section.ref);
      }
    }
  });
  // The summary holds the user's id too, and the trigger may run only after the job has ended.
  await refreshReadingSummary(readingId);
  await participant.ref.delete();
}

function eraseCreator({ id, ref }: QueryDocumentSnapshot, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    // The lock on the reading keeps a concurrent completion from quoting its title.
    await transaction.get(ref);
    const notifications = await transaction.get(getNotificationsQuery(id));
    const assignees = await transaction.get(getAssigneesReference(id));
    notifications.forEach((record) => transaction.update(record.ref, 'event.readingTitle', ''));
    assignees.forEach((assignee) => transaction.delete(assignee.ref));
    transaction.update(ref, {
      title: '',
      intention: '',
      createdBy: null,
      participantIds: FieldValue.arrayRemove(userId),
    });
  });
}

/**
 * Frees the user's taken sections, anonymises their finished ones, and erases their id and text
 * from the readings they created. Call it once the profile is marked deleted; it is safe to rerun.
 */
export async function eraseUserFromReadings(userId: string): Promise<void> {
  await eraseMatches(
    firestore.collectionGroup('participants').where('userId', '==', userId),
    (participant) => eraseParticipant(participant, userId),
  );
  await eraseMatches(firestore.collection('readings').where('createdBy', '==', userId), (reading) =>
    eraseCreator(reading, userId),
  );
}
