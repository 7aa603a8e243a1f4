import type { DocumentWriter } from '../common/database';
import { enqueueJob, type DeliveryQueue } from '../delivery/deliveryQueue';
import { mailMessageSchema, type Mailer, type MailMessage } from './mailer';

const COLLECTION_NAME = 'mailQueue';

/**
 * Adds a message to the caller's commit. It is sent afterwards, retried, and deleted once sent.
 * `userId` names the user whom the message is to or about, so that account deletion finds it.
 */
export function queueMail(
  writer: DocumentWriter,
  mailId: string,
  message: MailMessage,
  userId: string | null = null,
): void {
  enqueueJob(writer, COLLECTION_NAME, { id: mailId, userId, payload: message });
}

export function createMailQueue(mailer: Mailer): DeliveryQueue {
  return {
    collectionName: COLLECTION_NAME,
    deliver: ({ payload }) => mailer.send(mailMessageSchema.parse(payload)),
  };
}
