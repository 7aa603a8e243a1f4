import { IMSAK_ANGLE, MINUTES_PER_DAY, REDUCED_NIGHT_ANGLE, type DayTimes } from './baseTimes';

// The day and the night each last at least five hours.
const MIN_HALF_DAY_MINUTES = 150;
const MAX_HALF_DAY_MINUTES = 570;

/** A transition joins the base times this many minutes from the estimate at its boundary. */
const TRANSITION_MINUTES = { imsak: 20, night: -20 };

/** The indexes of the first and last estimated date, and of the date that sets their ratio. */
interface EstimationPeriod {
  firstIndex: number;
  lastIndex: number;
  referenceIndex: number;
}

function getDay(days: DayTimes[], index: number): DayTimes {
  const day = days[index];
  if (!day) {
    throw new RangeError(`index must be from 0 to ${days.length - 1}, received ${index}`);
  }
  return day;
}

function getNightDuration(day: DayTimes): number {
  return day.sunrise + MINUTES_PER_DAY - day.evening;
}

function limitDayDuration(day: DayTimes, solsticeNoon: number): DayTimes {
  const earliestSunrise = Math.max(day.noon, solsticeNoon) - MAX_HALF_DAY_MINUTES;
  const latestEvening = Math.min(day.noon, solsticeNoon) + MAX_HALF_DAY_MINUTES;
  return {
    ...day,
    sunrise: Math.min(Math.max(day.sunrise, earliestSunrise), day.noon - MIN_HALF_DAY_MINUTES),
    evening: Math.max(Math.min(day.evening, latestEvening), day.noon + MIN_HALF_DAY_MINUTES),
  };
}

function findEstimationPeriod(days: DayTimes[], solsticeIndex: number): EstimationPeriod {
  const lacksImsak = (day: DayTimes): boolean => !Number.isFinite(day.imsak);
  const firstIndex = days.findIndex(lacksImsak);
  if (firstIndex === -1) {
    return { firstIndex: solsticeIndex, lastIndex: solsticeIndex, referenceIndex: solsticeIndex };
  }
  return { firstIndex, lastIndex: days.findLastIndex(lacksImsak), referenceIndex: firstIndex - 1 };
}

/** Night follows evening by `nightRatio` of the night's duration; imsak mirrors it. */
function estimateTwilight(day: DayTimes, nightRatio: number): Pick<DayTimes, 'imsak' | 'night'> {
  const twilightDuration = nightRatio * getNightDuration(day);
  return {
    imsak: day.sunrise - (IMSAK_ANGLE / REDUCED_NIGHT_ANGLE) * twilightDuration,
    night: day.evening + twilightDuration,
  };
}

/**
 * Replaces `name` on `outerDays`, which lead away from the estimation period, with a linear
 * transition from the period's `boundaryDay` to the base times.
 */
function applyTransition(
  name: keyof typeof TRANSITION_MINUTES,
  boundaryDay: DayTimes,
  outerDays: DayTimes[],
): void {
  const totalMinutes = TRANSITION_MINUTES[name];
  const endTime = boundaryDay[name] + totalMinutes;
  const hasReachedEnd = (day: DayTimes): boolean =>
    name === 'imsak' ? day.imsak >= endTime : day.night <= endTime;
  const dayCount = outerDays.findIndex(hasReachedEnd);
  outerDays.slice(0, dayCount).forEach((day, index) => {
    day[name] = boundaryDay[name] + (totalMinutes * (index + 1)) / dayCount;
  });
}

/**
 * Limits the length of day and night, and estimates imsak and night for the summer weeks when
 * twilight does not end. `baseDays` is a calendar year, with 21 June at `solsticeIndex`.
 */
export function adjustForHighLatitude(baseDays: DayTimes[], solsticeIndex: number): DayTimes[] {
  const baseSolstice = getDay(baseDays, solsticeIndex);
  const days = baseDays.map((day) => limitDayDuration(day, baseSolstice.noon));
  const solstice = getDay(days, solsticeIndex);
  const { firstIndex, lastIndex, referenceIndex } = findEstimationPeriod(days, solsticeIndex);

  const referenceDay = getDay(days, referenceIndex);
  const eveningToImsakDuration = referenceDay.imsak + MINUTES_PER_DAY - referenceDay.evening;
  const nightRatio = eveningToImsakDuration / (3 * getNightDuration(referenceDay));

  const isSolsticeLimited = solstice.sunrise > baseSolstice.sunrise;
  const limits = isSolsticeLimited
    ? estimateTwilight(solstice, nightRatio)
    : { imsak: -Infinity, night: Infinity };
  for (const day of days.slice(firstIndex, lastIndex + 1)) {
    const estimate = estimateTwilight(day, nightRatio);
    day.imsak = Math.max(estimate.imsak, limits.imsak);
    day.night = Math.min(estimate.night, limits.night);
  }

  for (const name of ['imsak', 'night'] as const) {
    applyTransition(name, getDay(days, firstIndex), days.slice(0, firstIndex).reverse());
    applyTransition(name, getDay(days, lastIndex), days.slice(lastIndex + 1));
  }
  return days;
}
