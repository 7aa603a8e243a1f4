import type { SecretParam } from 'firebase-functions/params';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** nodemailer's defaults of up to 10 minutes outlast a function. */
const SMTP_TIMEOUT_MS = 10_000;
const IMPLICIT_TLS_PORT = 465;

export interface SmtpSettings {
  host: string;
  port: number;
  /** The sender, such as `Rahle <bilgi@example.org>`. */
  from: string;
  auth?: { user: string; pass: string };
}

/** `getSettings` runs at each send, because a Firebase param has no value at module load. */
export function createSmtpMailer(
  getSettings: () => SmtpSettings,
  secrets: SecretParam[] = [],
): Mailer {
  return {
    secrets,
    async send({ to, ...content }) {
      const { from, ...server } = getSettings();
      const transport = createTransport({
        ...server,
        secure: server.port === IMPLICIT_TLS_PORT,
        // A password is never sent in the clear.
        requireTLS: server.auth !== undefined,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // As a string, `to` would be parsed as a list of recipients.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}
