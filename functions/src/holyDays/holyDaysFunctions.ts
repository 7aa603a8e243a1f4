import { FieldValue } from 'firebase-admin/firestore';
import { fillHolyDaysContract } from '../../../src/features/holyDays/holyDaysContracts';
import { createCallable } from '../common/createCallable';
import { firestore } from '../common/database';
import { generateHolyDays } from './generateHolyDays';

function fillHolyDays(): Promise<{ createdCount: number }> {
  const collection = firestore.collection('holyDays');
  const holyDays = generateHolyDays();
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...holyDays.map(({ id }) => collection.doc(id)));
    const missingDays = holyDays.filter((_, index) => !snapshots[index]?.exists);
    for (const { id, ...fields } of missingDays) {
      transaction.create(collection.doc(id), {
        ...fields,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    return { createdCount: missingDays.length };
  });
}

export function createHolyDaysFunctions(): object {
  return { fillHolyDays: createCallable(fillHolyDaysContract, fillHolyDays) };
}
