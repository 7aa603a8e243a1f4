import {
  collection,
  doc,
  serverTimestamp,
  type DocumentReference,
  type Transaction,
  type Unsubscribe,
} from 'firebase/firestore';
import type { UserProfile } from '../../features/account/userProfile';
import { AppError, hasErrorCode } from '../../features/common/appError';
import type { SectionKey } from '../../features/readings/readingContracts';
import {
  addFreeSections,
  createFreeSection,
  MAX_HELD_SECTION_COUNT,
  participantSchema,
  sectionSchema,
  type Section,
} from '../../features/readings/section';
import type { FirebaseClient } from './client';
import { fetchReading } from './readings';
import { parseDocument } from './reads';
import { runWriteTransaction } from './runWriteTransaction';
import { subscribeToQuery, type Observer } from './subscriptions';

export interface SectionRequest extends SectionKey {
  user: Pick<UserProfile, 'id' | 'initials'>;
}

interface SectionChange {
  transaction: Transaction;
  reference: DocumentReference;
  section: Section;
  /** Adds the section to the user's held ones, or throws if that exceeds the limit. */
  addToHeldSections: () => void;
  removeFromHeldSections: () => void;
}

/** Reports all 30 sections, in order. */
export function subscribeToSections(
  client: FirebaseClient,
  readingId: string,
  { onData, onError }: Observer<Section[]>,
): Unsubscribe {
  const sections = collection(client.firestore, 'readings', readingId, 'sections');
  return subscribeToQuery(sections, sectionSchema, {
    onData: (storedSections) => onData(addFreeSections(storedSections)),
    onError,
  });
}

async function readSection(
  client: FirebaseClient,
  transaction: Transaction,
  { readingId, sectionNumber, user }: SectionRequest,
): Promise<SectionChange> {
  const reference = doc(client.firestore, `readings/${readingId}/sections/${sectionNumber}`);
  const participantReference = doc(
    client.firestore,
    `readings/${readingId}/participants/${user.id}`,
  );
  const [snapshot, participantSnapshot] = await Promise.all([
    transaction.get(reference),
    transaction.get(participantReference),
  ]);
  const heldNumbers = participantSnapshot.exists()
    ? parseDocument(participantSnapshot, participantSchema).heldSectionNumbers
    : [];

  function setHeldNumbers(heldSectionNumbers: number[]): void {
    if (heldSectionNumbers.length > MAX_HELD_SECTION_COUNT) {
      throw new AppError('sectionLimitReached', `user holds sections ${heldNumbers.join(', ')}`);
    }
    transaction.set(participantReference, { userId: user.id, heldSectionNumbers });
  }

  return {
    transaction,
    reference,
    section: snapshot.exists()
      ? parseDocument(snapshot, sectionSchema)
      : createFreeSection(sectionNumber),
    addToHeldSections: () => setHeldNumbers([...heldNumbers, sectionNumber]),
    removeFromHeldSections: () =>
      setHeldNumbers(heldNumbers.filter((heldNumber) => heldNumber !== sectionNumber)),
  };
}

/**
 * The transaction must not read the reading, because each change of its summary would fail the
 * commit. The rules check its status instead, so it is read only to explain their refusal.
 */
async function changeSection(
  client: FirebaseClient,
  request: SectionRequest,
  write: (change: SectionChange) => void,
): Promise<void> {
  try {
    await runWriteTransaction(client, async (transaction) =>
      write(await readSection(client, transaction, request)),
    );
  } catch (error) {
    if (hasErrorCode(error, 'permissionDenied')) {
      const status = (await fetchReading(client, request.readingId))?.status ?? 'removed';
      if (status !== 'open') {
        throw new AppError('readingEnded', `reading ${request.readingId} is ${status}`);
      }
    }
    throw error;
  }
}

function assertHolder({ sectionNumber, takenBy }: Section, userId: string): void {
  if (takenBy !== userId) {
    throw new AppError('sectionChanged', `section ${sectionNumber} is not held by user ${userId}`);
  }
}

// Each function below succeeds without writing if its result is already stored, so that
// repeating an unconfirmed request is harmless.

export function takeSection(client: FirebaseClient, request: SectionRequest): Promise<void> {
  const { sectionNumber, user } = request;
  return changeSection(client, request, (change) => {
    const { section } = change;
    if (section.takenBy === user.id) {
      return;
    }
    if (section.state !== 'free') {
      throw new AppError('sectionAlreadyTaken', `section ${sectionNumber} is ${section.state}`);
    }
    change.addToHeldSections();
    change.transaction.set(change.reference, {
      ...section,
      state: 'taken',
      takenBy: user.id,
      initials: user.initials,
      takenAt: serverTimestamp(),
    });
  });
}

export function finishSection(client: FirebaseClient, request: SectionRequest): Promise<void> {
  return changeSection(client, request, (change) => {
    assertHolder(change.section, request.user.id);
    if (change.section.state === 'taken') {
      change.removeFromHeldSections();
      change.transaction.update(change.reference, {
        state: 'finished',
        finishedAt: serverTimestamp(),
      });
    }
  });
}

export function undoFinishSection(client: FirebaseClient, request: SectionRequest): Promise<void> {
  return changeSection(client, request, (change) => {
    assertHolder(change.section, request.user.id);
    if (change.section.state === 'finished') {
      change.addToHeldSections();
      change.transaction.update(change.reference, { state: 'taken', finishedAt: null });
    }
  });
}

export function releaseSection(client: FirebaseClient, request: SectionRequest): Promise<void> {
  return changeSection(client, request, (change) => {
    if (change.section.takenBy !== request.user.id) {
      return;
    }
    if (change.section.state === 'finished') {
      throw new AppError('sectionChanged', `section ${request.sectionNumber} is finished`);
    }
    change.removeFromHeldSections();
    change.transaction.delete(change.reference);
  });
}
