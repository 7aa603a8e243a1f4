import dayjs from 'dayjs';
import { DAY_MS, getDayNumber, getUtcDate, MINUTE_MS } from '../../../src/features/common/dates';
import { getHijriDate, serializeHijriDate } from '../../../src/features/holyDays/hijriCalendar';
import type { City } from '../../../src/features/prayerTimes/city';
import { mapPrayerNames, type PrayerDay } from '../../../src/features/prayerTimes/prayerDay';
import {
  calculateBaseTimes,
  HIGH_LATITUDE,
  MINUTES_PER_DAY,
  type DayTimes,
  type Location,
} from './baseTimes';
import { CityClock } from './cityClock';
import { adjustForHighLatitude } from './highLatitude';

function calculateBaseDays(
  location: Location,
  firstDayNumber: number,
  dayCount: number,
): DayTimes[] {
  return Array.from({ length: dayCount }, (_, index) =>
    calculateBaseTimes(location, firstDayNumber + index),
  );
}

function calculateMonthTimes(location: Location, month: string): DayTimes[] {
  const firstDayNumber = getDayNumber(`${month}-01`);
  const dayCount = dayjs(`${month}-01`).daysInMonth();
  if (location.latitude < HIGH_LATITUDE) {
    return calculateBaseDays(location, firstDayNumber, dayCount);
  }
  // The summer's estimates depend on dates in other months, so they take the whole year.
  const year = month.slice(0, 4);
  const yearStart = getDayNumber(`${year}-01-01`);
  const yearDayCount = getDayNumber(`${year}-12-31`) - yearStart + 1;
  const firstIndex = firstDayNumber - yearStart;
  return adjustForHighLatitude(
    calculateBaseDays(location, yearStart, yearDayCount),
    getDayNumber(`${year}-06-21`) - yearStart,
  ).slice(firstIndex, firstIndex + dayCount);
}

/** Formats as `HH:mm`. A time can lie before 00:00 or after 24:00 of its day. */
function formatClockTime(minutesAfterMidnight: number): string {
  const minuteOfDay = (minutesAfterMidnight + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  const padNumber = (part: number): string => String(part).padStart(2, '0');
  return `${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
}

function createPrayerDay(dayNumber: number, dayTimes: DayTimes, clock: CityClock): PrayerDay {
  const date = getUtcDate(dayNumber * DAY_MS);
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(dayNumber);
  const utcMinutes = mapPrayerNames((name) => Math.round(dayTimes[name]));
  const hijriDate = getHijriDate(date);
  return {
    date,
    times: mapPrayerNames((name) => formatClockTime(utcMinutes[name] + utcOffsetMinutes)),
    instants: mapPrayerNames((name) => dayNumber * DAY_MS + utcMinutes[name] * MINUTE_MS),
    utcOffsetMinutes,
    startsAt: clock.getMidnight(dayNumber),
    endsAt: clock.getMidnight(dayNumber + 1),
    hijriDate: hijriDate && serializeHijriDate(hijriDate),
  };
}

/** Every day of a `YYYY-MM` month, by the method in docs/prayer-times.md. */
export function calculatePrayerMonth(city: City, month: string): PrayerDay[] {
  const clock = new CityClock(city.timezone);
  const firstDayNumber = getDayNumber(`${month}-01`);
  // A city east of 180° that keeps the date of the western side, such as Apia, counts past 180°.
  const isPastDateLine = city.longitude < 0 && clock.getUtcOffsetMinutes(firstDayNumber) >= 12 * 60;
  const location = isPastDateLine ? { ...city, longitude: city.longitude + 360 } : city;
  return calculateMonthTimes(location, month).map((dayTimes, index) =>
    createPrayerDay(firstDayNumber + index, dayTimes, clock),
  );
}
