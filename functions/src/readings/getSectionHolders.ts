import type { UserProfile } from '../../../src/features/account/userProfile';
import { groupReadingSchema } from '../../../src/features/readings/groupReading';
import type { ReadingKey, SectionHolder } from '../../../src/features/readings/readingContracts';
import type { Section } from '../../../src/features/readings/section';
import { firestore, parseDocument } from '../common/database';
import {
  assertOrganiser,
  getAssigneesReference,
  getReadingReference,
  getSectionsReference,
  parseSections,
} from './readingDocuments';

async function fetchHolderName(readingId: string, section: Section): Promise<string | undefined> {
  if (section.takenBy !== null) {
    return (await firestore.doc(`users/${section.takenBy}`).get()).get('displayName');
  }
  const assigneeReference = getAssigneesReference(readingId).doc(String(section.sectionNumber));
  return (await assigneeReference.get()).get('name');
}

/** Omits free sections, and those whose holder's name has been erased. */
export async function getSectionHolders(
  { readingId }: ReadingKey,
  caller: UserProfile,
): Promise<SectionHolder[]> {
  const reading = parseDocument(await getReadingReference(readingId).get(), groupReadingSchema);
  assertOrganiser(reading, caller);
  const sections = parseSections(await getSectionsReference(readingId).get());
  const holders = await Promise.all(
    sections.map(async (section) => {
      const name = await fetchHolderName(readingId, section);
      return name ? { sectionNumber: section.sectionNumber, name } : null;
    }),
  );
  return holders
    .filter((holder) => holder !== null)
    .sort((first, second) => first.sectionNumber - second.sectionNumber);
}
