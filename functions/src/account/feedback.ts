import { FieldValue } from 'firebase-admin/firestore';
import type { z } from 'zod';
import {
  feedbackSchema,
  type submitFeedbackContract,
} from '../../../src/features/account/feedback';
import { AppError } from '../../../src/features/common/appError';
import { HOUR_MS } from '../../../src/features/common/dates';
import { firestore, parseDocument } from '../common/database';
import { consumeRateLimit, type RateLimit } from './rateLimit';

export const FEEDBACK_RATE_LIMIT: RateLimit = {
  name: 'feedback',
  maxCount: 5,
  windowMs: HOUR_MS,
  errorCode: 'feedbackLimit',
};

interface FeedbackOrigin {
  userId: string | undefined;
  ipAddress: string | undefined;
}

/**
 * Stores feedback or a report. A caller without a live profile counts as a guest. The sender's
 * repeat replaces the text, which they may have changed after a timeout.
 */
export async function storeFeedback(
  input: z.output<typeof submitFeedbackContract.input>,
  { userId, ipAddress }: FeedbackOrigin,
  now: number,
): Promise<void> {
  const readingId = input.kind === 'report' ? input.readingId : null;
  if (readingId && !(await firestore.doc(`readings/${readingId}`).get()).exists) {
    throw new AppError('notFound', `reading ${readingId} does not exist`);
  }
  const reference = firestore.doc(`feedback/${input.id}`);

  await firestore.runTransaction(async (transaction) => {
    const stored = await transaction.get(reference);
    const snapshot = userId ? await transaction.get(firestore.doc(`users/${userId}`)) : null;
    const profile = snapshot?.exists && snapshot.get('status') !== 'deleted' ? snapshot : null;
    const senderId = profile?.id ?? null;
    if (stored.exists && (stored.get('text') === input.text || stored.get('userId') !== senderId)) {
      return;
    }
    await consumeRateLimit(transaction, FEEDBACK_RATE_LIMIT, senderId ?? `${ipAddress}`, now);
    transaction.set(reference, {
      kind: input.kind,
      text: input.text,
      readingId,
      userId: senderId,
      sender: profile && { displayName: profile.get('displayName'), email: profile.get('email') },
      isResolved: false,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}

export async function setFeedbackResolved(feedbackId: string, isResolved: boolean): Promise<void> {
  const reference = firestore.doc(`feedback/${feedbackId}`);
  const feedback = parseDocument(await reference.get(), feedbackSchema);
  if (feedback.isResolved !== isResolved) {
    await reference.update({ isResolved });
  }
}
