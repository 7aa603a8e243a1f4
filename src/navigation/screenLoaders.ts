import type { ComponentType } from 'react';
import { AboutScreen } from '../screens/account/AboutScreen';
import { CompleteRegistrationScreen } from '../screens/account/CompleteRegistrationScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { EnterSignInCodeScreen } from '../screens/account/EnterSignInCodeScreen';
import { FeedbackScreen } from '../screens/account/FeedbackScreen';
import { PrivacyNoticeScreen } from '../screens/account/PrivacyNoticeScreen';
import { RegisterScreen } from '../screens/account/RegisterScreen';
import { RequestSignInCodeScreen } from '../screens/account/RequestSignInCodeScreen';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { StaffInboxScreen } from '../screens/account/staff/StaffInboxScreen';
import { StaffMembersScreen } from '../screens/account/staff/StaffMembersScreen';
import { HolyDayDetailScreen } from '../screens/holyDays/HolyDayDetailScreen';
import { HolyDaysScreen } from '../screens/holyDays/HolyDaysScreen';
import { FreeBookDetailScreen } from '../screens/library/FreeBookDetailScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { MyOrdersScreen } from '../screens/orders/MyOrdersScreen';
import { OrderConfirmationScreen } from '../screens/orders/OrderConfirmationScreen';
import { OrderContractScreen } from '../screens/orders/OrderContractScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { OrderFormScreen } from '../screens/orders/OrderFormScreen';
import { OrderReviewScreen } from '../screens/orders/OrderReviewScreen';
import { StaffOrderScreen } from '../screens/orders/StaffOrderScreen';
import { StaffOrdersScreen } from '../screens/orders/StaffOrdersScreen';
import { StoreBookScreen } from '../screens/orders/StoreBookScreen';
import { CityPickerScreen } from '../screens/prayerTimes/CityPickerScreen';
import { ImsakiyeScreen } from '../screens/prayerTimes/ImsakiyeScreen';
import { PrayerMonthScreen } from '../screens/prayerTimes/PrayerMonthScreen';
import { ReaderScreen } from '../screens/reader/ReaderScreen';
import { ReadingDetailScreen } from '../screens/readings/ReadingDetailScreen';
import { ReadingFormScreen } from '../screens/readings/ReadingFormScreen';
import { ReadingHoldersScreen } from '../screens/readings/ReadingHoldersScreen';
import { ReadingReportScreen } from '../screens/readings/ReadingReportScreen';
import { SayingDetailScreen } from '../screens/sayings/SayingDetailScreen';
import { SayingsScreen } from '../screens/sayings/SayingsScreen';
import { AudioRecordFormScreen } from '../screens/staff/AudioRecordFormScreen';
import { FoundationFormScreen } from '../screens/staff/FoundationFormScreen';
import { FreeBookFormScreen } from '../screens/staff/FreeBookFormScreen';
import { HolyDayFormScreen } from '../screens/staff/HolyDayFormScreen';
import { PaidBookFormScreen } from '../screens/staff/PaidBookFormScreen';
import { SayingFormScreen } from '../screens/staff/SayingFormScreen';
import { StaffAudioRecordsScreen } from '../screens/staff/StaffAudioRecordsScreen';
import { StaffBooksScreen } from '../screens/staff/StaffBooksScreen';
import { StaffHolyDaysScreen } from '../screens/staff/StaffHolyDaysScreen';
import { StaffHomeScreen } from '../screens/staff/StaffHomeScreen';
import { StaffSayingsScreen } from '../screens/staff/StaffSayingsScreen';
import type { ScreenProps, StackRoutes } from './routes';

type ScreenLoaders = { [Name in keyof StackRoutes]: () => ComponentType<ScreenProps<Name>> };

// Metro inlines each import, so a screen's module is evaluated when it opens, not at start-up.
export const publicScreenLoaders = {
  ReadingDetail: () => ReadingDetailScreen,
  ReadingForm: () => ReadingFormScreen,
  ReadingHolders: () => ReadingHoldersScreen,
  ReadingReport: () => ReadingReportScreen,

  FreeBookDetail: () => FreeBookDetailScreen,

  Reader: () => ReaderScreen,

  CityPicker: () => CityPickerScreen,
  PrayerMonth: () => PrayerMonthScreen,
  Imsakiye: () => ImsakiyeScreen,
  HolyDays: () => HolyDaysScreen,
  HolyDayDetail: () => HolyDayDetailScreen,

  Sayings: () => SayingsScreen,
  SayingDetail: () => SayingDetailScreen,

  Notifications: () => NotificationsScreen,
  NotificationSettings: () => NotificationSettingsScreen,

  StoreBook: () => StoreBookScreen,
  OrderForm: () => OrderFormScreen,
  OrderReview: () => OrderReviewScreen,
  OrderConfirmation: () => OrderConfirmationScreen,
  MyOrders: () => MyOrdersScreen,
  OrderDetail: () => OrderDetailScreen,
  OrderContract: () => OrderContractScreen,

  SignIn: () => SignInScreen,
  Register: () => RegisterScreen,
  CompleteRegistration: () => CompleteRegistrationScreen,
  ResetPassword: () => ResetPasswordScreen,
  RequestSignInCode: () => RequestSignInCodeScreen,
  EnterSignInCode: () => EnterSignInCodeScreen,
  EditProfile: () => EditProfileScreen,
  PrivacyNotice: () => PrivacyNoticeScreen,
  About: () => AboutScreen,
  Feedback: () => FeedbackScreen,
} satisfies Partial<ScreenLoaders>;

export const staffScreenLoaders: Omit<ScreenLoaders, keyof typeof publicScreenLoaders> = {
  StaffOrders: () => StaffOrdersScreen,
  StaffOrder: () => StaffOrderScreen,
  StaffMembers: () => StaffMembersScreen,
  StaffInbox: () => StaffInboxScreen,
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
