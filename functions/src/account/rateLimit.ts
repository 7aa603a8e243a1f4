import { createHash } from 'node:crypto';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { AppError, type ErrorCode } from '../../../src/features/common/appError';
import { firestore } from '../common/database';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  errorCode: ErrorCode;
}

/** A document id that does not spell out the e-mail or IP address that it stands for. */
export function hashIdentifier(identifier: string): string {
  return createHash('sha256').update(identifier).digest('hex');
}

/**
 * Counts one use by `subject` in the caller's transaction, or throws if the window is full.
 * It reads and then writes, so it follows the transaction's other reads.
 */
export async function consumeRateLimit(
  transaction: Transaction,
  { name, maxCount, windowMs, errorCode }: RateLimit,
  subject: string,
  now: number,
): Promise<void> {
  const reference = firestore.doc(`rateLimits/${hashIdentifier(`${name}:${subject}`)}`);
  const window = (await transaction.get(reference)).data();
  if (!window || window.expiresAt.toMillis() <= now) {
    transaction.set(reference, { count: 1, expiresAt: Timestamp.fromMillis(now + windowMs) });
  } else if (window.count < maxCount) {
    transaction.update(reference, { count: window.count + 1 });
  } else {
    throw new AppError(errorCode, `${name} allows ${maxCount} uses in ${windowMs} ms`);
  }
}
