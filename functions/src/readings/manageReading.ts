import { FieldValue } from 'firebase-admin/firestore';
import type { UserProfile } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import { getTurkeyDate } from '../../../src/features/common/dates';
import { groupReadingSchema, summarizeSections } from '../../../src/features/readings/groupReading';
import {
  isDueDateAllowed,
  type ReadingFields,
  type ReadingKey,
} from '../../../src/features/readings/readingContracts';
import { firestore, parseDocument } from '../common/database';
import {
  assertOpen,
  assertOrganiser,
  getNotificationsQuery,
  getReadingReference,
} from './readingDocuments';

function assertDueDateAllowed(dueDate: string | null, storedDueDate: string | null): void {
  const today = getTurkeyDate(Date.now());
  if (!isDueDateAllowed(dueDate, storedDueDate, today)) {
    throw new AppError('dueDateInPast', `dueDate must be ${today} or later, received ${dueDate}`);
  }
}

/** A repeat with the same id edits the reading: the form may have changed after a timeout. */
export async function createReading(
  input: ReadingKey & ReadingFields,
  caller: UserProfile,
): Promise<null> {
  const { readingId, ...fields } = input;
  const reference = getReadingReference(readingId);
  const isRepeat = await firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (!exists) {
      assertDueDateAllowed(fields.dueDate, null);
      transaction.create(reference, {
        ...fields,
        ...summarizeSections([], caller.id),
        createdBy: caller.id,
        status: 'open',
        createdAt: FieldValue.serverTimestamp(),
        endedAt: null,
      });
    }
    return exists;
  });
  return isRepeat ? updateReading(input, caller) : null;
}

export function updateReading(
  { readingId, ...fields }: ReadingKey & ReadingFields,
  caller: UserProfile,
): Promise<null> {
  const reference = getReadingReference(readingId);
  return firestore.runTransaction(async (transaction) => {
    const reading = parseDocument(await transaction.get(reference), groupReadingSchema);
    assertOrganiser(reading, caller);
    assertOpen(reading);
    assertDueDateAllowed(fields.dueDate, reading.dueDate);
    transaction.update(reference, fields);
    return null;
  });
}

export function closeReading({ readingId }: ReadingKey, caller: UserProfile): Promise<null> {
  const reference = getReadingReference(readingId);
  return firestore.runTransaction(async (transaction) => {
    const reading = parseDocument(await transaction.get(reference), groupReadingSchema);
    if (!caller.isStaff) {
      assertOrganiser(reading, caller);
    }
    if (reading.status !== 'closed') {
      assertOpen(reading);
      transaction.update(reference, { status: 'closed', endedAt: FieldValue.serverTimestamp() });
    }
    return null;
  });
}

export async function removeReading({ readingId }: ReadingKey): Promise<null> {
  const reference = getReadingReference(readingId);
  // The reading goes first: without it, the rules accept no new section during the deletion.
  await reference.delete();
  const notifications = await getNotificationsQuery(readingId).get();
  await Promise.all(notifications.docs.map(({ ref }) => ref.delete()));
  await firestore.recursiveDelete(reference);
  return null;
}
