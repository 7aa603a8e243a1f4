import { findWithdrawalBlocker } from './withdrawal';

const deliveredOrder = {
  status: 'delivered',
  statusTimes: { delivered: Date.parse('2027-01-10T09:00:00+03:00') },
} as const;

it('allows a notice at any time before delivery', () => {
  const order = { status: 'shipped', statusTimes: { shipped: 0 } } as const;

  expect(findWithdrawalBlocker(order, Date.parse('2027-06-01'))).toBeNull();
});

it('allows a notice until the 14th day after delivery ends in Turkey', () => {
  const now = Date.parse('2027-01-24T23:59:59+03:00');

  expect(findWithdrawalBlocker(deliveredOrder, now)).toBeNull();
});

it('refuses a notice on the 15th day', () => {
  const now = Date.parse('2027-01-25T00:00:00+03:00');

  expect(findWithdrawalBlocker(deliveredOrder, now)).toBe('withdrawalPeriodEnded');
});

it('refuses a notice for a cancelled order', () => {
  expect(findWithdrawalBlocker({ status: 'cancelled', statusTimes: {} }, 0)).toBe('orderCancelled');
});
