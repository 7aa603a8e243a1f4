import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ConversionError } from '../../scripts/book/conversionError';
import { createEpub, type EpubSource } from '../books/createEpub';
import { publishBook } from '../books/publishBook';
import { KEY_PREFIXES } from '../media/mediaSettings';
import type { SeedContext } from './seedContext';

const BOOKS_DIRECTORY = join(__dirname, 'books');
const CHAPTER_SEPARATOR = '<!-- chapter -->';

interface SampleBook {
  /** Its text is in `books/<id>.html`. */
  id: string;
  title: string;
  language: string;
  description: string;
  hasCover?: boolean;
  keyPrefix?: string;
}

/** Oldest first. */
const SAMPLE_BOOKS: SampleBook[] = [
  {
    id: 'arabic-library',
    title: 'في المكتبة',
    language: 'ar',
    description: 'Bir kütüphane gününü anlatan kısa Arapça okuma parçaları. Sağdan sola okunur.',
  },
  {
    id: 'care-of-books',
    title: 'The Care of Books',
    language: 'en',
    description: 'How to shelve, handle and mend the books of a small library.',
  },
  {
    id: 'workshop-verses',
    title: 'Atölye Şiirleri',
    language: 'tr',
    description: 'Kalem, kâğıt ve mürekkep üzerine dörtlükler.',
    // Slow enough to watch the progress bar and to cancel.
    keyPrefix: KEY_PREFIXES.slow,
  },
  {
    id: 'making-of-a-book',
    title: 'Bir Kitabın Yolculuğu',
    language: 'tr',
    description:
      'Kâğıttan cilde, kamış kalemden kütüphane rafına: el yazması bir kitabın hangi ellerden geçtiğini anlatan yedi bölüm.',
    hasCover: true,
  },
];

async function createSampleEpub({
  id,
  title,
  language,
  hasCover,
}: SampleBook): Promise<Uint8Array> {
  const readBookFile = (name: string): Promise<string> =>
    readFile(join(BOOKS_DIRECTORY, name), 'utf8');
  const source: EpubSource = {
    title,
    language,
    chapters: (await readBookFile(`${id}.html`)).split(CHAPTER_SEPARATOR),
    files: {
      'OPS/cover.svg': await readBookFile('cover.svg'),
      'OPS/book-stand.svg': await readBookFile('book-stand.svg'),
    },
  };
  if (hasCover) {
    source.manifestXml =
      '<item href="cover.svg" media-type="image/svg+xml" properties="cover-image"/>';
  }
  return createEpub(source);
}

async function seedEpubDirectory({ firestore }: SeedContext, directory: string): Promise<void> {
  const fileNames = (await readdir(directory)).filter((name) => /\.epub$/i.test(name));
  for (const [index, fileName] of fileNames.entries()) {
    try {
      await publishBook(firestore, await readFile(join(directory, fileName)), {
        id: `epub-${index + 1}`,
      });
    } catch (error) {
      if (!(error instanceof ConversionError)) {
        throw error;
      }
      console.warn(`Skipped ${fileName}: ${error.message}`);
    }
  }
}

export async function seedLibrary(context: SeedContext): Promise<void> {
  for (const book of SAMPLE_BOOKS) {
    const fields = { id: book.id, description: book.description, licence: 'CC0 1.0' };
    await publishBook(context.firestore, await createSampleEpub(book), fields, book.keyPrefix);
  }
  if (context.epubDirectory) {
    await seedEpubDirectory(context, context.epubDirectory);
  }
}
