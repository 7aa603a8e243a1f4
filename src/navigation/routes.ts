import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccountRoutes } from './areas/account';
import type { LibraryRoutes } from './areas/library';
import type { NotificationsRoutes } from './areas/notifications';
import type { OrdersRoutes } from './areas/orders';
import type { PrayerTimesRoutes } from './areas/prayerTimes';
import type { ReaderRoutes } from './areas/reader';
import type { ReadingsRoutes } from './areas/readings';
import type { SayingsRoutes } from './areas/sayings';
import type { StaffRoutes } from './areas/staff';

export type TabRoutes = {
  Home: undefined;
  Readings: undefined;
  Times: undefined;
  Library: undefined;
  Profile: undefined;
};

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  LibraryRoutes &
  NotificationsRoutes &
  OrdersRoutes &
  PrayerTimesRoutes &
  ReaderRoutes &
  ReadingsRoutes &
  SayingsRoutes &
  StaffRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** A screen's module is evaluated when its loader is first called, not at start-up. */
export type ScreenLoaders<Routes> = {
  [Name in keyof Routes & keyof RootRoutes]?: () => ComponentType<ScreenProps<Name>>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented typing
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations
    interface RootParamList extends RootRoutes {}
  }
}
