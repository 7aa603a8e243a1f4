import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { getPercent } from '../../features/reader/position';
import { findProgress, type ReadingProgress } from '../../features/reader/readingProgress';
import { readProgress } from '../../services/progressStorage';
import { useCurrentUser } from '../account/useCurrentUser';
import { useServices } from '../useServices';

/** A screen under the reader skips the page turns, and catches up when it regains the focus. */
function useProgressSelection<Value extends string | number | null>(
  select: (records: ReadingProgress[]) => Value,
): Value {
  const { storage } = useServices();
  const navigation = useNavigation();
  const userId = useCurrentUser()?.id ?? null;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStorage = storage.subscribe(() => navigation.isFocused() && onChange());
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStorage();
      };
    },
    [navigation, storage],
  );

  return useSyncExternalStore(subscribe, () => select(readProgress(storage, userId)));
}

/** The fraction of the book that has been read, in whole percents; null if it was never started. */
export function useReadingProgress(bookId: string): number | null {
  return useProgressSelection((records) => {
    const progress = findProgress(records, bookId);
    return progress ? getPercent(progress.fraction) / 100 : null;
  });
}

/** The unfinished book at `recencyIndex`, where 0 is the one that was read last on any device. */
export function useUnfinishedBookId(recencyIndex: number): string | null {
  return useProgressSelection(
    (records) => records.filter((progress) => progress.fraction < 1)[recencyIndex]?.bookId ?? null,
  );
}
