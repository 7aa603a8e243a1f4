import { z } from 'zod';
import { isoDateSchema } from '../common/schemas';

export const PRAYER_NAMES = ['imsak', 'sunrise', 'noon', 'afternoon', 'evening', 'night'] as const;

export type PrayerName = (typeof PRAYER_NAMES)[number];

const prayerNameSchema = z.enum(PRAYER_NAMES);

/** One date's times in one city. Every instant is in epoch milliseconds. */
export const prayerDaySchema = z.object({
  date: isoDateSchema,
  /** `HH:mm` on the city's clock. A night earlier than the evening falls on the next date. */
  times: z.record(prayerNameSchema, z.string()),
  instants: z.record(prayerNameSchema, z.number()),
  utcOffsetMinutes: z.number(),
  /** The city's midnights, which are 23 or 25 hours apart when its clocks change. */
  startsAt: z.number(),
  endsAt: z.number(),
  /** As `1448-09-01`; null outside the Hijri table. */
  hijriDate: z.string().nullable(),
});

export type PrayerDay = z.infer<typeof prayerDaySchema>;

export function mapPrayerNames<Value>(
  getValue: (name: PrayerName) => Value,
): Record<PrayerName, Value> {
  return {
    imsak: getValue('imsak'),
    sunrise: getValue('sunrise'),
    noon: getValue('noon'),
    afternoon: getValue('afternoon'),
    evening: getValue('evening'),
    night: getValue('night'),
  };
}
