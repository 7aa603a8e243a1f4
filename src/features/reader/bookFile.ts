import { z } from 'zod';

export const BOOK_FORMAT_VERSION = 1;
export const MAX_BOOK_FILE_BYTES = 15_000_000;

/** `<a data-note-id="n1">` opens `notes.n1` of its chapter. */
export const NOTE_ID_ATTRIBUTE = 'data-note-id';

/** An `<a>` with both attributes jumps to that `BookLocation`. No link has an `href`. */
export const CHAPTER_INDEX_ATTRIBUTE = 'data-chapter-index';
export const CHARACTER_OFFSET_ATTRIBUTE = 'data-character-offset';

/**
 * All that remains of a publisher's styles. `center` and `end` align a block's text, `verse` is a
 * stanza whose lines end in `<br>`, and `line` is a line of verse, drawn as a block without margins.
 */
export const BOOK_CLASS_NAMES = ['center', 'end', 'verse', 'line', 'italic', 'bold'] as const;
export type BookClassName = (typeof BOOK_CLASS_NAMES)[number];

const indexSchema = z.int().nonnegative();

const bookLocationSchema = z.object({
  chapterIndex: indexSchema,
  /** An index into the chapter's `text`, in UTF-16 code units. */
  characterOffset: indexSchema,
});

const contentsEntrySchema = bookLocationSchema.extend({
  title: z.string(),
  /** 0 for a top-level entry. */
  depth: indexSchema,
});

export const bookChapterSchema = z.object({
  /** A body fragment. An image is `<img src="data:…" width height alt>`. */
  html: z.string(),
  /**
   * The text nodes of the parsed `html`, concatenated, so an offset means the same in both. A line
   * feed follows each block and `<br>`, so a chapter that is one image has a length too.
   */
  text: z.string().min(1),
  /** The HTML of the notes that this chapter refers to, by note id. */
  notes: z.record(z.string(), z.string()),
});

const bookMetadataSchema = z.object({
  formatVersion: z.literal(BOOK_FORMAT_VERSION),
  title: z.string(),
  author: z.string(),
  /** A BCP 47 tag. */
  language: z.string(),
  direction: z.enum(['ltr', 'rtl']),
  /** In the publisher's order. A chapter that continues a longer one has no entry of its own. */
  contents: z.array(contentsEntrySchema),
});

/** The JSON file that `book:build` writes and the app downloads. */
export const bookFileSchema = bookMetadataSchema
  .extend({ chapters: z.array(bookChapterSchema).min(1) })
  .refine(
    ({ contents, chapters }) => contents.every((entry) => entry.chapterIndex < chapters.length),
    'a contents entry has a chapterIndex beyond the last chapter',
  );

/** A book without its chapters, which is all that opening it has to read besides one chapter. */
export const bookManifestSchema = bookMetadataSchema.extend({
  /** The length of each chapter's `text`. */
  chapterLengths: z.array(z.int().positive()).min(1),
});

export type BookLocation = z.infer<typeof bookLocationSchema>;
export type ContentsEntry = z.infer<typeof contentsEntrySchema>;
export type BookChapter = z.infer<typeof bookChapterSchema>;
export type BookFile = z.infer<typeof bookFileSchema>;
export type BookManifest = z.infer<typeof bookManifestSchema>;

export function createManifest({ chapters, ...metadata }: BookFile): BookManifest {
  return { ...metadata, chapterLengths: chapters.map((chapter) => chapter.text.length) };
}
