import { waitUntil } from '../testing/waitUntil';
import { readReceivedMail, type ReceivedMail } from './mailbox';

/** Waits for mail to `to` whose subject matches `subjectPattern`, and returns the newest. */
export function waitForMail(to: string, subjectPattern = /./): Promise<ReceivedMail> {
  return waitUntil(async () => {
    const messages = await readReceivedMail(to);
    const mail = messages.findLast(({ subject }) => subjectPattern.test(subject));
    if (!mail) {
      const subjects = JSON.stringify(messages.map(({ subject }) => subject));
      throw new Error(`expected mail to ${to} matching ${subjectPattern}, received ${subjects}`);
    }
    return mail;
  });
}
