import { AppError } from '../features/common/appError';
import { buildMediaUrl } from '../features/library/mediaKey';
import { MAX_BOOK_FILE_BYTES } from '../features/reader/bookFile';
import type { DownloadOptions, FileStore } from '../services/fileStore';
import type { MediaStore } from '../services/mediaStore';

export const STALL_TIMEOUT_MS = 20_000;

// Object stores answer 403 for a missing file unless listing is public.
const NOT_FOUND_STATUS_CODES = [403, 404, 410];

/** Stops a transfer that is cancelled, stalls or grows too large. Resolves to the status code. */
async function downloadWithLimits(
  fileStore: FileStore,
  url: string,
  localPath: string,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
  let isTooLarge = false;
  let isSettled = false;

  function handleProgress(receivedBytes: number): void {
    // A native progress event can arrive after the transfer has ended.
    if (isSettled) {
      return;
    }
    clearTimeout(stallTimer);
    stallTimer = setTimeout(abortTransfer, STALL_TIMEOUT_MS);
    isTooLarge = receivedBytes > MAX_BOOK_FILE_BYTES;
    if (isTooLarge) {
      abortTransfer();
    }
    onProgress(receivedBytes);
  }

  signal.addEventListener('abort', abortTransfer);
  try {
    const options = { signal: controller.signal, onProgress: handleProgress };
    return await fileStore.downloadFile(url, localPath, options);
  } catch (error) {
    throw isTooLarge
      ? new AppError('bookFileTooLarge', `${url} is over ${MAX_BOOK_FILE_BYTES} bytes`)
      : new AppError('downloadInterrupted', `GET ${url} failed: ${String(error)}`);
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', abortTransfer);
  }
}

/** Media on any static file host. `baseUrl` has no trailing slash. */
export function createMediaStore(baseUrl: string, fileStore: FileStore): MediaStore {
  return {
    getUrl: async (fileKey) => buildMediaUrl(baseUrl, fileKey),

    async download(fileKey, localPath, options) {
      if (options.signal.aborted) {
        throw new AppError('downloadInterrupted', `the download of ${fileKey} was cancelled`);
      }
      const url = buildMediaUrl(baseUrl, fileKey);
      const statusCode = await downloadWithLimits(fileStore, url, localPath, options);
      if (statusCode !== 200) {
        const code = NOT_FOUND_STATUS_CODES.includes(statusCode) ? 'mediaNotFound' : 'unreachable';
        throw new AppError(code, `GET ${url} returned status ${statusCode}`);
      }
    },
  };
}
