import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { readReceivedMail } from '../../../dev/mail/mailbox';
import { waitForMail } from '../../../dev/mail/waitForMail';
import { HOST, PORTS } from '../../../dev/settings';
import { commitDeferredJobs, DEFERRED_TIME } from '../../../dev/testing/commitDeferredJobs';
import { resetData } from '../../../dev/testing/resetData';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { HOUR_MS } from '../../../src/features/common/dates';
import { firestore } from '../common/database';
import { retryDueJobs } from '../delivery/deliveryQueue';
import { createMailQueue, queueMail } from './queueMail';
import { createSmtpMailer } from './smtpMailer';

jest.mock('firebase-functions/logger');

let message;

const createMailer = (settings) =>
  createSmtpMailer(() => ({
    host: HOST,
    port: PORTS.smtp,
    from: 'rahle@example.com',
    ...settings,
  }));
const runJobs = (mailer, elapsedHours) =>
  retryDueJobs(createMailQueue(mailer), () => DEFERRED_TIME + elapsedHours * HOUR_MS);

async function commitMail() {
  const batch = firestore.batch();
  queueMail(batch, 'mail', message);
  await batch.commit();
}

beforeEach(async () => {
  await resetData();
  message = { to: `${randomUUID()}@example.com`, subject: 'Siparişiniz alındı', text: 'İçerik' };
});

it('sends a queued message with its Turkish text intact', async () => {
  await commitMail();

  expect(await waitForMail(message.to)).toMatchObject({
    subject: 'Siparişiniz alındı',
    text: expect.stringContaining('İçerik'),
  });
});

it('leaves no document behind', async () => {
  await commitMail();

  await waitUntil(async () => expect((await firestore.collection('mailQueue').get()).size).toBe(0));
});

it('stores the user id by which account deletion finds a waiting message', async () => {
  await commitDeferredJobs((writer) => queueMail(writer, 'mail', message, 'user'));

  expect((await firestore.doc('mailQueue/mail').get()).get('userId')).toBe('user');
});

it('delivers a refused message later, once', async () => {
  const refusingServer = new SMTPServer({
    disableReverseLookup: true,
    logger: false,
    disabledCommands: ['AUTH', 'STARTTLS'],
    onRcptTo: (_address, _session, callback) => callback(new Error('try again later')),
  });
  const listener = refusingServer.listen(0, HOST);
  await once(listener, 'listening');
  await commitDeferredJobs((writer) => queueMail(writer, 'mail', message));

  await runJobs(createMailer({ port: listener.address().port }), 0);
  await new Promise((resolve) => refusingServer.close(resolve));
  await runJobs(createMailer(), 1);
  await runJobs(createMailer(), 2);

  expect(await readReceivedMail(message.to)).toHaveLength(1);
});

it('never sends a password to a server without TLS', async () => {
  const mailer = createMailer({ auth: { user: 'user', pass: 'password' } });

  await expect(mailer.send(message)).rejects.toMatchObject({ code: 'ETLS' });
});
