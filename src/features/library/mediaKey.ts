import { z } from 'zod';
import { withErrorCode } from '../common/schemas';

const MAX_KEY_LENGTH = 300;

// A segment cannot start with a dot, so a key cannot leave the media directory.
const SEGMENT_PATTERN = /^[\p{L}\p{N}_][\p{L}\p{M}\p{N} _.,()'’+&-]*$/u;

/** A file's path below the media base URL, such as `books/kalem-1a2b3c4d.json`. */
export const mediaKeySchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^\/+/, ''))
  .max(MAX_KEY_LENGTH, withErrorCode('invalidMediaKey'))
  .refine(
    (key) => key.split('/').every((segment) => SEGMENT_PATTERN.test(segment)),
    withErrorCode('invalidMediaKey'),
  );

export function buildMediaUrl(baseUrl: string, fileKey: string): string {
  return `${baseUrl.replace(/\/+$/, '')}/${fileKey.split('/').map(encodeURIComponent).join('/')}`;
}
