import RNFS from 'react-native-fs';
import { createFileStore } from './fileStore';

jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  readFile: jest.fn(),
  writeFile: jest.fn(),
  mkdir: jest.fn(),
  readdir: jest.fn(),
  exists: jest.fn(),
  unlink: jest.fn(),
}));

const TEXT = 'IŞIK %20 قلم 📖';
const TEXT_BASE64 = Buffer.from(TEXT).toString('base64');

const fileSystem = jest.mocked(RNFS);
const fileStore = createFileStore();

function startDownload(promise: Promise<RNFS.DownloadResult> = new Promise(() => {})) {
  fileSystem.downloadFile.mockReturnValue({ jobId: 7, promise });
  const controller = new AbortController();
  const onProgress = jest.fn();
  const result = fileStore.downloadFile('https://media.example/a.json', 'books/a.json', {
    signal: controller.signal,
    onProgress,
  });
  return { controller, onProgress, result, options: fileSystem.downloadFile.mock.lastCall![0] };
}

beforeEach(() => jest.resetAllMocks());

it('reads UTF-8', async () => {
  fileSystem.readFile.mockResolvedValue(TEXT_BASE64);

  expect(await fileStore.readText('a.json')).toBe(TEXT);
});

it('reads an empty file as an empty string', async () => {
  fileSystem.readFile.mockResolvedValue('');

  expect(await fileStore.readText('a.json')).toBe('');
});

it('rejects for a missing file', async () => {
  fileSystem.readFile.mockRejectedValue(new Error('ENOENT: no such file or directory'));

  await expect(fileStore.readText('a.json')).rejects.toThrow('ENOENT');
});

it('rejects for a file that is not UTF-8', async () => {
  fileSystem.readFile.mockResolvedValue(Buffer.from([0xff, 0xfe]).toString('base64'));

  await expect(fileStore.readText('a.json')).rejects.toThrow(URIError);
});

it('rejects a write to a full disk', async () => {
  fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC (No space left on device)'));

  await expect(fileStore.writeText('a.json', TEXT)).rejects.toThrow('ENOSPC');
});

it('lists an empty directory', async () => {
  fileSystem.readdir.mockResolvedValue([]);

  expect(await fileStore.listDirectory('books')).toEqual([]);
});

it('writes UTF-8', async () => {
  await fileStore.writeText('a.json', TEXT);

  expect(fileSystem.writeFile).toHaveBeenCalledWith(
    '/documents/rahle/a.json',
    TEXT_BASE64,
    'base64',
  );
});

it('keeps its directories out of iCloud backups', async () => {
  await fileStore.createDirectory('books/a');

  expect(fileSystem.mkdir).toHaveBeenCalledWith('/documents/rahle/books/a', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('does not unlink a missing path, which would reject', async () => {
  fileSystem.exists.mockResolvedValue(false);

  await fileStore.remove('books/a');

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});

it('resolves to the status code of an HTTP error', async () => {
  const { result } = startDownload(Promise.resolve({ jobId: 7, statusCode: 404, bytesWritten: 0 }));

  await expect(result).resolves.toBe(404);
});

it('reports the bytes received', () => {
  const { options, onProgress } = startDownload();

  options.begin!({ jobId: 7, statusCode: 200, contentLength: 100, headers: {} });
  options.progress!({ jobId: 7, contentLength: 100, bytesWritten: 40 });

  expect(onProgress.mock.calls).toEqual([[0], [40]]);
});

it('rejects when the connection fails', async () => {
  const { result } = startDownload(Promise.reject(new Error('Unable to resolve host')));

  await expect(result).rejects.toThrow('Unable to resolve host');
});

it('rejects when iOS holds a broken transfer for resumption', async () => {
  const { options, result } = startDownload();

  options.resumable!();

  await expect(result).rejects.toThrow('the connection was lost');
});

it('stops the job and rejects at once when aborted', async () => {
  const { controller, result } = startDownload();

  controller.abort();

  await expect(result).rejects.toThrow('aborted');
  expect(fileSystem.stopDownload).toHaveBeenCalledWith(7);
});
