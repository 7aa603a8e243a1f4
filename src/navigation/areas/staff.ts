import type { AudioRecord } from '../../features/audio/audioRecord';
import type { HolyDay } from '../../features/holyDays/holyDay';
import type { FreeBook, PaidBook } from '../../features/library/book';
import type { Saying } from '../../features/sayings/saying';
import { AudioRecordFormScreen } from '../../screens/staff/AudioRecordFormScreen';
import { FoundationFormScreen } from '../../screens/staff/FoundationFormScreen';
import { FreeBookFormScreen } from '../../screens/staff/FreeBookFormScreen';
import { HolyDayFormScreen } from '../../screens/staff/HolyDayFormScreen';
import { PaidBookFormScreen } from '../../screens/staff/PaidBookFormScreen';
import { SayingFormScreen } from '../../screens/staff/SayingFormScreen';
import { StaffAudioRecordsScreen } from '../../screens/staff/StaffAudioRecordsScreen';
import { StaffBooksScreen } from '../../screens/staff/StaffBooksScreen';
import { StaffHolyDaysScreen } from '../../screens/staff/StaffHolyDaysScreen';
import { StaffHomeScreen } from '../../screens/staff/StaffHomeScreen';
import { StaffSayingsScreen } from '../../screens/staff/StaffSayingsScreen';
import type { ScreenLoaders } from '../routes';

export type StaffRoutes = {
  StaffHome: undefined;
  StaffSayings: undefined;
  SayingForm: { saying: Saying } | undefined;
  StaffHolyDays: undefined;
  HolyDayForm: { holyDay: HolyDay } | undefined;
  StaffBooks: undefined;
  PaidBookForm: { book: PaidBook } | undefined;
  FreeBookForm: { book: FreeBook } | undefined;
  StaffAudioRecords: undefined;
  AudioRecordForm: { record: AudioRecord } | undefined;
  FoundationForm: undefined;
};

export const staffScreens: ScreenLoaders<StaffRoutes> = {
  AudioRecordForm: () => AudioRecordFormScreen,
  FoundationForm: () => FoundationFormScreen,
  FreeBookForm: () => FreeBookFormScreen,
  HolyDayForm: () => HolyDayFormScreen,
  PaidBookForm: () => PaidBookFormScreen,
  SayingForm: () => SayingFormScreen,
  StaffAudioRecords: () => StaffAudioRecordsScreen,
  StaffBooks: () => StaffBooksScreen,
  StaffHolyDays: () => StaffHolyDaysScreen,
  StaffHome: () => StaffHomeScreen,
  StaffSayings: () => StaffSayingsScreen,
};
