import RNFS from 'react-native-fs';
import type { DownloadOptions, FileStore } from '../services/fileStore';

const CONNECTION_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 100;

// The documents directory moves between updates on iOS, so only relative paths are stored.
function getAbsolutePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/rahle/${path}`;
}

// The library's own 'utf8' mode converts in JavaScript, which without a JIT takes about a second
// a megabyte. These built-ins do the same natively; Hermes has no TextDecoder.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

function decodeText(base64: string): string {
  return decodeURIComponent(escape(atob(base64)));
}

function encodeText(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

function downloadFile(
  url: string,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = RNFS.downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(path),
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      // iOS reports progress only if there is a `begin` callback.
      begin: () => onProgress(0),
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // iOS calls this, and never settles `promise`, when a resumable transfer breaks.
      resumable: () => reject(new Error('the connection was lost')),
    });
    promise.then(({ statusCode }) => resolve(statusCode), reject);

    signal.addEventListener('abort', () => {
      RNFS.stopDownload(jobId);
      // Android notices the stop only when more bytes arrive.
      reject(new Error('the download was aborted'));
    });
  });
}

export function createFileStore(): FileStore {
  return {
    readText: async (path) => decodeText(await RNFS.readFile(getAbsolutePath(path), 'base64')),
    writeText: (path, text) => RNFS.writeFile(getAbsolutePath(path), encodeText(text), 'base64'),
    // Everything here can be downloaded again, so Apple requires it to stay out of backups.
    createDirectory: (path) =>
      RNFS.mkdir(getAbsolutePath(path), { NSURLIsExcludedFromBackupKey: true }),
    listDirectory: (path) => RNFS.readdir(getAbsolutePath(path)),
    async remove(path) {
      // `unlink` rejects for a missing path.
      if (await RNFS.exists(getAbsolutePath(path))) {
        await RNFS.unlink(getAbsolutePath(path));
      }
    },
    downloadFile,
  };
}
