import { adminFirestore } from '../../dev/admin';
import { createEpub, type EpubSource } from '../../dev/books/createEpub';
import { publishBook } from '../../dev/books/publishBook';
import { writeMediaFile } from '../../dev/media/mediaFiles';
import { BOOK_FORMAT_VERSION, type BookFile } from '../../src/features/reader/bookFile';
import { publishTestBook } from './library';

export const BOOK_ID = 'book';

const WORDS_PER_PARAGRAPH = 45;

/** Distinct words of varying width, such as `c2w17`, the eighteenth of the second chapter. */
export function createWords(chapterNumber: number, wordCount: number): string[] {
  return Array.from(
    { length: wordCount },
    (_, index) => `c${chapterNumber}w${index}${'m'.repeat(index % 4)}`,
  );
}

export function createParagraphs(words: string[]): string {
  const paragraphs = [];
  for (let start = 0; start < words.length; start += WORDS_PER_PARAGRAPH) {
    paragraphs.push(`<p>${words.slice(start, start + WORDS_PER_PARAGRAPH).join(' ')}</p>`);
  }
  return paragraphs.join('');
}

export function createChapter(chapterNumber: number, wordCount = 200): string {
  return `<h1>Bölüm ${chapterNumber}</h1>${createParagraphs(createWords(chapterNumber, wordCount))}`;
}

/** Publishes the book `BOOK_ID`: by default, four chapters of about four pages each. */
export function publishReaderBook(source: Partial<EpubSource> = {}, version = 1): Promise<void> {
  const chapters = [1, 2, 3, 4].map((chapterNumber) => createChapter(chapterNumber));
  return publishTestBook({ id: BOOK_ID, version, chapters, ...source });
}

/** Publishes `html` as it is, as in a file that did not come from the converter. */
export async function publishUnconvertedBook(html: string): Promise<void> {
  const fileKey = 'unconverted.json';
  const bookFile: BookFile = {
    formatVersion: BOOK_FORMAT_VERSION,
    title: 'Deneme',
    author: '',
    language: 'tr',
    direction: 'ltr',
    contents: [],
    chapters: [{ html, text: html, notes: {} }],
  };
  await writeMediaFile(fileKey, JSON.stringify(bookFile));
  await publishBook(adminFirestore, createEpub({ chapters: ['<p>…</p>'] }), {
    id: BOOK_ID,
    fileKey,
  });
}
