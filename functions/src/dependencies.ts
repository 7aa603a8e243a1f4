// Owner: notifications
import type { Mailer } from './mail/mailer';

/** What the production and the development entry points pass in differently. */
export interface FunctionDependencies {
  mailer: Mailer;
  /** The address under which covers, book files and recordings are served. */
  getMediaBaseUrl: () => string;
}
