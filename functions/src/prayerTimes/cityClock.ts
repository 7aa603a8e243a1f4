import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { addDays, MINUTE_MS } from '../../../src/features/common/dates';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** A zone's offsets by date. A lookup costs more than a day's astronomy, so each is made once. */
export class CityClock {
  private readonly offsetsByDate = new Map<string, number>();

  constructor(private readonly timezone: string) {}

  /** The offset at 12:00 UTC of a `YYYY-MM-DD` date. */
  getUtcOffsetMinutes(date: string): number {
    const offset =
      this.offsetsByDate.get(date) ??
      dayjs.tz(Date.parse(`${date}T12:00:00Z`), this.timezone).utcOffset();
    this.offsetsByDate.set(date, offset);
    return offset;
  }

  /** The instant at which `date` begins in the zone. */
  getMidnight(date: string): number {
    const offset = this.getUtcOffsetMinutes(date);
    const hasOffsetChanged = offset !== this.getUtcOffsetMinutes(addDays(date, -1));
    return hasOffsetChanged
      ? dayjs.tz(date, this.timezone).valueOf()
      : Date.parse(date) - offset * MINUTE_MS;
  }
}
