// Owner: library
import type { FileStore } from '../../src/services/fileStore';
import type { MediaStore } from '../../src/services/mediaStore';

export function createFakeMediaStore(_fileStore: FileStore): MediaStore {
  return { getUrl: async (fileKey) => fileKey };
}
