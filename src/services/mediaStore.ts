import type { DownloadOptions } from './fileStore';

/** Covers, book files and recordings, by the keys that staff enter. */
export interface MediaStore {
  getUrl(fileKey: string): Promise<string>;
  /**
   * Saves the file at `localPath` in the `FileStore`. Rejects with `mediaNotFound` for an unknown
   * key, and with `downloadInterrupted` if the transfer breaks, stalls or is cancelled.
   */
  download(fileKey: string, localPath: string, options: DownloadOptions): Promise<void>;
}
