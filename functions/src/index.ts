import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './mail/smtpMailer';

const smtpHost = defineString('SMTP_HOST', { description: "The mail server's host name" });
const smtpPort = defineInt('SMTP_PORT', {
  description: '465 for TLS, or a port that offers STARTTLS, such as 587',
  default: 465,
});
const smtpUser = defineString('SMTP_USER', { description: "The mail account's user name" });
const smtpPassword = defineSecret('SMTP_PASSWORD');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of all mail, such as: Rahle <bilgi@example.org>',
});
const mediaBaseUrl = defineString('MEDIA_BASE_URL', {
  description: 'The address under which covers, book files and recordings are served',
});

export = createFunctions({
  mailer: createSmtpMailer(
    () => ({
      host: smtpHost.value(),
      port: smtpPort.value(),
      from: mailFrom.value(),
      auth: { user: smtpUser.value(), pass: smtpPassword.value() },
    }),
    [smtpPassword],
  ),
  pushSender: null,
  getMediaBaseUrl: () => mediaBaseUrl.value(),
});
