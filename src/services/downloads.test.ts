import { createMemoryFileStore } from '../../dev/fakes/memoryFileStore';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { createMediaStore } from '../adapters/mediaStore';
import type { FreeBook } from '../features/library/book';
import { readChapter, readChapterTexts, readManifest } from './bookStorage';
import { DeviceStorage } from './deviceStorage';
import { deleteDownload, downloadBook, DOWNLOADS_ENTRY } from './downloads';

const IMAGE = '<img src="data:image/webp;base64,AAAA">';

function createBookJson(text: string, overrides = {}) {
  return JSON.stringify({
    formatVersion: 1,
    title: 'Kalem',
    author: 'Rahle',
    language: 'tr',
    direction: 'ltr',
    contents: [],
    chapters: [
      { html: `<p>${text}</p>`, text, notes: {} },
      { html: `<p>Son${IMAGE}</p>`, text: 'Son', notes: {} },
    ],
    ...overrides,
  });
}

function createBook(version: number): FreeBook {
  return {
    id: 'pen',
    kind: 'free',
    title: 'Kalem',
    author: 'Rahle',
    description: '',
    licence: 'CC0 1.0',
    coverKey: null,
    fileKey: `v${version}.json`,
    sizeBytes: 100,
    active: true,
    version,
    createdAt: 0,
    updatedAt: 0,
  };
}

/** A device that has version 1, and a server that answers `secondVersionBody` for version 2. */
async function createDevice(secondVersionBody?: string) {
  const fileStore = createMemoryFileStore({
    'https://media.example/v1.json': createBookJson('Birinci'),
    ...(secondVersionBody !== undefined && { 'https://media.example/v2.json': secondVersionBody }),
  });
  const keyValueStorage = createMemoryStorage();
  const storage = new DeviceStorage(keyValueStorage);
  const services = {
    storage,
    fileStore,
    mediaStore: createMediaStore('https://media.example', fileStore),
  };
  const downloadVersion = (
    version: number,
    signal = new AbortController().signal,
    onProgress = () => {},
  ) => downloadBook(services, createBook(version), { signal, onProgress });
  await downloadVersion(1);
  return {
    services,
    fileStore,
    keyValueStorage,
    downloadVersion,
    getDownload: () => storage.read(DOWNLOADS_ENTRY)![0]!,
  };
}

describe('downloadBook', () => {
  it('stores a manifest with the chapters’ lengths instead of their content', async () => {
    const { fileStore, getDownload } = await createDevice();

    const manifest = await readManifest(fileStore, getDownload());

    expect(manifest.chapterLengths).toEqual([7, 3]);
    expect(manifest).not.toHaveProperty('chapters');
  });

  it('stores the plain text apart from the images', async () => {
    const { fileStore, getDownload } = await createDevice();
    const readText = jest.spyOn(fileStore, 'readText');

    const texts = await readChapterTexts(fileStore, getDownload());

    expect(texts).toEqual(['Birinci', 'Son']);
    expect(readText).toHaveBeenCalledTimes(1);
    expect(await readText.mock.results[0]!.value).not.toContain('base64');
  });

  it('replaces the old version and removes its files', async () => {
    const { fileStore, downloadVersion, getDownload } = await createDevice(
      createBookJson('İkinci'),
    );

    await downloadVersion(2);

    expect((await readChapter(fileStore, getDownload(), 0)).text).toBe('İkinci');
    expect(await fileStore.listDirectory('books/pen')).toHaveLength(1);
  });

  const secondVersion = createBookJson('İkinci');
  const strayEntry = { title: 'Ek', depth: 0, chapterIndex: 2, characterOffset: 0 };
  it.each([
    ['is missing', undefined, 'mediaNotFound'],
    ['is empty', '', 'bookFileInvalid'],
    ['is cut off at 50%', secondVersion.slice(0, secondVersion.length / 2), 'bookFileInvalid'],
    ['has no chapter', createBookJson('', { chapters: [] }), 'bookFileInvalid'],
    [
      'lists a chapter that it lacks',
      createBookJson('a', { contents: [strayEntry] }),
      'bookFileInvalid',
    ],
    ['has a later format', JSON.stringify({ formatVersion: 2 }), 'bookFormatTooNew'],
  ])('leaves version 1 untouched when version 2 %s', async (_case, body, code) => {
    const { fileStore, downloadVersion, getDownload } = await createDevice(body);
    const filesBefore = new Map(fileStore.files);

    await expect(downloadVersion(2)).rejects.toMatchObject({ code });

    expect(getDownload().version).toBe(1);
    expect(fileStore.files).toEqual(filesBefore);
  });

  it('leaves version 1 untouched when the list of downloads cannot be saved', async () => {
    const { fileStore, keyValueStorage, downloadVersion, getDownload } =
      await createDevice(secondVersion);
    const filesBefore = new Map(fileStore.files);
    jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('the disk is full'));

    await expect(downloadVersion(2)).rejects.toMatchObject({ code: 'downloadNotSaved' });

    expect(getDownload().version).toBe(1);
    expect(fileStore.files).toEqual(filesBefore);
  });

  it('leaves version 1 untouched when the disk fills up', async () => {
    const { fileStore, downloadVersion } = await createDevice(secondVersion);
    const filesBefore = new Map(fileStore.files);
    const { writeText } = fileStore;
    fileStore.writeText = jest
      .fn()
      .mockImplementationOnce(writeText)
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(downloadVersion(2)).rejects.toMatchObject({ code: 'downloadNotSaved' });

    expect(fileStore.files).toEqual(filesBefore);
  });

  it('keeps version 1 when cancelled after the last byte has arrived', async () => {
    const { downloadVersion, getDownload } = await createDevice(secondVersion);
    const controller = new AbortController();

    await downloadVersion(2, controller.signal, () => controller.abort());

    expect(getDownload().version).toBe(1);
  });

  it('removes what a download interrupted by closing the app has left', async () => {
    const { fileStore, downloadVersion } = await createDevice(secondVersion);
    await fileStore.writeText('books/pen/2-1.json', '{"formatVer');

    await downloadVersion(2);

    expect(fileStore.files.has('books/pen/2-1.json')).toBe(false);
  });
});

describe('deleteDownload', () => {
  it('removes the record and every file', async () => {
    const { services, fileStore } = await createDevice();

    await deleteDownload(services, 'pen');

    expect(services.storage.read(DOWNLOADS_ENTRY)).toEqual([]);
    expect(fileStore.files.size).toBe(0);
  });
});

describe('readChapter', () => {
  it('reports a download whose files are gone, as after a restore from backup', async () => {
    const { fileStore, getDownload } = await createDevice();
    fileStore.files.clear();

    await expect(readChapter(fileStore, getDownload(), 0)).rejects.toMatchObject({
      code: 'downloadDamaged',
    });
  });
});
