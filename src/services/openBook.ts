import type { Download } from '../features/library/download';
import type { BookLocation } from '../features/reader/bookFile';
import type { PageChapter } from '../features/reader/pageMessages';
import {
  locatePosition,
  START_LOCATION,
  type Position,
  type VersionedManifest,
} from '../features/reader/position';
import type { ReadingProgress } from '../features/reader/readingProgress';
import { readChapter, readChapterTexts, readManifest } from './bookStorage';
import type { FileStore } from './fileStore';

export interface StoredBook {
  download: Download;
  manifest: VersionedManifest;
}

export interface OpenedBook extends StoredBook {
  /** What the device knew when the book was opened. */
  startProgress: ReadingProgress | undefined;
  startLocation: BookLocation;
}

/** Reads the book's text only for a position that was saved in another version of it. */
export async function findLocation(
  fileStore: FileStore,
  { download, manifest }: StoredBook,
  position: Position,
): Promise<BookLocation> {
  const isSameVersion = position.bookVersion === manifest.bookVersion;
  const chapterTexts = isSameVersion ? [] : await readChapterTexts(fileStore, download);
  return locatePosition(position, manifest, chapterTexts);
}

export async function openBook(
  fileStore: FileStore,
  download: Download,
  startProgress: ReadingProgress | undefined,
): Promise<OpenedBook> {
  const manifest = { ...(await readManifest(fileStore, download)), bookVersion: download.version };
  const startLocation = startProgress
    ? await findLocation(fileStore, { download, manifest }, startProgress)
    : START_LOCATION;
  return { download, manifest, startProgress, startLocation };
}

/** The index after the last chapter's gives an empty chapter, for the end-of-book page. */
export async function readPageChapter(
  fileStore: FileStore,
  { download, manifest }: StoredBook,
  chapterIndex: number,
): Promise<PageChapter> {
  const { html, notes } =
    chapterIndex === manifest.chapterLengths.length
      ? { html: '', notes: {} }
      : await readChapter(fileStore, download, chapterIndex);
  const contentsOffsets = manifest.contents
    .filter((entry) => entry.chapterIndex === chapterIndex)
    .map((entry) => entry.characterOffset)
    .sort((first, second) => first - second);
  return { chapterIndex, html, notes, contentsOffsets };
}
