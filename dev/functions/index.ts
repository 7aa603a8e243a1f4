import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { createFakePushService } from '../fakes/fakePushService';
import { MEDIA_BASE_URL } from '../media/mediaSettings';
import { HOST, PORTS } from '../settings';
import { runBareTransaction, runEmptyCall } from './benchFunctions';

const functions = createFunctions({
  mailer: createSmtpMailer(() => ({
    host: HOST,
    port: PORTS.smtp,
    from: 'Rahle <rahle@example.com>',
  })),
  pushSender: createFakePushService(),
  getMediaBaseUrl: () => MEDIA_BASE_URL,
});

export = { ...functions, runBareTransaction, runEmptyCall };
