import { z } from 'zod';
import { getDayNumber } from '../common/dates';
import type { Saying } from './saying';

/** All that the daily pick needs to know about the active sayings, sorted by id. */
export const sayingScheduleSchema = z.object({
  sayingCount: z.int(),
  indexesByDate: z.record(z.string(), z.int()),
});

export type SayingSchedule = z.infer<typeof sayingScheduleSchema>;

/** Applies changed sayings, keeping the active ones in an order that is equal on every device. */
export function mergeSayings(savedSayings: Saying[], changedSayings: Saying[]): Saying[] {
  const sayingsById = new Map(
    [...savedSayings, ...changedSayings].map((saying) => [saying.id, saying]),
  );
  return [...sayingsById.values()]
    .filter((saying) => saying.active)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function createSayingSchedule(sayings: Saying[]): SayingSchedule {
  const datedIndexes = sayings.flatMap(({ publishOn }, index) =>
    publishOn ? [[publishOn, index] as const] : [],
  );
  return { sayingCount: sayings.length, indexesByDate: Object.fromEntries(datedIndexes) };
}

/** The saying published on `date`, else the next in rotation; null if there are none. */
export function pickDailySayingIndex(
  { sayingCount, indexesByDate }: SayingSchedule,
  date: string,
): number | null {
  return sayingCount === 0 ? null : (indexesByDate[date] ?? getDayNumber(date) % sayingCount);
}
