import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { getInitials } from '../../../src/features/account/initials';
import type { UserProfile } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import { getTurkeyDate } from '../../../src/features/common/dates';
import { groupReadingSchema, type GroupReading } from '../../../src/features/readings/groupReading';
import type { SectionKey } from '../../../src/features/readings/readingContracts';
import { canReleaseOthers } from '../../../src/features/readings/readingPermissions';
import {
  createFreeSection,
  sectionSchema,
  type Section,
} from '../../../src/features/readings/section';
import { firestore, parseDocument } from '../common/database';
import {
  assertOpen,
  assertOrganiser,
  getAssigneesReference,
  getReadingReference,
  getSectionsReference,
} from './readingDocuments';

interface SectionChange {
  transaction: Transaction;
  reading: GroupReading;
  section: Section;
  sectionReference: DocumentReference;
  assigneeReference: DocumentReference;
}

/** Runs `write` in a transaction, once the caller is known to organise this open reading. */
function changeSection(
  { readingId, sectionNumber }: SectionKey,
  caller: UserProfile,
  write: (change: SectionChange) => Promise<void> | void,
): Promise<null> {
  const sectionReference = getSectionsReference(readingId).doc(String(sectionNumber));
  const assigneeReference = getAssigneesReference(readingId).doc(String(sectionNumber));
  return firestore.runTransaction(async (transaction) => {
    const readingSnapshot = await transaction.get(getReadingReference(readingId));
    const reading = parseDocument(readingSnapshot, groupReadingSchema);
    assertOrganiser(reading, caller);
    assertOpen(reading);
    const snapshot = await transaction.get(sectionReference);
    const section = snapshot.exists
      ? parseDocument(snapshot, sectionSchema)
      : createFreeSection(sectionNumber);
    await write({ transaction, reading, section, sectionReference, assigneeReference });
    return null;
  });
}

export function assignSection(
  { name, ...key }: SectionKey & { name: string },
  caller: UserProfile,
): Promise<null> {
  return changeSection(key, caller, async (change) => {
    const { transaction, section, sectionReference, assigneeReference } = change;
    const isRepeat = (await transaction.get(assigneeReference)).get('name') === name;
    if (isRepeat) {
      return;
    }
    if (section.state !== 'free') {
      throw new AppError('sectionAlreadyTaken', `section ${key.sectionNumber} is ${section.state}`);
    }
    transaction.set(assigneeReference, { name });
    transaction.set(sectionReference, {
      ...section,
      state: 'taken',
      initials: getInitials(name),
      isAssigned: true,
      takenAt: FieldValue.serverTimestamp(),
    });
  });
}

export function setAssignedSectionState(
  { state, ...key }: SectionKey & { state: 'taken' | 'finished' },
  caller: UserProfile,
): Promise<null> {
  return changeSection(key, caller, ({ transaction, section, sectionReference }) => {
    if (!section.isAssigned) {
      throw new AppError('sectionChanged', `section ${key.sectionNumber} is not assigned`);
    }
    const finishedAt = state === 'finished' ? FieldValue.serverTimestamp() : null;
    transaction.update(sectionReference, { state, finishedAt });
  });
}

export function releaseSectionAsOrganiser(
  { takenBy, ...key }: SectionKey & Pick<Section, 'takenBy'>,
  caller: UserProfile,
): Promise<null> {
  return changeSection(key, caller, (change) => {
    const { transaction, reading, section, sectionReference, assigneeReference } = change;
    if (section.state === 'finished') {
      throw new AppError('sectionChanged', `section ${key.sectionNumber} is finished`);
    }
    if (section.state === 'taken' && section.takenBy !== takenBy) {
      throw new AppError(
        'sectionChanged',
        `section ${key.sectionNumber} is not held by ${takenBy}`,
      );
    }
    if (section.takenBy !== null) {
      if (!canReleaseOthers(reading, getTurkeyDate(Date.now()))) {
        throw new AppError('readingNotOverdue', `dueDate ${reading.dueDate} has not passed`);
      }
      const participants = getReadingReference(reading.id).collection('participants');
      transaction.update(participants.doc(section.takenBy), {
        heldSectionNumbers: FieldValue.arrayRemove(key.sectionNumber),
      });
    }
    transaction.delete(assigneeReference);
    transaction.delete(sectionReference);
  });
}
