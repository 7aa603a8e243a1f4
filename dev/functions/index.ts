import { createFunctions } from '../../functions/src/createFunctions';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer';
import { createFakePushService } from '../fakes/fakePushService';
import { HOST, PORTS } from '../settings';
import { runBareTransaction } from './benchFunctions';
import { runEmptyCall } from './runEmptyCall';

const functions = createFunctions({
  mailer: createSmtpMailer(() => ({
    host: HOST,
    port: PORTS.smtp,
    from: 'Rahle <rahle@example.com>',
  })),
  pushSender: createFakePushService(),
  getMediaBaseUrl: () => `http://${HOST}:${PORTS.media}`,
});

export = { ...functions, runBareTransaction, runEmptyCall };
