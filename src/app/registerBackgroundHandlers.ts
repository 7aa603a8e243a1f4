import { rescheduleNotifications } from '../hooks/notifications/rescheduleNotifications';
import type { Services } from '../services/services';

/** On Android, each delivered notification extends the plan while the app is closed. */
export function registerBackgroundHandlers(services: Services, hydration: Promise<void>): void {
  services.localNotifications.registerBackgroundHandler(async () => {
    await hydration;
    await rescheduleNotifications(services);
  });
}
