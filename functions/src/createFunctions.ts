import type { FunctionDependencies } from './dependencies';
import { createAccountFunctions } from './account/accountFunctions';
import { createHolyDaysFunctions } from './holyDays/holyDaysFunctions';
import { createNotificationsFunctions } from './notifications/notificationsFunctions';
import { createOrdersFunctions } from './orders/ordersFunctions';
import { createPrayerTimesFunctions } from './prayerTimes/prayerTimesFunctions';
import { createReadingsFunctions } from './readings/readingsFunctions';
import { createStaffFunctions } from './staff/staffFunctions';

/** Every Cloud Function, keyed by its deployed name. */
export function createFunctions(dependencies: FunctionDependencies): object {
  return {
    ...createAccountFunctions(dependencies),
    ...createHolyDaysFunctions(),
    ...createNotificationsFunctions(dependencies),
    ...createOrdersFunctions(),
    ...createPrayerTimesFunctions(),
    ...createReadingsFunctions(),
    ...createStaffFunctions(dependencies),
  };
}
