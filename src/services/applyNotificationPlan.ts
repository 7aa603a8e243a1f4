import { HOUR_MS } from '../features/common/dates';
import type { PlannedNotification } from '../features/notifications/localNotification';
import type { LocalNotifications } from './localNotifications';

/** Android delivers an inexact alarm up to an hour after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/**
 * Makes the system's schedule equal to `plan`. Unchanged notifications are scheduled again too:
 * Android drops an app's alarms at a force stop, while notifee goes on listing them.
 */
export async function applyNotificationPlan(
  localNotifications: LocalNotifications,
  plan: PlannedNotification[],
  now: number,
): Promise<void> {
  const plannedIds = new Set(plan.map(({ id }) => id));
  const isAwaitingDelivery = (deliverAt: number): boolean =>
    deliverAt <= now && now - deliverAt < MAX_DELIVERY_DELAY_MS;

  const obsoleteIds = (await localNotifications.listScheduled())
    .filter(({ id, deliverAt }) => !plannedIds.has(id) && !isAwaitingDelivery(deliverAt))
    .map(({ id }) => id);
  await localNotifications.cancelScheduled(obsoleteIds);
  await localNotifications.schedule(plan);
}
