import { i18n } from '../i18n/locales/translate';
import type { DeviceStorage } from '../services/deviceStorage';
import { useCityStore } from './cityStore';
import { getLanguage, useLanguageStore } from './languageStore';
import { useNotificationSettingsStore } from './notificationSettingsStore';
import { useReaderAppearanceStore } from './readerAppearanceStore';
import { useSessionStore } from './sessionStore';

export function applyLanguage(): void {
  void i18n.changeLanguage(getLanguage());
}

export async function hydrateStores(storage: DeviceStorage): Promise<void> {
  await storage.load().catch((error) => console.warn('reading device storage failed', error));
  const stores = [
    useLanguageStore,
    useSessionStore,
    useCityStore,
    useReaderAppearanceStore,
    useNotificationSettingsStore,
  ];
  stores.forEach((store) => store.hydrate(storage));
  applyLanguage();
  useLanguageStore.subscribe(applyLanguage);
}
