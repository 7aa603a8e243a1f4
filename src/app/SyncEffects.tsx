import { useSessionSync } from '../hooks/account/useSessionSync';
import { useNotificationSync } from '../hooks/notifications/useNotificationSync';
import { usePrayerTimesSync } from '../hooks/prayerTimes/usePrayerTimesSync';
import { useProgressSync } from '../hooks/reader/useProgressSync';

/** Runs what must continue whichever screen is open. */
export function SyncEffects(): null {
  useSessionSync();
  usePrayerTimesSync();
  useProgressSync();
  useNotificationSync();
  return null;
}
