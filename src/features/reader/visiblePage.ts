import type { BookLocation, BookManifest } from './bookFile';
import type { VisiblePage } from './pageMessages';
import { compareLocations, getCharacterIndex } from './position';

// A part that holds only a title or an image says little about the length of a page.
const MIN_ESTIMATED_PAGE_LENGTH = 250;

export function isOnPage(page: VisiblePage, location: BookLocation): boolean {
  const { chapterIndex, characterOffset } = location;
  return (
    compareLocations(location, page.anchor) === 0 ||
    (chapterIndex === page.anchor.chapterIndex &&
      characterOffset >= page.startOffset &&
      characterOffset < page.endOffset)
  );
}

/** The end-of-book page is an empty chapter after the last one. */
export function isEndPage({ chapterLengths }: BookManifest, page: VisiblePage): boolean {
  return page.anchor.chapterIndex === chapterLengths.length;
}

/**
 * The pages between `page` and the next entry of the table of contents. A long chapter is stored
 * in parts; the pages of the parts that are not laid out yet are estimated from their length.
 */
export function countPagesLeft(
  { contents, chapterLengths }: BookManifest,
  { anchor, pageCount, remainingPageCount }: VisiblePage,
): number {
  const bookEnd = { chapterIndex: chapterLengths.length, characterOffset: 0 };
  const [nextEntry = bookEnd] = contents
    .filter((entry) => compareLocations(entry, anchor) > 0)
    .sort(compareLocations);
  const nextPart = { chapterIndex: anchor.chapterIndex + 1, characterOffset: 0 };
  const unmeasuredLength =
    getCharacterIndex(chapterLengths, nextEntry) - getCharacterIndex(chapterLengths, nextPart);
  const pageLength = Math.max(
    (chapterLengths[anchor.chapterIndex] ?? 0) / pageCount,
    MIN_ESTIMATED_PAGE_LENGTH,
  );
  return remainingPageCount + Math.max(0, Math.round(unmeasuredLength / pageLength));
}
