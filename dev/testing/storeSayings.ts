import { FieldValue } from 'firebase-admin/firestore';
import type { Saying } from '../../src/features/sayings/saying';
import { adminFirestore } from '../admin';

export async function storeSayings(sayings: Saying[]): Promise<void> {
  const batch = adminFirestore.batch();
  for (const { id, ...fields } of sayings) {
    batch.set(adminFirestore.doc(`sayings/${id}`), {
      ...fields,
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}
