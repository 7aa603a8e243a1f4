import type { City } from '../../features/prayerTimes/city';
import { chooseCity, useCityStore } from '../../store/cityStore';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useLanguage } from '../useLanguage';

/** Null until the user chooses a city. */
export function useCity(): City | null {
  return useCityStore((state) => state.city);
}

/** The chosen city's name in the app's language; empty without a city. */
export function useCityName(): string {
  const language = useLanguage();
  return useCity()?.name[language] ?? '';
}

/** Returns a function that chooses a city, which is the first reason to allow notifications. */
export function useChooseCity(): (city: City) => void {
  const promptForNotifications = useNotificationPermissionPrompt();
  return (city) => {
    chooseCity(city);
    promptForNotifications();
  };
}
