// Owner: notifications
import type { SecretParam } from 'firebase-functions/params';

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html?: string;
}

export interface Mailer {
  /** A function that calls `send` lists these in its `secrets` option. */
  secrets: SecretParam[];
  send(message: MailMessage): Promise<void>;
}
