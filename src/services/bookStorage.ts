import { z } from 'zod';
import { AppError } from '../features/common/appError';
import type { Download } from '../features/library/download';
import {
  bookChapterSchema,
  bookManifestSchema,
  createManifest,
  type BookChapter,
  type BookFile,
  type BookManifest,
} from '../features/reader/bookFile';
import type { FileStore } from './fileStore';

type StoredBook = Pick<Download, 'localPath'>;

const MANIFEST_FILE_NAME = 'manifest.json';
const TEXTS_FILE_NAME = 'texts.json';

function getChapterFileName(chapterIndex: number): string {
  return `chapter-${chapterIndex}.json`;
}

async function readJson<Value>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await fileStore.readText(path)));
  } catch (error) {
    throw new AppError('downloadDamaged', `cannot read ${path}: ${String(error)}`);
  }
}

/** Like the other reads, rejects with `downloadDamaged` if its file is missing or invalid. */
export function readManifest(fileStore: FileStore, book: StoredBook): Promise<BookManifest> {
  return readJson(fileStore, `${book.localPath}/${MANIFEST_FILE_NAME}`, bookManifestSchema);
}

export function readChapter(
  fileStore: FileStore,
  book: StoredBook,
  chapterIndex: number,
): Promise<BookChapter> {
  const path = `${book.localPath}/${getChapterFileName(chapterIndex)}`;
  return readJson(fileStore, path, bookChapterSchema);
}

/** Every chapter's `text`, from one file that holds no markup or images. */
export function readChapterTexts(fileStore: FileStore, book: StoredBook): Promise<string[]> {
  return readJson(fileStore, `${book.localPath}/${TEXTS_FILE_NAME}`, z.array(z.string()));
}

/** The directory at `localPath` must exist. */
export async function writeBook(
  fileStore: FileStore,
  { localPath }: StoredBook,
  bookFile: BookFile,
): Promise<void> {
  const writeJson = (fileName: string, value: unknown): Promise<void> =>
    fileStore.writeText(`${localPath}/${fileName}`, JSON.stringify(value));

  for (const [chapterIndex, chapter] of bookFile.chapters.entries()) {
    await writeJson(getChapterFileName(chapterIndex), chapter);
  }
  await writeJson(
    TEXTS_FILE_NAME,
    bookFile.chapters.map((chapter) => chapter.text),
  );
  await writeJson(MANIFEST_FILE_NAME, createManifest(bookFile));
}
