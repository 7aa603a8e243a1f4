import { doc, type DocumentReference } from 'firebase/firestore';
import { getInitials } from '../../features/account/initials';
import type { ProfileDetails } from '../../features/account/registration';
import type { FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';

export function getProfileReference(client: FirebaseClient, userId: string): DocumentReference {
  return doc(client.firestore, 'users', userId);
}

export function saveProfileDetails(
  client: FirebaseClient,
  userId: string,
  { displayName, phone }: ProfileDetails,
): Promise<void> {
  const reference = getProfileReference(client, userId);
  return runWriteTransaction(client, async (transaction) => {
    await transaction.get(reference);
    transaction.update(reference, { displayName, initials: getInitials(displayName), phone });
  });
}
