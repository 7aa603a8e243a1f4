import type { PlannedNotification } from '../../features/notifications/localNotification';
import { planNotifications } from '../../features/notifications/planNotifications';
import { getTranslator } from '../../i18n/locales/translate';
import { applyNotificationPlan } from '../../services/applyNotificationPlan';
import type { DeviceStorage } from '../../services/deviceStorage';
import { readSavedHolyDays } from '../../services/holyDayStorage';
import type { LocalNotifications } from '../../services/localNotifications';
import { readSavedPrayerDays } from '../../services/prayerDayStorage';
import { readSavedActiveReadings } from '../../services/savedReadings';
import { readDailySaying } from '../../services/sayingsCache';
import type { Services } from '../../services/services';
import { useCityStore } from '../../store/cityStore';
import { getLanguage } from '../../store/languageStore';
import { useNotificationSettingsStore } from '../../store/notificationSettingsStore';
import { useSessionStore } from '../../store/sessionStore';

/** Plans from what the device has saved, so it needs neither the network nor a mounted screen. */
export function planSavedNotifications(storage: DeviceStorage, now: number): PlannedNotification[] {
  const { user } = useSessionStore.getState();
  const { city } = useCityStore.getState();
  const { settings, remindersByHolyDayId } = useNotificationSettingsStore.getState();
  const language = getLanguage();
  return planNotifications({
    now,
    language,
    settings,
    cityName: city?.name[language] ?? '',
    prayerDays: city ? readSavedPrayerDays(storage, city.id) : [],
    getDailySaying: (date) => readDailySaying(storage, date),
    holyDays: readSavedHolyDays(storage),
    remindersByHolyDayId,
    activeReadings: user ? readSavedActiveReadings(storage, user.id) : [],
  });
}

/** Creates the channels, named in the app's language. Resolves to false without the permission. */
export async function prepareDelivery(localNotifications: LocalNotifications): Promise<boolean> {
  // iOS rejects every notification until the user has allowed them.
  if (!(await localNotifications.getAccess()).isGranted) {
    return false;
  }
  const t = getTranslator(getLanguage());
  await localNotifications.setUpChannels((type) => t(`notifications.types.${type}.title`));
  return true;
}

async function scheduleCurrentPlan({ storage, localNotifications }: Services): Promise<void> {
  const canDeliver = await prepareDelivery(localNotifications);
  const now = Date.now();
  const plan = canDeliver ? planSavedNotifications(storage, now) : [];
  await applyNotificationPlan(localNotifications, plan, now);
}

let previousRun = Promise.resolve();

/** Runs are serial, so that a slow one cannot restore what a later one has cancelled. */
export function rescheduleNotifications(services: Services): Promise<void> {
  previousRun = previousRun
    .then(() => scheduleCurrentPlan(services))
    // The next app open or change of an input tries again.
    .catch((error: unknown) => console.warn('scheduling local notifications failed', error));
  return previousRun;
}
