import { HolyDayDetailScreen } from '../../screens/holyDays/HolyDayDetailScreen';
import { HolyDaysScreen } from '../../screens/holyDays/HolyDaysScreen';
import { CityPickerScreen } from '../../screens/prayerTimes/CityPickerScreen';
import { ImsakiyeScreen } from '../../screens/prayerTimes/ImsakiyeScreen';
import { PrayerMonthScreen } from '../../screens/prayerTimes/PrayerMonthScreen';
import type { ScreenLoaders } from '../routes';

export type PrayerTimesRoutes = {
  /** `notice` says why the user's location gave no city. */
  CityPicker: { notice: string } | undefined;
  PrayerMonth: undefined;
  Imsakiye: undefined;
  HolyDays: undefined;
  HolyDayDetail: { holyDayId: string };
};

export const prayerTimesScreens: ScreenLoaders<PrayerTimesRoutes> = {
  CityPicker: () => CityPickerScreen,
  PrayerMonth: () => PrayerMonthScreen,
  Imsakiye: () => ImsakiyeScreen,
  HolyDays: () => HolyDaysScreen,
  HolyDayDetail: () => HolyDayDetailScreen,
};
