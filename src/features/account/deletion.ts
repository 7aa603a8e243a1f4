import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { DAY_MS } from '../common/dates';
import { languageSchema } from '../common/schemas';

export const DELETION_DELAY_DAYS = 30;
export const DELETION_DELAY_MS = DELETION_DELAY_DAYS * DAY_MS;

/** The instant from which a deletion requested at `requestedAt` is due. */
export function getDeletionTime(requestedAt: number): number {
  return requestedAt + DELETION_DELAY_MS;
}

export const requestAccountDeletionContract = defineCallable({
  name: 'requestAccountDeletion',
  role: 'user',
  /** `language` is that of the confirmation e-mail. */
  input: z.object({ language: languageSchema }),
  output: z.null(),
});

export const cancelAccountDeletionContract = defineCallable({
  name: 'cancelAccountDeletion',
  role: 'user',
  input: z.null(),
  output: z.null(),
});
