import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ExactAlarmSheet } from '../components/notifications/ExactAlarmSheet';
import { Toast } from '../components/Toast';
import { ServicesContext } from '../hooks/useServices';
import { ThemeContext } from '../hooks/useTheme';
import { i18n } from '../i18n/locales/translate';
import { RootNavigator } from '../navigation/RootNavigator';
import type { Services } from '../services/services';
import { applyLanguage } from '../store/hydrateStores';
import { darkTheme, lightTheme } from '../theme/colors';
import { createQueryClient } from './createQueryClient';
import { ErrorBoundary } from './ErrorBoundary';
import { SyncEffects } from './SyncEffects';

interface AppProps {
  services: Services;
  /** The splash screen stays until the stores hold what the device has saved. */
  hydration: Promise<void>;
}

export function App({ services, hydration }: AppProps): ReactElement | null {
  const [queryClient] = useState(createQueryClient);
  const [isHydrated, setIsHydrated] = useState(false);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    void hydration.then(() => {
      // When the system's language changes, Android remounts the app without restarting it.
      applyLanguage();
      setIsHydrated(true);
      void services.splashScreen.hide();
    });
  }, [hydration, services]);

  if (!isHydrated) {
    return null;
  }
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
                <ErrorBoundary>
                  <RootNavigator>
                    <SyncEffects />
                    <ExactAlarmSheet />
                  </RootNavigator>
                </ErrorBoundary>
                <Toast />
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </ThemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
