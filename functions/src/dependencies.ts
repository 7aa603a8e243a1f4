import type { PushSender } from '../../src/features/notifications/pushService';
import type { Mailer } from './mail/mailer';

/** What the production and the development entry points pass in differently. */
export interface FunctionDependencies {
  mailer: Mailer;
  /** Null while the foundation has no push vendor. */
  pushSender: PushSender | null;
  /** The address under which covers, book files and recordings are served. */
  getMediaBaseUrl: () => string;
}
