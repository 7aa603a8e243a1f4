import { convertEpub } from '../../scripts/book/convertEpub';
import type { BookChapter, BookFile } from '../../src/features/reader/bookFile';
import { createEpub, type EpubSource } from './createEpub';

export async function convertBook(source: EpubSource): Promise<BookFile> {
  return (await convertEpub(createEpub(source))).bookFile;
}

/** Converts a book of one document and returns its first chapter. */
export async function convertChapter(
  body: string,
  source: Partial<EpubSource> = {},
): Promise<BookChapter> {
  const { chapters } = await convertBook({ chapters: [body], ...source });
  return chapters[0] as BookChapter;
}
