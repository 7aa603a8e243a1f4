import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { buildPosition, buildProgress } from '../../dev/testing/buildPosition';
import { DeviceStorage } from './deviceStorage';
import {
  readProgress,
  readUnsyncedProgress,
  savePosition,
  saveSyncedProgress,
  transferGuestProgress,
} from './progressStorage';

const userBook = { userId: 'ayse', bookId: 'book' };
const guestBook = { userId: null, bookId: 'book' };

let storage: DeviceStorage;

beforeEach(() => {
  storage = new DeviceStorage(createMemoryStorage());
});

const readChapters = (userId: string | null) =>
  readProgress(storage, userId).map((progress) => progress.chapter);

describe('saveSyncedProgress', () => {
  it('replaces an unsynced position with a newer one from the server', () => {
    const { updatedAt } = savePosition(storage, userBook, buildPosition({ chapter: 1 }));

    saveSyncedProgress(storage, 'ayse', [buildProgress({ chapter: 5, updatedAt: updatedAt + 1 })]);

    expect(readChapters('ayse')).toEqual([5]);
    expect(readUnsyncedProgress(storage, 'ayse')).toEqual([]);
  });

  it('keeps an unsynced position that is newer than the server’s', () => {
    const { updatedAt } = savePosition(storage, userBook, buildPosition({ chapter: 1 }));

    saveSyncedProgress(storage, 'ayse', [buildProgress({ chapter: 5, updatedAt: updatedAt - 1 })]);

    expect(readChapters('ayse')).toEqual([1]);
  });
});

describe('savePosition', () => {
  it('follows the server’s position although the device’s clock is behind it', () => {
    saveSyncedProgress(storage, 'ayse', [buildProgress({ updatedAt: Date.now() + 60_000 })]);

    savePosition(storage, userBook, buildPosition({ chapter: 2 }));

    expect(readChapters('ayse')).toEqual([2]);
  });

  it('keeps a turn made during an upload although the device’s clock is behind', () => {
    saveSyncedProgress(storage, 'ayse', [buildProgress({ updatedAt: Date.now() + 60_000 })]);
    const uploadedProgress = savePosition(storage, userBook, buildPosition({ chapter: 2 }));
    savePosition(storage, userBook, buildPosition({ chapter: 3 }));

    saveSyncedProgress(storage, 'ayse', [uploadedProgress]);

    expect(readChapters('ayse')).toEqual([3]);
  });

  it('hides one user’s position from another user and from the guest', () => {
    savePosition(storage, userBook, buildPosition());

    expect([...readChapters('mehmet'), ...readChapters(null)]).toEqual([]);
  });
});

describe('at sign-out', () => {
  it('leaves no entry of a user whose progress has synced', async () => {
    saveSyncedProgress(storage, 'ayse', [savePosition(storage, userBook, buildPosition())]);

    await storage.removeUserEntries('ayse');

    expect(storage.listKeys('')).toEqual([]);
  });

  it('keeps unsynced progress and removes the server’s copy', async () => {
    saveSyncedProgress(storage, 'ayse', [buildProgress({ bookId: 'syncedBook' })]);
    savePosition(storage, userBook, buildPosition());

    await storage.removeUserEntries('ayse');

    expect(readProgress(storage, 'ayse').map((progress) => progress.bookId)).toEqual(['book']);
  });
});

describe('transferGuestProgress', () => {
  it('moves a book that the account has not started', () => {
    savePosition(storage, guestBook, buildPosition({ chapter: 3 }));

    transferGuestProgress(storage, 'ayse');

    expect(readChapters('ayse')).toEqual([3]);
    expect(readChapters(null)).toEqual([]);
  });

  it('leaves both positions when the account has one', () => {
    saveSyncedProgress(storage, 'ayse', [buildProgress({ chapter: 1 })]);
    savePosition(storage, guestBook, buildPosition({ chapter: 3 }));

    transferGuestProgress(storage, 'ayse');

    expect(readChapters('ayse')).toEqual([1]);
    expect(readChapters(null)).toEqual([3]);
  });
});
