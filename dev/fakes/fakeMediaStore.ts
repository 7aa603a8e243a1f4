import { createMediaStore } from '../../src/adapters/mediaStore';
import type { FileStore } from '../../src/services/fileStore';
import type { MediaStore } from '../../src/services/mediaStore';
import { MEDIA_BASE_URL } from '../media/mediaSettings';

/** The real adapter on the local media server, which can be slow and answers "not found". */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return createMediaStore(MEDIA_BASE_URL, fileStore);
}
