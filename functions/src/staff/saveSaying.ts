import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { AppError } from '../../../src/features/common/appError';
import type { saveSayingContract } from '../../../src/features/staff/contentContracts';
import { firestore } from '../common/database';

export async function saveSaying({
  id,
  ...fields
}: z.output<typeof saveSayingContract.input>): Promise<null> {
  const sayings = firestore.collection('sayings');
  await firestore.runTransaction(async (transaction) => {
    if (fields.active && fields.publishOn) {
      const sameDaySayings = await transaction.get(
        sayings.where('active', '==', true).where('publishOn', '==', fields.publishOn),
      );
      const otherSaying = sameDaySayings.docs.find((snapshot) => snapshot.id !== id);
      if (otherSaying) {
        const message = `publishOn ${fields.publishOn} is taken by saying ${otherSaying.id}`;
        throw new AppError('publishDateTaken', message, {
          author: otherSaying.get('author') as string,
        });
      }
    }
    transaction.set(sayings.doc(id), { ...fields, updatedAt: FieldValue.serverTimestamp() });
  });
  return null;
}
