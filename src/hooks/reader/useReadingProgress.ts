import { useSyncExternalStore } from 'react';
import { getPercent } from '../../features/reader/position';
import { findProgress } from '../../features/reader/readingProgress';
import { readProgress } from '../../services/progressStorage';
import { useCurrentUser } from '../account/useCurrentUser';
import { useServices } from '../useServices';

/**
 * The fraction of the book that has been read, or null if it was never started. It moves in whole
 * percents, so the screens under the reader do not render at each page turn.
 */
export function useReadingProgress(bookId: string): number | null {
  const { storage } = useServices();
  const userId = useCurrentUser()?.id ?? null;
  return useSyncExternalStore(storage.subscribe, () => {
    const progress = findProgress(readProgress(storage, userId), bookId);
    return progress ? getPercent(progress.fraction) / 100 : null;
  });
}

/** The unfinished book that was read last, on any device. */
export function useCurrentBookId(): string | undefined {
  const { storage } = useServices();
  const userId = useCurrentUser()?.id ?? null;
  return useSyncExternalStore(
    storage.subscribe,
    () => readProgress(storage, userId).find((progress) => progress.fraction < 1)?.bookId,
  );
}
