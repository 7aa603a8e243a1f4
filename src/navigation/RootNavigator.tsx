import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { createLinking } from './linking';
import type { RootRoutes, StackRoutes } from './routes';
import { screenLoaders } from './screenLoaders';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const screens = Object.entries(screenLoaders) as [keyof StackRoutes, () => ComponentType][];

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
