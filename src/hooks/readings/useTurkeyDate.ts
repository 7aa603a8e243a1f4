import { MINUTE_MS } from '../../features/common/dates';
import { getTurkeyDate } from '../../features/readings/dueDate';
import { useClock } from '../useClock';

/** Today's `YYYY-MM-DD` date in Türkiye, against which due dates are counted. */
export function useTurkeyDate(): string {
  return useClock(getTurkeyDate, MINUTE_MS);
}
