import { isDeepStrictEqual } from 'node:util';
import { FieldValue, GrpcStatus } from 'firebase-admin/firestore';
import {
  groupReadingSchema,
  readingSummarySchema,
  summarizeSections,
  type ReadingSummary,
} from '../../../src/features/readings/groupReading';
import { firestore, parseDocument } from '../common/database';
import { queueNotification } from '../notifications/queueNotification';
import { getReadingReference, getSectionsReference, parseSections } from './readingDocuments';

function isEverySectionFinished({ sectionStates }: ReadingSummary): boolean {
  return sectionStates.every((state) => state === 'finished');
}

function ignoreStaleWrite(error: { code?: number }): void {
  if (error.code !== GrpcStatus.FAILED_PRECONDITION) {
    throw error;
  }
}

/** Checks again in a transaction, because a holder can undo a finish until it commits. */
function completeReading(readingId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getReadingReference(readingId));
    if (snapshot.get('status') !== 'open') {
      return;
    }
    const { title, createdBy } = parseDocument(snapshot, groupReadingSchema);
    const sections = parseSections(await transaction.get(getSectionsReference(readingId)));
    const summary = summarizeSections(sections, createdBy);
    if (!isEverySectionFinished(summary)) {
      return;
    }
    transaction.update(snapshot.ref, {
      status: 'completed',
      endedAt: FieldValue.serverTimestamp(),
    });
    for (const userId of summary.participantIds) {
      queueNotification(transaction, {
        id: `reading-${readingId}-${userId}`,
        userId,
        event: { type: 'reading', readingId, readingTitle: title },
      });
    }
  });
}

/**
 * Recounts the sections until the stored summary matches them, then completes the reading if all
 * are finished. It uses nothing from the event, since events arrive twice and out of order, and
 * it recounts outside a transaction, whose locks would abort the clients' writes.
 */
export async function refreshReadingSummary(readingId: string): Promise<void> {
  const [snapshot, sectionsSnapshot] = await Promise.all([
    getReadingReference(readingId).get(),
    getSectionsReference(readingId).get(),
  ]);
  if (!snapshot.exists) {
    return;
  }
  const reading = parseDocument(snapshot, groupReadingSchema);
  const summary = summarizeSections(parseSections(sectionsSnapshot), reading.createdBy);

  if (!isDeepStrictEqual(summary, readingSummarySchema.parse(reading))) {
    await snapshot.ref
      .update(summary, { lastUpdateTime: snapshot.updateTime })
      .catch(ignoreStaleWrite);
    return refreshReadingSummary(readingId);
  }
  if (reading.status === 'open' && isEverySectionFinished(summary)) {
    await completeReading(readingId);
  }
}
