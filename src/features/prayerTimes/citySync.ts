import type { UserProfile } from '../account/userProfile';

export interface DeviceCity {
  cityId: string | null;
  /** The user whose profile has had this city; null for a choice that no profile has yet. */
  syncedUserId: string | null;
}

export type CitySyncAction = 'none' | 'markSynced' | 'upload' | 'download';

/**
 * A choice goes to the profile, and the profile's city comes to a device that has none of this
 * user's. A device then keeps its city, so a phone abroad does not change the tablet at home.
 */
export function getCitySyncAction(
  { cityId, syncedUserId }: DeviceCity,
  profile: Pick<UserProfile, 'id' | 'cityId'>,
): CitySyncAction {
  if (cityId === null) {
    return profile.cityId ? 'download' : 'none';
  }
  if (syncedUserId === profile.id) {
    return 'none';
  }
  if (cityId === profile.cityId) {
    return 'markSynced';
  }
  return syncedUserId !== null && profile.cityId ? 'download' : 'upload';
}
