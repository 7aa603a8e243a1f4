import { groupReadingSchema, type GroupReading } from '../../src/features/readings/groupReading';
import { sectionSchema, type Section } from '../../src/features/readings/section';
import { adminFirestore } from '../admin';

export async function readReading(readingId: string): Promise<GroupReading> {
  const snapshot = await adminFirestore.doc(`readings/${readingId}`).get();
  return groupReadingSchema.parse({ ...snapshot.data(), id: readingId });
}

/** The taken and finished sections. */
export async function readSections(readingId: string): Promise<Section[]> {
  const sections = adminFirestore.collection(`readings/${readingId}/sections`);
  const { docs } = await sections.orderBy('sectionNumber').get();
  return docs.map((snapshot) => sectionSchema.parse(snapshot.data()));
}

export async function readHeldNumbers(
  readingId: string,
  userId: string,
): Promise<number[] | undefined> {
  const snapshot = await adminFirestore.doc(`readings/${readingId}/participants/${userId}`).get();
  return snapshot.get('heldSectionNumbers');
}
