import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { convertEpub } from '../../scripts/book/convertEpub';
import { writeBookFiles } from '../../scripts/book/writeBookFiles';
import type { FreeBook } from '../../src/features/library/book';
import { MEDIA_DIRECTORY } from '../media/mediaFiles';

type CatalogueFields = Partial<Omit<FreeBook, 'createdAt' | 'updatedAt'>> & { id: string };

/** Does what staff do: converts an EPUB, uploads its files and adds it to the catalogue. */
export async function publishBook(
  firestore: Firestore,
  epub: Uint8Array,
  { id, ...overrides }: CatalogueFields,
  keyPrefix = '',
): Promise<void> {
  const book = await convertEpub(epub);
  const files = await writeBookFiles(book, MEDIA_DIRECTORY);
  const { title, author, description, licence } = book.metadata;
  await firestore.doc(`books/${id}`).set({
    kind: 'free',
    title,
    author,
    description,
    licence,
    ...files,
    fileKey: keyPrefix + files.fileKey,
    active: true,
    version: 1,
    createdAt: Timestamp.now(),
    updatedAt: Timestamp.now(),
    ...overrides,
  });
}
