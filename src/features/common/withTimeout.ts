import { AppError } from './appError';

/** Rejects with `unreachable` after `timeoutMs`. The operation itself is not cancelled. */
export function withTimeout<Result>(
  operation: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('unreachable', `no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    void operation.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
