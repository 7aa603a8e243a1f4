import type {
  CollectionReference,
  DocumentReference,
  Query,
  QuerySnapshot,
} from 'firebase-admin/firestore';
import type { UserProfile } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import type { GroupReading } from '../../../src/features/readings/groupReading';
import { isOrganiser } from '../../../src/features/readings/readingPermissions';
import { sectionSchema, type Section } from '../../../src/features/readings/section';
import { firestore, parseDocument } from '../common/database';

export function getReadingReference(readingId: string): DocumentReference {
  return firestore.doc(`readings/${readingId}`);
}

export function getSectionsReference(readingId: string): CollectionReference {
  return getReadingReference(readingId).collection('sections');
}

/** The names behind assigned sections, by section number. No client can read them. */
export function getAssigneesReference(readingId: string): CollectionReference {
  return getReadingReference(readingId).collection('assignees');
}

/** The notification records that quote the reading's title: at most one per participant. */
export function getNotificationsQuery(readingId: string): Query {
  return firestore.collection('notifications').where('event.readingId', '==', readingId);
}

export function parseSections({ docs }: QuerySnapshot): Section[] {
  return docs.map((snapshot) => parseDocument(snapshot, sectionSchema));
}

export function assertOrganiser(reading: GroupReading, user: UserProfile): void {
  if (!isOrganiser(reading, user)) {
    throw new AppError(
      'permissionDenied',
      `user ${user.id} does not organise reading ${reading.id}`,
    );
  }
}

export function assertOpen({ id, status }: GroupReading): void {
  if (status !== 'open') {
    throw new AppError('readingEnded', `reading ${id} is ${status}, expected open`);
  }
}
