import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useCurrentUser } from '../hooks/account/useCurrentUser';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../hooks/useTheme';
import { createLinking } from './linking';
import type { RootRoutes, StackRoutes } from './routes';
import { publicScreenLoaders, staffScreenLoaders } from './screenLoaders';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

function renderScreens(loaders: object): ReactElement[] {
  const entries = Object.entries(loaders) as [keyof StackRoutes, () => ComponentType][];
  return entries.map(([name, getComponent]) => (
    <Stack.Screen key={name} name={name} getComponent={getComponent} />
  ));
}

/** `children` render beside the screens and can navigate. */
export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  const { websiteUrl } = useServices();
  const { colors, isDark } = useTheme();
  const isStaff = useCurrentUser()?.isStaff ?? false;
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
        {renderScreens(publicScreenLoaders)}
        {/* Losing the role closes these screens, with the personal data that they show. */}
        {isStaff && renderScreens(staffScreenLoaders)}
      </Stack.Navigator>
      {children}
    </NavigationContainer>
  );
}
