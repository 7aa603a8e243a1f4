import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
} from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ServicesContext } from '../../src/hooks/useServices';
import { i18n } from '../../src/i18n/locales/translate';
import { DeviceStorage } from '../../src/services/deviceStorage';
import type { Services } from '../../src/services/services';
import { createMemoryStorage } from '../fakes/memoryStorage';

const Stack = createNativeStackNavigator();

/** Has the services that the design system uses. A test passes in any other that it needs. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  const defaults: Partial<Services> = {
    storage: new DeviceStorage(createMemoryStorage()),
    haptics: { playConfirmation: jest.fn() },
    shareDialog: { shareText: jest.fn(async () => {}), sharePngImage: jest.fn(async () => {}) },
    NativeSheet: ({ isOpen, children }) => (isOpen ? children : null),
    NativeDatePicker: () => null,
    pushService: null,
    websiteUrl: 'https://rahle.example',
  };
  return { ...defaults, ...overrides } as Services;
}

function createWrapper(overrides?: Partial<Services>): ComponentType<PropsWithChildren> {
  const services = createTestServices(overrides);
  // A finite gcTime leaves a timer that keeps Jest from exiting.
  const options = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });

  return ({ children }) => (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <NavigationContainer>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Test">{() => children}</Stack.Screen>
              <Stack.Screen name="Other">{() => null}</Stack.Screen>
            </Stack.Navigator>
          </NavigationContainer>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Renders `element` as a screen, in Turkish, inside the app's providers. */
export function renderWithServices(
  element: ReactElement,
  services?: Partial<Services>,
): RenderResult {
  return render(element, { wrapper: createWrapper(services) });
}

export function renderHookWithServices<Result>(
  useHook: () => Result,
  services?: Partial<Services>,
): RenderHookResult<Result, unknown> {
  return renderHook(useHook, { wrapper: createWrapper(services) });
}
