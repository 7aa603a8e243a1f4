import { account, accountErrors } from './en/account';
import { audio, audioErrors } from './en/audio';
import { common, commonErrors } from './en/common';
import { holyDays } from './en/holyDays';
import { library, libraryErrors } from './en/library';
import { notifications, notificationsErrors } from './en/notifications';
import { orders, ordersErrors } from './en/orders';
import { prayerTimes, prayerTimesErrors } from './en/prayerTimes';
import { reader, readerErrors } from './en/reader';
import { readings, readingsErrors } from './en/readings';
import { sayings } from './en/sayings';
import { staff, staffErrors } from './en/staff';

export const en = {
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
