import { z } from 'zod';
import { withErrorCode } from '../common/schemas';

const MAX_KEY_LENGTH = 300;

// A segment cannot start with a dot, so a key cannot leave the media directory.
const MEDIA_KEY_PATTERN =
  /^[\p{L}\p{N}_][\p{L}\p{N} _.()-]*(\/[\p{L}\p{N}_][\p{L}\p{N} _.()-]*)*$/u;

/** A file's path below the media base URL, such as `books/kalem-1a2b3c4d.json`. */
export const mediaKeySchema = z
  .string()
  .overwrite((text) => text.trim().replace(/^\/+/, ''))
  .max(MAX_KEY_LENGTH, withErrorCode('invalidMediaKey'))
  .regex(MEDIA_KEY_PATTERN, withErrorCode('invalidMediaKey'));

/** `baseUrl` has no trailing slash. */
export function buildMediaUrl(baseUrl: string, fileKey: string): string {
  return `${baseUrl}/${fileKey.split('/').map(encodeURIComponent).join('/')}`;
}
