import { getTimeline } from './orderStatus';

it('lists the steps to come after those passed', () => {
  expect(getTimeline({ received: 1, confirmed: 2 })).toEqual([
    { status: 'received', reachedAt: 1 },
    { status: 'confirmed', reachedAt: 2 },
    { status: 'shipped', reachedAt: null },
    { status: 'delivered', reachedAt: null },
  ]);
});

it('ends a cancelled order’s timeline at the cancellation', () => {
  expect(getTimeline({ cancelled: 2, received: 1 })).toEqual([
    { status: 'received', reachedAt: 1 },
    { status: 'cancelled', reachedAt: 2 },
  ]);
});
