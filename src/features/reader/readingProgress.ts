import { z } from 'zod';
import { instantSchema } from '../common/schemas';
import { positionSchema } from './position';

/** `readingProgress/{userId}_{bookId}`, without its `userId`. */
export const readingProgressSchema = positionSchema.extend({
  bookId: z.string(),
  /** When the user navigated there, by the device's clock. */
  updatedAt: instantSchema,
});

export type ReadingProgress = z.infer<typeof readingProgressSchema>;

/** Keeps the newest record of each book, newest first. */
export function mergeProgress(...lists: ReadingProgress[][]): ReadingProgress[] {
  const records = lists.flat().sort((first, second) => second.updatedAt - first.updatedAt);
  return records.filter((record) => findProgress(records, record.bookId) === record);
}

export function findProgress(
  records: ReadingProgress[],
  bookId: string,
): ReadingProgress | undefined {
  return records.find((record) => record.bookId === bookId);
}
