import { z } from 'zod';
import { freeBookSchema } from './book';

/** A book that is stored on this device. */
export const downloadSchema = z.object({
  bookId: z.string(),
  version: z.int(),
  /** The directory of its chapters in the `FileStore`; every download gets a new one. */
  localPath: z.string(),
  sizeBytes: z.int(),
  /** The catalogue entry as downloaded, so the book stays listed offline or once retired. */
  book: freeBookSchema,
});

export type Download = z.infer<typeof downloadSchema>;
