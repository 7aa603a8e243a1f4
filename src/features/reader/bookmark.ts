import { z } from 'zod';
import { instantSchema } from '../common/schemas';
import { positionSchema } from './position';

/** Per book. They share one storage entry, which Android limits to 2 MB. */
export const MAX_BOOKMARK_COUNT = 500;

/** `bookmarks/{userId}_{bookmarkId}`, without its `userId`. */
export const bookmarkSchema = positionSchema.extend({
  bookId: z.string(),
  createdAt: instantSchema,
});

export type Bookmark = z.infer<typeof bookmarkSchema>;

/** Derived from the position, so that saving a bookmark twice stores one. */
export function getBookmarkId({ bookId, bookVersion, chapter, offset }: Bookmark): string {
  return [bookId, bookVersion, chapter, offset.toFixed(7)].join('_');
}
