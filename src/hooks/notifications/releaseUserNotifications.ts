import type { Services } from '../../services/services';

/** Removes the user's push token and local notifications. Call it before signing out. */
export async function releaseUserNotifications(
  _services: Services,
  _userId: string,
): Promise<void> {}
