// Owner: notifications
import { createFunctions } from '../../functions/src/createFunctions';

export = createFunctions({
  mailer: { secrets: [], send: () => Promise.reject(new Error('mailer is not configured')) },
  getMediaBaseUrl: () => 'http://127.0.0.1:9199',
});
