// Owner: prayer
import type { ScreenLoaders } from '../routes';

export type PrayerTimesRoutes = {
  CityPicker: undefined;
  HolyDays: undefined;
  HolyDayDetail: { holyDayId: string };
};

export const prayerTimesScreens: ScreenLoaders<PrayerTimesRoutes> = {};
