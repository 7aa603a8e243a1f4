import { FieldValue } from 'firebase-admin/firestore';
import type { NotificationEvent } from '../../../src/features/notifications/notificationRecord';
import { firestore, type DocumentWriter } from '../common/database';
import { enqueueJob } from '../delivery/deliveryQueue';
import { PUSH_COLLECTION_NAME } from './pushQueue';

interface QueuedNotification {
  id: string;
  userId: string;
  event: NotificationEvent;
}

/** Adds a notification record to the caller's commit. Its push is sent afterwards, and retried. */
export function queueNotification(
  writer: DocumentWriter,
  { id, userId, event }: QueuedNotification,
): void {
  writer.set(firestore.doc(`notifications/${id}`), {
    userId,
    event,
    isRead: false,
    createdAt: FieldValue.serverTimestamp(),
  });
  // The job has the record's id and reads the record, so the event is stored once.
  enqueueJob(writer, PUSH_COLLECTION_NAME, { id, userId, payload: {} });
}
