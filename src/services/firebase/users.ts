import { doc, type DocumentReference } from 'firebase/firestore';
import { getInitials } from '../../features/account/initials';
import type { ProfileDetails } from '../../features/account/registration';
import { getAuthUser } from './authentication';
import { waitForAuthState, type FirebaseClient } from './client';
import { runWriteTransaction } from './runWriteTransaction';

export function getProfileReference(client: FirebaseClient, userId: string): DocumentReference {
  return doc(client.firestore, 'users', userId);
}

export async function saveProfileDetails(
  client: FirebaseClient,
  { displayName, phone }: ProfileDetails,
): Promise<void> {
  await waitForAuthState(client);
  const reference = getProfileReference(client, getAuthUser(client).uid);
  await runWriteTransaction(client, async (transaction) => {
    await transaction.get(reference);
    transaction.update(reference, { displayName, initials: getInitials(displayName), phone });
  });
}
