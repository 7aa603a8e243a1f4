import dayjs from 'dayjs';
import {
  addDays,
  countDaysBetween,
  getDayNumber,
  MINUTE_MS,
} from '../../../src/features/common/dates';
import { getHijriDate, serializeHijriDate } from '../../../src/features/holyDays/hijriCalendar';
import type { City } from '../../../src/features/prayerTimes/city';
import { mapPrayerNames, type PrayerDay } from '../../../src/features/prayerTimes/prayerDay';
import { calculateBaseTimes, HIGH_LATITUDE, type DayTimes, type Location } from './baseTimes';
import { CityClock } from './cityClock';
import { adjustForHighLatitude } from './highLatitude';

/** The summer's estimates depend on one another, so the unit of calculation is a year. */
function calculateYear(location: Location, firstDate: string): DayTimes[] {
  const year = Number(firstDate.slice(0, 4));
  const firstDayNumber = getDayNumber(firstDate);
  const baseDays = Array.from(
    { length: countDaysBetween(firstDate, `${year + 1}-01-01`) },
    (_, index) => calculateBaseTimes(location, firstDayNumber + index),
  );
  return location.latitude < HIGH_LATITUDE
    ? baseDays
    : adjustForHighLatitude(baseDays, countDaysBetween(firstDate, `${year}-06-21`));
}

function formatClockTime(instant: number, utcOffsetMinutes: number): string {
  return new Date(instant + utcOffsetMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

function createPrayerDay(date: string, dayTimes: DayTimes, clock: CityClock): PrayerDay {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(date);
  const utcMidnight = Date.parse(date);
  const instants = mapPrayerNames((name) => utcMidnight + Math.round(dayTimes[name]) * MINUTE_MS);
  const hijriDate = getHijriDate(date);
  return {
    date,
    times: mapPrayerNames((name) => formatClockTime(instants[name], utcOffsetMinutes)),
    instants,
    utcOffsetMinutes,
    startsAt: clock.getMidnight(date),
    endsAt: clock.getMidnight(addDays(date, 1)),
    hijriDate: hijriDate && serializeHijriDate(hijriDate),
  };
}

/** Every day of a `YYYY-MM` month, by the method in docs/prayer-times.md. */
export function calculatePrayerMonth(city: City, month: string): PrayerDay[] {
  const clock = new CityClock(city.timezone);
  const firstDateOfYear = `${month.slice(0, 4)}-01-01`;
  const firstDate = `${month}-01`;
  const firstIndex = countDaysBetween(firstDateOfYear, firstDate);
  // A city east of 180° that keeps the date of the western side, such as Apia, counts past 180°.
  const isPastDateLine = city.longitude < 0 && clock.getUtcOffsetMinutes(firstDate) >= 12 * 60;
  const location = isPastDateLine ? { ...city, longitude: city.longitude + 360 } : city;
  return calculateYear(location, firstDateOfYear)
    .slice(firstIndex, firstIndex + dayjs(firstDate).daysInMonth())
    .map((dayTimes, index) => createPrayerDay(addDays(firstDate, index), dayTimes, clock));
}
