import { account, accountErrors } from './tr/account';
import { audio, audioErrors } from './tr/audio';
import { common, commonErrors } from './tr/common';
import { holyDays, holyDaysErrors } from './tr/holyDays';
import { home, homeErrors } from './tr/home';
import { library, libraryErrors } from './tr/library';
import { notifications, notificationsErrors } from './tr/notifications';
import { orders, ordersErrors } from './tr/orders';
import { prayerTimes, prayerTimesErrors } from './tr/prayerTimes';
import { reader, readerErrors } from './tr/reader';
import { readings, readingsErrors } from './tr/readings';
import { sayings, sayingsErrors } from './tr/sayings';
import { staff, staffErrors } from './tr/staff';

export const tr = {
  common,
  account,
  audio,
  holyDays,
  home,
  library,
  notifications,
  orders,
  prayerTimes,
  reader,
  readings,
  sayings,
  staff,
  errors: {
    ...commonErrors,
    ...accountErrors,
    ...audioErrors,
    ...holyDaysErrors,
    ...homeErrors,
    ...libraryErrors,
    ...notificationsErrors,
    ...ordersErrors,
    ...prayerTimesErrors,
    ...readerErrors,
    ...readingsErrors,
    ...sayingsErrors,
    ...staffErrors,
  },
};
