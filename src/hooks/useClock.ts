import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getLocalDate, MINUTE_MS } from '../features/common/dates';

/**
 * Evaluates `select` at each multiple of `intervalMs` and on return from the background, and
 * re-renders only when its result changes.
 */
export function useClock<Value extends string | number | boolean | null>(
  select: (now: number) => Value,
  intervalMs: number,
): Value {
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout>;
      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          intervalMs - (Date.now() % intervalMs),
        );
      }
      scheduleTick();
      const appStateSubscription = AppState.addEventListener('change', onTick);
      return () => {
        clearTimeout(timer);
        appStateSubscription.remove();
      };
    },
    [intervalMs],
  );
  // Rounding keeps the result stable between two reads in one render.
  return useSyncExternalStore(subscribe, () => select(Date.now() - (Date.now() % intervalMs)));
}

/** Today's `YYYY-MM-DD` date in the device's zone. */
export function useToday(): string {
  return useClock(getLocalDate, MINUTE_MS);
}
