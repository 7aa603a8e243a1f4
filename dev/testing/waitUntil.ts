import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/**
 * Repeats `check` until it stops throwing, and returns its result. After `timeoutMs` it throws
 * the last error, so put an `expect` in `check`: its failure shows the value that was received.
 */
export async function waitUntil<Result>(
  check: () => Result | Promise<Result>,
  timeoutMs = 30_000,
): Promise<Result> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result === false) {
        throw new Error(`check returned false for ${timeoutMs} ms`);
      }
      return result;
    } catch (error) {
      if (Date.now() >= deadline) {
        throw error;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}
