import { z } from 'zod';
import type { BookLocation, BookManifest, ContentsEntry } from './bookFile';

const fractionSchema = z.number().min(0).max(1);

/** A character of a book, as progress and bookmarks store it. */
export const positionSchema = z.object({
  bookVersion: z.int(),
  chapter: z.int().nonnegative(),
  /** The character's index over its chapter's length. */
  offset: fractionSchema,
  /** The character's index over the whole book's length; 1 once the book is finished. */
  fraction: fractionSchema,
  /** The text that starts at the character, by which it is found in another version. */
  excerpt: z.string(),
});

export type Position = z.infer<typeof positionSchema>;

export interface VersionedManifest extends BookManifest {
  bookVersion: number;
}

export const START_LOCATION: BookLocation = { chapterIndex: 0, characterOffset: 0 };

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function compareLocations(first: BookLocation, second: BookLocation): number {
  return first.chapterIndex - second.chapterIndex || first.characterOffset - second.characterOffset;
}

/** The index of the character at `location` within the whole book. */
export function getCharacterIndex(chapterLengths: number[], location: BookLocation): number {
  return getSum(chapterLengths.slice(0, location.chapterIndex)) + location.characterOffset;
}

export function getFraction(chapterLengths: number[], location: BookLocation): number {
  return Math.min(1, getCharacterIndex(chapterLengths, location) / getSum(chapterLengths));
}

/** Rounds down, so that only a finished book shows 100. */
export function getPercent(fraction: number): number {
  return Math.floor(fraction * 100);
}

export function getLocationAtFraction(chapterLengths: number[], fraction: number): BookLocation {
  let characterOffset = Math.round(fraction * getSum(chapterLengths));
  let chapterIndex = 0;
  for (const chapterLength of chapterLengths.slice(0, -1)) {
    if (characterOffset < chapterLength) {
      break;
    }
    characterOffset -= chapterLength;
    chapterIndex++;
  }
  return { chapterIndex, characterOffset };
}

/** The entry that `location` lies under: the nearest one at or before it. */
export function findContentsEntry(
  contents: ContentsEntry[],
  location: BookLocation,
): ContentsEntry | undefined {
  return contents
    .filter((entry) => compareLocations(entry, location) <= 0)
    .sort(compareLocations)
    .at(-1);
}

/** A location after the last chapter gives the end of the last chapter. */
export function createPosition(
  { bookVersion, chapterLengths }: VersionedManifest,
  location: BookLocation,
  excerpt: string,
): Position {
  const chapterLength = chapterLengths[location.chapterIndex];
  return {
    bookVersion,
    chapter: Math.min(location.chapterIndex, chapterLengths.length - 1),
    offset: chapterLength ? Math.min(1, location.characterOffset / chapterLength) : 1,
    fraction: getFraction(chapterLengths, location),
    excerpt,
  };
}

function findExcerptLocations(chapterTexts: string[], excerpt: string): BookLocation[] {
  const locations: BookLocation[] = [];
  if (excerpt.trim() === '') {
    return locations;
  }
  chapterTexts.forEach((text, chapterIndex) => {
    let characterOffset = text.indexOf(excerpt);
    while (characterOffset !== -1) {
      locations.push({ chapterIndex, characterOffset });
      characterOffset = text.indexOf(excerpt, characterOffset + 1);
    }
  });
  return locations;
}

/**
 * Finds `position` in the version that `manifest` describes. A position from another version
 * moves to the nearest occurrence of its excerpt in `chapterTexts`, or else to the same fraction.
 */
export function locatePosition(
  position: Position,
  { bookVersion, chapterLengths }: VersionedManifest,
  chapterTexts: string[],
): BookLocation {
  const chapterLength = chapterLengths[position.chapter];
  if (position.bookVersion === bookVersion && chapterLength !== undefined) {
    const characterOffset = Math.round(position.offset * chapterLength);
    return { chapterIndex: position.chapter, characterOffset };
  }
  const getDistance = (location: BookLocation): number =>
    Math.abs(getFraction(chapterLengths, location) - position.fraction);
  const [nearestLocation] = findExcerptLocations(chapterTexts, position.excerpt).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  return nearestLocation ?? getLocationAtFraction(chapterLengths, position.fraction);
}
