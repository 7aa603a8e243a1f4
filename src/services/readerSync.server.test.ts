import { adminFirestore } from '../../dev/admin';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildPosition, buildProgress } from '../../dev/testing/buildPosition';
import { createTestUser } from '../../dev/testing/testUsers';
import { DeviceStorage } from './deviceStorage';
import { uploadProgress } from './firebase/readingProgress';
import { createGuestBookmark, readGuestBookmarks } from './guestBookmarks';
import { readProgress, readUnsyncedProgress, savePosition } from './progressStorage';
import { uploadReaderChanges } from './readerSync';

async function createDevice() {
  const { id: userId, client: firebase } = await createTestUser();
  const storage = new DeviceStorage(createMemoryStorage());
  const saveChapter = (chapter: number, bookId = 'book') =>
    savePosition(storage, { userId, bookId }, buildPosition({ chapter }));
  return { userId, firebase, storage, saveChapter };
}

async function listServerChapters(collectionName: string, userId: string) {
  const { docs } = await adminFirestore
    .collection(collectionName)
    .where('userId', '==', userId)
    .get();
  return docs.map((snapshot) => snapshot.get('chapter'));
}

describe('uploadReaderChanges', () => {
  it('uploads the last of several page turns, and empties the queue', async () => {
    const device = await createDevice();
    [1, 2, 3].forEach((chapter) => device.saveChapter(chapter));

    await uploadReaderChanges(device, device.userId);

    expect(await listServerChapters('readingProgress', device.userId)).toEqual([3]);
    expect(readUnsyncedProgress(device.storage, device.userId)).toEqual([]);
  });

  it('adopts a newer position from the server instead of overwriting it', async () => {
    const device = await createDevice();
    const { updatedAt } = device.saveChapter(1);
    const newerProgress = buildProgress({ chapter: 7, updatedAt: updatedAt + 1 });
    await uploadProgress(device.firebase, device.userId, newerProgress);

    await uploadReaderChanges(device, device.userId);

    expect(await listServerChapters('readingProgress', device.userId)).toEqual([7]);
    expect(readProgress(device.storage, device.userId)).toEqual([newerProgress]);
  });

  it('keeps the queue while the device is offline', async () => {
    const device = await createDevice();
    device.saveChapter(1);
    const firebase = { ...device.firebase, isOnline: () => false };

    await uploadReaderChanges({ ...device, firebase }, device.userId);

    expect(readUnsyncedProgress(device.storage, device.userId)).toHaveLength(1);
  });

  it('uploads the other books when the rules refuse one', async () => {
    const device = await createDevice();
    device.saveChapter(2, 'validBook');
    device.saveChapter(-1, 'refusedBook');

    await uploadReaderChanges(device, device.userId);

    expect(await listServerChapters('readingProgress', device.userId)).toEqual([2]);
  });

  it('moves the guest’s bookmarks to the account', async () => {
    const device = await createDevice();
    const bookmark = { ...buildPosition({ chapter: 4 }), bookId: 'book', createdAt: 1000 };
    await createGuestBookmark(device.storage, bookmark);

    await uploadReaderChanges(device, device.userId);

    expect(await listServerChapters('bookmarks', device.userId)).toEqual([4]);
    expect(readGuestBookmarks(device.storage)).toEqual([]);
  });
});
