import { MAX_BOOK_FILE_BYTES } from '../features/reader/bookFile';
import type { DownloadOptions, FileStore } from '../services/fileStore';
import { createMediaStore, STALL_TIMEOUT_MS } from './mediaStore';

const BASE_URL = 'https://media.example';

/** Starts a download whose transfer the test drives. */
function startDownload() {
  const transfer = {} as DownloadOptions & { finish: (statusCode: number) => void };
  const downloadFile: FileStore['downloadFile'] = (_url, _path, options) =>
    new Promise((resolve, reject) => {
      Object.assign(transfer, options, { finish: resolve });
      options.signal.addEventListener('abort', () => reject(new Error('aborted')));
    });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = createMediaStore(BASE_URL, { downloadFile } as FileStore).download(
    'a.json',
    'a.json',
    {
      signal: controller.signal,
      onProgress,
    },
  );
  return { transfer, controller, onProgress, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('encodes spaces and Turkish letters in a URL', async () => {
  const url = await createMediaStore(BASE_URL, {} as FileStore).getUrl('ses/ilk ışık.mp3');

  expect(url).toBe('https://media.example/ses/ilk%20%C4%B1%C5%9F%C4%B1k.mp3');
});

it.each([
  [404, 'mediaNotFound'],
  [403, 'mediaNotFound'],
  [503, 'unreachable'],
])('reports status %i as %s', async (statusCode, code) => {
  const { transfer, result } = startDownload();

  transfer.finish(statusCode);

  await expect(result).rejects.toMatchObject({ code });
});

it('stops a transfer that stalls', async () => {
  const { result } = startDownload();

  jest.advanceTimersByTime(STALL_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'downloadInterrupted' });
});

it('lets a slow transfer run for as long as bytes arrive', async () => {
  const { transfer, result } = startDownload();

  for (const receivedBytes of [1, 2, 3]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    transfer.onProgress(receivedBytes);
  }
  transfer.finish(200);

  await expect(result).resolves.toBeUndefined();
});

it('stops a transfer that grows beyond the largest book', async () => {
  const { transfer, result } = startDownload();

  transfer.onProgress(MAX_BOOK_FILE_BYTES + 1);

  await expect(result).rejects.toMatchObject({ code: 'bookFileTooLarge' });
});

it('drops progress that arrives after a cancellation', async () => {
  const { transfer, controller, onProgress, result } = startDownload();
  controller.abort();
  await result.catch(() => undefined);

  transfer.onProgress(10);

  expect(onProgress).not.toHaveBeenCalled();
});
