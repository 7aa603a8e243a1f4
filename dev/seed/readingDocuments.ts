import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { getInitials } from '../../src/features/account/initials';
import { addDays, getTurkeyDate } from '../../src/features/common/dates';
import { summarizeSections, type GroupReading } from '../../src/features/readings/groupReading';
import type { Section } from '../../src/features/readings/section';
import { adminFirestore } from '../admin';
import { testLogins } from '../testLogins';

/** A user's sections. Without an `id`, they are assigned to someone without the app. */
export interface Holding {
  holder: { id?: string; displayName: string };
  taken?: number[];
  finished?: number[];
}

export interface ReadingOptions extends Partial<
  Pick<
    GroupReading,
    'id' | 'title' | 'intention' | 'createdBy' | 'dueDate' | 'status' | 'createdAt' | 'endedAt'
  >
> {
  holdings?: Holding[];
}

/** The date `dayCount` days from today in Türkiye. */
export function getDateInDays(dayCount: number): string {
  return addDays(getTurkeyDate(Date.now()), dayCount);
}

function toTimestamp(instant: number | null): Timestamp | null {
  return instant === null ? null : Timestamp.fromMillis(instant);
}

function buildSections({ holder, taken = [], finished = [] }: Holding): Section[] {
  return [...taken, ...finished].map((sectionNumber) => ({
    sectionNumber,
    state: taken.includes(sectionNumber) ? 'taken' : 'finished',
    takenBy: holder.id ?? null,
    initials: getInitials(holder.displayName),
    isAssigned: holder.id === undefined,
    takenAt: Date.now(),
    finishedAt: taken.includes(sectionNumber) ? null : Date.now(),
  }));
}

/** Writes a reading and its subcollections as the app would have left them. Returns its id. */
export async function storeReading({
  id = randomUUID(),
  title = 'Haftalık hatim',
  intention = 'Vefat eden büyüklerimizin ruhuna, hastalarımızın şifasına.',
  createdBy = testLogins.member.id,
  dueDate = null,
  status = 'open',
  createdAt = Date.now(),
  endedAt = status === 'open' ? null : Date.now(),
  holdings = [],
}: ReadingOptions = {}): Promise<string> {
  const reference = adminFirestore.doc(`readings/${id}`);
  const batch = adminFirestore.batch();
  batch.set(reference, {
    title,
    intention,
    createdBy,
    dueDate,
    status,
    createdAt: toTimestamp(createdAt),
    endedAt: toTimestamp(endedAt),
    ...summarizeSections(holdings.flatMap(buildSections), createdBy),
  });
  for (const holding of holdings) {
    const { id: userId, displayName } = holding.holder;
    const sections = buildSections(holding);
    for (const section of sections) {
      const sectionId = String(section.sectionNumber);
      batch.set(reference.collection('sections').doc(sectionId), {
        ...section,
        takenAt: toTimestamp(section.takenAt),
        finishedAt: toTimestamp(section.finishedAt),
      });
      if (section.isAssigned) {
        batch.set(reference.collection('assignees').doc(sectionId), { name: displayName });
      }
    }
    if (userId) {
      const heldSectionNumbers = holding.taken ?? [];
      batch.set(reference.collection('participants').doc(userId), { userId, heldSectionNumbers });
    }
  }
  await batch.commit();
  return id;
}
