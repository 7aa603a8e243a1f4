import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../useServices';
import { planSavedNotifications, rescheduleNotifications } from './rescheduleNotifications';

/** Lets Home draw first, and joins a burst of storage writes into one run. */
export const PLANNING_DELAY_MS = 400;

/**
 * Keeps the system's schedule current. Every input of the plan but the zone is in device storage,
 * so one subscription covers the city, settings, language, sayings, holy days and sections.
 */
export function useNotificationSchedule(timezone: string): void {
  const services = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let scheduledPlanJson: string | null = null;

    function rescheduleIfChanged(): void {
      const planJson = JSON.stringify(planSavedNotifications(services.storage, Date.now()));
      if (planJson !== scheduledPlanJson) {
        scheduledPlanJson = planJson;
        void rescheduleNotifications(services);
      }
    }

    function startTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(rescheduleIfChanged, PLANNING_DELAY_MS);
    }

    startTimer();
    const unsubscribeFromStorage = services.storage.subscribe(startTimer);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        // The user may have changed a permission in the system's settings.
        scheduledPlanJson = null;
        startTimer();
      } else {
        // Timers stop in the background.
        rescheduleIfChanged();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromStorage();
      appStateSubscription.remove();
    };
  }, [services, timezone]);
}
