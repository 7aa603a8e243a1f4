import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { HOST, PORTS } from '../settings';
import { clearMailbox, saveMail, type ReceivedMail } from './mailbox';

function printMail({ to, subject, text, emlPath }: ReceivedMail): void {
  console.log(`\nMail to ${to} (${emlPath})\nSubject: ${subject}\n\n${text.trim()}\n`);
}

async function receiveMail(
  stream: SMTPServerDataStream,
  session: SMTPServerSession,
): Promise<void> {
  const source = await buffer(stream);
  for (const { address } of session.envelope.rcptTo) {
    const mail = await saveMail(address, source);
    if (process.env.RAHLE_TEST_BACKEND !== 'running') {
      printMail(mail);
    }
  }
}

/** Accepts all mail and forwards none. It saves each message and, outside tests, prints it. */
export async function startMailServer(): Promise<{ close: () => Promise<void> }> {
  await clearMailbox();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      receiveMail(stream, session).then(() => callback(), callback);
    },
  });
  await once(server.listen(PORTS.smtp, HOST), 'listening');
  // The emulator ends a function's process when it reloads, which resets its connection.
  server.on('error', (error) => console.warn(`mail server: ${error.message}`));
  return { close: () => new Promise((resolve) => server.close(resolve)) };
}
