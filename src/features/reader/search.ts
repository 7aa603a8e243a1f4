import { collapseWhitespace, foldForSearch } from '../common/text';
import type { BookLocation } from './bookFile';

const MIN_QUERY_LENGTH = 2;
const LEADING_CONTEXT_LENGTH = 40;
const TRAILING_CONTEXT_LENGTH = 90;

export interface SearchableChapter {
  text: string;
  foldedText: string;
}

export interface SearchResult {
  id: string;
  location: BookLocation;
  /** The length of the match in the chapter's text. */
  length: number;
  textBefore: string;
  matchedText: string;
  textAfter: string;
}

export function createSearchIndex(chapterTexts: string[]): SearchableChapter[] {
  return chapterTexts.map((text) => ({ text, foldedText: foldForSearch(text) }));
}

export function isSearchable(query: string): boolean {
  return foldForSearch(query).trim().length >= MIN_QUERY_LENGTH;
}

/** Matches the query's words in order, across any run of spaces and line breaks. */
function createPattern(query: string): RegExp {
  const escapedQuery = collapseWhitespace(foldForSearch(query)).replace(
    /[\\^$.*+?()[\]{}|]/g,
    '\\$&',
  );
  return new RegExp(escapedQuery.replace(/ /g, '\\s+'), 'g');
}

const foldedLengthsByCodePoint = new Map<number, number>();

function getFoldedLength(codePoint: number): number {
  let foldedLength = foldedLengthsByCodePoint.get(codePoint);
  if (foldedLength === undefined) {
    foldedLength = foldForSearch(String.fromCodePoint(codePoint)).length;
    foldedLengthsByCodePoint.set(codePoint, foldedLength);
  }
  return foldedLength;
}

/**
 * Folding drops and expands characters. The returned function maps offsets in the folded text,
 * given in ascending order, to offsets in `text`; a dropped mark stays with the letter before it.
 */
function createOffsetMapper(text: string): (foldedOffset: number) => number {
  let offset = 0;
  let currentFoldedOffset = 0;
  return (foldedOffset) => {
    while (offset < text.length) {
      const codePoint = text.codePointAt(offset) ?? 0;
      const foldedLength = getFoldedLength(codePoint);
      if (foldedLength > 0 && currentFoldedOffset >= foldedOffset) {
        break;
      }
      currentFoldedOffset += foldedLength;
      offset += codePoint > 0xffff ? 2 : 1;
    }
    return offset;
  };
}

function createResult(text: string, location: BookLocation, endOffset: number): SearchResult {
  const { chapterIndex, characterOffset } = location;
  const sliceText = (start: number, end: number): string =>
    text.slice(start, end).replace(/\s+/g, ' ');
  // Starting with the previous block would run a heading into the sentence.
  const blockStart = text.lastIndexOf('\n', characterOffset) + 1;
  const contextStart = Math.max(blockStart, characterOffset - LEADING_CONTEXT_LENGTH);
  const contextEnd = endOffset + TRAILING_CONTEXT_LENGTH;
  const textBefore = sliceText(contextStart, characterOffset);
  const textAfter = sliceText(endOffset, contextEnd);
  return {
    id: `${chapterIndex}/${characterOffset}`,
    location,
    length: endOffset - characterOffset,
    // An ellipsis replaces the word that the context cuts.
    textBefore:
      contextStart > blockStart ? textBefore.replace(/^\S* ?/, '…') : textBefore.trimStart(),
    matchedText: sliceText(characterOffset, endOffset),
    textAfter:
      contextEnd < text.length ? textAfter.replace(/[.,;:]? ?\S*$/, '…') : textAfter.trimEnd(),
  };
}

/** The first `maxResultCount` matches of `query` in reading order, ignoring case and diacritics. */
export function searchBook(
  chapters: SearchableChapter[],
  query: string,
  maxResultCount: number,
): SearchResult[] {
  const results: SearchResult[] = [];
  if (!isSearchable(query)) {
    return results;
  }
  const pattern = createPattern(query);
  for (const [chapterIndex, { text, foldedText }] of chapters.entries()) {
    const mapOffset = createOffsetMapper(text);
    for (const match of foldedText.matchAll(pattern)) {
      const location = { chapterIndex, characterOffset: mapOffset(match.index) };
      results.push(createResult(text, location, mapOffset(match.index + match[0].length)));
      if (results.length === maxResultCount) {
        return results;
      }
    }
  }
  return results;
}
