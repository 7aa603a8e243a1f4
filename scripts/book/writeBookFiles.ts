import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { foldForSearch } from '../../src/features/common/text';
import type { FreeBook } from '../../src/features/library/book';
import type { ConvertedBook } from './convertEpub';

const MAX_SLUG_LENGTH = 40;

type BookFiles = Pick<FreeBook, 'fileKey' | 'coverKey' | 'sizeBytes'>;

/** The hash gives each edition a new name, so no cache serves an earlier one. */
function createFileName(title: string, bytes: Buffer, extension: string): string {
  const words = foldForSearch(title)
    .slice(0, MAX_SLUG_LENGTH)
    .match(/[a-z\d]+/g) ?? ['book'];
  const hash = createHash('sha256').update(bytes).digest('hex').slice(0, 8);
  return `${words.join('-')}-${hash}.${extension}`;
}

/** Writes the book file and the cover. Their names are their media keys. */
export async function writeBookFiles(
  { metadata, json, cover }: ConvertedBook,
  outputDirectory: string,
): Promise<BookFiles> {
  async function writeHashedFile(bytes: Buffer, extension: string): Promise<string> {
    const fileName = createFileName(metadata.title, bytes, extension);
    await writeFile(join(outputDirectory, fileName), bytes);
    return fileName;
  }

  await mkdir(outputDirectory, { recursive: true });
  return {
    fileKey: await writeHashedFile(json, 'json'),
    coverKey: cover && (await writeHashedFile(cover, 'jpg')),
    sizeBytes: json.length,
  };
}
