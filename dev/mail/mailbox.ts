import { randomUUID } from 'node:crypto';
import { appendFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { simpleParser } from 'mailparser';

/** Files, so that a test in another process can read what the mail server received. */
const MAILBOX_DIRECTORY = 'build/mail';
const INDEX_PATH = join(MAILBOX_DIRECTORY, 'index.jsonl');

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  /** Empty for a plain-text message. */
  html: string;
  /** The message as it was sent, for opening in a mail program. */
  emlPath: string;
}

export async function clearMailbox(): Promise<void> {
  await rm(MAILBOX_DIRECTORY, { recursive: true, force: true });
  await mkdir(MAILBOX_DIRECTORY, { recursive: true });
  await writeFile(INDEX_PATH, '');
}

export async function saveMail(to: string, source: Buffer): Promise<ReceivedMail> {
  const { subject = '', text = '', html } = await simpleParser(source);
  const emlPath = join(MAILBOX_DIRECTORY, `${randomUUID()}.eml`);
  const mail = { to, subject, text, html: html || '', emlPath };
  await writeFile(emlPath, source);
  await appendFile(INDEX_PATH, `${JSON.stringify(mail)}\n`);
  return mail;
}

/** The messages that `to` has received since the mail server started, oldest first. */
export async function readReceivedMail(to: string): Promise<ReceivedMail[]> {
  // The text after the last line break is empty, or a message that is still being written.
  const lines = (await readFile(INDEX_PATH, 'utf8')).split('\n').slice(0, -1);
  return lines.map((line) => JSON.parse(line) as ReceivedMail).filter((mail) => mail.to === to);
}
