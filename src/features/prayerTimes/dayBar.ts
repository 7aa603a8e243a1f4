import { PRAYER_NAMES, type PrayerDay } from './prayerDay';

/** The bar's share before imsak, and again after night. */
const MARGIN = 0.08;

/** The position of `instant` on the day bar, from 0 to 1. */
export function getBarPosition({ instants }: PrayerDay, instant: number): number {
  const fraction = (instant - instants.imsak) / (instants.night - instants.imsak);
  return Math.min(1, Math.max(0, MARGIN + fraction * (1 - 2 * MARGIN)));
}

/** The six times' positions, moved apart where they are closer than `minGap`, as in the north. */
export function getSpacedPositions(day: PrayerDay, minGap: number): number[] {
  let previousPosition = -Infinity;
  return PRAYER_NAMES.map((name, index) => {
    const laterCount = PRAYER_NAMES.length - 1 - index;
    const maxPosition = 1 - MARGIN - laterCount * minGap;
    const position = Math.max(getBarPosition(day, day.instants[name]), previousPosition + minGap);
    previousPosition = Math.min(position, maxPosition);
    return previousPosition;
  });
}
