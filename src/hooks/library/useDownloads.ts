import type { Download } from '../../features/library/download';
import { DOWNLOADS_ENTRY } from '../../services/downloads';
import { useStoredValue } from '../useStoredValue';

const NO_DOWNLOADS: Download[] = [];

/** The books on this device, newest first. They are known from the first render. */
export function useDownloads(): Download[] {
  return useStoredValue(DOWNLOADS_ENTRY) ?? NO_DOWNLOADS;
}

export function useDownload(bookId: string): Download | undefined {
  return useDownloads().find((download) => download.bookId === bookId);
}
