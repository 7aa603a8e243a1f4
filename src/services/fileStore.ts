export interface DownloadOptions {
  /** Aborting stops the transfer and rejects its promise. */
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** The app's private files. A path is relative to the store's root and separated by `/`. */
export interface FileStore {
  /** Rejects if the file does not exist. */
  readText(path: string): Promise<string>;
  /** The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** Creates the parents too. An existing directory is left as it is. */
  createDirectory(path: string): Promise<void>;
  /** The names of an existing directory's children. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /**
   * Writes the response's body to `path` and resolves to its HTTP status code. Rejects if the
   * connection fails, which may leave part of the body at `path`.
   */
  downloadFile(url: string, path: string, options: DownloadOptions): Promise<number>;
}
