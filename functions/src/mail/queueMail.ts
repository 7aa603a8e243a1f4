// Owner: notifications
import { firestore, type DocumentWriter } from '../common/database';
import type { MailMessage } from './mailer';

/** Adds a message to the caller's commit. It is sent afterwards, retried, and deleted once sent. */
export function queueMail(writer: DocumentWriter, mailId: string, message: MailMessage): void {
  writer.set(firestore.doc(`mailQueue/${mailId}`), { message });
}
