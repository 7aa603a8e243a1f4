import type { DocumentData } from 'firebase-admin/firestore';
import { adminFirestore } from '../admin';

/** Uses a single commit: the emulator takes minutes over hundreds of commits. */
export async function storeDocuments(
  collectionName: string,
  documentCount: number,
  buildDocument: (index: number) => DocumentData,
): Promise<void> {
  const batch = adminFirestore.batch();
  for (let index = 0; index < documentCount; index++) {
    batch.create(adminFirestore.collection(collectionName).doc(), buildDocument(index));
  }
  await batch.commit();
}

/** Copies each document of a collection until it has `factor` times as many. */
export async function multiplyDocuments(collectionName: string, factor: number): Promise<void> {
  const { docs } = await adminFirestore.collection(collectionName).get();
  await Promise.all(
    docs.map((snapshot) => storeDocuments(collectionName, factor - 1, () => snapshot.data())),
  );
}
