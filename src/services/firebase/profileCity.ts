import type { FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';
import { getProfileReference } from './users';

export function saveProfileCity(
  client: FirebaseClient,
  userId: string,
  cityId: string,
): Promise<void> {
  const reference = getProfileReference(client, userId);
  return runWriteTransaction(client, async (transaction) => {
    await transaction.get(reference);
    transaction.update(reference, { cityId });
  });
}
