import { useEffect, useEffectEvent, useRef, useState, useSyncExternalStore } from 'react';
import type { VisiblePage } from '../../features/reader/pageMessages';
import { createPosition, type Position } from '../../features/reader/position';
import { findProgress, type ReadingProgress } from '../../features/reader/readingProgress';
import type { OpenedBook } from '../../services/openBook';
import {
  readSyncedProgress,
  readUnsyncedProgress,
  removeGuestProgress,
  savePosition,
} from '../../services/progressStorage';
import { uploadReaderChanges } from '../../services/readerSync';
import { useServices } from '../useServices';

export interface PositionOffer {
  source: 'otherDevice' | 'guest';
  position: Position;
}

interface BookProgress {
  /** Call it only for the user's own navigation. */
  saveProgress: (page: VisiblePage) => void;
  offer: PositionOffer | null;
  clearOffer: () => void;
}

/**
 * Saves the open book's progress, and uploads it when the reader closes. A newer position from
 * another device goes to `restorePosition` until the user navigates, and is an `offer` after that.
 */
export function useBookProgress(
  { download: { bookId }, manifest, startProgress }: OpenedBook,
  userId: string | null,
  restorePosition: (position: Position) => void,
): BookProgress {
  const services = useServices();
  const { storage } = services;
  // The `updatedAt` of each record that was saved here, which the server sends back.
  const ownUpdateTimes = useRef(new Set<number>());
  const [remoteProgress, setRemoteProgress] = useState<ReadingProgress | null>(null);
  const syncedProgress = useSyncExternalStore(storage.subscribe, () =>
    findProgress(readSyncedProgress(storage, userId), bookId),
  );
  const guestProgress = useSyncExternalStore(storage.subscribe, () =>
    userId ? findProgress(readUnsyncedProgress(storage, null), bookId) : undefined,
  );

  const receiveProgress = useEffectEvent((progress: ReadingProgress) => {
    const isNewer = progress.updatedAt > (startProgress?.updatedAt ?? 0);
    if (!isNewer || ownUpdateTimes.current.has(progress.updatedAt)) {
      return;
    }
    if (ownUpdateTimes.current.size === 0) {
      restorePosition(progress);
    } else {
      setRemoteProgress(progress);
    }
  });
  useEffect(() => {
    if (syncedProgress) {
      receiveProgress(syncedProgress);
    }
  }, [syncedProgress]);

  useEffect(
    () => (userId ? () => void uploadReaderChanges(services, userId) : undefined),
    [services, userId],
  );

  function getOffer(): PositionOffer | null {
    if (remoteProgress) {
      return { source: 'otherDevice', position: remoteProgress };
    }
    const isElsewhere = guestProgress && guestProgress.fraction !== startProgress?.fraction;
    return isElsewhere ? { source: 'guest', position: guestProgress } : null;
  }

  return {
    saveProgress: ({ anchor, excerpt }) => {
      const position = createPosition(manifest, anchor, excerpt);
      ownUpdateTimes.current.add(savePosition(storage, { userId, bookId }, position).updatedAt);
    },
    offer: getOffer(),
    clearOffer: () =>
      remoteProgress ? setRemoteProgress(null) : removeGuestProgress(storage, bookId),
  };
}
