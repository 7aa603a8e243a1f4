import { addDays, getTurkeyDate } from '../common/dates';
import type { Order } from './order';

const WITHDRAWAL_DAY_COUNT = 14;
const REFUND_DAY_COUNT = 14;

type WithdrawalFacts = Pick<Order, 'status' | 'statusTimes'>;

/** The last `YYYY-MM-DD` date for a notice, or null until the order is delivered. */
export function getWithdrawalDeadline({ statusTimes }: WithdrawalFacts): string | null {
  return statusTimes.delivered === undefined
    ? null
    : addDays(getTurkeyDate(statusTimes.delivered), WITHDRAWAL_DAY_COUNT);
}

/** The last `YYYY-MM-DD` date for refunding an order whose notice was sent at `sentAt`. */
export function getRefundDeadline(sentAt: number): string {
  return addDays(getTurkeyDate(sentAt), REFUND_DAY_COUNT);
}

export type WithdrawalBlocker = 'orderCancelled' | 'withdrawalPeriodEnded';

/** The error code that says why no notice can be sent at `now`, or null if one can. */
export function findWithdrawalBlocker(
  order: WithdrawalFacts,
  now: number,
): WithdrawalBlocker | null {
  if (order.status === 'cancelled') {
    return 'orderCancelled';
  }
  const deadline = getWithdrawalDeadline(order);
  return deadline !== null && getTurkeyDate(now) > deadline ? 'withdrawalPeriodEnded' : null;
}
