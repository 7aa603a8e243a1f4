import type { SecretParam } from 'firebase-functions/params';
import { z } from 'zod';

export const mailMessageSchema = z.object({
  to: z.string(),
  subject: z.string(),
  text: z.string(),
  html: z.string().optional(),
});

export type MailMessage = z.infer<typeof mailMessageSchema>;

export interface Mailer {
  /** A function that calls `send` lists these in its `secrets` option. */
  secrets: SecretParam[];
  send(message: MailMessage): Promise<void>;
}
