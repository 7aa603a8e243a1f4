import { createSavedDays, TROMSO } from '../../../dev/testing/prayerTimes';
import { getBarPosition, getSpacedPositions } from './dayBar';

const day = createSavedDays(TROMSO.id, ['2026-12'])[20];

it("stops at the bar's ends during the night", () => {
  expect([getBarPosition(day, day.startsAt), getBarPosition(day, day.endsAt)]).toEqual([0, 1]);
});

it('separates noon and afternoon when they coincide', () => {
  const [, , noonPosition, afternoonPosition] = getSpacedPositions(day, 0.08);

  expect(afternoonPosition - noonPosition).toBeCloseTo(0.08);
});
