import { HOST, PORTS } from '../settings';

export const MEDIA_BASE_URL = `http://${HOST}:${PORTS.media}`;

/** Put before a media key, these make the media server misbehave for that file. */
export const KEY_PREFIXES = {
  /** Sends the file over several seconds. */
  slow: 'slow/',
  /** Sends half of the file and closes the connection. */
  truncated: 'truncated/',
  /** Sends half of the file and then nothing. */
  stalled: 'stalled/',
};
