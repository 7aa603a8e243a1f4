import { MINUTE_MS, getTurkeyDate } from '../../features/common/dates';
import { useClock } from '../useClock';

/** Today's `YYYY-MM-DD` date in Türkiye, against which due dates are counted. */
export function useTurkeyDate(): string {
  return useClock(getTurkeyDate, MINUTE_MS);
}
