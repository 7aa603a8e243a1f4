import type { DocumentSnapshot } from 'firebase-admin/firestore';
import {
  EMPTY_FOUNDATION_SETTINGS,
  foundationSettingsSchema,
  type FoundationSettings,
} from '../../../src/features/foundation/foundationSettings';

/** The document does not exist until staff first save the foundation's details. */
export function parseSellerSettings(snapshot: DocumentSnapshot): FoundationSettings {
  return foundationSettingsSchema.parse(snapshot.data() ?? EMPTY_FOUNDATION_SETTINGS);
}
