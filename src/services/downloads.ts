import { z } from 'zod';
import { AppError } from '../features/common/appError';
import type { FreeBook } from '../features/library/book';
import { downloadSchema, type Download } from '../features/library/download';
import { parseBookFile } from '../features/library/parseBookFile';
import type { BookFile } from '../features/reader/bookFile';
import { writeBook } from './bookStorage';
import type { DeviceStorage, StorageEntry } from './deviceStorage';
import type { DownloadOptions, FileStore } from './fileStore';
import type { MediaStore } from './mediaStore';

interface DownloadServices {
  storage: DeviceStorage;
  fileStore: FileStore;
  mediaStore: MediaStore;
}

/** Newest first. Downloads belong to the device, so they outlast a sign-out. */
export const DOWNLOADS_ENTRY: StorageEntry<Download[]> = {
  key: 'downloads',
  version: 1,
  schema: z.array(downloadSchema),
};

function getBookDirectory(bookId: string): string {
  return `books/${bookId}`;
}

function listOtherDownloads(storage: DeviceStorage, bookId: string): Download[] {
  return (storage.read(DOWNLOADS_ENTRY) ?? []).filter((download) => download.bookId !== bookId);
}

/** A failed write has already changed the list in memory, which must agree with the disk. */
async function recordDownload(storage: DeviceStorage, download: Download): Promise<void> {
  const previousDownloads = storage.read(DOWNLOADS_ENTRY) ?? [];
  const otherDownloads = listOtherDownloads(storage, download.bookId);
  try {
    await storage.write(DOWNLOADS_ENTRY, [download, ...otherDownloads]);
  } catch (error) {
    await storage.write(DOWNLOADS_ENTRY, previousDownloads);
    throw error;
  }
}

/** Removes a replaced version, and whatever a failed or interrupted download has left. */
async function removeUnusedFiles(
  { storage, fileStore }: DownloadServices,
  bookId: string,
): Promise<void> {
  const directory = getBookDirectory(bookId);
  const paths = (await fileStore.listDirectory(directory)).map((name) => `${directory}/${name}`);
  const usedPaths = (storage.read(DOWNLOADS_ENTRY) ?? []).map((download) => download.localPath);
  await Promise.all(
    paths.filter((path) => !usedPaths.includes(path)).map((path) => fileStore.remove(path)),
  );
}

async function readBookFile(fileStore: FileStore, path: string): Promise<BookFile> {
  // Reading fails for a file that is not UTF-8, or that is cut off inside a character.
  const json = await fileStore.readText(path).catch((error: unknown) => {
    throw new AppError('bookFileInvalid', `cannot read ${path}: ${String(error)}`);
  });
  return parseBookFile(json);
}

/**
 * Downloads into a new directory and records it only when it is complete, so the stored version
 * stays readable whatever fails. Two calls for one book must not overlap.
 */
export async function downloadBook(
  services: DownloadServices,
  book: FreeBook,
  options: DownloadOptions,
): Promise<void> {
  const { storage, fileStore, mediaStore } = services;
  const { id: bookId, version, sizeBytes } = book;
  const localPath = `${getBookDirectory(bookId)}/${version}-${Date.now()}`;
  const temporaryPath = `${localPath}.json`;
  try {
    await fileStore.createDirectory(localPath);
    await mediaStore.download(book.fileKey, temporaryPath, options);
    const bookFile = await readBookFile(fileStore, temporaryPath);
    await writeBook(fileStore, { localPath }, bookFile);
    if (!options.signal.aborted) {
      await recordDownload(storage, { bookId, version, localPath, sizeBytes, book });
    }
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('downloadNotSaved', `cannot store ${localPath}: ${String(error)}`);
  } finally {
    // A failed removal only costs space, and the book's next download or deletion repeats it.
    await removeUnusedFiles(services, bookId).catch(() => undefined);
  }
}

export async function deleteDownload(
  { storage, fileStore }: DownloadServices,
  bookId: string,
): Promise<void> {
  await storage.write(DOWNLOADS_ENTRY, listOtherDownloads(storage, bookId));
  await fileStore.remove(getBookDirectory(bookId));
}
