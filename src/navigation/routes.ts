import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AudioRecord } from '../features/audio/audioRecord';
import type { HolyDay } from '../features/holyDays/holyDay';
import type { FreeBook, PaidBook } from '../features/library/book';
import type { OrderDetails } from '../features/orders/orderForms';
import type { ReadingFields } from '../features/readings/readingContracts';
import type { Saying } from '../features/sayings/saying';

export type TabRoutes = {
  Home: undefined;
  Readings: undefined;
  Times: undefined;
  Library: { segment: 'store' | 'freeBooks' | 'audio' } | undefined;
  Profile: undefined;
};

/** The screens that open above the tabs. */
export type StackRoutes = {
  ReadingDetail: { readingId: string };
  /** Edits the reading with `readingId`, or creates one without it. */
  ReadingForm: { readingId?: string; initialValues: ReadingFields } | undefined;
  ReadingHolders: { readingId: string };
  ReadingReport: { readingId: string };

  FreeBookDetail: { bookId: string };

  Reader: { bookId: string };

  /** `notice` says why the user's location gave no city. */
  CityPicker: { notice: string } | undefined;
  PrayerMonth: undefined;
  Imsakiye: undefined;
  HolyDays: undefined;
  HolyDayDetail: { holyDayId: string };

  Sayings: { author?: string; category?: string } | undefined;
  SayingDetail: { sayingId: string };

  Notifications: undefined;
  NotificationSettings: undefined;

  StoreBook: { bookId: string };
  OrderForm: { bookId: string };
  OrderReview: { orderId: string; bookId: string; details: OrderDetails; openingPriceTry: number };
  OrderConfirmation: { orderId: string };
  MyOrders: undefined;
  OrderDetail: { orderId: string };
  OrderContract: { orderId: string };
  StaffOrders: undefined;
  StaffOrder: { orderId: string };

  SignIn: undefined;
  Register: { email: string };
  CompleteRegistration: undefined;
  ResetPassword: { email: string };
  RequestSignInCode: { email: string };
  EnterSignInCode: { email: string };
  EditProfile: undefined;
  PrivacyNotice: undefined;
  About: undefined;
  Feedback: undefined;
  StaffMembers: undefined;
  StaffInbox: undefined;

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

export type RootRoutes = StackRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's documented typing
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations
    interface RootParamList extends RootRoutes {}
  }
}
