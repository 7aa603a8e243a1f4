import { createBookmark } from './firebase/bookmarks';
import { subscribeToProgress, uploadProgress } from './firebase/readingProgress';
import { deleteGuestBookmark, readGuestBookmarks } from './guestBookmarks';
import { readUnsyncedProgress, saveSyncedProgress, transferGuestProgress } from './progressStorage';
import type { Services } from './services';

type SyncServices = Pick<Services, 'firebase' | 'storage'>;

const UPLOAD_INTERVAL_MS = 30_000;

/** Never rejects: what fails to upload stays on the device for the next call. */
export async function uploadReaderChanges(
  { firebase, storage }: SyncServices,
  userId: string,
): Promise<void> {
  const progressUploads = readUnsyncedProgress(storage, userId).map(async (progress) => {
    const serverProgress = await uploadProgress(firebase, userId, progress);
    // After a sign-out during the upload, the user's entries must stay removed.
    if (firebase.auth.currentUser?.uid === userId) {
      saveSyncedProgress(storage, userId, [serverProgress]);
    }
  });
  const bookmarkUploads = readGuestBookmarks(storage).map(async (bookmark) => {
    await createBookmark(firebase, userId, bookmark);
    await deleteGuestBookmark(storage, bookmark);
  });
  await Promise.allSettled([...progressUploads, ...bookmarkUploads]);
}

/** Syncs the user's progress in both directions until the returned function is called. */
export function startReaderSync(services: SyncServices, userId: string): () => void {
  const uploadChanges = (): void => void uploadReaderChanges(services, userId);
  let isFirstSnapshot = true;

  const unsubscribe = subscribeToProgress(services.firebase, userId, {
    onData: (serverRecords) => {
      saveSyncedProgress(services.storage, userId, serverRecords);
      // Waiting for the server's records lets an open reader offer one before it is overwritten.
      if (isFirstSnapshot) {
        isFirstSnapshot = false;
        transferGuestProgress(services.storage, userId);
        uploadChanges();
      }
    },
    // Reading needs no server, and the subscription reconnects by itself.
    onError: () => {},
  });
  const timer = setInterval(uploadChanges, UPLOAD_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(timer);
  };
}
