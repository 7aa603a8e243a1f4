import { isAwaitingPayment } from './order';

it('asks for the payment of a received order', () => {
  expect(isAwaitingPayment({ status: 'received', withdrawal: null })).toBe(true);
});

it('does not ask again once staff have confirmed the order', () => {
  expect(isAwaitingPayment({ status: 'confirmed', withdrawal: null })).toBe(false);
});

it('does not ask a buyer who has withdrawn', () => {
  const withdrawal = { sentAt: 0, note: '' };

  expect(isAwaitingPayment({ status: 'received', withdrawal })).toBe(false);
});
