// The WebView's script bundles this file, and `zod/mini` is a tenth of the size of `zod` there.
import * as z from 'zod/mini';

const indexSchema = z.int().check(z.nonnegative());
const locationSchema = z.object({ chapterIndex: indexSchema, characterOffset: indexSchema });

const pageAppearanceSchema = z.object({
  fontSize: z.number(),
  lineHeight: z.number(),
  textColor: z.string(),
  linkColor: z.string(),
  ruleColor: z.string(),
  highlightColor: z.string(),
});

const pageBookSchema = z.object({
  chapterCount: indexSchema,
  language: z.string(),
  direction: z.enum(['ltr', 'rtl']),
  labels: z.object({ previousPage: z.string(), nextPage: z.string() }),
});

const pageChapterSchema = z.object({
  chapterIndex: indexSchema,
  html: z.string(),
  notes: z.record(z.string(), z.string()),
  /** Where entries of the table of contents start in this chapter, in ascending order. */
  contentsOffsets: z.array(indexSchema),
});

/** From the app to the page. */
export const pageCommandSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('open'),
    book: pageBookSchema,
    appearance: pageAppearanceSchema,
    location: locationSchema,
  }),
  // The answer to `chapterRequested`. The first chapter can also come unasked, before `open`.
  z.object({ type: z.literal('provideChapter'), chapter: pageChapterSchema }),
  z.object({ type: z.literal('setAppearance'), appearance: pageAppearanceSchema }),
  z.object({
    type: z.literal('goTo'),
    location: locationSchema,
    cause: z.enum(['jump', 'restore']),
    highlightLength: z.optional(indexSchema),
  }),
]);

const visiblePageSchema = z.object({
  /** The character that stays on screen through every new layout. */
  anchor: locationSchema,
  /** The text that starts at `anchor`. */
  excerpt: z.string(),
  /** The page shows the characters from `startOffset` up to, and without, `endOffset`. */
  startOffset: indexSchema,
  endOffset: indexSchema,
  pageCount: indexSchema,
  /** Up to the next entry of the table of contents, or else to the end of the chapter's file. */
  remainingPageCount: indexSchema,
});

/** Only `turn` and `jump` are navigations by the user. */
const pageCauseSchema = z.enum(['turn', 'jump', 'restore', 'layout']);

const noteSchema = z.object({ label: z.string(), paragraphs: z.array(z.string()) });

/** From the page to the app. */
export const pageEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('chapterRequested'), chapterIndex: indexSchema }),
  z.object({ type: z.literal('pageShown'), cause: pageCauseSchema, page: visiblePageSchema }),
  z.object({ type: z.literal('centrePressed') }),
  z.object({ type: z.literal('linkPressed'), location: locationSchema }),
  z.object({ type: z.literal('notePressed'), note: noteSchema }),
  z.object({ type: z.literal('failed'), message: z.string() }),
]);

export type PageAppearance = z.infer<typeof pageAppearanceSchema>;
export type PageBook = z.infer<typeof pageBookSchema>;
export type PageChapter = z.infer<typeof pageChapterSchema>;
export type PageCommand = z.infer<typeof pageCommandSchema>;
export type VisiblePage = z.infer<typeof visiblePageSchema>;
export type PageCause = z.infer<typeof pageCauseSchema>;
export type Note = z.infer<typeof noteSchema>;
export type PageEvent = z.infer<typeof pageEventSchema>;

/** Undefined for anything but the JSON of a valid message. */
export function parseMessage<Message>(
  schema: z.ZodMiniType<Message>,
  json: string,
): Message | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
