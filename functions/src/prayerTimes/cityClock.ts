import dayjs from 'dayjs';
import timezonePlugin from 'dayjs/plugin/timezone';
import utcPlugin from 'dayjs/plugin/utc';
import { DAY_MS, getUtcDate, MINUTE_MS } from '../../../src/features/common/dates';

dayjs.extend(utcPlugin);
dayjs.extend(timezonePlugin);

/** No zone keeps an offset for fewer days than this, so equal samples have no change between. */
const SAMPLE_INTERVAL_DAYS = 7;

/** A zone's offsets by day. A lookup costs more than a day's astronomy, so it makes few. */
export class CityClock {
  private readonly offsetsByDayNumber = new Map<number, number>();

  constructor(private readonly timezone: string) {}

  /** The offset at 12:00 UTC of a day. */
  getUtcOffsetMinutes(dayNumber: number): number {
    const intervalStart = dayNumber - (dayNumber % SAMPLE_INTERVAL_DAYS);
    const startOffset = this.lookUpOffset(intervalStart);
    const isConstant = startOffset === this.lookUpOffset(intervalStart + SAMPLE_INTERVAL_DAYS);
    return isConstant ? startOffset : this.lookUpOffset(dayNumber);
  }

  /** The instant at which a day begins in the zone. */
  getMidnight(dayNumber: number): number {
    const offset = this.getUtcOffsetMinutes(dayNumber);
    const hasOffsetChanged = offset !== this.getUtcOffsetMinutes(dayNumber - 1);
    return hasOffsetChanged
      ? dayjs.tz(getUtcDate(dayNumber * DAY_MS), this.timezone).valueOf()
      : dayNumber * DAY_MS - offset * MINUTE_MS;
  }

  private lookUpOffset(dayNumber: number): number {
    const offset =
      this.offsetsByDayNumber.get(dayNumber) ??
      dayjs.tz((dayNumber + 0.5) * DAY_MS, this.timezone).utcOffset();
    this.offsetsByDayNumber.set(dayNumber, offset);
    return offset;
  }
}
