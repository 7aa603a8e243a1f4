import { account, accountErrors } from './tr/account';
import { audio, audioErrors } from './tr/audio';
import { common, commonErrors } from './tr/common';
import { holyDays } from './tr/holyDays';
import { library, libraryErrors } from './tr/library';
import { notifications, notificationsErrors } from './tr/notifications';
import { orders, ordersErrors } from './tr/orders';
import { prayerTimes, prayerTimesErrors } from './tr/prayerTimes';
import { reader, readerErrors } from './tr/reader';
import { readings, readingsErrors } from './tr/readings';
import { sayings } from './tr/sayings';
import { staff, staffErrors } from './tr/staff';

export const tr = {
  common,
  account,
  audio,
  holyDays,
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
    ...libraryErrors,
    ...notificationsErrors,
    ...ordersErrors,
    ...prayerTimesErrors,
    ...readerErrors,
    ...readingsErrors,
    ...staffErrors,
  },
};
