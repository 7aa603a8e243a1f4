import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { accountScreens } from './areas/account';
import { libraryScreens } from './areas/library';
import { notificationsScreens } from './areas/notifications';
import { ordersScreens } from './areas/orders';
import { prayerTimesScreens } from './areas/prayerTimes';
import { readerScreens } from './areas/reader';
import { readingsScreens } from './areas/readings';
import { sayingsScreens } from './areas/sayings';
import { staffScreens } from './areas/staff';
import { createLinking } from './linking';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const screens = Object.entries({
  ...accountScreens,
  ...libraryScreens,
  ...notificationsScreens,
  ...ordersScreens,
  ...prayerTimesScreens,
  ...readerScreens,
  ...readingsScreens,
  ...sayingsScreens,
  ...staffScreens,
}) as [keyof RootRoutes, () => ComponentType][];

/** `children` render beside the screens and can navigate. */
export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  const { websiteUrl } = useServices();
  const { colors, isDark } = useTheme();
  const linking = useMemo(() => createLinking(websiteUrl), [websiteUrl]);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens.map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
