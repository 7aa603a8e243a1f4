import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ProfileScreen } from '../screens/account/ProfileScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { TimesScreen } from '../screens/prayerTimes/TimesScreen';
import { ReadingsScreen } from '../screens/readings/ReadingsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" getComponent={() => HomeScreen} />
      <Tabs.Screen name="Readings" getComponent={() => ReadingsScreen} />
      <Tabs.Screen name="Times" getComponent={() => TimesScreen} />
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tabs.Screen name="Profile" getComponent={() => ProfileScreen} />
    </Tabs.Navigator>
  );
}
