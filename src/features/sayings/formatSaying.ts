import type { Saying } from './saying';

/** The saying with its attribution, as it is shared. */
export function formatSaying({ text, author, sourceTitle }: Saying): string {
  return `${text}\n\n— ${sourceTitle ? `${author}, ${sourceTitle}` : author}`;
}
