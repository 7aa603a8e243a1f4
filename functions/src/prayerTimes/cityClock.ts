import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { DAY_MS, getUtcDate, MINUTE_MS } from '../../../src/features/common/dates';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** A zone's offsets by day. A lookup costs more than a day's astronomy, so each is made once. */
export class CityClock {
  private readonly offsetsByDayNumber = new Map<number, number>();

  constructor(private readonly timezone: string) {}

  /** The offset at 12:00 UTC of a day. */
  getUtcOffsetMinutes(dayNumber: number): number {
    const offset =
      this.offsetsByDayNumber.get(dayNumber) ??
      dayjs.tz((dayNumber + 0.5) * DAY_MS, this.timezone).utcOffset();
    this.offsetsByDayNumber.set(dayNumber, offset);
    return offset;
  }

  /** The instant at which a day begins in the zone. */
  getMidnight(dayNumber: number): number {
    const offset = this.getUtcOffsetMinutes(dayNumber);
    const hasOffsetChanged = offset !== this.getUtcOffsetMinutes(dayNumber - 1);
    return hasOffsetChanged
      ? dayjs.tz(getUtcDate(dayNumber * DAY_MS), this.timezone).valueOf()
      : dayNumber * DAY_MS - offset * MINUTE_MS;
  }
}
