import { doc, type Unsubscribe } from 'firebase/firestore';
import {
  EMPTY_FOUNDATION_SETTINGS,
  FOUNDATION_SETTINGS_PATH,
  foundationSettingsSchema,
  type FoundationSettings,
} from '../../features/foundation/foundationSettings';
import type { FirebaseClient } from './client';
import { subscribeToDocument, type Observer } from './subscriptions';

export function subscribeToFoundationSettings(
  client: FirebaseClient,
  { onData, onError }: Observer<FoundationSettings>,
): Unsubscribe {
  const reference = doc(client.firestore, FOUNDATION_SETTINGS_PATH);
  return subscribeToDocument(reference, foundationSettingsSchema, {
    onData: (settings) => onData(settings ?? EMPTY_FOUNDATION_SETTINGS),
    onError,
  });
}
